import { useMemo } from 'react';
import type { Settings } from '../types/account';
import { SECTION_KEYS } from '../types/choices';
import { useRecords } from './useRecords';
import { useUserData } from './useUserData';

export interface Preferences extends Pick<Settings, 'appLanguage' | 'lastSections' | 'lastTheme'> {
  appearance: NonNullable<Settings['appearance']>;
}

function withDefaults(stored: Settings | undefined): Preferences {
  return {
    appLanguage: stored?.appLanguage ?? 'system',
    appearance: stored?.appearance ?? 'system',
    lastSections: stored?.lastSections ?? [...SECTION_KEYS],
    lastTheme: stored?.lastTheme ?? 'classic',
  };
}

export function useSettings(): {
  settings: Preferences;
  update: (patch: Partial<Preferences>) => Promise<void>;
} {
  const { uid, get, save } = useUserData();
  const [stored] = useRecords('settings');
  return useMemo(
    () => ({
      settings: withDefaults(stored),
      update: (patch) =>
        save('settings', { id: uid, userId: uid, ...withDefaults(get('settings', uid)), ...patch }),
    }),
    [stored, uid, get, save],
  );
}
