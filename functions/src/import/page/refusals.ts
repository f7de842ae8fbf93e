import type { AnyNode } from 'domhandler';
import { OCCUPATION } from '../../../../src/domain/postings/occupations';
import { containing } from '../../../../src/domain/postings/phrases';
import type { PageFailure } from '../../../../src/types/callables/importJob';
import { LIMITS } from '../../../../src/types/limits';
import type { FetchedPage } from '../fetchPage';
import { holdsText, visibleLines, type Outline } from './outline';
import { LIST_TITLE } from './pageTitle';

const THE_AD =
  '(?:job|position|posting|vacancy|role|listing|opening|opportunity|ad|advert~|requisition|offer)';
const EXPIRED =
  containing(`no longer accept~ applications, ${THE_AD} (?:~ ){0,6}(?:is |are )?no longer (?:available|active|open|exists|posted|online),
  ${THE_AD} (?:you ~ (?:~ ){1,4})?(?:has|is|was) (?:now |already |been |unfortunately ){0,3}(?:expired|closed|filled|removed|archived|unpublished|inactive), ^${THE_AD} (?:expired|closed), ^expired ${THE_AD}$,
  applications (?:are|have) (?:now )?closed, deadline (?:~ ){0,3}has (?:passed|expired), can't view this job,
  (?:job~|stilling~|~annonce~|~opslag~) (?:~ ){0,2}er (?:desværre |nu |allerede |blevet ){0,3}(?:udløbet|besat|lukket|fjernet|nedtaget|inaktivt?|ikke længere (?:aktivt?|tilgængeligt?|ledigt?|online|åbent?)),
  (?:job~|stilling~|~annonce~|~opslag~) (?:findes|eksisterer) (?:desværre )?ikke længere, ~fristen (?:~ ){0,3}er (?:desværre )?(?:udløbet|overskredet), (?:modtager|accepterer|tager) ikke længere (?:imod )?ansøgninger, ikke længere muligt at søge`);
/** "Open until the position is filled" and "Tell us if this job has expired" stand on live ads. */
const CONDITION = containing(
  `until, when, once, if, after, before, as soon as, report, indtil, til stillingen, når, hvis, efter, så snart, inden, før, anmeld`,
);
const NOT_FOUND = containing(
  `404, not found, (?:can't|cannot|couldn't|could not) (?:be found|find), does(?:n't| not) exist, ikke fundet, findes ikke, kunne ikke finde~, ^(?:error|fejl)$`,
);
const BOT_CHECK = containing(
  `just a moment, access denied, attention required, security check, are you a (?:robot|human), verify (?:that )?you are (?:a )?human, unusual traffic, adgang nægtet`,
);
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

const LONGEST_NOTICE = 250;
const JOB_ADDRESS = /job|stilling|vacanc|position|career|karriere|annonce/i;
const JOBS_IN_A_LIST = 4;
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

export function saysExpired(lines: string[]): boolean {
  return lines.some((line) => {
    const at = line.length <= LONGEST_NOTICE ? line.search(EXPIRED) : -1;
    return at >= 0 && !line.endsWith('?') && !CONDITION.test(line.slice(0, at + 12));
  });
}

/** How many different jobs these nodes link to. */
export function countJobLinks(nodes: AnyNode[]): number {
  const addresses = new Set<string>();
  const visit = (node: AnyNode, inHeading: boolean): void => {
    if (!holdsText(node)) return;
    const { href } = node.attribs;
    if (node.name !== 'a' || !href)
      return node.children.forEach((child) => visit(child, inHeading || /^h\d$/.test(node.name)));
    const text = visibleLines([node]).join(' ').slice(0, LIMITS.name);
    if ((inHeading && JOB_ADDRESS.test(href)) || OCCUPATION.test(text)) addresses.add(href);
  };
  nodes.forEach((node) => visit(node, false));
  return addresses.size;
}

interface Evidence {
  title: string;
  text: string;
  requirements: number;
  jobLinksInText: number;
}

/** Why a page without structured data is not one job ad, or null if it is. */
export function contentFailure(
  page: Outline,
  { title, text, requirements, jobLinksInText }: Evidence,
): PageFailure | null {
  if (jobLinksInText >= JOBS_IN_A_LIST && text.length / jobLinksInText < LONGEST_TEASER) return 'job_list';
  const namesList = LIST_TITLE.test(title);
  const namesJob = OCCUPATION.test(title) && !namesList;
  const adTopics = AD_TOPICS.filter((topic) => topic.test(text)).length;
  const points = Math.min(requirements, 4) + adTopics + (namesJob ? 2 : 0) - (namesList || !title ? 3 : 0);
  if (text.length >= LIMITS.adMin && adTopics >= 2 && points >= 6) return null;

  const opening = [...page.titles, ...text.slice(0, 400).split('\n')];
  const says = (pattern: RegExp): boolean => opening.some((line) => pattern.test(line));
  if (says(BOT_CHECK)) return 'site_refused';
  if (says(NOT_FOUND)) return 'page_not_found';
  if ([...page.titles, page.url?.pathname ?? ''].some((name) => LOGIN.test(name))) return 'login_required';
  if (countJobLinks(page.elements.filter(({ name }) => name === 'a')) >= (namesList ? 2 : JOBS_IN_A_LIST))
    return 'job_list';
  if (page.elements.some(({ attribs }) => attribs.type === 'password')) return 'login_required';
  return text.length < 2 * LIMITS.adMin || text.includes('{{') ? 'empty_page' : 'not_an_ad';
}
