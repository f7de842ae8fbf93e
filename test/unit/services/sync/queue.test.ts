import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { hasValidConsent } from '../../../../src/domain/consent';
import { job, letter, letterContent, saveConsent, UID } from '../../../support/syncRecords';
import { Device, settle } from './device';
import { Server } from './server';

const YEAR = 365 * 86_400_000;
let server: Server;
let phone: Device;
let tablet: Device;

beforeEach(async () => {
  vi.useFakeTimers();
  server = new Server();
  server.put('jobs', 'a', job('a'));
  server.put('jobs', 'b', job('b'));
  server.put('documents', 'letter', letter('letter', 'a'));
  phone = await new Device(server).start();
  tablet = await new Device(server).start();
  await settle();
});
afterEach(() => vi.useRealTimers());

test('a minute of typing costs a few writes, and the last keystroke arrives', async () => {
  for (let length = 1; length <= 300; length++) {
    await phone.data.update('documents', 'letter', { content: letterContent('x'.repeat(length)) });
    await vi.advanceTimersByTimeAsync(200);
  }
  expect(server.accepted.length).toBeGreaterThan(2);
  await settle();
  expect(server.accepted.length).toBeLessThanOrEqual(7);
  expect(tablet.data.get('documents', 'letter')?.content).toEqual(letterContent('x'.repeat(300)));
});

test('the echo of a write keeps the record that the screen holds', async () => {
  await phone.data.update('jobs', 'a', { notes: 'Call on Monday' });
  const shown = phone.data.get('jobs', 'a');
  await settle();
  expect(phone.data.get('jobs', 'a')).toBe(shown);
});

test('drain waits for an edit made while an earlier one was on its way', async () => {
  await phone.data.update('jobs', 'a', { notes: 'First' });
  phone.engine.sender.flush();
  await phone.data.update('jobs', 'a', { notes: 'Second' });
  const notesWhenDrained = phone.data.drain().then(() => server.get('jobs', 'a')?.notes);
  await settle();
  expect(await notesWhenDrained).toBe('Second');
});

test('drain says so when edits cannot be sent', async () => {
  phone.setOnline(false);
  await phone.data.update('jobs', 'a', { notes: 'On the train' });
  await expect(phone.data.drain()).rejects.toMatchObject({ reason: 'offline' });
  expect(phone.status.waiting).toBe(1);
});

test('of two edits with the same stamp, the one that the server has stays', async () => {
  tablet.setOnline(false);
  await phone.data.update('jobs', 'a', { notes: 'Phone' });
  await tablet.data.update('jobs', 'a', { notes: 'Tablet' });
  await settle();
  tablet.setOnline(true);
  await settle();
  expect(tablet.data.get('jobs', 'a')?.notes).toBe('Phone');
  expect(tablet.status.refused).toEqual([]);
});

test('a document that the deleting device never saw goes with its job', async () => {
  phone.setOnline(false);
  await phone.data.remove('jobs', 'a');
  server.put('documents', 'late', letter('late', 'a'));
  phone.setOnline(true);
  await settle();
  expect(server.since('documents', 0)).toEqual([]);
  expect([...phone.data.list('documents'), ...tablet.data.list('documents')]).toEqual([]);
});

test("a job's marker is enough for another device to remove its documents", async () => {
  server.commit({ collection: 'jobs', id: 'a', version: null });
  await settle();
  expect(server.get('documents', 'letter')).toBeUndefined();
});

