import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ExperienceValues } from '../../domain/profile/forms';
import { Button } from '../shared/Button';

/** Mends the commonest misreading without any typing. */
export function SwapNames<Output>({
  control,
}: {
  control: Control<ExperienceValues, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation('cvImport');
  const role = useController({ control, name: 'role' }).field;
  const employer = useController({ control, name: 'employer' }).field;

  function swap(): void {
    role.onChange(employer.value);
    employer.onChange(role.value);
  }

  return <Button mode="text" icon="swap-vertical" label={t('review.swap')} onPress={swap} />;
}
