import { groupBy, upperFirst } from 'es-toolkit';
import { headingTopic } from './headings';
import { labelledFacts } from './labels';
import type { AdLine } from './lines';
import { OCCUPATION, OCCUPATION_WORDS } from './occupations';
import {
  anyOf,
  containing,
  countWords,
  exactly,
  isShouted,
  startingWith,
  WORD_END,
  WORD_START,
} from './phrases';

const LABEL = exactly(
  `stilling(?:sbetegnelse|stitel)?, (?:job)?titel, (?:job |position )?title, position, role`,
);
const OPENS_SENTENCE = startingWith(`
  er, har, vil, kan, bliv, brænder, drømmer, kom, vi, du, som, hos, are, do, is, can, want, would, join,
  become, we, you, as, at, reports?, reporting, refererer, kontakt~, contact, find, søg, search, for, til`);
const SEEKS = containing(`søger, mangler, looking for, seeking, seeks, hiring`);
const INTRODUCTION = anyOf(`
  søger(?: vi)?(?: (?:nu|derfor|lige nu))?(?: (?:en|et|\\d|to|tre))?, mangler(?: vi)? en, leder efter en,
  vores (?:nye|næste|kommende), (?:stilling|job|rolle)~ som,
  (?:looking for|seeking|seeks|hiring|searching for|recruiting|we need) an?, har brug for en, our (?:new|next),
  (?:role|position) (?:of|as)(?: an?)?, join (?:~ ){1,3}as(?: an?| our)?,
  (?<=^|[.!?:] )(?:som|as(?: an?| our| the)?)`);
const INTRODUCED = new RegExp(
  `${WORD_START}${INTRODUCTION} ((?:[^\\s.!?:]{1,30} ){0,6}?(?:[^\\s.!?:]{1,20}-)?${anyOf(OCCUPATION_WORDS)}(?: ${anyOf(OCCUPATION_WORDS)})?)${WORD_END}`,
  'gim',
);
const PRAISE = exactly(`
  nye?, dygtige?, erfar(?:en|ne), engagere(?:t|de),
  ~(?:lig|lige|ig|ige|isk|iske|iv|ive|øs|øse|ret|rede|bevidst|minded|fuld|bel|bil), stærke?, glade?, skarp,
  frisk, gode?, faste?, og, en, vores, new, next, experienced, skilled, talented,
  ~(?:ated|ized|ised|fied|oriented|driven|ive|ous|ic|able|ible|ful|ly), passionate, strong, great, committed,
  caring, outgoing, and`);
const FUNCTION_WORD = containing(`
  til, der, som, med, i, på, af, at, dig, du, vi, er, har, to, who, with, in, for, the, a, an, you, we, our,
  will, is`);
const TOO_GENERAL = exactly(`medarbejdere?, ansvarlig, leder, worker, leader, lead, specialist, intern`);
/** "Tekniker" and "servicetekniker" share their last letters. */
const OCCUPATION_ENDING = 6;
const HEADLINE_LINES = 30;
const LONGEST_HEADLINE_WORDS = 16;

function isHeadline({ text, bullet }: AdLine): boolean {
  const isPhrase = !bullet && countWords(text) <= LONGEST_HEADLINE_WORDS && !/[.?!,]$|[:@·|>›]/.test(text);
  return (
    isPhrase &&
    OCCUPATION.test(text) &&
    !OPENS_SENTENCE.test(text) &&
    !SEEKS.test(text) &&
    !headingTopic(text)
  );
}

/** A line that names an occupation above the first paragraph or list, and is not the contact person's title. */
function headline(lines: AdLine[]): string | undefined {
  for (const line of lines.slice(0, HEADLINE_LINES)) {
    if (isHeadline(line)) return line.text.replace(/ (?:søges|wanted)\b/i, '');
    const topic = headingTopic(line.text);
    if (
      countWords(line.text) > LONGEST_HEADLINE_WORDS ||
      topic === 'wanted' ||
      /^(?:kontaktperson|contact person)/i.test(line.text)
    )
      break;
  }
  return undefined;
}

/** "erfaren og glad SOSU-assistent" without its praise. Capitalised words belong to the title: "Creative Director". */
function withoutPraise(phrase: string): string {
  const words = phrase.split(' ');
  const lastPraise = words.slice(0, -1).findLastIndex((word, index) => {
    const joinsCompound = words[index - 1]?.endsWith('-');
    return (
      word.endsWith(',') ||
      (!joinsCompound && word === word.toLowerCase() && PRAISE.test(word.split('-').at(-1) ?? word))
    );
  });
  return words.slice(lastPraise + 1).join(' ');
}

/** The title that the text introduces most often. Two that are introduced equally often leave it open. */
function introduced(lines: AdLine[]): string | undefined {
  const text = lines.map((line) => (isShouted(line.text) ? line.text.toLowerCase() : line.text)).join('\n');
  const titles = [...text.matchAll(INTRODUCED)]
    .flatMap(([, phrase = '']) => (FUNCTION_WORD.test(phrase) ? [] : withoutPraise(phrase)))
    .filter((title) => !TOO_GENERAL.test(title) && !title.endsWith(' of'));
  const byOccupation = groupBy(titles, (title) => title.toLowerCase().slice(-OCCUPATION_ENDING));
  const [first, second] = Object.values(byOccupation).sort((a, b) => b.length - a.length);
  return first?.[0] && first.length > (second?.length ?? 0) ? upperFirst(first[0]) : undefined;
}

/** Empty unless the text names the job: by a label, as its headline, or as in "we are looking for a ...". */
export function findTitle(lines: AdLine[]): string {
  const labelled = labelledFacts(lines.slice(0, HEADLINE_LINES), LABEL).find(
    ({ value }) => OCCUPATION.test(value) && !value.endsWith('.'),
  );
  return labelled?.value ?? headline(lines) ?? introduced(lines) ?? '';
}
