import type { z } from 'zod';
import { GENERATION_COST } from '../../../src/domain/credits';
import { hasMaterial } from '../../../src/domain/profile/material';
import type { GENERATE_DOCUMENT } from '../../../src/types/callables/generateDocument';
import type { DocumentContent } from '../../../src/types/content';
import type { TailoredDocument } from '../../../src/types/document';
import { jobSchema, type JobPosting } from '../../../src/types/job';
import type { FullProfile } from '../../../src/types/profile';
import { Refusal, type GenerationFailure } from '../../../src/types/refusal';
import { addLedgerEntry, readBalance } from '../shared/ledger';
import { userCollection, userTransaction } from '../shared/userRecords';
import { isRunning, obstacleToAttempt, withFailed, withPaid, withStarted } from './attempts';
import { conclude, readOrder, saveAttempts } from './order';

export type Delivery = z.output<typeof GENERATE_DOCUMENT.response>;

type Start =
  | { status: 'started'; document: TailoredDocument; job: JobPosting }
  | { status: 'repeated'; delivery: Delivery }
  | { status: 'failed'; failure: GenerationFailure };

/** Takes the hold, or marks the document failed. Only the one call that gets `started` may ask the model. */
export function startAttempt(uid: string, documentId: string, profile: FullProfile): Promise<Start> {
  return userTransaction(uid, async (transaction): Promise<Start> => {
    const { document, debit, hasConsent, attempts } = await readOrder(uid, documentId, transaction);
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
    const storedJob = await transaction.get(userCollection(uid, 'jobs').doc(document.jobId));
    const job = jobSchema.safeParse(storedJob.data()).data;
    if (debit) return fail('invalid_request');
    if (earlier) return fail('timeout');
    if (!job) return fail('not_found');
    if (!hasConsent) return fail('no_consent');
    if (!hasMaterial(profile, document.sections)) return fail('empty_profile');
    // A hold needs no lock on the whole ledger: a debit also changes the attempts, which are locked.
    const obstacle = obstacleToAttempt(attempts, await readBalance(uid), now);
    if (obstacle) return fail(obstacle);

    saveAttempts(uid, withStarted(attempts, documentId, now), transaction);
    return { status: 'started', document, job };
  });
}

/** Checks everything again, since the writing took a while, then saves the draft and its debit together. */
export function deliver(uid: string, documentId: string, content: DocumentContent): Promise<Delivery> {
  return userTransaction(uid, async (transaction) => {
    const { document, debit, hasConsent, attempts } = await readOrder(uid, documentId, transaction);
    if (!document) throw new Refusal('not_found');
    // Firestore runs a transaction again where the answer to its commit was lost.
    if (debit) return { document, debit };
    if (document.state !== 'generating') throw new Refusal(document.failure ?? 'failed');
    if (!hasConsent) throw new Refusal('no_consent');
    if ((await readBalance(uid, transaction)) < GENERATION_COST) throw new Refusal('no_credits');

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
  return userTransaction(uid, async (transaction) => {
    const { document, attempts } = await readOrder(uid, documentId, transaction);
    saveAttempts(uid, withFailed(attempts, documentId), transaction);
    if (document?.state === 'generating') {
      conclude(document, { state: 'failed', content: null, failure }, transaction);
    }
  });
}
