import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { HOST, PORTS } from '../../dev/addresses';
import { samplesOf } from './samples';

export const RULES = readFileSync('firestore.rules', 'utf8');

type Stored = { id: string } & Record<string, unknown>;
type Database = ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;

/** True if the rules let it through, false if they refuse. Any other failure fails the test. */
export function allowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** What a device can try on one user's records. */
function actions(db: Database, uid: string) {
  const record = (collection: string, id: string) => db.doc(`users/${uid}/${collection}/${id}`);
  return {
    db,
    record,
    get: (collection: string, id: string) => allowed(record(collection, id).get()),
    list: (collection: string) => allowed(db.collection(`users/${uid}/${collection}`).get()),
    save: (collection: string, data: Stored, id = data.id) =>
      allowed(record(collection, id).set({ syncedAt: serverTimestamp(), ...data })),
    remove: (collection: string, recordId: string) =>
      allowed(
        db
          .batch()
          .delete(record(collection, recordId))
          .set(record('deletions', `${collection}_${recordId}`), {
            collection,
            recordId,
            syncedAt: serverTimestamp(),
          })
          .commit(),
      ),
  };
}

/** Loads the rules into a project of the test file's own, and gives a maker of fresh accounts in it. */
export function rulesProject(name: string) {
  let environment: RulesTestEnvironment;
  beforeAll(async () => {
    setLogLevel('silent');
    const firestore = { rules: RULES, host: HOST, port: PORTS.firestore };
    environment = await initializeTestEnvironment({ projectId: `demo-rules-${name}`, firestore });
  });
  afterAll(() => environment.cleanup());

  const storeAt = (path: string, data: object) =>
    environment.withSecurityRulesDisabled((server) => server.firestore().doc(path).set(data));

  return async function newAccount() {
    const uid = randomUUID();
    const samples = samplesOf(uid);
    const store = (collection: string, data: Stored) =>
      storeAt(`users/${uid}/${collection}/${data.id}`, data);
    const signedInAs = (who: string, claims: object) =>
      actions(environment.authenticatedContext(who, { ...claims }).firestore(), uid);
    await store('jobs', { ...samples.jobs, id: samples.documents.jobId });
    return {
      uid,
      samples,
      store,
      storeAt,
      owner: signedInAs(uid, { email_verified: true }),
      strangers: {
        'another user': signedInAs(randomUUID(), { email_verified: true }),
        'the owner without a verified address': signedInAs(uid, { email_verified: false }),
        nobody: actions(environment.unauthenticatedContext().firestore(), uid),
      },
    };
  };
}
