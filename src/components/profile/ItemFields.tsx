import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ItemValues } from '../../domain/profile/forms';
import type { ItemKind } from '../../types/profile';
import { FormField } from '../shared/FormField';

const KINDS_WITH_URL: ItemKind[] = ['link', 'project', 'certificate'];

export function ItemFields<Output>({
  control,
}: {
  control: Control<ItemValues, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation('profile');
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      <FormField control={control} name="label" label={t(`items.${kind}.label`)} />
      {KINDS_WITH_URL.includes(kind) && (
        <FormField
          control={control}
          name="url"
          label={t('url')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormField
        control={control}
        name="detail"
        lines={kind === 'project' ? 4 : undefined}
        label={t(`items.${kind}.detail`)}
      />
    </>
  );
}
