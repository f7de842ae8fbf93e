import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { summaryForm } from '../../domain/profile/forms';
import { useProfile } from '../../hooks/useProfile';
import { useUserData } from '../../hooks/useUserData';
import { FormField } from '../shared/FormField';
import { FormScreen } from '../shared/FormScreen';

export function SummaryScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const data = useUserData();
  const profile = useProfile();
  const defaultValues = {
    headline: profile.headline,
    summary: profile.summary,
    writingSample: profile.writingSample ?? '',
  };
  const form = useForm({ resolver: zodResolver(summaryForm), defaultValues });
  return (
    <FormScreen
      title={t('common:sections.summary')}
      form={form}
      onSave={(texts) => data.save('profile', { ...profile, ...texts })}
    >
      {summaryForm.keyof().options.map((name) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          lines={name === 'headline' ? undefined : 7}
          label={t(`summary.${name}`)}
          hint={t(`summary.${name}Hint`)}
        />
      ))}
    </FormScreen>
  );
}
