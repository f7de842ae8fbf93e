import { attempt } from 'es-toolkit';
import type { JobAd } from '../../../src/domain/postings/newJob';
import { reasonOf } from '../../../src/types/refusal';
import type { PageFetcher } from './fetchPage';
import { findFullAdLink } from './page/fullAdLink';
import { readPage } from './page/readPage';

const LONGEST_TEASER = 1_200;

/** The ad at a link. A page that only frames the ad or gives a taste of it is followed one step, and no further. */
export async function readLink(link: string, fetchPage: PageFetcher, today: string): Promise<JobAd> {
  const page = await fetchPage(link);
  const [refusal, ad] = attempt(() => readPage(page, today));
  const mayLeadOn = ad
    ? ad.text.length < LONGEST_TEASER
    : reasonOf(refusal, ['empty_page', 'not_an_ad']) !== 'failed';
  const onward = mayLeadOn ? findFullAdLink(page) : null;
  const full =
    onward &&
    (await fetchPage(onward)
      .then((next) => readPage(next, today))
      .catch(() => null));
  if (full && full.text.length > (ad?.text.length ?? 0)) {
    return { ...full, company: ad?.company || full.company, deadline: full.deadline ?? ad?.deadline };
  }
  if (!ad) throw refusal;
  return ad;
}
