import { isText, type Element } from 'domhandler';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import { companyKey, labelledCompany } from '../../../../src/domain/postings/company';
import type { AdLine } from '../../../../src/domain/postings/lines';
import { anyOf } from '../../../../src/domain/postings/phrases';
import { LIMITS } from '../../../../src/types/limits';
import { oneLine } from './htmlText';
import { holdsText, labelLines, namesOf, visibleLines, type Outline } from './outline';
import { splitTitle } from './pageTitle';

export interface Clue {
  name: string;
  /** Below zero, it speaks against the name. */
  weight: number;
}

const EMPLOYER_NAME =
  /\b(?:(?:company|employer|advertiser|org|organi[sz]ation|virksomhed|firma) ?(?:name|navn|link|title)\b|(?:company|employer|virksomhed|arbejdsgiver)(?: ,|$))/;
const PLACE_NAME = /\b(?:location|city|job ?(?:ad )?area|arbejdssted)\b/;
const MAY_BE_MARKED = /company|employer|advertiser|org|virksomhed|firma|arbejds|location|city|area/i;
const PROFILE_PATH = /\/(?:compan(?:y|ies)|employers?|organi[sz]ations?|virksomhed(?:er)?|firma)\/\w/i;
const SITE_REGIONS = 'nav, footer, label, dialog, [role=dialog]';
const NEARBY_ELEMENTS = 40;
const CAREER_WORD = anyOf(`
  careers?(?: site| portal| page)?, jobs?(?: board| portal| details| openings)?, karriere~,
  ledige (?:stillinger|jobs?), vacanc(?:y|ies), (?:open|vacant) positions, recruitment, rekruttering,
  (?:company )?logo, home(?:page)?, forside~`);
const CAREER_WORDS = new RegExp(
  `^(?:${CAREER_WORD}(?: (?:og|and|&))? )+(?:(?:at|with|for|of|hos|i|på|ved) )?|(?:^|[ -]+)${CAREER_WORD}$`,
  'gi',
);
const COPYRIGHT =
  /^(?:copyright |© ?){1,2}(?:[\d –-]{4,12},? )?(\D{2,60}?)(?:[.,|] .*| [-–] .*| ?\d{4}.*| all rights.*|\.)?$/i;

const JOBS_AT_EMPLOYER =
  /^(?:\S+ ){0,3}?(?:[Jj]obs?|[Cc]areers?|[Ww]ork(?:ing)?|[Ll]ife|[Kk]arriere|[Ss]tillinger) (?:at|hos) (\p{Lu}[^?!]{1,60})$/u;
const EMPLOYER_PROPERTY = /"(?:company|employer|organi[sz]ation)_?name": ?"([^"\\]{2,60})"/gi;

/** Several different names belong to other ads on the page, so they are no evidence. */
function findSoleName(names: (string | undefined)[]): string | undefined {
  const distinctNames = uniqBy(compact(names), companyKey);
  return distinctNames.length === 1 ? distinctNames[0] : undefined;
}

/** Employer names in the JSON state that a server-rendered app embeds in its scripts. */
function findNamesInScripts({ $, elements }: Outline): (string | undefined)[] {
  return elements
    .filter(({ name }) => name === 'script')
    .flatMap((script) => [...$.text([script]).matchAll(EMPLOYER_PROPERTY)])
    .map(([, name]) => name);
}

/** Each element's text on its own: a name and a town often share a line. */
function textPieces(elements: Element[]): string[] {
  return elements
    .slice(0, NEARBY_ELEMENTS)
    .filter(holdsText)
    .flatMap(({ children }) => visibleLines(children.filter(isText), LIMITS.name));
}

/** The text of the matching element that is nearest to `heading`, outside the site's menus. */
function findNearestText(
  { $, elements }: Outline,
  heading: Element | undefined,
  matches: (element: Element, distance: number) => boolean,
): string | undefined {
  const headingIndex = heading ? elements.indexOf(heading) : 0;
  const candidates = elements
    .map((element, index) => ({ element, distance: Math.abs(index - headingIndex) }))
    .filter(({ element, distance }) => matches(element, distance));
  return sortBy(candidates, ['distance'])
    .slice(0, 10)
    .filter(({ element }) => $(element).closest(SITE_REGIONS).length === 0)
    .map(({ element }) => textPieces([element, ...$(element).find('*').toArray()]))
    .find((lines) => lines.length === 1)?.[0];
}

function hasMarkupName(element: Element, name: RegExp): boolean {
  return MAY_BE_MARKED.test(Object.values(element.attribs).join()) && name.test(namesOf(element));
}

/** A board links the employer's name, beside the title, to its profile page. */
function isProfileLink({ attribs }: Element, distance: number): boolean {
  return distance < NEARBY_ELEMENTS && PROFILE_PATH.test(attribs.href ?? '');
}

/** The first few pieces of text under the title, where boards put the employer and the place. */
function labelsAfter(heading: Element, elements: Element[]): string[] {
  const start = elements.indexOf(heading) + 1;
  return textPieces(elements.slice(start)).slice(0, 3);
}

/** Names that the page's markup, titles and small print suggest. Gathered before its furniture is removed. */
export function employerClues(page: Outline, pageLines: AdLine[], heading: Element | undefined): Clue[] {
  const { elements, meta } = page;
  const titles = page.titles.map(splitTitle);
  const parts = titles.flatMap((title) => title.parts);
  const isCareerSite = titles.some(
    (title) => title.parts.length <= 2 && title.parts.some((part) => part.search(CAREER_WORDS) >= 0),
  );
  const underTitle = heading ? labelsAfter(heading, elements) : [];
  const title = heading && labelLines(heading)[0];
  const aboveTitle = pageLines[pageLines.findIndex(({ text }) => text === title) - 1]?.text;
  const logo = elements.find(
    ({ name, attribs }) =>
      name === 'img' &&
      attribs.alt &&
      /logo/i.test(`${attribs.alt}${attribs.class}${attribs.src?.slice(0, 200)}`),
  );
  const findMarkedText = (name: RegExp): string | undefined =>
    findNearestText(page, heading, (element) => hasMarkupName(element, name));
  const sources: [number, (string | undefined)[]][] = [
    [5, [labelledCompany(pageLines)]],
    [4, [findMarkedText(EMPLOYER_NAME)?.replace(/^(?:at|hos|about|om) /i, '')]],
    [-3, findMarkedText(PLACE_NAME)?.replace(/\d+/g, '').split(',') ?? []],
    [4, titles.map(({ company }) => company)],
    [1.5, [findNearestText(page, heading, isProfileLink)]],
    [1.5, parts],
    [1.5, parts.filter((part) => isCareerSite || underTitle.includes(part))],
    [2, [meta.get('og:site_name')]],
    [2, [findSoleName(pageLines.map(({ text }) => JOBS_AT_EMPLOYER.exec(text)?.[1]))]],
    [1.5, [findSoleName(findNamesInScripts(page))]],
    [1, [aboveTitle, ...underTitle]],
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
