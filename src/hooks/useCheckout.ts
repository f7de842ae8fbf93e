import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';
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
  const queryClient = useQueryClient();
  const mutationKey = ['checkout', useId()];
  const { mutate, isPending, variables, data } = useMutation({
    mutationKey,
    mutationFn: async ({ packId }: { packId?: string }): Promise<PurchaseOutcome> => {
      if (!billing) return { status: 'storeFailed' };
      return packId ? buyPack(billing, packId, verify) : restorePurchases(billing, verify);
    },
    // A purchase must never wait for a connection and then start by itself.
    networkMode: 'always',
  });
  // A second tap can come before the screen has disabled the packs.
  const start = (request: { packId?: string }): void => {
    if (!queryClient.isMutating({ mutationKey })) mutate(request);
  };
  return {
    buy: (packId) => start({ packId }),
    restore: () => start({}),
    busy: isPending,
    buyingId: isPending ? variables.packId : undefined,
    outcome: data,
  };
}
