import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { decodeJwt } from 'jose';
import { afterEach, expect, test, vi } from 'vitest';
import { localUrl, PROJECT_ID } from '../../../dev/addresses';
import { SAMPLE_JOBS } from '../../../dev/logins/jobs';
import { deleteAccount, finishDeletions } from '../../../functions/src/account/deleteAccount';
import { exchangeMagicLink } from '../../../functions/src/auth/exchangeMagicLink';
import { issueLink } from '../../../functions/src/auth/links';
import { auth } from '../../../functions/src/auth/users';
import { generateDocument } from '../../../functions/src/generation/generateDocument';
import { creditSale } from '../../../functions/src/purchases/bookkeeping';
import { db } from '../../../functions/src/shared/firebase';
import { sha256Hex } from '../../../src/domain/hash';
import { LETTER } from '../../rules/samples';
import { newDevice } from '../../support/device';
import { createApplicant, storedRecords } from '../../support/users';
import { pausedWriter } from '../generation/pausedWriter';
import { orderDocument, outcomeOf, storedBalance } from '../server';

afterEach(() => vi.restoreAllMocks());

/** Every record of every collection, at any depth, as its path followed by its JSON. */
async function wholeDatabase(): Promise<string[]> {
  const root = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(`${localUrl('firestore')}/v1/${root}:runQuery`, {
    method: 'POST',
    // The emulator's documented token for the server's own access.
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const rows = (await response.json()) as { document?: { name: string; fields: object } }[];
  return rows.flatMap(({ document }) =>
    document ? [`${document.name.slice(root.length + 1)} ${JSON.stringify(document.fields)}`] : [],
  );
}

function collectionsHolding(records: string[], text: string): string[] {
  const paths = records.filter((record) => record.includes(text));
  return [...new Set(paths.map((record) => record.split('/')[0]!))].sort();
}

async function halfDeletedUser() {
  const user = await createApplicant();
  vi.spyOn(db, 'recursiveDelete').mockRejectedValueOnce(new Error('Firestore is down'));
  await expect(deleteAccount(user.uid)).rejects.toThrow('Firestore is down');
  return user;
}

async function expectGone({ uid }: { uid: string }) {
  expect(await storedRecords(uid, 'profile')).toEqual([]);
  await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

test('nothing of the user’s is left anywhere, whatever was under way', async () => {
  const company = randomUUID();
  const user = await createApplicant('en', { jobs: [{ ...SAMPLE_JOBS.en[0], company }] });
  const neighbour = await createApplicant();
  const secondDevice = await newDevice(user.uid);
  const pendingLink = await issueLink(user.email, undefined);
  await creditSale(user.uid, `apple:${randomUUID()}`, 3);
  await generateDocument(user.uid, await orderDocument(user), async () => ({ ...LETTER, body: company }));
  const writer = pausedWriter();
  const generation = outcomeOf(generateDocument(user.uid, await orderDocument(user), writer.write));
  const { onProgress } = await writer.started;

  await deleteAccount(user.uid);

  onProgress({ letter: 'done' });
  writer.finish();
  expect(await generation).toBe('unauthenticated');
  const job = { ...user.jobs[0]!, syncedAt: serverTimestamp() };
  await expect(
    setDoc(doc(secondDevice.firestore, `users/${user.uid}/jobs/${job.id}`), job),
  ).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect(await outcomeOf(creditSale(user.uid, `apple:${randomUUID()}`, 3))).toBe('unauthenticated');
  expect(await outcomeOf(exchangeMagicLink({ token: pendingLink.token }))).toBe('link_invalid');

  const records = await wholeDatabase();
  for (const text of [company, user.email, sha256Hex(user.email)])
    expect(collectionsHolding(records, text)).toEqual([]);
  expect(collectionsHolding(records, user.uid)).toEqual(['deletedAccounts', 'storeTransactions']);
  expect(collectionsHolding(records, neighbour.jobs[0]!.id)).toEqual(['users']);
  expect(await storedBalance(neighbour)).toBe(1);
  await expectGone(user);
});

test('it can be run again after a failure, and after a success', async () => {
  const user = await halfDeletedUser();
  await deleteAccount(user.uid);
  await deleteAccount(user.uid);
  await expectGone(user);
});

test('the server finishes a deletion that the user left half done', async () => {
  const user = await halfDeletedUser();
  await finishDeletions();
  await expectGone(user);
});

test('signing in after a half-done deletion gives a fresh account', async () => {
  const user = await halfDeletedUser();
  const { customToken } = await exchangeMagicLink({ token: (await issueLink(user.email, undefined)).token });
  expect(decodeJwt(customToken).uid).toBe((await auth.getUserByEmail(user.email)).uid);
  await expectGone(user);
});
