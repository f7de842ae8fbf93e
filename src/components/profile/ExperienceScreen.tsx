import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { experienceForm, experienceValues } from '../../domain/profile/forms';
import { useLanguage } from '../../hooks/useLanguage';
import { useProfileEntry } from '../../hooks/useProfileEntry';
import { FormScreen } from '../shared/FormScreen';
import { ExperienceFields } from './ExperienceFields';

export function ExperienceScreen({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation();
  const { entry, save, remove } = useProfileEntry('experience', id);
  const form = useForm({
    resolver: zodResolver(experienceForm),
    defaultValues: experienceValues(entry, useLanguage()),
  });
  return (
    <FormScreen
      title={t('sections.experience')}
      form={form}
      onSave={save}
      onDelete={entry && (() => remove(entry.role))}
    >
      <ExperienceFields control={form.control} />
    </FormScreen>
  );
}
