import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { creditsInPack } from '../domain/creditPacks';
import type { Pack } from '../services/billing';
import { useBilling } from './useBilling';
import { useOnline } from './useOnline';

export interface PricedPack extends Pack {
  credits: number;
}

function knownPacks(packs: Pack[]): PricedPack[] {
  const known = packs.flatMap((pack) => {
    const credits = creditsInPack(pack.id);
    return credits ? [{ ...pack, credits }] : [];
  });
  return sortBy(known, ['credits']);
}

/** Only a price that the store has just given is shown: none is kept from an earlier visit or past a failure. */
export function usePacks(): { packs: PricedPack[]; loading: boolean; reload: () => void } {
  const { billing } = useBilling();
  const { data, isSuccess, isFetching, refetch } = useQuery({
    queryKey: ['packs'],
    queryFn: async () => knownPacks((await billing?.getPacks()) ?? []),
    enabled: useOnline(),
    staleTime: 0,
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
  });
  return { packs: isSuccess ? data : [], loading: isFetching, reload: () => void refetch() };
}
