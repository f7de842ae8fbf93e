import { isAside, namesQuality, readsAsQualification } from './cues';
import { announcedTopic, headingTopic } from './headings';
import type { AdLine } from './lines';
import { countWords, isShouted, startingWith } from './phrases';

export interface List {
  kind: 'list';
  items: string[];
  /** A browser leaves the bullets out when a list is copied, so a run of short lines counts as a list too. */
  bulleted: boolean;
}
type Block = { kind: 'heading' | 'paragraph'; text: string } | List;

const LONGEST_HEADING_WORDS = 10;
const USUAL_HEADING_WORDS = 7;
const LONGEST_BARE_ITEM = 220;
const ENDS_SENTENCE = /[.!?:…]["”)]?$/;
const NO_SINGLE_ITEM = /[.!?] \p{Lu}\p{Ll}|[:?!]$|^(?:Vi|We|Our|Vores|Hos) /u;
const HEADING_OPENING = startingWith(
  `hvad, hvem, det (?:~ )?(?:vi|du), vi, vores, dine?, what, who, we, our, your, to (?:be|succeed), for at`,
);
const DANGLING_END = /(?:^| )(?:du|dig,? der|der|som|har|er|at|hvis|you|also|who|have|are|if|bring)$/i;

/** Whether a line breaks off for a list to finish it: "Vi forventer, at du". */
export function leadsOn(text: string): boolean {
  return /(?::|…|\.\.\.)$/.test(text) || DANGLING_END.test(text);
}

function isProse(line: AdLine | undefined): boolean {
  return (
    !!line && !line.bullet && ENDS_SENTENCE.test(line.text) && countWords(line.text) > LONGEST_HEADING_WORDS
  );
}

function isHeading(
  { text, bullet, emphasised }: AdLine,
  last: Block | undefined,
  next: AdLine | undefined,
): boolean {
  const words = countWords(text);
  if (words > LONGEST_HEADING_WORDS) return false;
  if (bullet) return text.endsWith(':') && headingTopic(text) !== null;
  if (emphasised || leadsOn(text) || headingTopic(text)) return true;
  if (/[.,]$/.test(text)) return false;
  if (next?.bullet) return true;
  if (
    /[?!]$/.test(text) ||
    (((last?.kind === 'paragraph' && !leadsOn(last.text) && !readsAsQualification(text)) ||
      HEADING_OPENING.test(text)) &&
      announcedTopic(text))
  )
    return words <= USUAL_HEADING_WORDS;
  if (readsAsQualification(text)) return false;
  const followsBareItem = last?.kind === 'list' && !last.bulleted && !last.items.at(-1)?.endsWith('.');
  if (isAside(text) || (last?.kind === 'list' && last.bulleted)) return true;
  if (isProse(next) && last?.kind !== 'heading') return !followsBareItem;
  return isShouted(text) && !isShouted(next?.text ?? text) && !namesQuality(text);
}

function mayBeItem(line: AdLine | undefined): boolean {
  return (
    !!line &&
    !line.bullet &&
    line.text.length <= LONGEST_BARE_ITEM &&
    !NO_SINGLE_ITEM.test(line.text) &&
    !leadsOn(line.text)
  );
}

/** After items with no full stops, a whole sentence begins a paragraph. */
function endsBareList(line: AdLine, last: Block | undefined): boolean {
  return (
    last?.kind === 'list' &&
    last.items.length > 1 &&
    isProse(line) &&
    !last.items.some((item) => item.endsWith('.'))
  );
}

function opensBareList({ text }: AdLine, last: Block | undefined, next: AdLine | undefined): boolean {
  if (!ENDS_SENTENCE.test(text)) return true;
  if (!last || last.kind === 'list') return false;
  return leadsOn(last.text) || (last.kind === 'heading' && mayBeItem(next));
}

export function toBlocks(lines: AdLine[]): Block[] {
  const blocks: Block[] = [];
  lines.forEach((line, index) => {
    const { text, bullet } = line;
    const [last, next] = [blocks.at(-1), lines[index + 1]];
    const isItem = bullet || (mayBeItem(line) && !next?.bullet && !endsBareList(line, last));
    if (isHeading(line, last, next)) blocks.push({ kind: 'heading', text });
    else if (isItem && last?.kind === 'list' && last.bulleted === bullet) last.items.push(text);
    else if (isItem && (bullet || opensBareList(line, last, next)))
      blocks.push({ kind: 'list', items: [text], bulleted: bullet });
    else blocks.push({ kind: 'paragraph', text });
  });
  return blocks;
}
