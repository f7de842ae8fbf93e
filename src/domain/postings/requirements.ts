import { uniqBy, upperFirst } from 'es-toolkit';
import { LIMITS } from '../../types/limits';
import { splitSentences } from '../text/sentences';
import { shorten } from './adText';
import { toBlocks } from './blocks';
import { describesApplicant, isAside, namesQuality, readsAsQualification, statesRequirement } from './cues';
import { announcedTopic, headingTopic, type Topic } from './headings';
import type { AdLine } from './lines';

/** `listed` stands where the ad says what it wants; `stated` stands elsewhere; `asked` is a teasing question. */
interface Found {
  text: string;
  how: 'listed' | 'stated' | 'asked';
}

const RUN_IN_HEADING = /^([^:?]{2,50})[:?] (.+)/;
const LONGEST_WHOLE_ITEM = 250;
const ENOUGH_WITHOUT_QUESTIONS = 4;

function fromSentences(sentences: string[], topic: Topic | null): Found[] {
  return sentences
    .filter(
      (text) => (topic === 'wanted' ? describesApplicant(text) : statesRequirement(text)) && !isAside(text),
    )
    .map((text) => ({ text, how: text.endsWith('?') ? 'asked' : topic === 'wanted' ? 'listed' : 'stated' }));
}

/** A list under a heading that we don't know is judged by what its items say. */
function isWantedList(items: string[], topic: Topic | null, announced: boolean): boolean {
  if (topic === 'wanted') return true;
  if (items.length < 2 || (announced && topic === 'other')) return false;
  const share = (test: (item: string) => boolean): number => items.filter(test).length / items.length;
  const needed = announced ? 0.6 : 0.3;
  return share(readsAsQualification) >= needed && share(namesQuality) >= 0.5;
}

function fromList(items: string[], topic: Topic | null, announced: boolean): Found[] {
  if (!isWantedList(items, topic, announced)) {
    return announced && topic === 'other' ? [] : fromSentences(items, topic);
  }
  return items
    .flatMap((item) => (item.length > LONGEST_WHOLE_ITEM ? splitSentences(item) : item))
    .filter((text) => !isAside(text) || (namesQuality(text) && readsAsQualification(text)))
    .map((text) => ({ text, how: 'listed' }));
}

function findAll(lines: AdLine[]): Found[] {
  const blocks = toBlocks(lines);
  const found: Found[] = [];
  let topic: Topic | null = null;
  let announced = false;
  for (const [index, block] of blocks.entries()) {
    if (block.kind === 'list') {
      found.push(...fromList(block.items, topic, announced));
      announced = false;
    } else if (block.kind === 'heading') {
      topic = announcedTopic(block.text);
      announced = topic !== null;
    } else {
      const [, label = '', rest = ''] = RUN_IN_HEADING.exec(block.text) ?? [];
      const labelled = headingTopic(label);
      topic = labelled ?? topic;
      const sentences = splitSentences(labelled ? rest : block.text);
      const leadIn =
        blocks[index + 1]?.kind === 'list' && !/[.!?]$/.test(block.text) ? sentences.pop() : undefined;
      found.push(...fromSentences(sentences, topic));
      const next = leadIn ? announcedTopic(leadIn) : null;
      announced = next !== null;
      topic = next ?? topic;
    }
  }
  return found;
}

/** What the ad asks of the applicant, in its own words and order. */
export function findRequirements(lines: AdLine[]): string[] {
  const all = uniqBy(findAll(lines), ({ text }) => text.toLowerCase());
  const firm = all.filter(({ how }) => how !== 'asked');
  const chosen = firm.length < ENOUGH_WITHOUT_QUESTIONS ? all : firm;
  return chosen
    .slice(0, LIMITS.requirements)
    .map(({ text }) => shorten(upperFirst(text.replace(/[,;:]$/, '')), LIMITS.line));
}
