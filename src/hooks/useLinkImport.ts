import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { findLink } from '../domain/postings/link';
import { withDeadline } from '../services/firebase/deadline';
import { IMPORT_FAILURES, IMPORT_JOB, type AddedJob, type ImportFailure } from '../types/callables/importJob';
import { reasonOf, Refusal } from '../types/refusal';
import { useCall } from './useCall';
import { useUserData } from './useUserData';

export interface LinkImport {
  text: string;
  setText: (text: string) => void;
  start: (onAdded: (added: AddedJob) => void) => void;
  busy: boolean;
  failure: ImportFailure | null;
  /** A failure that may pass gets one retry for each link. */
  retry: 'offered' | 'used' | null;
}

const MAY_PASS: ImportFailure[] = ['timeout', 'unreachable', 'site_unreachable', 'failed'];

export function useLinkImport(): LinkImport {
  const call = useCall();
  const data = useUserData();
  const [text, setText] = useState('');

  async function importLink(url: string): Promise<AddedJob> {
    // The server looks for duplicates, so it must know of a job that was just added or deleted here.
    await data.drain().catch(noop);
    const added = await call(IMPORT_JOB, { url, utcOffset: -new Date().getTimezoneOffset() });
    data.receive('jobs', added.job);
    return added;
  }

  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn: async ({ url }: { url: string | null; isRetry: boolean }) => {
      if (!url) throw new Refusal('invalid_link');
      return withDeadline(importLink(url), IMPORT_JOB.timeoutMs);
    },
    // An import must not wait for a connection and then start by itself.
    networkMode: 'always',
  });

  const failure = error && reasonOf(error, IMPORT_FAILURES);
  const mayPass = failure !== null && MAY_PASS.includes(failure);
  return {
    text,
    setText: (typed): void => {
      setText(typed);
      reset();
    },
    start: (onAdded) => mutate({ url: findLink(text), isRetry: mayPass }, { onSuccess: onAdded }),
    busy: isPending,
    failure,
    retry: mayPass ? (variables?.isRetry ? 'used' : 'offered') : null,
  };
}
