import { namesQuality, readsAsQualification } from './cues';
import { announcedTopic, headingTopic } from './headings';
import type { AdLine } from './lines';
import { countWords, startingWith } from './phrases';

export type Block = { kind: 'heading' | 'paragraph'; text: string } | { kind: 'list'; items: string[] };

const LONGEST_HEADING_WORDS = 10;
const LONGEST_BARE_ITEM = 220;
const ENDS_SENTENCE = /[.!?:…]["”)]?$/;
const HEADING_OPENING = startingWith(
  `hvad, hvem, det (?:~ )?(?:vi|du), vi, vores, dine?, what, who, we, our, your, to (?:be|succeed), for at`,
);
const DANGLING_END = /(?:^| )(?:du|dig|der|som|har|er|at|you|who|have|are|if|bring)$/i;

function isHeading(line: AdLine, previous: AdLine | undefined, next: AdLine | undefined): boolean {
  const { text, bullet, emphasised } = line;
  if (countWords(text) > LONGEST_HEADING_WORDS) return false;
  if (bullet) return text.endsWith(':') && headingTopic(text) !== null;
  if (emphasised || text.endsWith(':') || headingTopic(text)) return true;
  if (/[^.]\.$|,$/.test(text)) return false;
  if (next?.bullet || DANGLING_END.test(text)) return true;
  if (text.endsWith('?')) return countWords(text) <= 6;
  if (HEADING_OPENING.test(text) && announcedTopic(text)) return countWords(text) <= 7;
  if (namesQuality(text) || readsAsQualification(text)) return false;
  const shouts = text === text.toUpperCase() && text.includes(' ') && next?.text !== next?.text.toUpperCase();
  return shouts || !!previous?.bullet || (isProse(next) && (!previous || isProse(previous)));
}

function isProse(line: AdLine | undefined): boolean {
  return !!line && /[.!]$/.test(line.text) && countWords(line.text) > LONGEST_HEADING_WORDS;
}

/** A browser leaves the bullets out when a list is copied, so a short line with no full stop is an item too. */
function isItem({ text, bullet }: AdLine): boolean {
  return bullet || (text.length <= LONGEST_BARE_ITEM && !ENDS_SENTENCE.test(text));
}

/** Items that end in full stops show as a run of single sentences under a heading. */
function isSentenceItem(line: AdLine | undefined): boolean {
  return (
    !!line &&
    line.text.length <= LONGEST_BARE_ITEM &&
    !/[.!?] \p{Lu}\p{Ll}|[:?!]$|^(?:Vi|We|Our|Vores|Hos) /u.test(line.text)
  );
}

export function toBlocks(lines: AdLine[]): Block[] {
  const blocks: Block[] = [];
  lines.forEach((line, index) => {
    const [previous, next, last] = [lines[index - 1], lines[index + 1], blocks.at(-1)];
    if (isHeading(line, previous, next)) {
      blocks.push({ kind: 'heading', text: line.text });
    } else if (
      last?.kind === 'list' &&
      previous?.bullet === line.bullet &&
      (isItem(line) || isSentenceItem(line))
    ) {
      last.items.push(line.text);
    } else if (
      isItem(line) ||
      (previous?.text.endsWith(':') && isSentenceItem(line)) ||
      (last?.kind === 'heading' && isSentenceItem(line) && isSentenceItem(next) && !next?.bullet)
    ) {
      const leadsToBullets = !line.bullet && next?.bullet;
      blocks.push(
        leadsToBullets || (!line.bullet && DANGLING_END.test(line.text))
          ? { kind: 'paragraph', text: line.text }
          : { kind: 'list', items: [line.text] },
      );
    } else {
      blocks.push({ kind: 'paragraph', text: line.text });
    }
  });
  return blocks;
}
