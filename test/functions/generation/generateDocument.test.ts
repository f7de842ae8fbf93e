import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import type { TestUser, UserSetup } from '../../../dev/logins/createUser';
import { HOLD_MS, UNPAID_ATTEMPTS, type Attempt } from '../../../functions/src/generation/attempts';
import { generateDocument, type Writer } from '../../../functions/src/generation/generateDocument';
import { creditsRecord } from '../../../functions/src/shared/ledger';
import { readRecord, userCollection } from '../../../functions/src/shared/userRecords';
import { GENERATE_DOCUMENT } from '../../../src/types/callables/generateDocument';
import type { TailoredDocument } from '../../../src/types/document';
import { Refusal } from '../../../src/types/refusal';
import { LETTER } from '../../rules/samples';
import { createApplicant, storedRecords, storeRecords } from '../../support/users';
import { ledgerOf, orderDocument, outcomeOf, storedBalance, tally } from '../server';
import { pausedWriter } from './pausedWriter';

const quickWriter = () => vi.fn<Writer>(async () => LETTER);
const stored = (user: TestUser, request: { documentId: string }) =>
  readRecord(user.uid, 'documents', request.documentId);
const storeAttempts = (user: TestUser, attempts: Attempt[]) => creditsRecord(user.uid).set({ attempts });

describe.concurrent('a generation', () => {
  test('saves the draft with its debit, stamped later than a device clock that runs ahead', async () => {
    const user = await createApplicant();
    const ahead = Date.UTC(2099, 0);
    const request = await orderDocument(user, { updatedAt: ahead, sections: ['experience', 'skills'] });
    const write = quickWriter();

    const { document, debit } = GENERATE_DOCUMENT.response.parse(
      await generateDocument(user.uid, request, write),
    );

    expect(document).toMatchObject({ state: 'draft', content: LETTER, progress: null, updatedAt: ahead + 1 });
    expect(await stored(user, request)).toEqual(document);
    expect(debit).toMatchObject({
      id: document.id,
      documentId: document.id,
      delta: -0.5,
      reason: 'generate',
    });
    expect(await storedBalance(user)).toBe(0.5);
    const [brief] = write.mock.calls[0]!;
    expect(brief.choices.sections).toEqual(['experience', 'skills']);
    expect(brief.job).not.toHaveProperty('notes');
  });

  test.for<[string, UserSetup, Partial<TailoredDocument>]>([
    ['no_consent', { consent: undefined }, {}],
    ['no_consent', { consent: false }, {}],
    ['no_credits', { credits: 0.4 }, {}],
    ['empty_profile', { profile: undefined }, {}],
    ['empty_profile', {}, { sections: ['contact', 'interests'] }],
    ['not_found', {}, { jobId: 'deleted-job' }],
  ])('fails with %s before any writing', async ([failure, setup, changes]) => {
    const user = await createApplicant('en', setup);
    const request = await orderDocument(user, changes);
    const write = quickWriter();
    expect(await outcomeOf(generateDocument(user.uid, request, write))).toBe(failure);
    expect(write).not.toHaveBeenCalled();
    expect(await stored(user, request)).toMatchObject({ state: 'failed', failure });
    expect(await ledgerOf(user)).toHaveLength(1);
  });

  test('does not touch another user’s document', async () => {
    const [owner, other] = await Promise.all([createApplicant(), createApplicant()]);
    const request = await orderDocument(owner);
    expect(await outcomeOf(generateDocument(other.uid, request, quickWriter()))).toBe('not_found');
    expect(await stored(owner, request)).toMatchObject({ state: 'generating' });
  });

  test.for<[string, Writer, number?]>([
    ['model_refused', () => Promise.reject(new Refusal('model_refused'))],
    ['failed', () => Promise.reject(new TypeError('A fault of our own'))],
    ['reply_invalid', async () => ({ ...LETTER, date: 'tomorrow' })],
    ['timeout', () => new Promise(() => {}), 1],
  ])('that ends in %s costs nothing and frees its hold', async ([failure, write, deadlineMs]) => {
    const user = await createApplicant('en', { credits: 0.5 });
    const request = await orderDocument(user);
    await expect(generateDocument(user.uid, request, write, deadlineMs)).rejects.toThrow();
    expect(await stored(user, request)).toMatchObject({ state: 'failed', failure, content: null });
    expect(await storedBalance(user)).toBe(0.5);

    expect(await outcomeOf(generateDocument(user.uid, request, quickWriter()))).toBe(failure);
    expect(await outcomeOf(generateDocument(user.uid, await orderDocument(user), quickWriter()))).toBe('ok');
  });

  test('shows progress without text, and a repeated call neither charges nor fails it', async () => {
    const user = await createApplicant();
    const request = await orderDocument(user);
    const writer = pausedWriter();
    const first = generateDocument(user.uid, request, writer.write);
    const { onProgress } = await writer.started;
    onProgress({ letter: 'checking' });
    await vi.waitUntil(async () => (await stored(user, request))?.progress, { timeout: 60_000 });

    expect(await generateDocument(user.uid, request, quickWriter())).toMatchObject({
      document: { state: 'generating', content: null, progress: { letter: 'checking' } },
      debit: null,
    });
    expect(await storedBalance(user)).toBe(1);

    onProgress({ letter: 'done' });
    writer.finish();
    const delivery = await first;
    expect(await generateDocument(user.uid, request, quickWriter())).toEqual(delivery);
    expect(await storedBalance(user)).toBe(0.5);
  });

  test('is never run again for an id that was paid for', async () => {
    const user = await createApplicant();
    const request = await orderDocument(user);
    const write = quickWriter();
    await generateDocument(user.uid, request, write);
    await orderDocument(user, { id: request.documentId });
    expect(await outcomeOf(generateDocument(user.uid, request, write))).toBe('invalid_request');
    expect(write).toHaveBeenCalledOnce();
  });

  test('leaves out a profile record that does not fit its schema', async () => {
    const user = await createApplicant();
    const count = (await storedRecords(user.uid, 'experience')).length;
    await userCollection(user.uid, 'experience')
      .doc('odd')
      .set({ id: 'odd', achievements: [1] });
    const write = quickWriter();
    await generateDocument(user.uid, await orderDocument(user), write);
    expect(write.mock.calls[0]![0].profile.experience).toHaveLength(count);
  });
});

