import { useCallback, useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { accountTokenOf } from '../domain/accountToken';
import type { Billing } from '../services/billing';
import type { Verify } from '../services/purchases';
import { VERIFY_PURCHASE } from '../types/callables/verifyPurchase';
import { useCall } from './useCall';
import { useUserData } from './useUserData';

/** The store's billing for the signed-in user, if the app has one, and the server's check of its receipts. */
export function useBilling(): { billing: Billing | undefined; verify: Verify } {
  const { billing: billingFor } = useServices();
  const data = useUserData();
  const call = useCall();

  const billing = useMemo(() => billingFor?.(accountTokenOf(data.uid)), [billingFor, data]);
  const verify = useCallback<Verify>(
    async (receipt) => {
      const crediting = await call(VERIFY_PURCHASE, { receipt });
      void data.receive('ledger', crediting.entry);
      return crediting;
    },
    [call, data],
  );
  return { billing, verify };
}
