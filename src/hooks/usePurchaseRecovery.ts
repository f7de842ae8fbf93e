import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { restorePurchases } from '../services/purchases';
import { toast } from '../store/feedback';
import { useBilling } from './useBilling';
import { useOnline } from './useOnline';

/** Credits what a crash, a lost connection or a slow payment left: at the start, on reconnecting and on return. */
export function usePurchaseRecovery(): void {
  const { t } = useTranslation('credits');
  const { billing, verify } = useBilling();
  const online = useOnline();
  const announce = useEffectEvent((credits: number) => toast(t('recovered', { credits })));

  useEffect(() => {
    if (!billing || !online) return;
    const recover = async (): Promise<void> => {
      const outcome = await restorePurchases(billing, verify);
      if (outcome.status === 'credited') announce(outcome.credits);
    };
    void recover();
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void recover();
    });
    return () => returns.remove();
  }, [billing, online, verify]);
}
