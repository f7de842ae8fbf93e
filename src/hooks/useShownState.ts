import { useEffect, useState } from 'react';
import { shownState } from '../domain/generation/state';
import type { TailoredDocument } from '../types/document';

const TICK_MS = 1000;

/** Turns to failed by itself when the deadline passes. */
export function useShownState(
  document: Pick<TailoredDocument, 'state' | 'createdAt'>,
): TailoredDocument['state'] {
  const [now, setNow] = useState(Date.now);
  const state = shownState(document, now);
  useEffect(() => {
    if (state !== 'generating') return undefined;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [state]);
  return state;
}
