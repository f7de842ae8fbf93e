import { escapeRegExp, maxBy, sumBy, uniqBy } from 'es-toolkit';
import {
  companyKey,
  isCompanyName,
  labelledCompany,
  rankCompanies,
} from '../../../../src/domain/postings/company';
import type { AdLine } from '../../../../src/domain/postings/lines';
import { anyOf } from '../../../../src/domain/postings/phrases';
import { oneLine } from './htmlText';
import { namesOf, visibleLines, type Outline } from './outline';
import { splitTitle } from './pageTitle';
import { isMiddleman, isSiteName } from './siteNames';

export interface Clue {
  name: string;
  weight: number;
}

const EMPLOYER_NAME =
  /\b(?:(?:company|employer|org|organi[sz]ation|virksomhed|firma) ?(?:name|navn|link|title)\b|(?:company|employer|virksomhed|arbejdsgiver)(?: ,|$))/;
const CAREER_WORD = anyOf(
  `careers?(?: site| portal| page)?, jobs?(?: board| portal| details| openings)?, karriere~, ledige (?:stillinger|jobs?), vacanc(?:y|ies), (?:open|vacant) positions, recruitment, rekruttering, (?:company )?logo, home(?:page)?, forside~`,
);
const CAREER_WORDS = new RegExp(
  `^(?:${CAREER_WORD}(?: (?:og|and|&))? )+(?:(?:at|with|for|of|hos|i|på|ved) )?|(?:^|[ -]+)${CAREER_WORD}$`,
  'gi',
);
const COPYRIGHT =
  /^(?:copyright |© ?){1,2}(?:[\d –-]{4,12},? )?(\D{2,60}?)(?:[.,|] .*| [-–] .*| ?\d{4}.*| all rights.*|\.)?$/i;
const SHARED_LABELS = new Set(
  'www job jobs career careers karriere apply boards candidate recruitment stillinger search view'.split(' '),
);
const ENOUGH_EVIDENCE = 2;

/** Names that the page's markup, titles and small print suggest. Gathered before its furniture is removed. */
export function employerClues(page: Outline, pageLines: AdLine[]): Clue[] {
  const { elements, meta } = page;
  const titles = page.titles.map(splitTitle);
  const marked = elements
    .filter(({ attribs }) =>
      /company|employer|org|virksomhed|firma|arbejdsgiver/i.test(
        `${attribs.class}${attribs.id}${attribs['data-testid']}`,
      ),
    )
    .filter((element) => EMPLOYER_NAME.test(namesOf(element)))
    .slice(0, 5)
    .map((element) => visibleLines([element]))
    .find((lines) => lines.length === 1)?.[0];
  const logo = elements.find(
    ({ name, attribs }) =>
      name === 'img' &&
      attribs.alt &&
      /logo/i.test(`${attribs.alt}${attribs.class}${attribs.src?.slice(0, 200)}`),
  );
  const sources: [number, (string | undefined)[]][] = [
    [5, [labelledCompany(pageLines)]],
    [4, [marked?.replace(/^(?:at|hos|about|om) /i, '')]],
    [4, titles.map(({ company }) => company)],
    [1.5, titles.flatMap(({ parts }) => parts)],
    [2, [meta.get('og:site_name')]],
    [1, [meta.get('author')]],
    [1, [logo?.attribs.alt]],
    [1, pageLines.slice(-30).map(({ text }) => COPYRIGHT.exec(text)?.[1])],
  ];
  return sources.flatMap(([weight, names]) =>
    uniqBy(
      names.map((name) => oneLine(name).slice(0, 200).replace(CAREER_WORDS, '')),
      companyKey,
    ).map((name) => ({ name, weight })),
  );
}

/** The employer's own site, and its corner of a recruiting system, carry its name. The ad shows how it is spelt. */
function namesInAddress({ url }: Outline, text: string): Clue[] {
  const words = [...(url?.hostname.split('.').slice(0, -1) ?? []), url?.pathname.split('/')[1] ?? ''];
  return words
    .filter((word) => word.length >= 3 && word.length <= 40 && !SHARED_LABELS.has(word))
    .flatMap((word) => {
      const spelling = new RegExp(
        `\\b${[...word.replaceAll('-', '')].map(escapeRegExp).join('[ -]?')}\\b`,
        'gi',
      );
      return text.match(spelling)?.find((name) => /^\p{Lu}/u.test(name)) ?? [];
    })
    .map((name) => ({ name, weight: 1.5 }));
}

/** The name with most evidence, or none. A site's own name counts only if the ad uses it, which rules out boards. */
export function chooseEmployer(
  page: Outline,
  clues: Clue[],
  ad: { title: string; text: string; lines: AdLine[] },
): string {
  const wording = companyKey(ad.text.replace(ad.title, ''));
  const inText = rankCompanies(ad.lines)
    .slice(0, 4)
    .map(({ name, weight }) => ({ name, weight: Math.min(weight, 6) / 2 }));
  const candidates = [...clues, ...inText, ...namesInAddress(page, ad.text)]
    .map((clue) => ({ ...clue, key: companyKey(clue.name) }))
    .filter(
      ({ name, key }) =>
        key.length > 1 && isCompanyName(name) && !isMiddleman(name) && key !== companyKey(ad.title),
    )
    .filter(
      ({ name, key, weight }) =>
        weight >= 4 || wording.includes(key) || !(isSiteName(name, page) || ad.title.includes(name)),
    );
  const scored = candidates.map(({ name, key, weight }) => {
    const agreement = sumBy(
      candidates,
      (other) =>
        other.weight *
        (other.key === key ? 1 : other.key.startsWith(key) || key.startsWith(other.key) ? 0.6 : 0),
    );
    return { name, evidence: agreement + weight / 10 + (wording.includes(key) ? 0.5 : 0) };
  });
  const best = maxBy(scored, ({ evidence }) => evidence);
  return best && best.evidence >= ENOUGH_EVIDENCE ? best.name : '';
}
