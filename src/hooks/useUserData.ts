import { useUserSession } from '../context/SessionContext';
import type { UserData } from '../services/sync/userData';

export function useUserData(): UserData {
  return useUserSession().engine.data;
}
