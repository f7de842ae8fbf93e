import type { Element } from 'domhandler';
import { maxBy } from 'es-toolkit';
import { headingTopic } from '../../../../src/domain/postings/headings';
import { OCCUPATION } from '../../../../src/domain/postings/occupations';
import { END_OF_AD } from '../../../../src/domain/postings/otherAds';
import { containing, exactly } from '../../../../src/domain/postings/phrases';
import { LIMITS } from '../../../../src/types/limits';
import { namesOf, visibleLines, type Outline } from './outline';
import { isSiteName } from './siteNames';

export interface PageTitle {
  text: string;
  heading?: Element;
}

/** What a page of many jobs calls itself. */
export const LIST_TITLE =
  containing(`jobs, careers?(?! ~(?:or|er|ch)), vacancies, openings, (?:open|available|vacant) (?:positions|roles), opportunities, search(?: results)?$,
  ledige (?:jobs?|stillinger), karriere, jobsøgning, søgeresultat~, søg job, find job, jobannoncer, job(?:oversigt|liste)`);
const NO_TITLE = exactly(
  `(?:view |vis |se )?(?:job|stilling|vacancy|position)(?: ?(?:details?|posting|opslag|sopslag|annonce|ad))?(?: page.*)?, ledig stilling, home, forside, menu, .*cookie.*, log (?:in|ind|på), sign in, (?:save|share|gem|del) .*`,
);
const SEPARATOR = / [-–—|·•»/] | ?\| ?| :: /;
const TITLE_NAME = /\b(?:job|position|posting|vacancy|stilling) ?(?:title|titel|name|headline)\b/;
const HEADING_POINTS: Record<string, number> = { h1: 3, h2: 1, h3: 0.5 };
const MOST_HEADINGS = 40;

const FORMULAS = [
  /^(?<company>.+?) (?:is )?hiring:? (?:an? )?(?<title>.+?)(?: in .+| \| .+)?$/,
  /^(?<company>[^|–]+?) søger (?:en |et )?(?<title>.+?)(?: \| .+)?$/,
  /^(?:Job Application for )?(?<title>.+) (?:at|hos|@) (?<company>\S.*?)(?:(?: [-–—|•·]| in|,) .+)?$/,
];

/** A tab title such as "Nurse at Nordlys | Jobs", in its parts. */
export function splitTitle(title: string): { parts: string[]; company?: string } {
  const groups = FORMULAS.map((formula) => formula.exec(title)?.groups).find(Boolean);
  return { parts: (groups?.title ?? title).split(SEPARATOR).filter(Boolean), company: groups?.company };
}

/** The heading that the page's own titles repeat, or else the likeliest heading or part of those titles. */
export function findPageTitle(page: Outline): PageTitle | undefined {
  const titles = page.titles.join('\n').toLowerCase();
  const split = page.titles.map(splitTitle);
  const isNamedTitle = (element: Element): boolean =>
    /tit[le]{2}|name|headline/i.test(`${element.attribs.class}${element.attribs.id}`) &&
    TITLE_NAME.test(namesOf(element));
  const headings = page.elements
    .filter((element) => element.name in HEADING_POINTS || isNamedTitle(element))
    .slice(0, MOST_HEADINGS)
    .map((heading) => ({
      heading,
      text: visibleLines(heading.children).join(' '),
      points: (HEADING_POINTS[heading.name] ?? 0) + (isNamedTitle(heading) ? 1.5 : 0),
    }));
  const parts = split.flatMap((title) => title.parts.map((text, index) => ({ text, points: -index / 4 })));

  const candidates = [...headings, ...parts].flatMap((candidate) => {
    const { text } = candidate;
    if (
      text.length < 3 ||
      text.length > LIMITS.name ||
      text.includes('{{') ||
      NO_TITLE.test(text) ||
      END_OF_AD.test(text)
    )
      return [];
    const namesOccupation = OCCUPATION.test(text);
    if (
      !namesOccupation &&
      (headingTopic(text) || isSiteName(text, page) || split.some(({ company }) => company === text))
    )
      return [];
    const isRepeated = titles.includes(text.toLowerCase());
    return {
      ...candidate,
      points:
        candidate.points +
        (isRepeated ? 2.75 : 0) +
        (namesOccupation ? 3.5 : 0) -
        (LIST_TITLE.test(text) ? 3.5 : 0),
    };
  });
  return maxBy(candidates, ({ points }) => points);
}
