import type { FullProfile, Profile } from '../../types/profile';
import { newestFirst } from '../dates/period';

export function blankProfile(uid: string): Profile {
  const contact = { fullName: '', email: '', phone: '', location: '' };
  return { id: uid, userId: uid, updatedAt: 0, ...contact, headline: '', summary: '' };
}

/** The order in which a profile is shown and written from: history newest first, items as they were added. */
export function inReadingOrder({ profile, experience, education, items }: FullProfile): FullProfile {
  return {
    profile,
    experience: [...experience].sort(newestFirst),
    education: [...education].sort(newestFirst),
    items: [...items].sort((a, b) => (a.position ?? a.updatedAt) - (b.position ?? b.updatedAt)),
  };
}
