import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { educationForm, educationValues } from '../../domain/profile/forms';
import { useLanguage } from '../../hooks/useLanguage';
import { useProfileEntry } from '../../hooks/useProfileEntry';
import { FormScreen } from '../shared/FormScreen';
import { EducationFields } from './EducationFields';

export function EducationScreen({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation();
  const { entry, save, remove } = useProfileEntry('education', id);
  const form = useForm({
    resolver: zodResolver(educationForm),
    defaultValues: educationValues(entry, useLanguage()),
  });
  return (
    <FormScreen
      title={t('sections.education')}
      form={form}
      onSave={save}
      onDelete={entry && (() => remove(entry.degree))}
    >
      <EducationFields control={form.control} />
    </FormScreen>
  );
}
