import { createUser, type UserSetup } from '../../dev/logins/createUser';
import { SAMPLE_JOBS } from '../../dev/logins/jobs';
import { SAMPLE_PROFILES } from '../../dev/logins/profiles';
import { userCollection } from '../../functions/src/shared/userRecords';
import type { CollectionName } from '../../src/types/collections';

export { createUser, storeRecords } from '../../dev/logins/createUser';

/** A user who can generate: a profile, one job, consent and one credit. */
export function createApplicant(language: 'da' | 'en' = 'en', setup: UserSetup = {}) {
  return createUser({
    profile: SAMPLE_PROFILES[language],
    jobs: [SAMPLE_JOBS[language][0]],
    credits: 1,
    consent: true,
    ...setup,
  });
}

export async function storedRecords(uid: string, collection: CollectionName) {
  return (await userCollection(uid, collection).get()).docs.map((record) => record.data());
}
