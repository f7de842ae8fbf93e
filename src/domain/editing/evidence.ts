import { countBy } from 'es-toolkit';
import type { CvContent, Omission, Origin, Source, Traced } from '../../types/content';
import { CV_SECTION_ORDER } from '../pages/sections';

/** `from_job` is a sentence that code made from the job's title and company. */
export type Standing = Origin | 'from_job';

export function standingOf({ origin, sourceIds }: Pick<Traced, 'origin' | 'sourceIds'>): Standing {
  return origin === 'copied' && sourceIds.length === 0 ? 'from_job' : origin;
}

/** What a part cites. A job's heading is dropped beside a statement from that job, whose label names it. */
export function citedSources({ sourceIds }: Pick<Traced, 'sourceIds'>, sources: readonly Source[]): Source[] {
  const cited = sources.filter(({ id }) => sourceIds.includes(id));
  const named = new Set(cited.flatMap(({ kind, entryId }) => (kind === 'statement' && entryId) || []));
  return cited.filter(({ kind, entryId }) => kind === 'statement' || !entryId || !named.has(entryId));
}

export function citedIds(parts: readonly Pick<Traced, 'sourceIds'>[]): Set<string> {
  return new Set(parts.flatMap(({ sourceIds }) => sourceIds));
}

export function cvParts(cv: CvContent): Traced[] {
  return [
    ...(cv.headline ? [cv.headline] : []),
    ...CV_SECTION_ORDER.flatMap((section): Traced[] => cv[section]),
    ...[...cv.experience, ...cv.education].flatMap(({ lines }) => lines),
  ];
}

/** A mended line has passed the checks too, so it also counts as checked. */
export type Tally = Record<'checked' | 'mended' | 'ownWords' | 'omitted' | 'edited', number>;

export function tally(parts: readonly Traced[], omissions: readonly Omission[]): Tally {
  const origins: Partial<Record<Origin, number>> = countBy(parts, ({ origin }) => origin);
  const { written = 0, mended = 0, own_words: ownWords = 0, user: edited = 0 } = origins;
  return { checked: written + mended, mended, ownWords, omitted: omissions.length, edited };
}
