import { useEffect, useState } from 'react';
import { shownState } from '../domain/generation/state';
import type { TailoredDocument } from '../types/document';
import { useOnline } from './useOnline';

const TICK_MS = 1000;

/** Returns `failed` once the generation deadline has passed, unless the device is offline and may lack the result. */
export function useShownState(
  document: Pick<TailoredDocument, 'state' | 'createdAt'>,
): TailoredDocument['state'] {
  const [now, setNow] = useState(Date.now);
  const isOnline = useOnline();
  const state = isOnline ? shownState(document, now) : document.state;
  useEffect(() => {
    if (state !== 'generating') return undefined;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [state]);
  return state;
}
