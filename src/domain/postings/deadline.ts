import { maxBy } from 'es-toolkit';
import { findDayMentions } from './dayMentions';
import type { AdLine } from './lines';
import { containing, endOfLast } from './phrases';

const NAMES_DEADLINE = containing(`
  ~frist(?:en)?, ~deadline, sidste (?:ansøgningsda~|dag for ansøgning~), søg (?:senest|inden|før),
  closing(?: date)?, apply (?:by|before|until), applications? (?:~ ){0,3}(?:due|closes?|until|through|ends?),
  last (?:day|date) (?:to apply|for appl~|of appl~), last application da~, posting end date, due date`);
const NAMES_EXPIRY = containing(`
  udløber, udløbsdato, lukker, (?:job|ad|advert|posting|vacancy|listing) expir~, closes, open (?:until|till),
  valid (?:through|until)`);
const APPLYING = containing(`
  ~ansøg~, søge?, send~, indsend~, upload~, cv, i hænde, hører? fra dig, modtage~, apply~, applications?,
  submit~, received?, hear from you`);
const AT_THE_LATEST = containing(
  `senest, inden, før, frem til, til og med, indtil, by, before, later than, until, latest`,
);
const OTHER_EVENT = containing(`
  ~samtale~, ~start~, tiltræde~, ansættelse(?:sdato)?, besætte~, besat, begynde~, oprettet, indrykket,
  opslået, publiceret, offentliggjort, opdateret, svar, interview~, commenc~, begin~, posted, published,
  created, updated, ferie, holiday, vacation`);

const CONTEXT_LENGTH = 160;
const SENTENCE_BREAK = /(?<!\b(?:d|kl|pr|ca|nr|no|mon|tue|wed|thu|fri|sat|sun))[.!?] (?=\p{L})|\n/iu;
/** What may stand before a date at the start of its line, under a label: "Søndag den". */
const LONGEST_DATE_OPENING = 22;

/** The date's own sentence up to the date, with the label on the line above if the date opens its line. */
function leadUp(before: string): string {
  const [own = '', above = ''] = before.split('\n').reverse();
  const underLabel = own.length <= LONGEST_DATE_OPENING && !own.includes(':') && !/\d|\.$/.test(above);
  return (underLabel ? `${above} ${own}` : own).split(SENTENCE_BREAK).at(-1) ?? '';
}

/** How sure it is that a date between these two texts is the deadline. 0 means that it is not. */
function certainty(before: string, after: string): number {
  const otherEvent = endOfLast(OTHER_EVENT, before);
  if (endOfLast(NAMES_DEADLINE, before) > otherEvent) return 3;
  if (endOfLast(APPLYING, before) > otherEvent && AT_THE_LATEST.test(before + after)) return 2;
  if (endOfLast(NAMES_EXPIRY, before) > otherEvent) return 1;
  if (otherEvent >= 0 || /\d{4}|:/.test(after)) return 0;
  return NAMES_DEADLINE.test(after) || (AT_THE_LATEST.test(before) && APPLYING.test(after)) ? 1 : 0;
}

export function findDeadline(lines: AdLine[], today: string): string | null {
  const text = lines.map((line) => line.text).join('\n');
  const candidates = findDayMentions(text, today).flatMap(({ day, hasYear, start, end }) => {
    const before = leadUp(text.slice(Math.max(0, start - CONTEXT_LENGTH), start));
    const after = text
      .slice(end, end + CONTEXT_LENGTH)
      .split(SENTENCE_BREAK, 1)
      .join('');
    const score = certainty(before, after);
    return score > 0 ? { day, score: score + (hasYear ? 0.5 : 0) } : [];
  });
  return maxBy(candidates, ({ score }) => score)?.day ?? null;
}
