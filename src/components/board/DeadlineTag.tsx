import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deadlineOf } from '../../domain/board/board';
import { formatDay } from '../../domain/dates/format';
import { useLanguage } from '../../hooks/useLanguage';
import type { JobPosting } from '../../types/job';
import { Tag } from '../shared/Tag';

export function DeadlineTag({ job, today }: { job: JobPosting; today: string }): ReactElement | null {
  const { t } = useTranslation('jobs');
  const language = useLanguage();
  const deadline = deadlineOf(job, today);
  if (!deadline) return null;
  const { day, daysLeft, near } = deadline;
  if (near) {
    return (
      <Tag
        tone="accent"
        icon="clock-alert-outline"
        label={daysLeft === 0 ? t('deadline.today') : t('deadline.inDays', { count: daysLeft })}
      />
    );
  }
  return (
    <Tag
      icon="calendar-blank-outline"
      label={
        daysLeft < 0 ? t('deadline.passed') : t('deadline.on', { day: formatDay(day, language, 'short') })
      }
    />
  );
}
