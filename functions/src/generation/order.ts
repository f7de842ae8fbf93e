import type { Transaction } from 'firebase-admin/firestore';
import { hasValidConsent } from '../../../src/domain/consent';
import type { LedgerEntry } from '../../../src/types/account';
import type { TailoredDocument } from '../../../src/types/document';
import { jobSchema, type JobPosting } from '../../../src/types/job';
import { creditsRecord } from '../shared/ledger';
import { parseRecord, synced, userCollection, userTransaction } from '../shared/userRecords';
import type { Attempt } from './attempts';

/** A document to be written, with the records that decide whether it may be. */
interface Order {
  document: TailoredDocument | undefined;
  job: JobPosting | undefined;
  debit: LedgerEntry | null;
  hasConsent: boolean;
  attempts: Attempt[];
}

export function orderTransaction<Result>(
  uid: string,
  documentId: string,
  work: (order: Order, transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const records = [
    userCollection(uid, 'documents').doc(documentId),
    userCollection(uid, 'ledger').doc(documentId),
    userCollection(uid, 'consent').doc(uid),
    creditsRecord(uid),
  ];
  return userTransaction(
    uid,
    async (transaction, [stored, debit, consent, attempts]) => {
      const document = stored?.exists ? parseRecord('documents', stored.data()) : undefined;
      const job = document && (await transaction.get(userCollection(uid, 'jobs').doc(document.jobId)));
      const order: Order = {
        document,
        job: jobSchema.safeParse(job?.data()).data,
        debit: debit?.exists ? parseRecord('ledger', debit.data()) : null,
        hasConsent: hasValidConsent(consent?.data()),
        attempts: attempts?.get('attempts') ?? [],
      };
      return work(order, transaction);
    },
    records,
  );
}

export function saveAttempts(uid: string, attempts: Attempt[], transaction: Transaction): void {
  transaction.set(creditsRecord(uid), { attempts }, { merge: true });
}

/** Later than the stored version even where the device's clock runs ahead, or the device would keep its own. */
export function stampAfter(updatedAt: number): number {
  return Math.max(Date.now(), updatedAt + 1);
}

/** Moves a document out of `generating`. */
export function conclude(
  document: TailoredDocument,
  outcome: Pick<TailoredDocument, 'state' | 'content' | 'failure'>,
  transaction: Transaction,
): TailoredDocument {
  const changes = { ...outcome, progress: null, updatedAt: stampAfter(document.updatedAt) };
  transaction.update(userCollection(document.userId, 'documents').doc(document.id), synced(changes));
  return { ...document, ...changes };
}
