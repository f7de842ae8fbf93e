import type { QueryFunction } from '@tanstack/react-query';
import type { Functions } from 'firebase/functions';
import { dayKey } from '../domain/dates/format';
import { mayStillCall } from '../domain/generation/state';
import { GENERATE_DOCUMENT } from '../types/callables/generateDocument';
import type { TailoredDocument } from '../types/document';
import { GENERATION_FAILURES, reasonOf, type GenerationFailure } from '../types/refusal';
import { callFunction } from './firebase/call';
import type { UserData } from './sync/userData';

/** What the app knows after asking about a document. The outcome itself is in the record. */
interface Inquiry {
  /** The record is at least as new as this. */
  readAt: number;
  callFailure: GenerationFailure | null;
}

interface GenerationQuery {
  queryKey: string[];
  queryFn: QueryFunction<Inquiry>;
  networkMode: 'always';
  retry: false;
}

async function askToWrite(
  documentId: string,
  data: UserData,
  functions: Functions,
): Promise<GenerationFailure | null> {
  try {
    const request = { documentId, today: dayKey(Date.now()) };
    const { document, debit } = await callFunction(functions, GENERATE_DOCUMENT, request);
    if (debit) data.receive('ledger', debit);
    data.receive('documents', document);
    return null;
  } catch (error) {
    return reasonOf(error, GENERATION_FAILURES);
  }
}

/**
 * Has the server write a document, and may be run again at any time: the server writes and charges once.
 * A failed call proves nothing, since only its reply may have been lost, so the record is read to find out.
 */
export function generationQuery(
  document: Pick<TailoredDocument, 'id' | 'createdAt'>,
  data: UserData,
  functions: Functions,
): GenerationQuery {
  return {
    queryKey: ['generation', document.id],
    networkMode: 'always',
    retry: false,
    async queryFn({ client, queryKey }): Promise<Inquiry> {
      const calls = mayStillCall(document, Date.now());
      const callFailure = calls
        ? await askToWrite(document.id, data, functions)
        : (client.getQueryData<Inquiry>(queryKey)?.callFailure ?? null);
      const readAt = Date.now();
      if (!calls || callFailure) await data.refresh('documents', document.id);
      return { readAt, callFailure };
    },
  };
}
