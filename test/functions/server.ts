import { randomUUID } from 'node:crypto';
import { countBy } from 'es-toolkit';
import { beforeEach, vi } from 'vitest';
import { DEV_SETTINGS } from '../../dev/functions/settings';
import type { TestUser } from '../../dev/logins/createUser';
import { balanceOf } from '../../src/domain/credits';
import { newDocument } from '../../src/domain/generation/newDocument';
import type { LedgerEntry } from '../../src/types/account';
import { SECTION_KEYS, type Choices } from '../../src/types/choices';
import type { TailoredDocument } from '../../src/types/document';
import { Refusal } from '../../src/types/refusal';
import { storedRecords, storeRecords } from '../support/users';

const CHOICES: Choices = {
  type: 'letter',
  language: 'en',
  positioning: 'same_level',
  sections: [...SECTION_KEYS],
  theme: 'classic',
};

/** Gives handlers that run in the test's process the settings that the emulator's have. */
export function withDevSettings() {
  beforeEach(() => Object.entries(DEV_SETTINGS).forEach(([name, value]) => vi.stubEnv(name, value)));
}

/** "ok", or the reason of the refusal. */
export function outcomeOf(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error) => (error instanceof Refusal ? error.reason : Promise.reject(error)),
  );
}

export async function tally(calls: Promise<unknown>[]) {
  return countBy(await Promise.all(calls.map(outcomeOf)), (outcome) => outcome);
}

export async function ledgerOf({ uid }: { uid: string }) {
  const entries = (await storedRecords(uid, 'ledger')) as LedgerEntry[];
  return entries.sort((a, b) => a.createdAt - b.createdAt);
}

export async function storedBalance(user: { uid: string }) {
  return balanceOf(await ledgerOf(user));
}

/** Stores a document as the app orders it, and gives the request that generates it. */
export async function orderDocument({ uid, jobs }: TestUser, changes: Partial<TailoredDocument> = {}) {
  const document = { ...newDocument(jobs[0]!, CHOICES, randomUUID(), Date.now()), ...changes };
  await storeRecords(uid, 'documents', [document]);
  return { documentId: document.id, today: '2027-01-07' };
}
