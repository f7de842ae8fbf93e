import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { withStatus } from '../domain/board/status';
import { generationBlockers, type Blocker } from '../domain/generation/blockers';
import { newDocument } from '../domain/generation/newDocument';
import { generationQuery } from '../services/generation';
import type { Choices } from '../types/choices';
import type { JobPosting } from '../types/job';
import { GENERAL_FAILURES, reasonOf, type GeneralFailure } from '../types/refusal';
import { useBalance } from './useBalance';
import { useConsent } from './useConsent';
import { useOnline } from './useOnline';
import { useFullProfile } from './useProfile';
import { useUserData } from './useUserData';

export interface Generation {
  jobId: string;
  blockers: Blocker[];
  starting: boolean;
  /** Why the last start failed. Nothing was written or charged. */
  failure: GeneralFailure | null;
  start: () => void;
}

/** Once `onStarted` has the new document's id, the writing goes on whatever the user does. */
export function useGenerate(
  job: JobPosting,
  choices: Choices,
  onStarted: (documentId: string) => void,
): Generation {
  const data = useUserData();
  const { functions } = useServices().firebase;
  const queryClient = useQueryClient();
  const blockers = generationBlockers({
    profile: useFullProfile(),
    job,
    sections: choices.sections,
    consented: useConsent().granted,
    balance: useBalance(),
    online: useOnline(),
  });

  async function order(): Promise<string> {
    // The server must read the profile, the job and the consent that the user sees.
    await data.drain();
    const document = newDocument(job, choices, randomUUID(), Date.now());
    try {
      await data.createOnline('documents', document);
    } catch (error) {
      // The write may have arrived all the same, and would be left as a document that nobody writes.
      void data.remove('documents', document.id);
      throw error;
    }
    void queryClient.prefetchQuery(generationQuery(document, data, functions));
    const current = data.get('jobs', job.id);
    if (current?.status === 'saved')
      void data.update('jobs', job.id, withStatus(current, 'applying', Date.now()));
    return document.id;
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: order, networkMode: 'always' });
  // A second tap can land before the button has rendered as busy.
  const tapped = useRef(false);

  function start(): void {
    if (tapped.current) return;
    tapped.current = true;
    mutate(undefined, {
      onSuccess: (documentId) => onStarted(documentId),
      onError: () => {
        tapped.current = false;
      },
    });
  }

  return {
    jobId: job.id,
    blockers,
    starting: isPending,
    failure: error && reasonOf(error, GENERAL_FAILURES),
    start,
  };
}
