import { randomInt, randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { expect, it } from 'vitest';
import { localUrl } from '../../../dev/addresses';
import { AI_READINGS_PER_DAY_IN_ALL, readCvWithAi } from '../../../functions/src/cv/readCvWithAi';
import { createModel } from '../../../functions/src/model/client';
import { db } from '../../../functions/src/shared/firebase';
import { AI_READINGS_PER_DAY } from '../../../src/types/callables/readCv';
import { failModel, modelRequests } from '../../support/model';
import { createUser, storedRecords } from '../../support/users';

const model = createModel({ url: localUrl('model'), key: 'test', name: 'test' });

/** Each test has a day of its own, so that the count over all users is its own too. */
async function applicant(consent: boolean | undefined) {
  const { uid } = await createUser({ consent });
  const marker = `Kro${randomUUID().replace(/[\d-]/g, 'x')}`;
  const today = addDays(new Date('2100-01-01T12:00Z'), randomInt(2_000_000));
  const text = `Ida Krogh\nida@example.com | 20 00 00 04\nCPR: 120385-0000\n\nErfaring\nKok hos ${marker}, aug. 2019 - nu\n\nReferencer\nHans Holm, hans@example.org, +45 20000009`;
  return { uid, marker, today, read: (now = today) => readCvWithAi(uid, { text }, model, now) };
}

it('reads a CV without showing the model any address or number, and stores none of it', async () => {
  const { uid, marker, read } = await applicant(true);
  const reading = await read();

  expect(reading.draft).toMatchObject({
    profile: { fullName: 'Ida Krogh', email: 'ida@example.com', phone: '20 00 00 04' },
    experience: [{ role: 'Kok', employer: marker, startDate: '2019-08', endDate: null }],
  });
  expect(JSON.stringify(reading)).not.toContain('120385');
  const [request] = await modelRequests(marker);
  expect(request?.body).not.toMatch(/@example|00 00 04|20000009|120385/);
  expect(request?.instructions).not.toContain(marker);
  expect(await storedRecords(uid, 'experience')).toEqual([]);
  expect(await storedRecords(uid, 'ledger')).toEqual([]);
});

it.each([undefined, false])('sends nothing when consent is %s', async (consent) => {
  const { marker, read } = await applicant(consent);
  await expect(read()).rejects.toMatchObject({ reason: 'no_consent' });
  expect(await modelRequests(marker)).toEqual([]);
});

it("stops at a user's daily cap, also when two calls race for the last reading", async () => {
  const { marker, today, read } = await applicant(true);
  for (let count = 1; count < AI_READINGS_PER_DAY; count++) await read();
  const race = await Promise.allSettled([read(), read()]);

  expect(race.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { reason: 'ai_limit' } },
  ]);
  expect(await modelRequests(marker)).toHaveLength(AI_READINGS_PER_DAY);
  await expect(read(addDays(today, 1))).resolves.toHaveProperty('draft');
});

it('stops at the daily cap over all users', async () => {
  const [first, second] = await Promise.all([applicant(true), applicant(true)]);
  const day = first.today.toISOString().slice(0, 10);
  await db.doc(`cvReadings/${day}`).set({ day, count: AI_READINGS_PER_DAY_IN_ALL - 1 });

  await first.read();
  await expect(second.read(first.today)).rejects.toMatchObject({ reason: 'ai_busy' });
  expect(await modelRequests(second.marker)).toEqual([]);
});

it("passes on the model's failure", async () => {
  const { marker, read } = await applicant(true);
  await failModel(marker);
  await expect(read()).rejects.toMatchObject({ reason: 'model_unavailable' });
});
