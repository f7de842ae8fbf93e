import { randomUUID } from 'node:crypto';
import { noop, omit } from 'es-toolkit';
import fc from 'fast-check';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  initializeFirestore,
} from 'firebase/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HOST, PORTS, PROJECT_ID } from '../../dev/addresses';
import { userCollection } from '../../functions/src/shared/userRecords';
import { hasValidConsent } from '../../src/domain/consent';
import { openSyncEngine } from '../../src/services/sync/engine';
import { firestoreRemote } from '../../src/services/sync/firestoreRemote';
import type { Address, Remote } from '../../src/services/sync/model';
import { Refusal } from '../../src/types/refusal';
import { histories, Outcome, startingRecords } from '../support/histories';
import { letter, saveConsent } from '../support/syncRecords';
import { storeRecords } from '../support/users';
import { Disk } from '../unit/services/sync/disk';

interface Connection {
  setOnline(online: boolean): Promise<void>;
}

/** The emulator now and then garbles a gRPC stream, after which the client would rest a minute. Reconnecting ends that. */
function eventually(devices: Connection[], check: () => unknown) {
  const attempt = () =>
    vi.waitFor(check, 4_000).catch(async (error) => {
      for (const online of [false, true])
        await Promise.all(devices.map((device) => device.setOnline(online)));
      throw error;
    });
  return vi.waitFor(attempt, 60_000);
}

async function newUser() {
  const uid = randomUUID();
  const { jobs, documents } = startingRecords(uid);
  await Promise.all([storeRecords(uid, 'jobs', jobs), storeRecords(uid, 'documents', documents)]);
  const onServer = async ({ collection, id }: Address) => {
    const stored = (await userCollection(uid, collection).doc(id).get()).data();
    return stored && omit(stored, ['syncedAt']);
  };
  return { uid, onServer };
}

/** The app's engine and Firestore client, under the real rules. */
async function startDevice(uid: string) {
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true });
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore, {
    mockUserToken: { sub: uid, email_verified: true },
  });
  const real = firestoreRemote(firestore, uid);
  const remote: Remote = {
    ...real,
    async send(edit) {
      const answer = await real.send(edit);
      if (device.repliesToLose-- > 0) throw new Refusal('timeout');
      return answer;
    },
  };
  const disk = new Disk();
  const open = () =>
    openSyncEngine({
      uid,
      storage: disk.storage(),
      remote,
      now: (): number => Date.now() + device.clockError,
    });
  const device = {
    disk,
    engine: await open(),
    online: true,
    clockError: 0,
    repliesToLose: 0,
    async setOnline(online: boolean) {
      if (online !== device.online) await (online ? enableNetwork : disableNetwork)(firestore);
      device.engine.sender.setOnline((device.online = online));
    },
    async restart() {
      await device.engine.close();
      device.engine = await open();
      device.engine.sender.setOnline(device.online);
    },
  };
  onTestFinished(async () => {
    await device.engine.close();
    await deleteApp(app);
  });
  await device.setOnline(true);
  await eventually([device], () => expect(device.engine.status.getState().loaded).toBe(true));
  return device;
}

test.each(fc.sample(histories, { seed: 7, numRuns: 5 }).map((steps) => ({ steps })))(
  'history %# of two devices ends alike',
  async ({ steps }) => {
    const { uid, onServer } = await newUser();
    const devices = await Promise.all([startDevice(uid), startDevice(uid)]);
    const outcome = new Outcome(uid);
    for (const { kind, device: index, target, count, clockError } of steps) {
      const device = devices[index];
      if (kind === 'edit' || kind === 'remove') await outcome[kind](device.engine.data, target);
      if (kind === 'wait') await device.engine.data.drain().catch(noop);
      if (kind === 'offline' || kind === 'online') await device.setOnline(kind === 'online');
      if (kind === 'loseReplies') device.repliesToLose = count;
      if (kind === 'clock') device.clockError = clockError;
      if (kind === 'crash' || kind === 'restart') await device.restart();
    }
    for (const device of devices) {
      device.repliesToLose = 0;
      await device.setOnline(true);
    }
    await eventually(devices, async () => {
      for (const { engine } of devices)
        expect(engine.status.getState()).toMatchObject({ waiting: 0, refused: [] });
      await outcome.expectOn(
        devices.map(({ engine }) => engine.data),
        onServer,
      );
    });
  },
);

test('an edit that the rules refuse is kept, and the next one goes through', async () => {
  const { uid, onServer } = await newUser();
  const device = await startDevice(uid);
  const { data, status } = device.engine;
  await data.update('documents', 'letter1', { jobId: 'job2' });
  await data.update('jobs', 'job1', { notes: 'Ring på mandag 🙂' });
  await eventually([device], data.drain);
  expect(status.getState()).toMatchObject({ waiting: 0, refused: [{ id: 'letter1' }] });
  expect(await onServer({ collection: 'jobs', id: 'job1' })).toMatchObject({ notes: 'Ring på mandag 🙂' });
});

test('an edit removes the field that it leaves out, but not a body that the device gave up', async () => {
  const { uid, onServer } = await newUser();
  const device = await startDevice(uid);
  await device.engine.data.update('jobs', 'job1', { notes: 'Soon gone' });
  await device.engine.data.drain();
  await device.setOnline(false);
  await device.engine.close();
  for (const [key, text] of device.disk.items) device.disk.items.set(key, text.split('\n')[0]);
  await device.restart();
  await device.engine.data.update('jobs', 'job1', { notes: undefined });
  await device.engine.data.update('documents', 'letter1', { theme: 'modern' });
  // Commits go through while the listeners are still off, so the bodies cannot come back first.
  device.engine.sender.setOnline(true);
  await device.engine.data.drain();
  const { jobs, documents } = startingRecords(uid);
  const updatedAt = expect.any(Number);
  expect(await onServer({ collection: 'jobs', id: 'job1' })).toEqual({ ...jobs[0], updatedAt });
  expect(await onServer({ collection: 'documents', id: 'letter1' })).toEqual({
    ...documents[0],
    theme: 'modern',
    updatedAt,
  });
});

test('a document is ordered outside the queue, and only for a job that exists', async () => {
  const { uid, onServer } = await newUser();
  const { data } = (await startDevice(uid)).engine;
  const order = { userId: uid, state: 'generating', content: null } as const;
  await data.createOnline('documents', letter('new', 'job1', order));
  expect(await onServer({ collection: 'documents', id: 'new' })).toEqual(data.get('documents', 'new'));
  await expect(data.createOnline('documents', letter('stray', 'gone', order))).rejects.toThrow(Refusal);
  expect(data.list('documents')).toHaveLength(3);
});

test('a queued grant from a fast clock does not undo a withdrawal', async () => {
  const { uid, onServer } = await newUser();
  await storeRecords(uid, 'consent', [{ id: uid, userId: uid, aiGrantedAt: 1, updatedAt: 1 }]);
  const [phone, tablet] = await Promise.all([startDevice(uid), startDevice(uid)]);
  await tablet.setOnline(false);
  tablet.clockError = 86_400_000;
  await saveConsent(tablet.engine.data, true, Date.now() + tablet.clockError);
  await saveConsent(phone.engine.data, false, Date.now());
  await phone.engine.data.drain();
  await tablet.setOnline(true);
  await eventually([tablet], tablet.engine.data.drain);
  expect(hasValidConsent(await onServer({ collection: 'consent', id: uid }))).toBe(false);
  expect(hasValidConsent(tablet.engine.data.get('consent', uid))).toBe(false);
});
