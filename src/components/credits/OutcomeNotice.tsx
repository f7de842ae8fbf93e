import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { PurchaseOutcome } from '../../services/purchases';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';

const TONES = {
  cancelled: 'neutral',
  pending: 'info',
  storeFailed: 'error',
  nothingToRestore: 'info',
} as const;

/** Any other reason may pass, and the purchase is then credited. */
const LASTING_REASONS = ['receipt_invalid', 'purchase_revoked', 'other_account', 'test_purchase'] as const;

interface Props {
  outcome: PurchaseOutcome;
  onRetry: () => void;
}

export function OutcomeNotice({ outcome, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['credits', 'common']);
  const { supportEmail } = useServices().config;

  if (outcome.status === 'credited') {
    return <Notice tone="success" message={t('outcome.credited', { credits: outcome.credits })} />;
  }
  if (outcome.status !== 'uncredited') {
    return <Notice tone={TONES[outcome.status]} message={t(`outcome.${outcome.status}`)} />;
  }
  const lasting = LASTING_REASONS.find((reason) => reason === outcome.reason);
  if (lasting) return <Notice tone="error" message={t(`uncredited.${lasting}`, { email: supportEmail })} />;
  return (
    <Notice tone="warning" message={t('uncredited.later')}>
      <Button label={t('common:retry')} icon="refresh" onPress={onRetry} />
    </Notice>
  );
}
