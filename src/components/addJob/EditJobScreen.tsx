import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { editedJobForm, editedJobValues } from '../../domain/postings/jobForm';
import { adFields } from '../../domain/postings/newJob';
import { readAd } from '../../domain/postings/readAd';
import { useLanguage } from '../../hooks/useLanguage';
import { useOnline } from '../../hooks/useOnline';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useUserData } from '../../hooks/useUserData';
import { toast } from '../../store/feedback';
import type { JobPosting } from '../../types/job';
import { LIMITS } from '../../types/limits';
import { Button } from '../shared/Button';
import { DateField } from '../shared/DateField';
import { FormField } from '../shared/FormField';
import { FormScreen } from '../shared/FormScreen';
import { Loading } from '../shared/Loading';
import { NotFound } from '../shared/NotFound';
import { Notice } from '../shared/Notice';
import { Screen } from '../shared/Screen';
import { AdTextField } from './AdTextField';
import { LINK_INPUT } from './linkInput';

function JobForm({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation(['addJob', 'common']);
  const language = useLanguage();
  const today = useToday();
  const data = useUserData();
  const values = useMemo(() => editedJobValues(job, language), [job, language]);
  // Fields that the user has not touched follow the record, so saving undoes no edit from another device.
  const form = useForm({
    resolver: zodResolver(editedJobForm),
    values,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { control } = form;

  function rereadRequirements(): void {
    const { text, requirements: before } = form.getValues();
    const show = (lines: string): void => form.setValue('requirements', lines, { shouldDirty: true });
    const { requirements } = readAd(text.slice(0, LIMITS.ad), today);
    show(editedJobValues({ ...job, requirements }, language).requirements);
    toast(t('edit.rereadDone'), { label: t('common:undo'), onPress: () => show(before) });
  }

  return (
    <FormScreen
      title={t('edit.title')}
      form={form}
      onSave={(ad) => data.update('jobs', job.id, adFields(ad))}
    >
      {!job.company && <Notice message={t('edit.companyMissing')} />}
      <FormField control={control} name="title" label={t('fields.title')} />
      <FormField control={control} name="company" label={t('fields.company')} autoCapitalize="words" />
      <FormField
        control={control}
        name="contactPerson"
        label={t('fields.contactPerson')}
        hint={t('fields.contactHint')}
        autoCapitalize="words"
      />
      <DateField control={control} name="deadline" label={t('fields.deadline')} precision="day" />
      <FormField control={control} name="sourceUrl" label={t('fields.link')} {...LINK_INPUT} />
      <FormField
        control={control}
        name="requirements"
        label={t('fields.requirements')}
        hint={t('fields.requirementsHint')}
        lines={9}
      />
      <Button mode="text" icon="refresh" label={t('edit.reread')} onPress={rereadRequirements} />
      <AdTextField control={control} name="text" />
    </FormScreen>
  );
}

export function EditJobScreen(): ReactElement {
  const { t } = useTranslation(['addJob', 'common']);
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const job = useRecord('jobs', id);
  const online = useOnline();
  if (!job) return <NotFound />;
  if (job.rawText) return <JobForm key={job.id} job={job} />;
  // A full store has dropped the ad's text, which is fetched again.
  return (
    <Screen title={t('edit.title')}>
      {online ? <Loading /> : <Notice tone="warning" message={t('common:failures.offline')} />}
    </Screen>
  );
}
