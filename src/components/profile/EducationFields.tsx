import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EducationValues } from '../../domain/profile/forms';
import { FormField } from '../shared/FormField';
import { PeriodFields } from './PeriodFields';

export function EducationFields<Output>({
  control,
}: {
  control: Control<EducationValues, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <>
      <FormField control={control} name="degree" label={t('education.degree')} />
      <FormField
        control={control}
        name="institution"
        label={t('education.institution')}
        autoCapitalize="words"
      />
      <PeriodFields control={control} />
    </>
  );
}