describe('a refused edit', () => {
  const address = { collection: 'jobs', id: 'a' } as const;

  beforeEach(async () => {
    server.forbids = (edit) => edit.version?.record.notes === 'Refused';
    await phone.data.update('jobs', 'a', { notes: 'Refused' });
    await phone.data.update('jobs', 'b', { notes: 'Fine' });
    await settle();
  });

  test('lets the others through, and keeps its text past a restart and a later write from elsewhere', async () => {
    expect(server.get('jobs', 'b')?.notes).toBe('Fine');
    await tablet.data.update('jobs', 'a', { notes: 'Tablet' });
    await phone.start();
    await settle();
    expect(phone.status).toMatchObject({ waiting: 0, refused: [address] });
    expect(phone.data.get('jobs', 'a')?.notes).toBe('Refused');
  });

  test('can be tried again', async () => {
    server.forbids = () => false;
    phone.engine.replica.retry(address);
    await settle();
    expect(server.get('jobs', 'a')?.notes).toBe('Refused');
    expect(phone.status.refused).toEqual([]);
  });

  test('can be discarded', async () => {
    phone.engine.replica.discard(address);
    await settle();
    await phone.start();
    expect(phone.data.get('jobs', 'a')).toEqual(job('a'));
  });

  test('is also one that no device could read back', async () => {
    const content = letterContent('x'.repeat(20_001));
    await phone.data.update('documents', 'letter', { content });
    await settle();
    await phone.start();
    expect(server.get('documents', 'letter')).toEqual(letter('letter', 'a'));
    expect(phone.data.get('documents', 'letter')?.content).toEqual(content);
    expect(phone.status.refused).toHaveLength(2);
  });
});

describe('consent', () => {
  const answer = (device: Device, granted: boolean) => saveConsent(device.data, granted, device.now());
  const everywhere = () =>
    [server.get('consent', UID), phone.data.get('consent', UID), tablet.data.get('consent', UID)].map(
      hasValidConsent,
    );

  beforeEach(async () => {
    await answer(phone, true);
    await settle();
    server.accepted.length = 0;
  });

  test('withdrawn offline, it reaches the server before anything else, also after a restart', async () => {
    phone.setOnline(false);
    await phone.data.update('jobs', 'a', { notes: 'Earlier' });
    await answer(phone, false);
    await phone.start();
    phone.setOnline(true);
    await settle();
    expect(server.accepted.map((edit) => edit.collection)).toEqual(['consent', 'jobs']);
  });

  test('each answer holds although the clock is set back between them', async () => {
    for (const granted of [false, true, false]) {
      phone.clockError -= YEAR;
      await answer(phone, granted);
      await settle();
      expect(everywhere()).toEqual([granted, granted, granted]);
    }
  });

  test.each(['grant', 'withdrawal'])(
    'a grant from a fast clock does not undo a withdrawal, when the %s arrives first',
    async (first) => {
      const late = first === 'grant' ? phone : tablet;
      tablet.clockError = YEAR;
      late.setOnline(false);
      await answer(tablet, true);
      await answer(phone, false);
      await settle();
      late.setOnline(true);
      await settle();
      expect(everywhere()).toEqual([false, false, false]);
      expect(late.status).toMatchObject({ waiting: 0, refused: [] });
    },
  );
});

describe('two browser tabs', () => {
  let otherTab: Device;

  beforeEach(async () => {
    otherTab = await new Device(server, phone.disk).start();
    otherTab.setOnline(false);
  });

  test("keep each other's queued edits", async () => {
    phone.setOnline(false);
    await phone.data.update('jobs', 'a', { notes: 'First tab' });
    await otherTab.data.update('jobs', 'b', { notes: 'Second tab' });
    await new Device(server, phone.disk).start();
    await settle();
    expect(tablet.data.list('jobs').map(({ notes }) => notes)).toEqual(['First tab', 'Second tab']);
  });

  test("one tab's confirmed edit does not clear the other's later edit of the same record", async () => {
    await phone.data.update('jobs', 'a', { notes: 'First tab' });
    await vi.advanceTimersByTimeAsync(100);
    await otherTab.data.update('jobs', 'a', { notes: 'Second tab' });
    await settle();
    await phone.start();
    await settle();
    expect(server.get('jobs', 'a')?.notes).toBe('Second tab');
  });
});
