import { difference } from 'es-toolkit';
import { create } from 'zustand';

/** IDs of documents whose deletion is not committed yet. Lists exclude them. */
export const usePendingDeletions = create<{ ids: string[] }>(() => ({ ids: [] }));

export function addPendingDeletion(id: string): void {
  usePendingDeletions.setState((state) => ({ ids: [...state.ids, id] }));
}

export function removePendingDeletions(ids: string[]): void {
  usePendingDeletions.setState((state) => ({ ids: difference(state.ids, ids) }));
}
