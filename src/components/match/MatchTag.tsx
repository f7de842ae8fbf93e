import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tally } from '../../domain/matching/tally';
import { useDeferredMatch } from '../../hooks/useMatch';
import type { JobPosting } from '../../types/job';
import { Tag } from '../shared/Tag';
import { FIT_LOOKS } from './tones';

export function MatchTag({ job }: { job: Pick<JobPosting, 'requirements'> }): ReactElement | null {
  const { t } = useTranslation('match');
  const { met, total, fit } = tally(useDeferredMatch(job.requirements));
  return total === 0 ? null : <Tag {...FIT_LOOKS[fit]} label={t('tag', { met, total })} />;
}
