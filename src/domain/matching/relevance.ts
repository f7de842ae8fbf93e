import { sumBy, uniqBy } from 'es-toolkit';
import type { JobPosting } from '../../types/job';
import { readPassage } from '../text/passage';
import { support, weightOf, withSpellings } from '../text/wording';

/** A word of the title or the requirements counts this many times a word elsewhere in the ad. */
const ASKED_FOR = 3;

/** Scores texts by how much of the ad they speak to, in either language. 0 is unrelated. */
export function relevanceTo(
  job: Pick<JobPosting, 'title' | 'rawText' | 'requirements'>,
): (text: string) => number {
  const ad = readPassage(job.rawText, 'en');
  const asked = readPassage([job.title, ...job.requirements].join('\n'), ad.language);
  return (text) => {
    const terms = uniqBy(withSpellings(readPassage(text, ad.language).terms, 'asked'), ({ keys }) => keys[0]);
    const shared = sumBy(
      terms,
      (term) =>
        weightOf(term) * Math.max(ASKED_FOR * support(term, asked.wording), support(term, ad.wording)),
    );
    // Dividing by the root lets a long text gain by saying more, and not by its length alone.
    return shared / Math.sqrt(Math.max(sumBy(terms, weightOf), 1));
  };
}
