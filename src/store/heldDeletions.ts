import { create } from 'zustand';

/** Documents that the user has deleted and can still bring back. Lists leave them out. */
export const useHeldDeletions = create<{ ids: string[] }>(() => ({ ids: [] }));

export function holdDeletion(id: string): void {
  useHeldDeletions.setState(({ ids }) => ({ ids: [...ids, id] }));
}

export function releaseDeletion(id: string): void {
  useHeldDeletions.setState(({ ids }) => ({ ids: ids.filter((held) => held !== id) }));
}
