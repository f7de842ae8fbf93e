import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { withAppliedAt } from '../../domain/board/status';
import { formatDay } from '../../domain/dates/format';
import { appliedDayForm } from '../../domain/jobLog/applications';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { useUserData } from '../../hooks/useUserData';
import type { JobPosting } from '../../types/job';
import { Button } from '../shared/Button';
import { DateField } from '../shared/DateField';
import { Sheet } from '../shared/Sheet';

interface Props {
  job: JobPosting;
  appliedAt: number;
  onClose: () => void;
}

export function AppliedDaySheet({ job, appliedAt, onClose }: Props): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const data = useUserData();
  const form = useForm({
    resolver: zodResolver(appliedDayForm(useToday())),
    defaultValues: { day: formatDay(appliedAt, useLanguage()) },
  });
  const save = form.handleSubmit(({ day }) => {
    // Noon is the same day in every time zone that the user may travel to.
    void data.update('jobs', job.id, withAppliedAt(job, parseISO(`${day}T12:00`).getTime()));
    onClose();
  });
  return (
    <Sheet
      title={t('detail.changeDay')}
      onClose={onClose}
      footer={<Button grow mode="filled" label={t('common:save')} onPress={save} />}
    >
      <DateField control={form.control} name="day" precision="day" label={t('log.fields.appliedOn')} />
    </Sheet>
  );
}
