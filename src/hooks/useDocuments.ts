import { useMemo } from 'react';
import { usePendingDeletions } from '../store/pendingDeletions';
import type { TailoredDocument } from '../types/document';
import { useRecords } from './useRecords';

/** Returns the documents of `jobId`, or of all jobs if it is omitted: newest first, without pending deletions. */
export function useDocuments(jobId?: string): TailoredDocument[] {
  const documents = useRecords('documents');
  const deletedIds = usePendingDeletions((state) => state.ids);
  return useMemo(
    () =>
      documents
        .filter((document) => (!jobId || document.jobId === jobId) && !deletedIds.includes(document.id))
        .sort((a, b) => b.createdAt - a.createdAt),
    [documents, deletedIds, jobId],
  );
}
