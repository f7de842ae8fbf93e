import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { DAILY_FETCH_LIMIT, importJob } from '../../../functions/src/import/importJob';
import { deletedAccountMarker, userCollection } from '../../../functions/src/shared/userRecords';
import { createUser, storedRecords } from '../../support/users';
import { AD, page } from '../../unit/functions/import/pages';

/** A zone where it is about noon, so that no test runs across midnight. */
const UTC_OFFSET = (12 - new Date().getUTCHours()) * 60;

async function setUp() {
  const { uid } = await createUser();
  const fetchPage = vi.fn(async (url: string) => {
    const { pathname } = new URL(url);
    return page('Skibssmed hos Nordværft', `${AD}<p>Reference ${pathname}</p>`, {
      status: pathname === '/gone' ? 404 : 200,
    });
  });
  return {
    uid,
    fetchPage,
    importLink: (url: string, utcOffset = UTC_OFFSET) => importJob(uid, { url, utcOffset }, fetchPage),
    counts: async () => (await storedRecords(uid, 'importLog')).map(({ count }) => count),
    useUpTheDay: async () => (await userCollection(uid, 'importLog').get()).docs[0].ref.update({ count: 10 }),
  };
}

test('an import saves the job under its cleaned link, and counts', async () => {
  const { uid, importLink, counts } = await setUp();
  const { job, duplicate } = await importLink('Se her: job.example/1?utm_source=app.');
  expect(duplicate).toBe(false);
  expect(job).toMatchObject({
    title: 'Skibssmed',
    company: 'Nordværft',
    sourceUrl: 'https://job.example/1',
    status: 'saved',
  });
  expect(await storedRecords(uid, 'jobs')).toEqual([{ ...job, syncedAt: expect.anything() }]);
  expect(await counts()).toEqual([1]);
});

test('twenty calls at once make ten jobs', async () => {
  const { uid, importLink, counts } = await setUp();
  const results = await Promise.allSettled(range(20).map((id) => importLink(`job.example/${id}`)));
  const refusals = results.flatMap((result) => (result.status === 'rejected' ? result.reason.message : []));
  expect(refusals).toEqual(Array(10).fill('limit_reached'));
  expect(await storedRecords(uid, 'jobs')).toHaveLength(10);
  expect(await counts()).toEqual([10]);
});

test('the same link or the same text gives the existing job, and is not counted', async () => {
  const { uid, importLink, counts } = await setUp();
  const [first, second] = await Promise.all([importLink('job.example/1'), importLink('job.example/1')]);
  expect([first.duplicate, second.duplicate].sort()).toEqual([false, true]);
  for (const link of ['http://www.job.example/1/?fbclid=x', 'other.example/1']) {
    expect(await importLink(link)).toEqual({ job: first.job, duplicate: true });
  }
  expect(await storedRecords(uid, 'jobs')).toHaveLength(1);
  expect(await counts()).toEqual([1]);
});

test('at the limit nothing is fetched, whatever time zone is claimed, but a known link still opens its job', async () => {
  const { importLink, fetchPage, useUpTheDay } = await setUp();
  await importLink('job.example/1');
  await useUpTheDay();
  for (const utcOffset of [UTC_OFFSET, -720, 840]) {
    await expect(importLink('job.example/2', utcOffset)).rejects.toThrow('limit_reached');
  }
  expect((await importLink('job.example/1')).duplicate).toBe(true);
  expect(fetchPage).toHaveBeenCalledOnce();
});

test('failures use none of the ten, but have a cap of their own', async () => {
  const { uid, importLink, counts } = await setUp();
  await expect(importLink('no link')).rejects.toThrow('invalid_link');
  await expect(importLink('job.example/gone')).rejects.toThrow('page_not_found');
  await userCollection(uid, 'server')
    .doc('importDay')
    .update({ fetches: DAILY_FETCH_LIMIT - 1 });
  await expect(importLink('job.example/gone')).rejects.toThrow('page_not_found');
  await expect(importLink('job.example/gone')).rejects.toThrow('rate_limited');
  expect(await counts()).toEqual([]);
});

test('nothing is written for a deleted account', async () => {
  const { uid, importLink } = await setUp();
  await deletedAccountMarker(uid).set({});
  await expect(importLink('job.example/1')).rejects.toThrow('unauthenticated');
  expect(await storedRecords(uid, 'jobs')).toEqual([]);
});
