import { useMemo } from 'react';
import { useHeldDeletions } from '../store/heldDeletions';
import type { TailoredDocument } from '../types/document';
import { useRecords } from './useRecords';

/** Newest first, without those whose deletion can still be undone. */
export function useDocuments(): TailoredDocument[] {
  const documents = useRecords('documents');
  const held = useHeldDeletions((state) => state.ids);
  return useMemo(
    () => documents.filter(({ id }) => !held.includes(id)).sort((a, b) => b.createdAt - a.createdAt),
    [documents, held],
  );
}
