import { serverTimestamp } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { deletionSchema, RECORD_SCHEMAS, type CollectionName } from '../../src/types/collections';
import { allowed, rulesProject } from './environment';
import { LETTER } from './samples';

const newAccount = rulesProject('access');

const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as CollectionName[];
const SERVER_WRITTEN = ['ledger', 'importLog'];
const DELETABLE = deletionSchema.shape.collection.options;
const NOTHING = { create: false, get: false, list: false, update: false, delete: false };

describe.concurrent('who may do what', () => {
  test.for(COLLECTIONS)('%s', async (name) => {
    const { samples, store, owner, strangers } = await newAccount();
    const fresh = samples[name];
    const stored = name === 'documents' ? { ...fresh, state: 'draft', content: LETTER } : fresh;
    const tryOnStored = async (device: typeof owner) => ({
      get: await device.get(name, fresh.id),
      list: await device.list(name),
      update: await device.save(name, { ...stored, updatedAt: 200 }),
      delete: await device.remove(name, fresh.id),
    });

    const devices = Object.entries({ ...strangers, owner });
    const found: Record<string, object> = {};
    for (const [who, device] of devices) found[who] = { create: await device.save(name, fresh) };
    await store(name, stored);
    for (const [who, device] of devices) found[who] = { ...found[who], ...(await tryOnStored(device)) };

    const writes = !SERVER_WRITTEN.includes(name);
    expect(found).toEqual({
      owner: {
        create: writes,
        get: true,
        list: true,
        update: writes,
        delete: DELETABLE.some((one) => one === name),
      },
      'another user': NOTHING,
      'the owner without a verified address': NOTHING,
      nobody: NOTHING,
    });
  });

  test('deletion markers are the owner’s to read, and nobody’s to remove', async () => {
    const { owner, strangers } = await newAccount();
    await owner.remove('jobs', 'job');
    expect([await owner.get('deletions', 'jobs_job'), await owner.list('deletions')]).toEqual([true, true]);
    expect(await allowed(owner.record('deletions', 'jobs_job').delete())).toBe(false);
    for (const stranger of Object.values(strangers)) {
      const marker = { collection: 'jobs', recordId: 'other', syncedAt: serverTimestamp() };
      expect(await stranger.get('deletions', 'jobs_job')).toBe(false);
      expect(await stranger.list('deletions')).toBe(false);
      expect(await allowed(stranger.record('deletions', 'jobs_other').set(marker))).toBe(false);
      expect(await allowed(stranger.record('deletions', 'jobs_job').delete())).toBe(false);
    }
  });

  test.for([
    'users/UID',
    'users/UID/server/credits',
    'users/UID/roles/admin',
    'magicLinks/UID',
    'mailCounters/UID',
    'storeTransactions/UID',
    'cvReadings/UID',
  ])('no device can reach %s', async (pattern) => {
    const { uid, storeAt, owner, strangers } = await newAccount();
    const records = [owner, ...Object.values(strangers)].map(({ db }) => db.doc(pattern.replace('UID', uid)));
    for (const record of records) expect(await allowed(record.set({ role: 'admin' }))).toBe(false);
    await storeAt(pattern.replace('UID', uid), { role: 'user' });
    for (const record of records) {
      const tries = [record.get(), record.parent.get(), record.update({ role: 'admin' }), record.delete()];
      expect(await Promise.all(tries.map(allowed))).not.toContain(true);
    }
  });

  test('no query reaches across users', async () => {
    const { uid, owner } = await newAccount();
    expect(await allowed(owner.db.collectionGroup('jobs').get())).toBe(false);
    expect(await allowed(owner.db.collectionGroup('ledger').where('userId', '==', uid).get())).toBe(false);
  });

  test('a deleted account can see its marker, and write nothing', async () => {
    const { uid, samples, storeAt, owner, strangers } = await newAccount();
    const path = `deletedAccounts/${uid}`;
    expect(await allowed(owner.db.doc(path).set({ finished: true }))).toBe(false);
    await storeAt(path, { finished: false });

    for (const name of COLLECTIONS) expect(await owner.save(name, samples[name]), name).toBe(false);
    expect(await owner.remove('jobs', 'job')).toBe(false);
    expect(await allowed(owner.db.doc(path).get())).toBe(true);
    expect(await allowed(owner.db.doc(path).delete())).toBe(false);
    expect(await allowed(owner.db.collection('deletedAccounts').get())).toBe(false);
    for (const { db } of Object.values(strangers)) expect(await allowed(db.doc(path).get())).toBe(false);
  });
});

