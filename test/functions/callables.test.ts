import { randomUUID } from 'node:crypto';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import { signInWithCustomToken } from 'firebase/auth';
import { describe, expect, test, vi } from 'vitest';
import { localUrl } from '../../dev/addresses';
import * as devFunctions from '../../dev/functions/index';
import { SAMPLE_JOBS } from '../../dev/logins/jobs';
import * as productionFunctions from '../../functions/src/index';
import { deletedAccountMarker } from '../../functions/src/shared/userRecords';
import { accountTokenOf } from '../../src/domain/accountToken';
import { GENERATE_DOCUMENT } from '../../src/types/callables/generateDocument';
import { newDevice } from '../support/device';
import { signInMail } from '../support/mail';
import { modelRequests } from '../support/model';
import { createApplicant, storedRecords } from '../support/users';
import { orderDocument, storedBalance } from './server';

vi.mock('firebase-functions/logger');

const HUGE = 'a'.repeat(8_000_000);
const OVERSIZED: Record<string, object> = {
  sendMagicLink: { email: `${HUGE}@example.com`, language: 'en' },
  exchangeMagicLink: { token: HUGE },
  importJob: { url: HUGE, utcOffset: 60 },
  readCv: { base64: HUGE },
  readCvWithAi: { text: HUGE },
  generateDocument: { documentId: HUGE, today: '2027-01-07' },
  verifyPurchase: { receipt: { store: 'apple', signedTransaction: HUGE } },
  deleteAccount: { uid: HUGE },
};
const OPEN_TO_ALL = ['sendMagicLink', 'exchangeMagicLink'];

const callables = Object.entries(devFunctions).filter(([, deployed]) => deployed!.__endpoint.callableTrigger);

describe.for(callables)('%s', ([name, deployed]) => {
  const verified = (uid = randomUUID()) => ({ uid, token: { email_verified: true } });
  const run = (auth: object | undefined, data: unknown) =>
    (deployed as CallableFunction<unknown, unknown>).run({
      auth,
      data,
      rawRequest: new Headers(),
    } as unknown as CallableRequest);

  test('refuses malformed and oversized input', async () => {
    expect(OVERSIZED).toHaveProperty(name);
    for (const data of [null, 'text', [], { documentId: '../other' }, OVERSIZED[name]]) {
      await expect(run(verified(), data)).rejects.toMatchObject({
        code: 'invalid-argument',
        details: { reason: 'invalid_request' },
      });
    }
  });

  if (OPEN_TO_ALL.includes(name)) return;

  test('refuses a caller who is signed out, unverified or deleted', async () => {
    const deleted = verified();
    await deletedAccountMarker(deleted.uid).set({ finished: true });
    const callers = [undefined, { uid: randomUUID(), token: { email_verified: false } }];
    for (const caller of name === 'deleteAccount' ? callers : [...callers, deleted]) {
      await expect(run(caller, {})).rejects.toMatchObject({
        code: 'unauthenticated',
        details: { reason: 'unauthenticated' },
      });
    }
  });
});

test('production has the same functions as dev, and gives each secret only to those that need it', () => {
  expect(Object.keys(productionFunctions)).toEqual(Object.keys(devFunctions));
  const grants = Object.entries(productionFunctions).flatMap(([name, deployed]) =>
    Array.from(deployed!.__endpoint.secretEnvironmentVariables ?? [], ({ key }) => `${name} ${key}`),
  );
  expect(grants.sort()).toEqual([
    'generateDocument MODEL_KEY',
    'readCvWithAi MODEL_KEY',
    'sendMagicLink SMTP_URL',
  ]);
  expect(productionFunctions.generateDocument!.__endpoint.timeoutSeconds).toBe(120);
});

describe('through the Functions emulator', () => {
  test('a user signs in by mail, buys from both stores, generates a letter and deletes the account', async () => {
    const user = await createApplicant('en', { credits: 0 });
    const { auth, call } = await newDevice();
    await call('sendMagicLink', { email: user.email, language: 'en' });
    const { customToken } = await call('exchangeMagicLink', { token: (await signInMail(user.email)).token });
    await signInWithCustomToken(auth, customToken);

    for (const store of ['apple', 'google']) {
      const body = JSON.stringify({ store, productId: 'credits_3', accountToken: accountTokenOf(user.uid) });
      const { receipt } = await (
        await fetch(`${localUrl('stores')}/device/purchases`, { method: 'POST', body })
      ).json();
      await call('verifyPurchase', { receipt });
    }
    const { document } = GENERATE_DOCUMENT.response.parse(
      await call('generateDocument', await orderDocument(user)),
    );
    expect(document.content).toMatchObject({ body: expect.stringContaining(user.jobs[0]!.company) });
    expect(await storedBalance(user)).toBe(5.5);

    await call('deleteAccount', {});
    expect(await storedRecords(user.uid, 'documents')).toEqual([]);
  });

  test('without consent, the refusal reaches the app and nothing reaches the model', async () => {
    const company = randomUUID();
    const user = await createApplicant('en', { consent: false, jobs: [{ ...SAMPLE_JOBS.en[0], company }] });
    const { call } = await newDevice(user.uid);
    await expect(call('generateDocument', await orderDocument(user))).rejects.toMatchObject({
      details: { reason: 'no_consent' },
    });
    expect(await modelRequests(company)).toEqual([]);
  });
});
