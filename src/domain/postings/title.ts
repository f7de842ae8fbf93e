import { upperFirst } from 'es-toolkit';
import { headingTopic } from './headings';
import { labelledValue } from './labels';
import type { AdLine } from './lines';
import { OCCUPATION, OCCUPATION_WORDS } from './occupations';
import { anyOf, containing, countWords, exactly, startingWith, WORD_END, WORD_START } from './phrases';

const LABEL = exactly(
  `stilling(?:sbetegnelse|stitel)?, (?:job)?titel, (?:job |position )?title, position, role`,
);
const OPENS_SENTENCE = startingWith(
  `er, har, vil, kan, bliv, brænder, drømmer, kom, vi, du, som, hos, are, do, is, can, want, would, join, become, we, you, as, at, reports?, reporting, refererer, kontakt~, contact, find, søg, search, for, til`,
);
const SEEKS = containing(`søger, mangler, looking for, seeking, seeks, hiring`);
const INTRODUCTION =
  anyOf(`søger(?: vi)?(?: (?:nu|derfor|lige nu))?(?: (?:en|et|\\d|to|tre))?, mangler(?: vi)? en, leder efter en, vores (?:nye|næste|kommende), (?:stilling|job|rolle)~ som,
  (?:looking for|seeking|seeks|hiring|searching for|recruiting) an?, our (?:new|next), (?:role|position) (?:of|as)(?: an?)?, join (?:~ ){1,3}as(?: an?| our)?, (?<=^|[.!?:] )(?:som|as(?: an?| our| the)?)`);
const INTRODUCED = new RegExp(
  `${WORD_START}${INTRODUCTION} ((?:[^\\s.!?:]{1,30} ){0,6}?(?:[^\\s.!?:]{1,20}-)?${anyOf(OCCUPATION_WORDS)}(?: ${anyOf(OCCUPATION_WORDS)})?)${WORD_END}`,
  'gim',
);
const PRAISE =
  exactly(`nye?, dygtige?, erfar(?:en|ne), engagere(?:t|de), ~(?:lig|lige|ig|ige|isk|iske|iv|ive|øs|øse|ret|rede|bevidst|minded|fuld|bel|bil), stærke?, glade?, skarp, frisk, god, fast, og, en, vores,
  new, next, experienced, skilled, talented, ~(?:ated|ized|ised|fied|oriented|driven|ive|ous|ic|able|ible|ful|ly), passionate, strong, great, committed, caring, outgoing, and`);
const FUNCTION_WORD = containing(
  `til, der, som, med, i, på, af, at, dig, du, vi, er, har, to, who, with, in, for, the, a, an, you, we, our, will, is`,
);
const TOO_GENERAL = exactly(`medarbejdere?, ansvarlig, leder, worker, leader, lead, specialist, intern`);
const HEADLINE_LINES = 12;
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

function introduced(lines: AdLine[]): string | undefined {
  const text = lines.map((line) => line.text).join('\n');
  for (const [, phrase = ''] of text.matchAll(INTRODUCED)) {
    const title = withoutPraise(phrase);
    if (!FUNCTION_WORD.test(phrase) && !TOO_GENERAL.test(title) && !/ of$/i.test(title))
      return upperFirst(title);
  }
  return undefined;
}

/** Empty unless the text names the job: by a label, as its headline, or as in "we are looking for a ...". */
export function findTitle(lines: AdLine[]): string {
  const labelled = labelledValue(lines.slice(0, HEADLINE_LINES * 2), LABEL);
  return (
    (labelled && OCCUPATION.test(labelled) && !labelled.endsWith('.') ? labelled : undefined) ??
    headline(lines) ??
    introduced(lines) ??
    ''
  );
}
