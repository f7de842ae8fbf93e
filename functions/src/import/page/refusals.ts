import type { AnyNode, Element } from 'domhandler';
import { headingTopic } from '../../../../src/domain/postings/headings';
import { OCCUPATION } from '../../../../src/domain/postings/occupations';
import { containing } from '../../../../src/domain/postings/phrases';
import type { PageFailure } from '../../../../src/types/callables/importJob';
import { LIMITS } from '../../../../src/types/limits';
import type { FetchedPage } from '../fetchPage';
import type { MainText } from './mainText';
import { holdsText, labelLines, type Outline } from './outline';
import { LIST_TITLE } from './pageTitle';

const NOT_FOUND = containing(`
  404, not found, (?:can't|cannot|couldn't|could not) (?:be found|find), does(?:n't| not) exist, ikke fundet,
  findes ikke, kunne ikke findes?, ^(?:error|fejl)$`);
const BOT_CHECK = containing(`
  just a moment, access denied, attention required, security check, are you a (?:robot|human),
  verify (?:that )?you are (?:a )?human, unusual traffic, adgang nægtet`);
const LOGIN = containing(`sign[- ]?(?:in|up), log[- ]?(?:in|ind|på), authwall`);

/** What a job ad speaks of: seeking, the post, its tasks, the applicant, the terms and applying. */
const AD_TOPICS = [
  /søger|leder efter|vores nye|looking for|seeking|hiring|join (?:us|our|a|the)|wir suchen|söker/i,
  /stilling|jobbet|rollen|position|(?:the|this) (?:role|job)|vacancy|stelle|tjänst/i,
  /opgaver|ansvar|du skal|responsib|duties|tasks|you will|you['’]ll|aufgaben/i,
  /erfaring|uddanne|kvalifikation|experience|qualification|skills|erfahrung|erfarenhet/i,
  /tilbyder|løn|ansættelse|fuldtid|deltid|we offer|benefits|salary|(?:full|part)[- ]time|wir bieten|erbjuder/i,
  /ansøg|søknad|apply|applica(?:nt|tion)|candidate|bewerb|ansök/i,
];

const SEEKS = containing(`
  søger (?:vi )?(?:~ )?(?:en|et|dig), vi søger, (?:are|is|we're) (?:~ )?(?:looking for|seeking|hiring) an?,
  invites applica~`);

const JOB_ADDRESS = /job|stilling|vacanc|position|career|karriere|annonce/i;
const JOBS_IN_A_LIST = 4;
const RESULT_COUNT_TITLE = /^\d[\d.,]*\+? (?:search |søge)?(?:results|resultater)\b/i;
const SEARCH_TITLE = containing(`
  ^[\\d.,]+\\+? (?:[^ ]+ ){0,5}(?:jobs?|stillinger|results|resultater), search (?:jobs|results), job search,
  søgeresultat~, jobsøgning`);
const MIN_SEARCH_RESULTS = 8;
/** A list gives each job a teaser of at most about this many characters. */
const LONGEST_TEASER = 700;

export function replyFailure({ status, contentType }: FetchedPage): PageFailure | null {
  if (status === 401) return 'login_required';
  if (status === 404) return 'page_not_found';
  if (status === 410) return 'expired';
  if (status >= 500 && status < 600) return 'site_unreachable';
  if (status >= 300) return 'site_refused';
  return contentType && !/html/i.test(contentType) ? 'not_a_page' : null;
}

/** How many different jobs these nodes link to. */
function countJobLinks(nodes: AnyNode[]): number {
  const addresses = new Set<string>();
  const visit = (node: AnyNode, inHeading: boolean): void => {
    if (!holdsText(node)) return;
    const { href } = node.attribs;
    if (node.name !== 'a' || !href)
      return node.children.forEach((child) => visit(child, inHeading || /^h\d$/.test(node.name)));
    const text = labelLines(node).join(' ').slice(0, LIMITS.name);
    if ((inHeading && JOB_ADDRESS.test(href)) || OCCUPATION.test(text)) addresses.add(href);
  };
  nodes.forEach((node) => visit(node, false));
  return addresses.size;
}

interface Evidence extends MainText {
  title: string;
  heading: Element | undefined;
  requirements: string[];
}

function countAdHeadings(text: string): number {
  return text
    .split('\n')
    .map(headingTopic)
    .filter((topic) => topic === 'wanted' || topic === 'tasks').length;
}

/** A long article touches every topic too, so without a job's title the text must also be laid out as an ad. */
function readsAsAd(page: Outline, { title, text, requirements }: Evidence): boolean {
  const topics = AD_TOPICS.filter((topic) => topic.test(text)).length;
  if (text.length < LIMITS.adMin || topics < 2) return false;
  const points = topics + Math.min(requirements.length, 4);
  const hasAdHeadings = countAdHeadings(text) > 0;
  if (LIST_TITLE.test(title)) return hasAdHeadings && points >= 8;
  const hasAdLayout = hasAdHeadings || SEEKS.test(text);
  if (!OCCUPATION.test(title)) return hasAdLayout && topics >= 3 && points >= 6;
  // The FAQ and the staff stories on a careers page name occupations too.
  const isCareersPage = page.titles.some((name) => LIST_TITLE.test(name) && !name.includes(title));
  return hasAdLayout ? points >= 3 : points >= 6 && !isCareersPage;
}

/** A search page may show its first result in full, after the list. The link does not identify that job. */
function isSearchWithPreview({ titles, elements }: Outline, { heading, title }: Evidence): boolean {
  const isSearchTitle = (text: string): boolean => SEARCH_TITLE.test(text) && !text.startsWith(title);
  if (!heading || !titles.some(isSearchTitle)) return false;
  const linksAbove = elements.slice(0, elements.indexOf(heading)).filter(({ name }) => name === 'a');
  return countJobLinks(linksAbove) >= MIN_SEARCH_RESULTS;
}

/** Why a page without structured data is not one job ad, or null if it is. */
export function contentFailure(page: Outline, evidence: Evidence): PageFailure | null {
  const { title, text, container } = evidence;
  const jobLinks = countJobLinks(container.children);
  const isMostlyTeasers = jobLinks >= JOBS_IN_A_LIST && text.length / jobLinks < LONGEST_TEASER;
  if (isMostlyTeasers && (countAdHeadings(text) < 2 || LIST_TITLE.test(title))) return 'job_list';
  if (page.titles.some((pageTitle) => RESULT_COUNT_TITLE.test(pageTitle))) return 'job_list';
  if (isSearchWithPreview(page, evidence)) return 'job_list';
  if (readsAsAd(page, evidence)) return null;

  const namesList = page.titles.some((name) => LIST_TITLE.test(name));
  const opening = [...page.titles, title, ...text.slice(0, 400).split('\n')];
  const says = (pattern: RegExp): boolean => opening.some((line) => pattern.test(line));
  if (says(BOT_CHECK)) return 'site_refused';
  if (says(NOT_FOUND)) return 'page_not_found';
  if ([...page.titles, page.url?.pathname ?? ''].some((name) => LOGIN.test(name))) return 'login_required';
  if (
    countJobLinks(
      page.elements.filter(({ name, attribs }) => name === 'a' && JOB_ADDRESS.test(attribs.href ?? '')),
    ) >= (namesList ? 2 : JOBS_IN_A_LIST)
  )
    return 'job_list';
  if (page.elements.some(({ attribs }) => attribs.type === 'password')) return 'login_required';
  return text.length < 2 * LIMITS.adMin || text.includes('{{') ? 'empty_page' : 'not_an_ad';
}
