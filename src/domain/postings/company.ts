import { headingTopic } from './headings';
import { labelledFacts } from './labels';
import type { AdLine } from './lines';
import { OCCUPATION } from './occupations';
import { containing, countWords, exactly, isShouted, startingWith } from './phrases';

const LABEL = exactly(`
  virksomhed(?:snavn)?, firma(?:navn)?, arbejdsgiver, annoncør, advertiser,
  (?:hiring )?(?:company|employer|organi[sz]ation)(?: name| ?/ ?~)?`);
const LEGAL_FORM = String.raw`(?:A/S|ApS|I/S|P/S|K/S|[Aa]\.?[Mm]\.?[Bb]\.?[Aa]\.?|Ltd\.?|Inc\.?|LLC|GmbH|AB|AS|[Pp]lc)`;
const ENDS_IN_LEGAL_FORM = new RegExp(`,? ${LEGAL_FORM}$`, 'i');
const CAPITAL = 'A-ZÀ-ÖØ-Þ';
const IN_WORD = String.raw`[\wÀ-ÿ&/+-]`;
const WORD = String.raw`\d?[${CAPITAL}]${IN_WORD}{0,30}(?:\.[a-z]{2,3}\b|(?:\.[A-Z]){1,3}\.)?`;
const NAME = `(?<!${IN_WORD})(${WORD}(?: (?:(?:&|og|of) )?${WORD}){0,4})`;

/** The ways in which an ad speaks of its employer, each with its weight as evidence. */
const MENTIONS = (
  [
    [
      3,
      `(?:^|[.!?] )${NAME}(?: in? ${WORD}|\\.?, [^,.\\n]{1,80},)? (?:søger|leder efter|(?:is|are) (?:now |currently )?(?:looking for|seeking|hiring|recruiting)|seeks)`,
    ],
    [2, `^(?:Om|OM|About|ABOUT|Hvem er|Who is|Why join|Why|Life at|Velkommen til|Welcome to) ${NAME}[:?!]?$`],
    [2, `(?:\\b[Hh]os|(?:^|[.!?] |Here )[Aa]t) ${NAME}`],
    [2, `(?:^|[.!?] )${NAME} is (?:proud to be )?an [Ee]qual`],
    [
      1,
      `(?:^|[.!?] )${NAME}(?: (?:is committed|offers|provides|tilbyder|opfordrer|ønsker)|['’]s (?:mission|vision)) `,
    ],
    [2, `^${NAME} (?:logo$|· )`],
    [2, `^(?=${WORD} ${WORD})${NAME} (?:er e[nt]|is an?) `],
    [1, `(?:^|[.!?] )${NAME} (?:er (?:en|et|Danmarks|blandt)|is (?:an?|the|one)) `],
    [1, `(?:\\b[Jj]oin|\\bat|\\bdel af|\\bpart of|(?:^|[.!?] )I|Vi er|We are) ${NAME}`],
    [1, `${NAME}(?<= ${LEGAL_FORM})`],
    [2, `${NAME}(?<= ${LEGAL_FORM}) (?:søger|seeks|is (?:looking for|seeking|hiring))`],
    [
      1,
      `(?<!${IN_WORD})(${WORD} (?:Kommune|Universitet(?:shospital)?|University(?! of)(?: Hospital| College)?)|Region ${WORD})`,
    ],
  ] as const
).map(([weight, source]) => ({ weight, pattern: new RegExp(source, 'gm') }));

const NOT_A_COMPANY = startingWith(`
  vi, du, dig, os, i(?= |$), jer, de[nrt]?(?! ), dette, her, derfor, så, nu, vores, din, dit, hos, som, om,
  jobbet, stillingen, rollen, afdelingen, teamet, virksomheden, arbejdspladsen, ansøg~, ansættelse~, we, you,
  your, us, our, it$, this, there, what, who, at, as, an?(?= |$), about, join, the(?! ),
  (?:the )?(?:job|role|team|company|position|department|project|opportunity|client), least, danmark(?! ),
  denmark, english, danish`);
const PART_OF_A_COMPANY = containing(
  `~afdeling~, ~sektion~, ~enheden, ~teamet, team, department, division, unit`,
);
const LONGEST_NAME_WORDS = 7;
const ENOUGH_EVIDENCE = 3;

export function stripLegalForm(name: string): string {
  return name.replace(ENDS_IN_LEGAL_FORM, '');
}

/** The same for "Nordlys" and "NORDLYS A/S". */
export function companyKey(name: string): string {
  return stripLegalForm(name)
    .toLowerCase()
    .replace(/^the /, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Whether two keys belong to one family, as those of "Nordlys" and "Nordlys Energi" do. */
export function areRelated(key: string, other: string): boolean {
  return key.startsWith(other) || other.startsWith(key);
}

/** Enough for a name that is labelled as the employer's, which may contain a trade: "Slagter Holm". */
export function isValidCompanyName(name: string): boolean {
  if (countWords(name) > LONGEST_NAME_WORDS || NOT_A_COMPANY.test(name)) return false;
  return ENDS_IN_LEGAL_FORM.test(name) || !(PART_OF_A_COMPANY.test(name) || headingTopic(name));
}

export function isCompanyName(name: string): boolean {
  return isValidCompanyName(name) && (ENDS_IN_LEGAL_FORM.test(name) || !OCCUPATION.test(name));
}

/** The names that the text treats as the employer's, the likeliest first. */
export function rankCompanies(lines: AdLine[]): { name: string; weight: number }[] {
  // In a sentence set in capitals, nothing marks the names.
  const text = lines
    .map((line) => line.text)
    .filter((line) => !isShouted(line) || countWords(line) <= 3)
    .join('\n');
  const candidates = new Map<string, { name: string; weight: number }>();
  for (const { weight, pattern } of MENTIONS) {
    for (const [, name = ''] of text.matchAll(pattern)) {
      const hasLegalForm = ENDS_IN_LEGAL_FORM.test(name);
      if (!isCompanyName(name)) continue;
      const known = candidates.get(companyKey(name));
      candidates.set(companyKey(name), {
        name: !known || hasLegalForm ? name : known.name,
        weight: weight + (known?.weight ?? 0),
      });
    }
  }
  return [...candidates.values()].sort((a, b) => b.weight - a.weight);
}

export function labelledCompany(lines: AdLine[]): string | undefined {
  const isBorneOut = (name: string): boolean =>
    ENDS_IN_LEGAL_FORM.test(name) ||
    lines.some(({ text }) => text.includes(name) && countWords(text) > LONGEST_NAME_WORDS);
  return labelledFacts(lines, LABEL)
    .slice(0, 5)
    .find(({ value, hasColon }) =>
      hasColon ? isValidCompanyName(value) : isCompanyName(value) && isBorneOut(value),
    )?.value;
}

/** Empty unless one name clearly stands out: the letter opens on it. */
export function findCompany(lines: AdLine[]): string {
  const labelled = labelledCompany(lines);
  if (labelled) return labelled;
  const [best, ...others] = rankCompanies(lines);
  if (!best) return '';
  const rival = others.find(({ name }) => !areRelated(companyKey(name), companyKey(best.name)));
  const isRepeated = lines.filter(({ text }) => text.includes(best.name)).length >= 3;
  return best.weight + Number(isRepeated) >= ENOUGH_EVIDENCE && best.weight >= 1.5 * (rival?.weight ?? 0)
    ? best.name
    : '';
}
