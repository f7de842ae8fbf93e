import { inReadingOrder } from '../../src/domain/profile/fullProfile';
import type { FullProfile, ProfileDraft } from '../../src/types/profile';

export function createProfileFromDraft(
  draft: ProfileDraft,
  uid: string,
  createId: () => string,
  now: number,
): FullProfile {
  const commonFields = { profileId: uid, updatedAt: now };
  return inReadingOrder({
    profile: { ...draft.profile, id: uid, userId: uid, updatedAt: now },
    experience: draft.experience.map((entry) => ({ ...entry, ...commonFields, id: createId() })),
    education: draft.education.map((entry) => ({ ...entry, ...commonFields, id: createId() })),
    items: draft.items.map((item, index) => ({
      ...item,
      ...commonFields,
      id: createId(),
      position: now + index,
    })),
  });
}
