import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCredits, GENERATION_COST } from '../../domain/credits';
import { useDocuments } from '../../hooks/useDocuments';
import { useLanguage } from '../../hooks/useLanguage';
import type { Language } from '../../types/common';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import type { Order } from './OrderSheet';

interface Props {
  jobId: string;
  /** The CV's. */
  language: Language;
  onOrder: (order: Order) => void;
}

/** Offers the CV's letter, or leads to it where the user has paid for one already. */
export const MatchingLetter = memo(function MatchingLetter({
  jobId,
  language,
  onOrder,
}: Props): ReactElement {
  const { t } = useTranslation('editor');
  const cost = formatCredits(GENERATION_COST, useLanguage());
  const letter = useDocuments(jobId).find(
    (document) => document.type === 'letter' && document.language === language && document.state !== 'failed',
  );
  return (
    <Panel flush>
      {letter ? (
        <Row
          icon="email-outline"
          title={t('matchingLetter.open')}
          onPress={() => router.push(`/editor/${letter.id}`)}
        />
      ) : (
        <Row
          icon="email-edit-outline"
          title={t('matchingLetter.offer')}
          description={t('matchingLetter.offerHint', { cost })}
          onPress={() => onOrder('matchingLetter')}
        />
      )}
    </Panel>
  );
});
