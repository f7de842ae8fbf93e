import { router } from 'expo-router';
import type { ItemKind } from '../../types/profile';

export type ProfilePart = 'contact' | 'summary' | 'experience' | 'education' | ItemKind;

/** With no id, the form adds an entry. */
export function openProfilePart(part: ProfilePart, id?: string): void {
  router.navigate({ pathname: '/profile/[part]', params: id ? { part, id } : { part } });
}
