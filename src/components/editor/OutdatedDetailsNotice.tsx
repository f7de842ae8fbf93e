import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { copyDetails, findOutdatedDetails, updateDetails } from '../../domain/editing/copiedDetails';
import { useDraft, type Draft } from '../../hooks/useDraft';
import { useProfile } from '../../hooks/useProfile';
import { toast } from '../../store/feedback';
import { DETAIL_KEYS } from '../../types/content';
import type { JobPosting } from '../../types/job';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';

interface Props {
  draft: Draft;
  job: JobPosting;
}

/** Offers to apply corrections that were made to the profile or to `job` after `draft` was generated. */
export function OutdatedDetailsNotice({ draft, job }: Props): ReactElement | null {
  const { t } = useTranslation('editor');
  const profile = useProfile();
  const applyEdit = useDraft(draft);
  const changes = findOutdatedDetails(draft.content, copyDetails(profile, job, draft.sections));
  const labels = DETAIL_KEYS.filter((key) => key in changes).map((key) => t(`outdated.details.${key}`));
  if (labels.length === 0) return null;

  function applyChanges(): void {
    applyEdit(updateDetails(changes, draft.language));
    const mayAffectText = 'title' in changes || 'company' in changes;
    toast(t(mayAffectText ? 'outdated.updatedCheckText' : 'outdated.updated'));
  }

  return (
    <Notice tone="warning" icon="update" message={t('outdated.message', { details: labels.join(', ') })}>
      <Button label={t('outdated.action')} onPress={applyChanges} />
    </Notice>
  );
}
