import { useStore } from 'zustand';
import { useUserSession } from '../context/SessionContext';
import type { SyncStatus } from '../services/sync/status';

/** With `select`, the component renders again only when that value changes. */
export function useSyncStatus<Selected = SyncStatus>(
  select: (status: SyncStatus) => Selected = (status) => status as Selected,
): Selected {
  return useStore(useUserSession().engine.status, select);
}
