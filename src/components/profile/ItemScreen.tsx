import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { itemForm, itemValues } from '../../domain/profile/forms';
import { useProfileEntry } from '../../hooks/useProfileEntry';
import type { ItemKind } from '../../types/profile';
import { FormScreen } from '../shared/FormScreen';
import { ItemFields } from './ItemFields';

export function ItemScreen({ id, kind }: { id?: string; kind: ItemKind }): ReactElement {
  const { t } = useTranslation();
  const { entry, save, remove } = useProfileEntry('profileItems', id);
  const form = useForm({
    resolver: zodResolver(itemForm),
    defaultValues: itemValues(entry ?? { kind, label: '' }),
  });
  return (
    <FormScreen
      title={t(`sections.${kind}s`)}
      form={form}
      onSave={(fields) => save({ ...fields, position: entry?.position ?? entry?.updatedAt ?? Date.now() })}
      onDelete={entry && (() => remove(entry.label))}
    >
      <ItemFields control={form.control} />
    </FormScreen>
  );
}
