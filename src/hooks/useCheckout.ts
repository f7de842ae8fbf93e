import { useMutation } from '@tanstack/react-query';
import { buyPack, restorePurchases, type PurchaseOutcome } from '../services/purchases';
import { useBilling } from './useBilling';

interface Checkout {
  buy: (packId: string) => void;
  restore: () => void;
  busy: boolean;
  buyingId: string | undefined;
  /** How the last purchase or restore ended. */
  outcome: PurchaseOutcome | undefined;
}

export function useCheckout(): Checkout {
  const { billing, verify } = useBilling();
  const { mutate, isPending, variables, data } = useMutation({
    mutationFn: async ({ packId }: { packId?: string }): Promise<PurchaseOutcome> => {
      if (!billing) return { status: 'storeFailed' };
      return packId ? buyPack(billing, packId, verify) : restorePurchases(billing, verify);
    },
    // A purchase must never wait for a connection and then start by itself.
    networkMode: 'always',
  });
  return {
    buy: (packId) => mutate({ packId }),
    restore: () => mutate({}),
    busy: isPending,
    buyingId: isPending ? variables.packId : undefined,
    outcome: data,
  };
}
