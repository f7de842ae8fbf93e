import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { changesTo, isTickedAtFirst, proposalsOf, type Proposal } from '../domain/cvImport/proposals';
import type { ProfileDraft } from '../types/profile';
import { useFullProfile } from './useProfile';
import { useUserData } from './useUserData';

export interface CvReview {
  proposals: Proposal[];
  isTicked: (proposal: Proposal) => boolean;
  tick: (proposals: Proposal[], ticked: boolean) => void;
  /** Saves what is ticked. */
  save: () => Promise<unknown>;
}

/** A tick given to an addition does not carry over if another device turns it into a replacement. */
function tickKey({ part, key, standing }: Proposal): string {
  return `${part} ${key} ${standing}`;
}

export function useCvReview(draft: ProfileDraft): CvReview {
  const { uid, save, update } = useUserData();
  const current = useFullProfile();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const proposals = useMemo(() => proposalsOf(draft, current), [draft, current]);
  const isTicked = (proposal: Proposal): boolean => ticks[tickKey(proposal)] ?? isTickedAtFirst(proposal);

  function saveEntry(proposal: Exclude<Proposal, { part: 'profile' }>, now: number): Promise<void> {
    const { part, key, value, stored, standing } = proposal;
    const record = { id: randomUUID(), profileId: uid };
    const isMerged = standing !== 'similar';
    switch (part) {
      case 'experience':
        return stored && isMerged
          ? update(part, stored.id, changesTo<typeof value>(stored, value))
          : save(part, { ...value, ...record });
      case 'education':
        return stored && isMerged
          ? update(part, stored.id, changesTo<typeof value>(stored, value))
          : save(part, { ...value, ...record });
      case 'items':
        return stored && isMerged
          ? update('profileItems', stored.id, changesTo<typeof value>(stored, value))
          : save('profileItems', { ...value, ...record, position: now + key });
    }
  }

  function saveTicked(): Promise<unknown> {
    const now = Date.now();
    const ticked = proposals.filter(isTicked);
    const fields = ticked.flatMap(({ part, key, value }) => (part === 'profile' ? [[key, value]] : []));
    return Promise.all([
      fields.length > 0 && update('profile', uid, Object.fromEntries(fields)),
      ...ticked.map((proposal) => proposal.part !== 'profile' && saveEntry(proposal, now)),
    ]);
  }

  return {
    proposals,
    isTicked,
    tick: (changed, ticked) =>
      setTicks((earlier) => ({
        ...earlier,
        ...Object.fromEntries(changed.map((proposal) => [tickKey(proposal), ticked])),
      })),
    save: saveTicked,
  };
}
