import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../store/feedback';
import type { RecordOf } from '../types/collections';
import { useUserData } from './useUserData';

type EntryCollection = 'experience' | 'education' | 'profileItems';
type Fields<Name extends EntryCollection> = Omit<RecordOf<Name>, 'id' | 'profileId' | 'updatedAt'>;

interface ProfileEntry<Name extends EntryCollection> {
  /** As it was when the form opened. */
  entry: RecordOf<Name> | undefined;
  save: (fields: Fields<Name>) => Promise<void>;
  /** Asks first, and resolves to whether it was deleted. */
  remove: (name: string) => Promise<boolean>;
}

export function useProfileEntry<Name extends EntryCollection>(
  collection: Name,
  id: string = '',
): ProfileEntry<Name> {
  const { t } = useTranslation(['profile', 'common']);
  const data = useUserData();
  const [entry] = useState(() => data.get(collection, id));

  async function save(fields: Fields<Name>): Promise<void> {
    // If another device deleted the entry meanwhile, what was typed becomes a new one.
    const current = data.get(collection, id) ?? { id: randomUUID(), profileId: data.uid };
    await data.save(collection, { ...current, ...fields } as RecordOf<Name>);
  }

  async function remove(name: string): Promise<boolean> {
    const confirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (confirmed) await data.remove(collection, id);
    return confirmed;
  }

  return { entry, save, remove };
}
