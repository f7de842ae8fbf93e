import { maxBy, sumBy } from 'es-toolkit';
import { shorten } from '../../../../src/domain/postings/adText';
import { findContactPerson } from '../../../../src/domain/postings/contactPerson';
import { findDeadline } from '../../../../src/domain/postings/deadline';
import { toLines } from '../../../../src/domain/postings/lines';
import type { JobAd } from '../../../../src/domain/postings/newJob';
import { OCCUPATION } from '../../../../src/domain/postings/occupations';
import { countOwnLines } from '../../../../src/domain/postings/otherAds';
import { findRequirements } from '../../../../src/domain/postings/requirements';
import { findTitle } from '../../../../src/domain/postings/title';
import { daySchema } from '../../../../src/types/common';
import { LIMITS } from '../../../../src/types/limits';
import { Refusal } from '../../../../src/types/refusal';
import type { FetchedPage } from '../fetchPage';
import { chooseEmployer } from './employer';
import { employerClues } from './employerClues';
import { isExpired } from './expiry';
import { oneLine } from './htmlText';
import { extractMainText } from './mainText';
import { outlinePage, visibleLines, type Outline } from './outline';
import { findPageTitle, isWeakTitle, LIST_TITLE, trimTitle } from './pageTitle';
import { contentFailure, replyFailure } from './refusals';
import { isMiddleman } from './siteNames';
import { findPostings, postingText, type Posting } from './structuredData';

const SHORTEST_PARAGRAPH = 150;
/** Structured data is the cleaner text, but some sites leave whole sections out of it. */
const SHARE_LEFT_OUT = 0.5;

/** Of several postings, the page's own is the one that it has as its title. */
function ownPosting(page: Outline, pageTitle: string): Posting | undefined {
  const postings = findPostings(page);
  if (postings.length <= 1) return postings[0];
  const named = postings.filter(
    ({ title }) => title && pageTitle.toLowerCase().includes(title.toLowerCase()),
  );
  const own = maxBy(named, ({ title }) => title.length);
  if (LIST_TITLE.test(pageTitle) || !(own || OCCUPATION.test(pageTitle))) throw new Refusal('job_list');
  return own;
}

function fullerText(stated: string, shown: string): string {
  if (stated.length < LIMITS.adMin) return shown;
  if (shown.length <= stated.length) return stated;
  const known = oneLine(stated);
  const leftOut = shown
    .split('\n')
    .filter(
      (line) =>
        (line.length >= SHORTEST_PARAGRAPH || line.startsWith('•')) && !known.includes(line.slice(2, 50)),
    );
  return sumBy(leftOut, (line) => line.length) > stated.length * SHARE_LEFT_OUT ? shown : stated;
}

/** The job ad on a fetched page. Throws a Refusal that says why, if the page is anything else. */
export function readPage(fetched: FetchedPage, today: string): JobAd {
  const refused = replyFailure(fetched);
  if (refused) throw new Refusal(refused);
  const page = outlinePage(fetched);
  const everything = visibleLines(page.$.root().contents().toArray());
  const shown = everything.slice(0, countOwnLines(everything));
  if (isExpired(page, shown)) throw new Refusal('expired');

  // The employer, the deadline and the contact often stand in a box beside the text.
  const facts = shown
    .filter((text) => text.length <= LIMITS.name)
    .map((text) => ({ text, bullet: false, emphasised: false }));
  const pageTitle = findPageTitle(page, shown);
  const posting = ownPosting(page, pageTitle?.text ?? '');
  const statedCompany = posting && !isMiddleman(posting.company) ? posting.company : '';
  const clues = statedCompany ? [] : employerClues(page, facts, pageTitle?.heading);
  const main = extractMainText(page, pageTitle?.heading);

  const text = shorten(fullerText(posting ? postingText(posting) : '', main.text), LIMITS.ad);
  const lines = toLines(text);
  const requirements = findRequirements(lines);
  const title = posting?.title || pageTitle?.text || findTitle(lines);
  const isDeclaredAd = !!posting?.title && text.length >= LIMITS.adMin;
  const evidence = { ...main, title, heading: pageTitle?.heading, text, requirements };
  const failure = isDeclaredAd ? null : contentFailure(page, evidence);
  if (failure) throw new Refusal(failure);

  const company = statedCompany || chooseEmployer(page, clues, { title, text, lines, pageLines: facts });
  const listedUntil = daySchema.safeParse(posting?.validThrough.slice(0, 10)).data;
  const titleInText = !posting?.title && pageTitle && isWeakTitle(pageTitle) ? findTitle(lines) : '';
  return {
    title: trimTitle(titleInText || title, company),
    company,
    text,
    requirements,
    deadline: findDeadline(lines, today) ?? findDeadline(facts, today) ?? listedUntil ?? null,
    contactPerson: findContactPerson(lines, company) ?? findContactPerson(facts, company),
  };
}
