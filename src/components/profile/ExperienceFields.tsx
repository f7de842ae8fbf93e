import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ExperienceValues } from '../../domain/profile/forms';
import { FormField } from '../shared/FormField';
import { PeriodFields } from './PeriodFields';

export function ExperienceFields<Output>({
  control,
}: {
  control: Control<ExperienceValues, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <>
      <FormField control={control} name="role" label={t('experience.role')} />
      <FormField
        control={control}
        name="employer"
        label={t('experience.employer')}
        hint={t('experience.employerHint')}
        autoCapitalize="words"
      />
      <PeriodFields control={control} />
      <FormField
        control={control}
        name="description"
        lines={5}
        label={t('experience.description')}
        hint={t('experience.descriptionHint')}
      />
      <FormField
        control={control}
        name="achievements"
        lines={5}
        label={t('experience.achievements')}
        hint={t('experience.achievementsHint')}
      />
    </>
  );
}
