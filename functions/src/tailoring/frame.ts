import { copyDetails } from '../../../src/domain/editing/copiedDetails';
import type { DocumentContent } from '../../../src/types/content';
import type { Brief } from './brief';
import { sourcesOf, type Verdict } from './draft';
import { bestWithin } from './material/budget';

/** Keeps a document far inside Firestore's megabyte, however large the profile. Cited facts are kept first. */
const SOURCE_CHARACTERS = 120_000;

/** What a CV and a letter share, all of it copied by code. */
export function frameOf(
  { profile: { profile }, job, choices, facts, ad }: Brief,
  verdicts: Verdict[],
): Pick<DocumentContent, 'contact' | 'target' | 'sources'> {
  const cited = new Set(verdicts.flatMap(sourcesOf));
  const kept = bestWithin(SOURCE_CHARACTERS, [...facts, ...ad.filter((part) => cited.has(part))], (fact) =>
    cited.has(fact) ? 2 : Number(fact.kind === 'heading' || fact.section !== 'experience'),
  );
  return {
    ...copyDetails(profile, job, choices.sections),
    sources: kept.map(({ id, text, section, entryId, label, kind }) => ({
      id,
      text,
      section,
      entryId,
      label,
      kind,
    })),
  };
}
