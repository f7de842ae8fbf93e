import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { isAbandoned } from '../domain/generation/state';
import { generationQuery } from '../services/generation';
import type { TailoredDocument } from '../types/document';
import type { GenerationFailure } from '../types/refusal';
import { useOnline } from './useOnline';
import { useUserData } from './useUserData';

const ASK_EVERY_MS = 4_000;

interface GenerationStatus {
  /** Set only on the server's word, never on this device's clock alone: it promises that nothing was charged. */
  failure: GenerationFailure | null;
  /** The app cannot tell right now how the writing is going. */
  outOfTouch: boolean;
}

/** Follows an unwritten document, and repeats its call where that was lost, as when the app was closed. */
export function useGenerationStatus(document: TailoredDocument): GenerationStatus {
  const online = useOnline();
  const { data: inquiry, isError } = useQuery({
    ...generationQuery(document, useUserData(), useServices().firebase.functions),
    enabled: document.state === 'generating',
    refetchInterval: ({ state }) =>
      state.data && isAbandoned(document, state.data.readAt) ? false : ASK_EVERY_MS,
  });
  if (document.state === 'failed') return { failure: document.failure ?? 'failed', outOfTouch: false };
  if (inquiry && isAbandoned(document, inquiry.readAt)) {
    return {
      failure: inquiry.callFailure ?? (document.progress ? 'timeout' : 'unreachable'),
      outOfTouch: false,
    };
  }
  return { failure: null, outOfTouch: !online || isError || (!!inquiry?.callFailure && !document.progress) };
}
