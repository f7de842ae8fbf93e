import { once } from 'node:events';
import { hasValidConsent } from '../../../src/domain/consent';
import type { Progress, TailoredDocument } from '../../../src/types/document';
import { Refusal, type GenerationFailure } from '../../../src/types/refusal';
import { logFault } from '../shared/logFault';
import { userCollection } from '../shared/userRecords';
import { progressReporter } from './progress';

export interface Supervision {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

/**
 * Runs the writing, and stops it at the deadline, when consent is withdrawn or when the document is deleted,
 * so that nothing more is sent to the model.
 */
export async function supervise<Result>(
  document: TailoredDocument,
  deadlineMs: number,
  work: (supervision: Supervision) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const { signal } = controller;
  const stop = (reason: GenerationFailure): void => controller.abort(new Refusal(reason));
  const stopped = once(signal, 'abort').then(() => Promise.reject(signal.reason));
  const onWatchError = (error: Error): void => logFault('A generation could not be watched', error);

  const timer = setTimeout(() => stop('timeout'), deadlineMs);
  const unwatchConsent = userCollection(document.userId, 'consent')
    .doc(document.userId)
    .onSnapshot((consent) => {
      if (!hasValidConsent(consent.data())) stop('no_consent');
    }, onWatchError);
  const unwatchDocument = userCollection(document.userId, 'documents')
    .doc(document.id)
    .onSnapshot(({ exists }) => {
      if (!exists) stop('not_found');
    }, onWatchError);
  const progress = progressReporter(document);

  try {
    return await Promise.race([stopped, work({ signal, onProgress: progress.report })]);
  } catch (error) {
    // The work reports any abort as a timeout; the signal knows the true cause.
    throw signal.aborted ? signal.reason : error;
  } finally {
    clearTimeout(timer);
    unwatchConsent();
    unwatchDocument();
    controller.abort();
    await progress.stop();
  }
}
