import type { Element } from 'domhandler';
import { countBy, escapeRegExp, maxBy, uniqBy } from 'es-toolkit';
import { headingTopic } from '../../../../src/domain/postings/headings';
import { OCCUPATION } from '../../../../src/domain/postings/occupations';
import { END_OF_AD } from '../../../../src/domain/postings/otherAds';
import { containing, exactly } from '../../../../src/domain/postings/phrases';
import { LIMITS } from '../../../../src/types/limits';
import { labelLines, namesOf, type Outline } from './outline';
import { isSiteName } from './siteNames';

interface Candidate {
  text: string;
  points: number;
  heading?: Element;
}

/** What a page of many jobs calls itself. */
export const LIST_TITLE = containing(`
  jobs, careers?(?! ~(?:or|er|ch)), vacancies, openings, (?:open|available|vacant) (?:positions|roles),
  opportunities, search(?: results)?$, ledige (?:jobs?|stillinger), karriere, jobsøgning, søgeresultat~,
  søg job, find job, jobannoncer, job(?:oversigt|liste)`);
const NO_TITLE = exactly(`
  (?:view |vis |se )?(?:job|stilling|vacancy|position)(?: ?(?:details?|posting|opslag|sopslag|annonce|ad))?(?: page.*)?,
  ledig stilling, home, forside, menu, .*(?:cookie|[{]{2}).*, log (?:in|ind|på), sign in,
  (?:save|share|gem|del) .*`);
const SEPARATOR = / [-–—|·•»/] | ?\| ?| :: /;
const TITLE_LABEL =
  /^(?:(?:job ?)?tit(?:le|el)|job(?:annonce)?|position|vacancy|(?:ledig )?stilling): ?(?=.)/i;
const TITLE_NAME = /\b(?:job|position|posting|vacancy|stilling) ?(?:title|titel|name|headline)\b/;
const HEADING_POINTS = new Map(Object.entries({ h1: 3.25, h2: 1, h3: 0.5 }));
const POINTS = { plainLine: 0.25, namedTitle: 1.5, repeated: 2.75, occupation: 3.5, list: -3.5 };
const CARDS_IN_A_LIST = 3;
const MOST_HEADINGS = 40;

const FORMULAS = [
  /^(?<company>.+?) (?:is )?hiring:? (?:an? )?(?<title>.+?)(?: in .+| \| .+)?$/,
  /^(?<company>[^|–]+?) søger (?:en |et )?(?<title>.+?)(?: \| .+)?$/,
  /^(?:Job Application for )?(?<title>.+) (?:at|hos|@) (?<company>\S.*?)(?:(?: [-–—|•·]| in|,) .+)?$/,
];

/** A tab title such as "Nurse at Nordlys | Jobs", in its parts. */
export function splitTitle(title: string): { parts: string[]; company?: string } {
  const groups = FORMULAS.map((formula) => formula.exec(title)?.groups).find(Boolean);
  return {
    parts: (groups?.title ?? title).split(SEPARATOR).filter(Boolean),
    company: groups?.company?.split(SEPARATOR).at(-1),
  };
}

/** Removes a field label before `title` and the employer's name after it. */
export function trimTitle(title: string, company: string): string {
  const companySuffix = new RegExp(` (?:at|hos|[-–—|@]) ${escapeRegExp(company)}$`, 'i');
  return title.replace(TITLE_LABEL, '').replace(companySuffix, '');
}

function isNamedTitle(element: Element): boolean {
  const { class: classes = '', id = '' } = element.attribs;
  return /tit[le]{2}|name|headline/i.test(classes + id) && TITLE_NAME.test(namesOf(element));
}

function findHeadings({ elements }: Outline, ownLines: string[]): Required<Candidate>[] {
  const ownText = ownLines.join(' ');
  return elements
    .filter((element) => HEADING_POINTS.has(element.name) || isNamedTitle(element))
    .slice(0, MOST_HEADINGS)
    .map((heading) => ({
      heading,
      text: labelLines(heading).join(' '),
      points: (HEADING_POINTS.get(heading.name) ?? 0) + (isNamedTitle(heading) ? POINTS.namedTitle : 0),
    }))
    .filter(({ text }) => ownText.includes(text));
}

/** The heading that the page's own titles repeat, or else the likeliest heading or part of those titles. */
export function findPageTitle(page: Outline, ownLines: string[]): Candidate | undefined {
  const titles = page.titles.join('\n').toLowerCase();
  const isRepeated = (text: string): boolean => titles.includes(text.toLowerCase());
  const split = page.titles.map(splitTitle);
  const headings = findHeadings(page, ownLines);
  // Many job titles at one level are the cards of a list.
  const jobsAtLevel = countBy(
    uniqBy(headings, ({ text }) => text).filter(({ text }) => OCCUPATION.test(text)),
    ({ heading }) => heading.name,
  );
  const own = headings.filter(
    ({ heading, text }) => (jobsAtLevel[heading.name] ?? 0) < CARDS_IN_A_LIST || isRepeated(text),
  );
  // Some systems set the title in a plain box, not a heading.
  const lines = ownLines
    .filter((text) => isRepeated(text) && (OCCUPATION.test(text) || SEPARATOR.test(text)))
    .slice(0, 1)
    .map((text) => ({ text, points: POINTS.plainLine }));
  const parts = split.flatMap((title) => title.parts.map((text, index) => ({ text, points: -index / 4 })));

  const mayBeTitle = ({ text }: Candidate): boolean => {
    if (text.length < 3 || text.length > LIMITS.name || NO_TITLE.test(text) || END_OF_AD.test(text))
      return false;
    return (
      OCCUPATION.test(text) ||
      !(headingTopic(text) || isSiteName(text, page) || split.some(({ company }) => company === text))
    );
  };
  const scored = [...own, ...lines, ...parts].filter(mayBeTitle).map((candidate) => ({
    ...candidate,
    points:
      candidate.points +
      (isRepeated(candidate.text) ? POINTS.repeated : 0) +
      (OCCUPATION.test(candidate.text) ? POINTS.occupation : 0) +
      (LIST_TITLE.test(candidate.text) ? POINTS.list : 0),
  }));
  return maxBy(scored, ({ points }) => points);
}

/** A subheading that names no occupation and is not in the tab's title may be any section's heading. */
export function isWeakTitle({ points }: Candidate): boolean {
  return points < POINTS.namedTitle;
}