describe.concurrent('while the model writes', () => {
  async function underWay() {
    const user = await createApplicant('en', { credits: 0.5 });
    const request = await orderDocument(user);
    const writer = pausedWriter();
    const outcome = outcomeOf(generateDocument(user.uid, request, writer.write));
    return { user, request, outcome, finish: writer.finish, ...(await writer.started) };
  }

  test('withdrawing consent stops the writing', async () => {
    const { user, request, outcome, signal } = await underWay();
    await userCollection(user.uid, 'consent').doc(user.uid).update({ aiWithdrawnAt: Date.now() });
    expect(await outcome).toBe('no_consent');
    expect(signal.reason).toMatchObject({ reason: 'no_consent' });
    expect(await stored(user, request)).toMatchObject({ state: 'failed', failure: 'no_consent' });
    expect(await storedBalance(user)).toBe(0.5);
  });

  test('deleting the document stops the writing, and nothing brings it back', async () => {
    const { user, request, outcome, onProgress } = await underWay();
    await userCollection(user.uid, 'documents').doc(request.documentId).delete();
    onProgress({ letter: 'checking' });
    expect(await outcome).toBe('not_found');
    expect(await stored(user, request)).toBeUndefined();
    expect(await outcomeOf(generateDocument(user.uid, await orderDocument(user), quickWriter()))).toBe('ok');
  });

  test('deleting the job, on a device that has not seen the document, costs nothing', async () => {
    const { user, outcome, finish } = await underWay();
    await userCollection(user.uid, 'jobs').doc(user.jobs[0]!.id).delete();
    finish();
    expect(await outcome).toBe('not_found');
    expect(await storedBalance(user)).toBe(0.5);
  });

  test('a refund leaves no credits to pay with, so no text is delivered', async () => {
    const { user, request, outcome, finish } = await underWay();
    await storeRecords(user.uid, 'ledger', [
      { id: 'refund', userId: user.uid, delta: -0.5, reason: 'refund', createdAt: 1 },
    ]);
    finish();
    expect(await outcome).toBe('no_credits');
    expect(await stored(user, request)).toMatchObject({ state: 'failed', content: null });
    expect(await storedBalance(user)).toBe(0);
  });
});

describe.concurrent('holds and limits', () => {
  test('the hold of a function that died runs out', async () => {
    const user = await createApplicant('en', { credits: 0.5 });
    const died = await orderDocument(user);
    const attempt = { documentId: died.documentId, startedAt: Date.now(), failed: false };
    const generateNew = async () =>
      outcomeOf(generateDocument(user.uid, await orderDocument(user), quickWriter()));

    await storeAttempts(user, [attempt]);
    expect(await generateNew()).toBe('no_credits');
    await storeAttempts(user, [{ ...attempt, startedAt: Date.now() - HOLD_MS }]);
    expect(await outcomeOf(generateDocument(user.uid, died, quickWriter()))).toBe('timeout');
    expect(await generateNew()).toBe('ok');
  });

  test('failed attempts are rate-limited, and paid ones do not count', async () => {
    const user = await createApplicant();
    const failing = vi.fn<Writer>(() => Promise.reject(new Refusal('unfaithful')));
    await generateDocument(user.uid, await orderDocument(user), quickWriter());
    const outcomes = [];
    while (outcomes.length <= UNPAID_ATTEMPTS.perHour) {
      outcomes.push(await outcomeOf(generateDocument(user.uid, await orderDocument(user), failing)));
    }
    expect(outcomes.slice(-2)).toEqual(['unfaithful', 'rate_limited']);
    expect(failing).toHaveBeenCalledTimes(UNPAID_ATTEMPTS.perHour);
  });

  test.for([
    { calls: 20, credits: 1, drafts: 2 },
    { calls: 10, credits: 0.5, drafts: 1 },
  ])(
    '$calls at once on a balance of $credits are written $drafts times',
    async ({ calls, credits, drafts }) => {
      const user = await createApplicant('en', { credits });
      const requests = await Promise.all(range(calls).map(() => orderDocument(user)));
      const write = quickWriter();

      const outcomes = await tally(requests.map((request) => generateDocument(user.uid, request, write)));

      expect(outcomes).toEqual({ ok: drafts, no_credits: calls - drafts });
      expect(write).toHaveBeenCalledTimes(drafts);
      const documents = await storedRecords(user.uid, 'documents');
      expect(documents.filter(({ state }) => state === 'draft')).toHaveLength(drafts);
      expect(documents.filter(({ state }) => state === 'failed')).toHaveLength(calls - drafts);
      expect((await ledgerOf(user)).filter(({ reason }) => reason === 'generate')).toHaveLength(drafts);
      expect(await storedBalance(user)).toBe(0);
    },
  );

  test('one document called 20 times at once is written and charged once', async () => {
    const user = await createApplicant('en', { credits: 10 });
    const request = await orderDocument(user);
    const write = quickWriter();
    expect(await tally(range(20).map(() => generateDocument(user.uid, request, write)))).toEqual({ ok: 20 });
    expect(write).toHaveBeenCalledOnce();
    expect(await storedBalance(user)).toBe(9.5);
  });
});