describe.concurrent('edits from several devices', () => {
  test('only a later updatedAt wins, however far ahead its clock is', async () => {
    const { samples, owner } = await newAccount();
    const saveAt = (updatedAt: number) => owner.save('profile', { ...samples.profile, updatedAt });
    expect([await saveAt(100), await saveAt(99), await saveAt(100), await saveAt(101)]).toEqual([
      true,
      false,
      false,
      true,
    ]);
    expect(await saveAt(Date.UTC(2099, 0))).toBe(true);
  });

  test('a device cannot choose syncedAt, and so hide a change from the others', async () => {
    const { samples, owner } = await newAccount();
    expect(await owner.save('jobs', { ...samples.jobs, syncedAt: new Date(0) })).toBe(false);
    expect(await allowed(owner.record('jobs', 'one').set(samples.jobs))).toBe(false);
  });

  test.for(DELETABLE)('a deleted record of %s never comes back', async (name) => {
    const { samples, owner } = await newAccount();
    const { id } = samples[name];
    const marker = { collection: name, recordId: id, syncedAt: serverTimestamp() };
    await owner.save(name, samples[name]);

    expect(await allowed(owner.record(name, id).delete()), 'without a marker').toBe(false);
    expect(await allowed(owner.record('deletions', `${name}_${id}`).set(marker)), 'a marker alone').toBe(
      false,
    );
    expect([await owner.remove(name, id), await owner.remove(name, id)]).toEqual([true, true]);
    expect(await owner.save(name, { ...samples[name], updatedAt: 999 })).toBe(false);
  });

  test('a marker holds nothing but the name of its record', async () => {
    const { owner } = await newAccount();
    const marker = { collection: 'jobs', recordId: 'a', syncedAt: serverTimestamp() };
    expect(await allowed(owner.record('deletions', 'jobs_b').set(marker))).toBe(false);
    expect(await allowed(owner.record('deletions', 'jobs_a').set({ ...marker, text: 'x' }))).toBe(false);
    expect(await allowed(owner.record('deletions', 'jobs_a').set(marker))).toBe(true);
  });

  test('a grant made without knowing of a withdrawal does not undo it', async () => {
    const { samples, owner } = await newAccount();
    await owner.save('consent', { ...samples.consent, aiWithdrawnAt: 100 });
    const grant = { ...samples.consent, aiGrantedAt: 900, updatedAt: 900 };
    expect(await owner.save('consent', { ...grant, aiWithdrawnAt: null })).toBe(false);
    expect(await owner.save('consent', { ...grant, aiWithdrawnAt: 50 })).toBe(false);
    expect(await owner.save('consent', { ...grant, aiWithdrawnAt: 100 })).toBe(true);
  });
});

describe.concurrent('paid documents', () => {
  test('the owner can order a document, but not make a finished one', async () => {
    const { samples, owner } = await newAccount();
    for (const forged of [
      { state: 'draft', content: LETTER },
      { state: 'exported', content: LETTER },
      { state: 'failed' },
      { content: LETTER },
      { progress: { letter: 'done' } },
      { jobId: 'no-such-job' },
    ]) {
      expect(await owner.save('documents', { ...samples.documents, ...forged })).toBe(false);
    }
    expect(await owner.save('documents', samples.documents)).toBe(true);
  });

  test('the only moves that a device makes are between draft and exported', async () => {
    const { samples, store, owner } = await newAccount();
    const states = RECORD_SCHEMAS.documents.shape.state.options;
    const moves = [];
    for (const from of states) {
      for (const to of states) {
        const document = { ...samples.documents, id: `${from}-${to}`, content: LETTER };
        await store('documents', { ...document, state: from });
        if (await owner.save('documents', { ...document, state: to, updatedAt: 200 }))
          moves.push(document.id);
      }
    }
    expect(moves).toEqual(['draft-draft', 'draft-exported', 'exported-draft', 'exported-exported']);
  });

  test('a draft keeps what it was ordered as, and its text', async () => {
    const { samples, store, owner } = await newAccount();
    const draft = { ...samples.documents, state: 'draft', content: LETTER };
    const edit = (changes: object) => owner.save('documents', { ...draft, ...changes, updatedAt: 200 });
    await store('documents', draft);
    for (const changes of [{ jobId: 'other' }, { type: 'cv' }, { language: 'en' }, { content: null }]) {
      expect(await edit(changes)).toBe(false);
    }
    expect(await edit({ theme: 'modern', pdfKey: 'key', content: { ...LETTER, body: 'Ny tekst' } })).toBe(
      true,
    );
  });

  test('an id that was paid for cannot be ordered again', async () => {
    const { samples, store, owner } = await newAccount();
    await store('ledger', { ...samples.ledger, id: samples.documents.id, delta: -0.5, reason: 'generate' });
    expect(await owner.save('documents', samples.documents)).toBe(false);
  });
});
