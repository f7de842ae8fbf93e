import { inReadingOrder } from '../../../src/domain/profile/fullProfile';
import { hasMaterial } from '../../../src/domain/profile/material';
import { contentSchema, type DocumentContent } from '../../../src/types/content';
import type { Progress } from '../../../src/types/document';
import { Refusal } from '../../../src/types/refusal';
import type { Model } from '../model/client';
import { prepareBrief, type Assignment } from './brief';
import { writeCv } from './cv/writeCv';
import { writeLetter } from './letter/writeLetter';
import { trackProgress } from './progress';

interface Means {
  model: Model;
  signal: AbortSignal;
  /** Gets the stage of every part, each time that one changes. */
  onProgress?: (progress: Progress) => void;
}

/** Writes, checks and assembles one CV or letter. Throws a Refusal with one of GENERATION_FAILURES. */
export async function writeDocument(
  assignment: Assignment,
  { model, signal, onProgress }: Means,
): Promise<DocumentContent> {
  const { profile, choices } = assignment;
  if (!hasMaterial(profile, choices.sections)) throw new Refusal('empty_profile');
  if (signal.aborted) throw new Refusal('timeout');

  const calls = new AbortController();
  const endCalls = (): void => calls.abort();
  signal.addEventListener('abort', endCalls);
  try {
    const { follow, report } = trackProgress((progress) => calls.signal.aborted || onProgress?.(progress));
    const brief = prepareBrief(
      { ...assignment, profile: inReadingOrder(profile) },
      model,
      calls.signal,
      follow,
    );
    const writing = choices.type === 'cv' ? writeCv(brief) : writeLetter(brief);
    // Every part has started by now, so the first report names them all.
    report();
    const content = contentSchema.safeParse(await writing);
    if (!content.success) throw new Refusal('reply_invalid');
    return content.data;
  } finally {
    // Once one call has failed for good, the others would only cost money.
    endCalls();
    signal.removeEventListener('abort', endCalls);
  }
}
