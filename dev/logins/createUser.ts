import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { getAuth } from 'firebase-admin/auth';
import '../aimAtEmulators';
import { adminApp, db } from '../../functions/src/shared/firebase';
import { synced, userCollection } from '../../functions/src/shared/userRecords';
import { withStatus } from '../../src/domain/board/status';
import { dayKey } from '../../src/domain/dates/format';
import { newJob } from '../../src/domain/postings/newJob';
import { readAd } from '../../src/domain/postings/readAd';
import type { CollectionName, RecordOf } from '../../src/types/collections';
import type { JobPosting } from '../../src/types/job';
import type { ProfileDraft } from '../../src/types/profile';
import { createProfileFromDraft } from './createProfileFromDraft';
import type { SampleJob } from './jobs';

export interface UserSetup {
  email?: string;
  profile?: ProfileDraft;
  jobs?: SampleJob[];
  credits?: number;
  /** Left out, the user has not been asked yet. */
  consent?: boolean;
}

export interface TestUser {
  uid: string;
  email: string;
  jobs: JobPosting[];
}

export async function storeRecords<Name extends CollectionName>(
  uid: string,
  name: Name,
  records: RecordOf<Name>[],
): Promise<void> {
  const batch = db.batch();
  for (const record of records) batch.set(userCollection(uid, name).doc(record.id), synced(record));
  await batch.commit();
}

function jobFrom(
  { title, company, text, status = 'saved', daysToDeadline }: SampleJob,
  userId: string,
  now: number,
): JobPosting {
  const job = newJob(
    { ...readAd(text, dayKey(now)), title, company, text },
    { id: randomUUID(), userId, now },
  );
  const deadline = daysToDeadline === undefined ? null : dayKey(addDays(now, daysToDeadline));
  return { ...job, ...withStatus(job, status, now), deadline };
}

/** Makes an account on the emulators, with its records. */
export async function createUser(setup: UserSetup = {}): Promise<TestUser> {
  const email = setup.email ?? `${randomUUID()}@example.com`;
  const { uid } = await getAuth(adminApp).createUser({ email, emailVerified: true });
  const now = Date.now();
  const jobs = (setup.jobs ?? []).map((job) => jobFrom(job, uid, now));
  await storeRecords(uid, 'jobs', jobs);
  if (setup.profile) {
    const { profile, experience, education, items } = createProfileFromDraft(
      setup.profile,
      uid,
      randomUUID,
      now,
    );
    await Promise.all([
      storeRecords(uid, 'profile', [profile]),
      storeRecords(uid, 'experience', experience),
      storeRecords(uid, 'education', education),
      storeRecords(uid, 'profileItems', items),
    ]);
  }
  if (setup.credits) {
    await storeRecords(uid, 'ledger', [
      { id: randomUUID(), userId: uid, delta: setup.credits, reason: 'purchase', createdAt: now },
    ]);
  }
  if (setup.consent !== undefined) {
    await storeRecords(uid, 'consent', [
      { id: uid, userId: uid, aiGrantedAt: setup.consent ? now : null, updatedAt: now },
    ]);
  }
  return { uid, email, jobs };
}
