import { useEffect, useState } from 'react';
import { overdueAt, shownState } from '../domain/generation/state';
import type { TailoredDocument } from '../types/document';

/** Turns to failed by itself when the deadline passes. */
export function useShownState(
  document: Pick<TailoredDocument, 'state' | 'createdAt'>,
): TailoredDocument['state'] {
  const [now, setNow] = useState(Date.now);
  const due = document.state === 'generating' ? overdueAt(document) : null;
  useEffect(() => {
    if (due === null) return undefined;
    const timer = setTimeout(() => setNow(due), due - Date.now());
    return () => clearTimeout(timer);
  }, [due]);
  return shownState(document, now);
}
