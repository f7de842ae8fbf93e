import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormError } from '../../hooks/useFormError';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUserData } from '../../hooks/useUserData';
import { formError } from '../../types/formRules';
import type { JobPosting } from '../../types/job';
import { LIMITS } from '../../types/limits';
import { Field } from '../shared/Field';

export function JobNotes({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation('jobs');
  const data = useUserData();
  // Held here while the user types, so that the caret never waits for the store.
  const [typed, setTyped] = useState<string | null>(null);
  const tooLong = typed !== null && typed.length > LIMITS.paragraph;
  const error = useFormError(tooLong ? formError('tooLong', LIMITS.paragraph) : undefined);
  useLeaveGuard(tooLong);

  function type(notes: string): void {
    setTyped(notes);
    if (notes.length <= LIMITS.paragraph) void data.update('jobs', job.id, { notes });
  }

  return (
    <Field
      label={t('detail.notes')}
      hint={t('detail.notesHint')}
      lines={3}
      value={typed ?? job.notes ?? ''}
      error={error}
      onChangeText={type}
      onBlur={() => setTyped(tooLong ? typed : null)}
    />
  );
}
