import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { readText, type Reading } from '../domain/cvImport/readOnDevice';
import { pickCv } from '../services/cvFile/pickCv';
import { READ_CV, READ_CV_FAILURES, READ_CV_WITH_AI, type ReadCvFailure } from '../types/callables/readCv';
import { reasonOf } from '../types/refusal';
import { useCall } from './useCall';
import { useUserData } from './useUserData';

interface CvReader {
  fromFile: () => void;
  fromText: (text: string) => void;
  withAi: (text: string) => void;
  busy: boolean;
  /** The file that is being read, or that failed. */
  fileName: string | null;
  failure: ReadCvFailure | null;
}

export function useCvReading(onRead: (reading: Reading) => void): CvReader {
  const call = useCall();
  const { drain } = useUserData();
  const [fileName, setFileName] = useState<string | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (read: () => Promise<Reading | null>) => read(),
    networkMode: 'always',
    // The CV is not kept after the screen closes.
    gcTime: 0,
  });

  function start(read: () => Promise<Reading | null>): void {
    setFileName(null);
    mutate(read, { onSuccess: (reading) => reading && onRead(reading) });
  }

  return {
    fromFile: () =>
      start(() => pickCv({ onPicked: setFileName, readOnServer: (base64) => call(READ_CV, { base64 }) })),
    fromText: (text) => start(async () => readText(text)),
    // A consent given a moment ago may still be in the queue.
    withAi: (text) => start(() => drain().then(() => call(READ_CV_WITH_AI, { text }))),
    busy: isPending,
    fileName,
    failure: error && reasonOf(error, READ_CV_FAILURES),
  };
}
