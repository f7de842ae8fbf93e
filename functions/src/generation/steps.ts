import type { z } from 'zod';
import { GENERATION_COST } from '../../../src/domain/credits';
import { hasMaterial } from '../../../src/domain/profile/material';
import type { GENERATE_DOCUMENT } from '../../../src/types/callables/generateDocument';
import type { DocumentContent } from '../../../src/types/content';
import type { TailoredDocument } from '../../../src/types/document';
import type { JobPosting } from '../../../src/types/job';
import type { FullProfile } from '../../../src/types/profile';
import { Refusal, type GenerationFailure } from '../../../src/types/refusal';
import { addLedgerEntry, readBalance } from '../shared/ledger';
import { isRunning, obstacleToAttempt, withFailed, withPaid, withStarted } from './attempts';
import { conclude, orderTransaction, saveAttempts } from './order';

export type Delivery = z.output<typeof GENERATE_DOCUMENT.response>;

type Start =
  | { status: 'started'; document: TailoredDocument; job: JobPosting }
  | { status: 'repeated'; delivery: Delivery }
  | { status: 'failed'; failure: GenerationFailure };

/** Takes the hold, or marks the document failed. Only the one call that gets `started` may ask the model. */
export function startAttempt(uid: string, documentId: string, profile: FullProfile): Promise<Start> {
  return orderTransaction(uid, documentId, async (order, transaction): Promise<Start> => {
    const { document, job, debit, hasConsent, attempts } = order;
    if (!document) return { status: 'failed', failure: 'not_found' };
    if (document.state === 'failed') return { status: 'failed', failure: document.failure ?? 'failed' };

    const now = Date.now();
    const earlier = attempts.find((attempt) => attempt.documentId === documentId);
    if (document.state !== 'generating' || (earlier && isRunning(earlier, now))) {
      return { status: 'repeated', delivery: { document, debit } };
    }

    const fail = (failure: GenerationFailure): Start => {
      conclude(document, { state: 'failed', content: null, failure }, transaction);
      return { status: 'failed', failure };
    };
    if (debit) return fail('invalid_request');
    // The function that took the hold died before it could say so.
    if (earlier) return fail('timeout');
    if (!job) return fail('not_found');
    if (!hasConsent) return fail('no_consent');
    if (!hasMaterial(profile, document.sections)) return fail('empty_profile');
    const obstacle = obstacleToAttempt(attempts, await readBalance(uid), now);
    if (obstacle) return fail(obstacle);

    saveAttempts(uid, withStarted(attempts, documentId, now), transaction);
    return { status: 'started', document, job };
  });
}

/** Checks everything again, since the writing took a while, then saves the draft and its debit together. */
export function deliver(uid: string, documentId: string, content: DocumentContent): Promise<Delivery> {
  return orderTransaction(uid, documentId, async (order, transaction) => {
    const { document, job, debit, hasConsent, attempts } = order;
    if (!document) throw new Refusal('not_found');
    // Firestore runs a transaction again where the answer to its commit was lost.
    if (debit) return { document, debit };
    if (document.state !== 'generating') throw new Refusal(document.failure ?? 'failed');
    if (!job) throw new Refusal('not_found');
    if (!hasConsent) throw new Refusal('no_consent');
    if ((await readBalance(uid)) < GENERATION_COST) throw new Refusal('no_credits');

    saveAttempts(uid, withPaid(attempts, documentId), transaction);
    return {
      document: conclude(document, { state: 'draft', content, failure: null }, transaction),
      debit: addLedgerEntry(
        {
          id: documentId,
          userId: uid,
          delta: -GENERATION_COST,
          reason: 'generate',
          documentId,
          createdAt: Date.now(),
        },
        transaction,
      ),
    };
  });
}

/** Frees the hold and marks the document failed, if it is still there. */
export function failAttempt(uid: string, documentId: string, failure: GenerationFailure): Promise<void> {
  return orderTransaction(uid, documentId, async (order, transaction) => {
    const { document, attempts } = order;
    saveAttempts(uid, withFailed(attempts, documentId), transaction);
    if (document?.state === 'generating') {
      conclude(document, { state: 'failed', content: null, failure }, transaction);
    }
  });
}
