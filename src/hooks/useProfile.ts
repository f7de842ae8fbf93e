import { memoize } from 'es-toolkit';
import { shallow } from 'zustand/shallow';
import { blankProfile, inReadingOrder } from '../domain/profile/fullProfile';
import type { UserData } from '../services/sync/userData';
import type { FullProfile, Profile } from '../types/profile';
import { useRecords } from './useRecords';
import { useUserData } from './useUserData';

const blankProfileOf = memoize(blankProfile);
const latest = new WeakMap<UserData, { parts: FullProfile; ordered: FullProfile }>();

export function useProfile(): Profile {
  const { uid } = useUserData();
  return useRecords('profile')[0] ?? blankProfileOf(uid);
}

function orderedOnce(user: UserData, parts: FullProfile): FullProfile {
  const known = latest.get(user);
  if (known && shallow(known.parts, parts)) return known.ordered;
  const ordered = inReadingOrder(parts);
  latest.set(user, { parts, ordered });
  return ordered;
}

/** In reading order. Every caller gets the same object while nothing in it changes. */
export function useFullProfile(): FullProfile {
  return orderedOnce(useUserData(), {
    profile: useProfile(),
    experience: useRecords('experience'),
    education: useRecords('education'),
    items: useRecords('profileItems'),
  });
}
