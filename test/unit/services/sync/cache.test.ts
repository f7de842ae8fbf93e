import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { lacksBody } from '../../../../src/services/sync/bodies';
import { exportUserData } from '../../../../src/services/sync/dataExport';
import { job, letter, letterContent } from '../../../support/syncRecords';
import { Device, settle } from './device';
import { Server } from './server';

const LONG = letterContent('Lang tekst. '.repeat(500));
const LETTER_KEY = 'lapel/user1/v1/record/documents/letter0';
let server: Server;
let phone: Device;

beforeEach(async () => {
  vi.useFakeTimers();
  server = new Server();
  for (const index of range(10)) {
    server.put('jobs', `job${index}`, job(`job${index}`));
    server.put('documents', `letter${index}`, letter(`letter${index}`, `job${index}`, { content: LONG }));
    await settle();
  }
  phone = await new Device(server).start();
  await settle();
});
afterEach(() => vi.useRealTimers());

async function restart(online: boolean) {
  phone.online = online;
  phone.recordsRead = 0;
  await phone.start();
  await settle();
}

test('an offline start shows everything, and its empty answers wipe nothing', async () => {
  await restart(false);
  await restart(false);
  expect(phone.status.loaded).toBe(true);
  expect(phone.data.list('documents').map(({ content }) => content)).toEqual(Array(10).fill(LONG));
});

test('a new device is not loaded until the server itself has answered', async () => {
  phone.disk.items.clear();
  await restart(false);
  expect(phone.status).toMatchObject({ loaded: false, accountLoaded: false });
});

test('a start reads the latest changes once more, and after that only what is new', async () => {
  await restart(true);
  expect(phone.recordsRead).toBe(2);
  await restart(true);
  expect(phone.recordsRead).toBe(0);
});

test('a write that commits after one with a later stamp is not missed', async () => {
  server.put('jobs', 'quick', job('quick'));
  const earlierStamp = Date.now() * 1000 - 50_000;
  await settle();
  phone.setOnline(false);
  server.put('jobs', 'slow', job('slow'), earlierStamp);
  await restart(true);
  expect(phone.data.get('jobs', 'slow')).toBeDefined();
});

test('a record from a newer release is reported, leaves the rest alone, and is asked for at each start', async () => {
  server.put('jobs', 'job0', { ...job('job0'), status: 'interviewing' });
  await settle();
  server.put('jobs', 'job1', { ...job('job1', { notes: 'Readable' }), salary: 1 });
  await settle();
  await restart(true);
  await restart(true);
  expect(phone.status.unreadable).toBe(true);
  expect(phone.data.get('jobs', 'job0')).toEqual(job('job0'));
  expect(phone.data.get('jobs', 'job1')).toEqual(job('job1', { notes: 'Readable' }));
});

test.each(['', '{"record":', 'null', '{"record":{"id":"letter0"}}'])(
  'a cached record damaged to %j is read again',
  async (text) => {
    phone.disk.items.set(LETTER_KEY, text);
    await restart(false);
    expect(phone.data.list('documents')).toHaveLength(9);
    await restart(true);
    expect(phone.data.get('documents', 'letter0')?.content).toEqual(LONG);
  },
);

test("a damaged body counts as missing, and an edit leaves the server's alone", async () => {
  phone.disk.items.set(LETTER_KEY, phone.disk.items.get(LETTER_KEY)!.slice(0, -100));
  await restart(true);
  await phone.data.update('documents', 'letter0', { theme: 'modern' });
  await settle();
  expect(server.get('documents', 'letter0')).toMatchObject({ theme: 'modern', content: LONG });
  expect(phone.data.get('documents', 'letter0')?.content).toEqual(LONG);
});

describe('a full store', () => {
  const edited = letterContent('Ny tekst. '.repeat(500));

  beforeEach(async () => {
    phone.disk.capacity = phone.disk.used();
    phone.setOnline(false);
    await phone.data.update('documents', 'letter9', { content: edited });
  });

  test('gives up the oldest synced body for a queued edit, and says so', async () => {
    expect(phone.status).toMatchObject({ storageFull: true, unstored: false });
    await restart(false);
    expect(phone.data.get('documents', 'letter9')?.content).toEqual(edited);
    expect(phone.data.list('documents').filter(({ content }) => !content)).toMatchObject([{ id: 'letter0' }]);
    expect(lacksBody(phone.engine.replica, { collection: 'documents', id: 'letter0' })).toBe(true);
  });

  test('never sends a blank for a body, even from a screen that read the record before it came back', async () => {
    await restart(true);
    const blank = phone.data.get('documents', 'letter0')!;
    await Promise.all([phone.data.refresh('documents', 'letter0'), settle()]);
    await phone.data.save('documents', { ...blank, theme: 'modern' });
    await settle();
    expect(blank.content).toBeNull();
    expect(server.get('documents', 'letter0')).toMatchObject({ theme: 'modern', content: LONG });
  });

  test('"Download my data" fetches the missing bodies, or fails', async () => {
    await restart(false);
    await expect(exportUserData(phone.engine, 'a@example.com', new Date())).rejects.toThrow('unreachable');
    phone.setOnline(true);
    const [json] = await Promise.all([exportUserData(phone.engine, 'a@example.com', new Date()), settle()]);
    expect(JSON.parse(json).documents).toContainEqual(letter('letter0', 'job0', { content: LONG }));
  });

  test('with nothing left to give up, keeps the earlier edit, warns, and sends the new one from memory', async () => {
    phone.disk.capacity = 0;
    await phone.data.update('jobs', 'job1', { notes: 'No room' });
    expect(phone.status.unstored).toBe(true);
    expect(phone.disk.items.get('lapel/user1/v1/edit/documents/letter9')).toContain(edited.body);
    phone.setOnline(true);
    await settle();
    expect(server.get('jobs', 'job1')).toMatchObject({ notes: 'No room', rawText: 'The ad of job1' });
    expect(phone.status.unstored).toBe(false);
  });

  test('a record that could not be stored is read again at the next start', async () => {
    phone.disk.capacity = 0;
    server.put('jobs', 'new', job('new'));
    for (let starts = 0; starts < 3; starts++) await restart(true);
    expect(phone.data.get('jobs', 'new')).toEqual(job('new'));
  });
});
