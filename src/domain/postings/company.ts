import { headingTopic } from './headings';
import { labelledValue } from './labels';
import type { AdLine } from './lines';
import { OCCUPATION } from './occupations';
import { countWords, exactly, startingWith } from './phrases';

const LABEL = exactly(
  `virksomhed(?:snavn)?, firma(?:navn)?, arbejdsgiver, company(?: name)?, employer, (?:hiring )?organi[sz]ation`,
);
const LEGAL_FORM = String.raw`(?:A/S|ApS|I/S|P/S|K/S|[Aa]\.?[Mm]\.?[Bb]\.?[Aa]\.?|Ltd\.?|Inc\.?|LLC|GmbH|AB|AS|[Pp]lc)`;
const ENDS_IN_LEGAL_FORM = new RegExp(`,? ${LEGAL_FORM}$`, 'i');
const CAPITAL = 'A-ZÀ-ÖØ-Þ';
const IN_WORD = String.raw`[\wÀ-ÿ&/+-]`;
const WORD = String.raw`\d?[${CAPITAL}]${IN_WORD}{0,30}(?:\.[a-z]{2,3}\b|(?:\.[A-Z])+\.)?`;
const NAME = `(?<!${IN_WORD})(${WORD}(?: (?:(?:&|og|of) )?${WORD}){0,4})`;

/** The ways in which an ad speaks of its employer, each with its weight as evidence. */
const MENTIONS = (
  [
    [
      3,
      `(?:^|[.!?] )${NAME}(?: i ${WORD})? (?:søger|leder efter|(?:is|are) (?:now |currently )?(?:looking for|seeking|hiring|recruiting)|seeks)`,
    ],
    [2, `^(?:Om|OM|About|ABOUT|Hvem er|Who is|Why join|Why|Life at|Velkommen til|Welcome to) ${NAME}[:?!]?$`],
    [2, `(?:\\b[Hh]os|(?:^|[.!?] |Here )[Aa]t) ${NAME}`],
    [2, `^${NAME} (?:logo$|· )`],
    [1, `(?:^|[.!?] )${NAME} (?:er (?:en|et|Danmarks|blandt)|is (?:an?|the|one)) `],
    [1, `(?:\\b[Jj]oin|\\bat|\\bdel af|\\bpart of|(?:^|[.!?] )I|Vi er|We are) ${NAME}`],
    [1, `${NAME}(?<= ${LEGAL_FORM})`],
  ] as const
).map(([weight, source]) => ({ weight, pattern: new RegExp(source, 'gm') }));

const NOT_A_COMPANY =
  startingWith(`vi, du, dig, os, i, jer, de[nrt]?(?! ), dette, her, derfor, så, nu, vores, din, dit, hos, som, om, jobbet, stillingen, rollen, afdelingen, teamet, virksomheden, arbejdspladsen, ansøg~, ansættelse~,
  we, you, your, us, our, it, this, there, what, who, at, as, an?, about, join, the(?! ), (?:the )?(?:job|role|team|company|position|department|project|opportunity|client), least, danmark(?! ), denmark, english, danish`);
const LONGEST_NAME_WORDS = 7;
const ENOUGH_EVIDENCE = 3;

/** The same for "Nordlys" and "NORDLYS A/S". */
export function companyKey(name: string): string {
  return name
    .replace(ENDS_IN_LEGAL_FORM, '')
    .toLowerCase()
    .replace(/^the /, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function isCompanyName(name: string): boolean {
  if (countWords(name) > LONGEST_NAME_WORDS || NOT_A_COMPANY.test(name)) return false;
  return ENDS_IN_LEGAL_FORM.test(name) || !(OCCUPATION.test(name) || headingTopic(name));
}

/** The names that the text treats as the employer's, the likeliest first. */
export function rankCompanies(lines: AdLine[]): { name: string; weight: number }[] {
  const text = lines.map((line) => line.text).join('\n');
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
  const value = labelledValue(lines, LABEL);
  return value && isCompanyName(value) ? value : undefined;
}

/** Empty unless one name clearly stands out: the letter opens on it. */
export function findCompany(lines: AdLine[]): string {
  const labelled = labelledCompany(lines);
  if (labelled) return labelled;
  const [best, second] = rankCompanies(lines);
  return best && best.weight >= Math.max(ENOUGH_EVIDENCE, 1.5 * (second?.weight ?? 0)) ? best.name : '';
}
