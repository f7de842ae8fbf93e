import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { hasValidConsent } from '../../../src/domain/consent';
import type { LedgerEntry } from '../../../src/types/account';
import type { TailoredDocument } from '../../../src/types/document';
import { readRecord, synced, userCollection } from '../shared/userRecords';
import type { Attempt } from './attempts';

/** A document to be written, with the records that decide whether it may be. */
export interface Order {
  document: TailoredDocument | undefined;
  debit: LedgerEntry | null;
  hasConsent: boolean;
  attempts: Attempt[];
}

function attemptsRecord(uid: string): DocumentReference {
  return userCollection(uid, 'server').doc('generation');
}

export async function readOrder(uid: string, documentId: string, transaction: Transaction): Promise<Order> {
  const [attempts, document, debit, consent] = await Promise.all([
    transaction.get(attemptsRecord(uid)),
    readRecord(uid, 'documents', documentId, transaction),
    readRecord(uid, 'ledger', documentId, transaction),
    readRecord(uid, 'consent', uid, transaction),
  ]);
  return {
    document,
    debit: debit ?? null,
    hasConsent: hasValidConsent(consent),
    attempts: attempts.get('attempts') ?? [],
  };
}

export function saveAttempts(uid: string, attempts: Attempt[], transaction: Transaction): void {
  transaction.set(attemptsRecord(uid), { attempts });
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
