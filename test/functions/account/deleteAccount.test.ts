import { randomUUID } from 'node:crypto';
import type { CollectionReference } from 'firebase-admin/firestore';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { decodeJwt } from 'jose';
import { afterEach, expect, test, vi } from 'vitest';
import { SAMPLE_JOBS } from '../../../dev/logins/jobs';
import { deleteAccount, finishDeletions } from '../../../functions/src/account/deleteAccount';
import { exchangeMagicLink } from '../../../functions/src/auth/exchangeMagicLink';
import { issueLink } from '../../../functions/src/auth/links';
import { auth } from '../../../functions/src/auth/users';
import { generateDocument } from '../../../functions/src/generation/generateDocument';
import { creditSale } from '../../../functions/src/purchases/bookkeeping';
import { db } from '../../../functions/src/shared/firebase';
import { userRoot } from '../../../functions/src/shared/userRecords';
import { sha256Hex } from '../../../src/domain/hash';
import { RECORD_SCHEMAS } from '../../../src/types/collections';
import { LETTER } from '../../rules/samples';
import { newDevice } from '../../support/device';
import { createApplicant, storedRecords } from '../../support/users';
import { pausedWriter } from '../generation/pausedWriter';
import { orderDocument, outcomeOf, storedBalance } from '../server';

afterEach(() => vi.restoreAllMocks());

/** Walks every collection, under all users, and says which of them hold each text, in a path or a field. */
async function collectionsHolding(texts: string[], userCollections: CollectionReference[]) {
  const found = texts.map(() => new Set<string>());
  const names = [...(await db.listCollections()), ...userCollections].map(({ id }) => id);
  for (const name of new Set([...names, ...Object.keys(RECORD_SCHEMAS)])) {
    for (const record of (await db.collectionGroup(name).get()).docs) {
      const contents = record.ref.path + JSON.stringify(record.data());
      texts.forEach((text, index) => contents.includes(text) && found[index]!.add(name));
    }
  }
  return found.map((holders) => [...holders].sort());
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
  await userRoot(user.uid).collection('companionNotes').add({ text: company });
  const userCollections = await userRoot(user.uid).listCollections();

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

  const texts = [neighbour.jobs[0]!.id, user.uid, company, user.email, sha256Hex(user.email)];
  const [withNeighbour, withUid, ...withPersonalData] = await collectionsHolding(texts, userCollections);
  expect(withPersonalData.flat()).toEqual([]);
  expect(withUid).toEqual(['deletedAccounts', 'storeTransactions']);
  expect(withNeighbour).toEqual(['jobs']);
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
