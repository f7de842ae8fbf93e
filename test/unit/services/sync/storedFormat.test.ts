import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { eraseUserData } from '../../../../src/services/sync/erase';
import { job, letter } from '../../../support/syncRecords';
import { Device, settle } from './device';
import { Server } from './server';

const JOB =
  '"userId":"user1","title":"Sygeplejerske","company":"Ravnsø Sygehus","requirements":[],"status":"saved","createdAt":1';

/** What version 1.0 leaves on a device. Every later release must open it, so add to this and never change it. */
const VERSION_1 = {
  'lapel/user1/v1/cursor/jobs': '{"newest":9000000,"since":9000000}',
  'lapel/user1/v1/record/jobs/a': `{"record":{"id":"a","textHash":"a",${JOB},"updatedAt":1},"syncedAt":1000000}\n"The ad of a"`,
  'lapel/user1/v1/record/jobs/b': `{"record":{"id":"b","textHash":"b",${JOB},"updatedAt":1},"syncedAt":1000000}`,
  'lapel/user1/v1/edit/jobs/b': `{"record":{"id":"b","textHash":"b",${JOB},"notes":"Ring","updatedAt":2}}`,
  'lapel/user1/v1/edit/jobs/c': `{"record":{"id":"c","textHash":"c",${JOB},"updatedAt":1}}\n"Line 1\\nLine 2"`,
  'lapel/user1/v1/edit/jobs/d': '{"record":null}',
  'lapel/user1/v1/edit/profileItems/e':
    '{"record":{"id":"e","profileId":"user1","kind":"skill","label":"Sårpleje","updatedAt":3},"refused":true}',
};

let server: Server;
let phone: Device;

beforeEach(() => {
  vi.useFakeTimers();
  server = new Server();
  for (const id of ['a', 'b', 'd']) server.put('jobs', id, job(id), 1_000_000);
  phone = new Device(server);
  for (const [key, value] of Object.entries(VERSION_1)) phone.disk.items.set(key, value);
});
afterEach(() => vi.useRealTimers());

test('the cache and queue of version 1 open, and the queue is sent', async () => {
  await phone.start();
  expect(phone.data.get('jobs', 'a')).toEqual(job('a'));
  expect(phone.data.get('profileItems', 'e')?.label).toBe('Sårpleje');
  expect(phone.status).toMatchObject({ waiting: 3, refused: [{ id: 'e' }] });
  await settle();
  expect(server.since('jobs', 0).map(({ data }) => data)).toEqual([
    job('a'),
    job('b', { notes: 'Ring', updatedAt: 2 }),
    job('c', { rawText: 'Line 1\nLine 2' }),
  ]);
  expect(phone.recordsRead).toBe(3);
});

test("a later release's keys are left as they are", async () => {
  phone.disk.items.set('lapel/user1/v2/edit/jobs/a', 'unknown');
  await phone.start();
  await settle();
  expect(phone.data.get('jobs', 'a')).toEqual(job('a'));
  expect(phone.disk.items.get('lapel/user1/v2/edit/jobs/a')).toBe('unknown');
});

test('erasing takes the records, the queue and the PDFs, and nothing else', async () => {
  server.put('documents', 'letter', letter('letter', 'a', { pdfKey: 'letter.pdf' }));
  await phone.start();
  await settle();
  phone.disk.items.set('lapel/user1/v2/x', '').set('lapel/user2/v1/cursor/jobs', '').set('other', '');
  const pdfStore = { put: vi.fn(), get: vi.fn(), remove: vi.fn() };
  await eraseUserData(phone.disk.storage(), pdfStore, { uid: 'user2' });
  expect([...phone.disk.items.keys()]).toEqual(['lapel/user2/v1/cursor/jobs', 'other']);
  expect(pdfStore.remove.mock.calls).toEqual([['letter.pdf']]);
});

test('unsent edits that were spared are sent when their user is back', async () => {
  await eraseUserData(phone.disk.storage(), null, { unsentEdits: true });
  expect([...phone.disk.items.keys()]).toEqual(
    Object.keys(VERSION_1).filter((key) => key.includes('/edit/')),
  );
  await phone.start();
  await settle();
  expect(phone.data.get('jobs', 'b')).toEqual(job('b', { notes: 'Ring', updatedAt: 2 }));
});
