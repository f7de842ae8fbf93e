import { shorten } from '../../../../src/domain/postings/adText';
import { findContactPerson } from '../../../../src/domain/postings/contactPerson';
import { findDeadline } from '../../../../src/domain/postings/deadline';
import { toLines } from '../../../../src/domain/postings/lines';
import type { JobAd } from '../../../../src/domain/postings/newJob';
import { countOwnLines } from '../../../../src/domain/postings/otherAds';
import { findRequirements } from '../../../../src/domain/postings/requirements';
import { findTitle } from '../../../../src/domain/postings/title';
import { daySchema } from '../../../../src/types/common';
import { LIMITS } from '../../../../src/types/limits';
import { Refusal } from '../../../../src/types/refusal';
import type { FetchedPage } from '../fetchPage';
import { chooseEmployer, employerClues } from './employer';
import { extractMainText } from './mainText';
import { outlinePage, visibleLines, type Outline } from './outline';
import { findPageTitle, LIST_TITLE } from './pageTitle';
import { contentFailure, countJobLinks, replyFailure, saysExpired } from './refusals';
import { isMiddleman } from './siteNames';
import { findPostings, postingText, type Posting } from './structuredData';

/** Structured data shorter than this may be a teaser for the text on the page. */
const SURELY_WHOLE = 900;

/** Of several postings, the page's own is the one that its title names. */
function ownPosting(page: Outline): Posting | undefined {
  const postings = findPostings(page);
  if (postings.length <= 1) return postings[0];
  const own = postings.find(
    ({ title }) =>
      title &&
      page.titles.some(
        (name) =>
          name.includes(title) && !LIST_TITLE.test(name.slice(0, name.indexOf(title) + title.length + 6)),
      ),
  );
  if (!own) throw new Refusal('job_list');
  return own;
}

function beforeOtherAds(lines: string[]): string[] {
  return lines.slice(0, countOwnLines(lines));
}

/** The job ad on a fetched page. Throws a Refusal that says why, if the page is anything else. */
export function readPage(fetched: FetchedPage, today: string): JobAd {
  const refused = replyFailure(fetched);
  if (refused) throw new Refusal(refused);
  const page = outlinePage(fetched);
  const shown = beforeOtherAds(visibleLines(page.$.root().contents().toArray()));
  if (saysExpired([...page.titles, ...shown])) throw new Refusal('expired');

  const posting = ownPosting(page);
  const statedText = posting ? postingText(posting) : '';
  const statedCompany = posting && !isMiddleman(posting.company) ? posting.company : '';
  const pageLines = shown.map((text) => ({ text, bullet: false, emphasised: false }));
  const clues = statedCompany ? [] : employerClues(page, pageLines);
  const pageTitle = posting?.title && statedText.length >= SURELY_WHOLE ? undefined : findPageTitle(page);
  const main = statedText.length >= SURELY_WHOLE ? undefined : extractMainText(page, pageTitle?.heading);
  const mainText = beforeOtherAds(main?.text.split('\n') ?? [])
    .join('\n')
    .trim();
  const isStated = statedText.length >= LIMITS.adMin;

  const text = shorten(
    isStated && mainText.length < 2 * statedText.length ? statedText : mainText,
    LIMITS.ad,
  );
  const lines = toLines(text);
  const requirements = findRequirements(lines);
  const title = posting?.title || pageTitle?.text || findTitle(lines);
  if (main && !(posting?.title && text.length >= LIMITS.adMin)) {
    const failure = contentFailure(page, {
      title,
      text,
      requirements: requirements.length,
      jobLinksInText: countJobLinks(main.container.children),
    });
    if (failure) throw new Refusal(failure);
  }

  const company = statedCompany || chooseEmployer(page, clues, { title, text, lines });
  // A box of facts often stands beside the text.
  const facts = pageLines.filter((line) => line.text.length <= LIMITS.name);
  return {
    title,
    company,
    text,
    requirements,
    deadline:
      findDeadline(lines, today) ??
      findDeadline(facts, today) ??
      daySchema.safeParse(posting?.validThrough.slice(0, 10)).data ??
      null,
    contactPerson: findContactPerson(lines, company) ?? findContactPerson(facts, company),
  };
}
