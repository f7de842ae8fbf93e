import type { TailoredDocument } from '../../types/document';

/** The function is stopped after 120 s. The rest allows for the call to reach it. */
export const GENERATION_DEADLINE_MS = 135_000;

/** A document left `generating` past the deadline, as when its call never arrived, shows as failed. */
export function shownState(
  { state, createdAt }: Pick<TailoredDocument, 'state' | 'createdAt'>,
  now: number,
): TailoredDocument['state'] {
  return state === 'generating' && now - createdAt >= GENERATION_DEADLINE_MS ? 'failed' : state;
}
