import type { TailoredDocument } from '../../types/document';

/** How long the server may write. */
export const GENERATION_DEADLINE_MS = 90_000;

/** How long after a document is created its call may still be on the way, repeats and a cold start included. */
const CALL_GRACE_MS = 45_000;

export function overdueAt({ createdAt }: Pick<TailoredDocument, 'createdAt'>): number {
  return createdAt + CALL_GRACE_MS + GENERATION_DEADLINE_MS;
}

/** A document left `generating` past the deadline, as when its call never arrived, shows as failed. */
export function shownState(
  document: Pick<TailoredDocument, 'state' | 'createdAt'>,
  now: number,
): TailoredDocument['state'] {
  return document.state === 'generating' && now >= overdueAt(document) ? 'failed' : document.state;
}
