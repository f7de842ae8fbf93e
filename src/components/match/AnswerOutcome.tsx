import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { withAnswer, type GapAnswer } from '../../domain/matching/gapAnswer';
import { matchRequirements } from '../../domain/matching/match';
import { useFullProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { Notice } from '../shared/Notice';
import { STATUS_LOOKS } from './tones';

/** Says, as the user types, what the answer would do to the match. */
export function AnswerOutcome({
  requirement,
  answer,
}: {
  requirement: string;
  answer: GapAnswer;
}): ReactElement | null {
  const { t } = useTranslation('match');
  const profile = useFullProfile();
  const today = useToday();
  const settled = useDeferredValue(answer);
  const status = useMemo(
    () =>
      settled.text.trim() && matchRequirements([requirement], withAnswer(profile, settled), today)[0]?.status,
    [requirement, profile, settled, today],
  );
  if (!status || status === 'personal') return null;
  return status === 'missing' ? (
    <Notice tone="neutral" message={t('gap.outcome.missing')} />
  ) : (
    <Notice {...STATUS_LOOKS[status]} message={t(`gap.outcome.${status}`)} />
  );
}
