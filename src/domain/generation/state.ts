import type { TailoredDocument } from '../../types/document';

/** How long the server may write. */
export const GENERATION_DEADLINE_MS = 90_000;

// Both count from the document's creation. The gap between them is for the network and a cold start.
const LAST_CALL_MS = 25_000;
const LAST_START_MS = 45_000;

function overdueAt({ createdAt }: Pick<TailoredDocument, 'createdAt'>): number {
  return createdAt + LAST_START_MS + GENERATION_DEADLINE_MS;
}

/** A document left `generating` past the deadline, as when its call never arrived, shows as failed. */
export function shownState(
  document: Pick<TailoredDocument, 'state' | 'createdAt'>,
  now: number,
): TailoredDocument['state'] {
  return document.state === 'generating' && now >= overdueAt(document) ? 'failed' : document.state;
}

/** A later call could charge for a document that the user has by then been told has failed. */
export function mayStillCall({ createdAt }: Pick<TailoredDocument, 'createdAt'>, now: number): boolean {
  return now - createdAt < LAST_CALL_MS;
}

/** Whether a document that the server still held as `generating` at `readAt` will never be finished. */
export function isAbandoned(
  document: Pick<TailoredDocument, 'createdAt' | 'progress'>,
  readAt: number,
): boolean {
  return readAt >= (document.progress ? overdueAt(document) : document.createdAt + LAST_START_MS);
}
