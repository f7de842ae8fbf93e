import { uniqBy, upperFirst } from 'es-toolkit';
import { LIMITS } from '../../types/limits';
import { splitSentences } from '../text/sentences';
import { shorten } from './adText';
import { leadsOn, toBlocks, type List } from './blocks';
import {
  addressesApplicant,
  describesApplicant,
  isAside,
  isIntroduction,
  namesQuality,
  opensWithQualification,
  readsAsQualification,
  statesRequirement,
} from './cues';
import { announcedTopic, headingTopic, type Topic } from './headings';
import type { AdLine } from './lines';
import { OCCUPATION } from './occupations';
import { containing } from './phrases';

/** Where the reader stands in the ad. */
interface Place {
  topic: Topic | null;
  /** The line above named the topic, which is surer than one that lingers from further up. */
  announced: boolean;
}

const RUN_IN_HEADING = /^([^:?]{2,50})[:?] (.+)/;
const ONLY_INTRODUCES = containing(`
  følgende, nedenstående, disse, kvalifikationer, kompetencer, following, below, these, qualifications,
  skills, (?:med|til|om|for|inden for|indenfor|with|in|of|to|within):?$`);
const LONGEST_WHOLE_ITEM = 250;
const ENOUGH_WITHOUT_QUESTIONS = 4;

function fromSentences(sentences: string[], topic: Topic | null): string[] {
  const isRequirement = topic === 'wanted' ? describesApplicant : statesRequirement;
  return sentences.filter((text) => isRequirement(text) && (!isAside(text) || opensWithQualification(text)));
}

/** "Du er uddannet pædagog og:" asks for something itself, before its list does. */
function fromLeadIn(text: string): string[] {
  if (ONLY_INTRODUCES.test(text) || headingTopic(text)) return [];
  return namesQuality(text) || OCCUPATION.test(text) ? fromSentences([text], null) : [];
}

/** A list that no known heading announces is judged by what its items say. */
function isWantedList({ items, bulleted }: List, { topic, announced }: Place): boolean {
  const share = (test: (item: string) => boolean): number => items.filter(test).length / items.length;
  if (topic === 'wanted') return announced || share(namesQuality) >= (bulleted ? 0.25 : 0.5);
  if (topic === 'other' && announced) return false;
  if (!topic && bulleted && items.length >= 3 && share(namesQuality) >= 0.75) return true;
  return (
    items.length > 1 && share(readsAsQualification) >= (announced ? 0.6 : 0.3) && share(namesQuality) >= 0.5
  );
}

function fromList(list: List, place: Place): string[] {
  if (place.announced && place.topic === 'other' && list.bulleted) return [];
  if (!isWantedList(list, place)) return fromSentences(list.items, place.topic);
  const isAnnounced = place.announced && place.topic === 'wanted' && list.bulleted;
  const overridesAside = (text: string): boolean =>
    isAnnounced ? addressesApplicant(text) : namesQuality(text) && readsAsQualification(text);
  return list.items
    .flatMap((item) => (item.length > LONGEST_WHOLE_ITEM ? splitSentences(item) : item))
    .filter((text) => !isAside(text) || overridesAside(text));
}

/** A paragraph that opens on the offer or the process ends a requirements section that no heading closes. */
function endsRequirements([first = '']: string[], { topic, announced }: Place): boolean {
  return topic === 'wanted' && !announced && isAside(first) && !statesRequirement(first);
}

function findAll(lines: AdLine[]): string[] {
  const blocks = toBlocks(lines);
  const place: Place = { topic: null, announced: false };
  const moveTo = (topic: Topic | null, otherwise: Topic | null): void => {
    Object.assign(place, { topic: topic ?? otherwise, announced: topic !== null });
  };

  return blocks.flatMap((block, index) => {
    if (block.kind === 'list') {
      const found = fromList(block, place);
      moveTo(null, place.topic);
      return found;
    }
    if (block.kind === 'heading') {
      // A heading straight under another, such as "Technical" under "Requirements", stays within its topic.
      const isSubheading = blocks[index - 1]?.kind === 'heading';
      const own = isAside(block.text) && !leadsOn(block.text) ? 'other' : announcedTopic(block.text);
      moveTo(own ?? (isSubheading ? place.topic : null), null);
      return fromLeadIn(block.text);
    }
    const [, label = '', rest = ''] = RUN_IN_HEADING.exec(block.text) ?? [];
    const labelled = headingTopic(label);
    const sentences = splitSentences(labelled ? rest : block.text);
    const topic = labelled ?? (endsRequirements(sentences, place) ? null : place.topic);
    const next = blocks[index + 1];
    const beforeBullets = next?.kind === 'list' && next.bulleted;
    const isLeadIn =
      next?.kind === 'list' && (leadsOn(block.text) || (beforeBullets && !/[.!?]$/.test(block.text)));
    const last = sentences.at(-1) ?? '';
    moveTo(isLeadIn || (beforeBullets && !topic) ? announcedTopic(last) : null, topic);
    return isLeadIn
      ? [...fromSentences(sentences.slice(0, -1), topic), ...fromLeadIn(last)]
      : fromSentences(sentences, topic);
  });
}

/** What the ad asks of the applicant, in its own words and order. Questions and introductions count only if it says little else. */
export function findRequirements(lines: AdLine[]): string[] {
  const tidied = findAll(lines).map((text) =>
    shorten(upperFirst(text.replace(/(?:,? (?:og|and))?[,;:]$/, '')), LIMITS.line),
  );
  const all = uniqBy(tidied.filter(Boolean), (text) => text.toLowerCase());
  const stated = all.filter((text) => !text.endsWith('?') && !isIntroduction(text));
  return (stated.length < ENOUGH_WITHOUT_QUESTIONS ? all : stated).slice(0, LIMITS.requirements);
}
