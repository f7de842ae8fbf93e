import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { findLink, linkSpellings } from '../../../src/domain/postings/link';
import { newJob } from '../../../src/domain/postings/newJob';
import { DAILY_IMPORT_LIMIT, type AddedJob, type IMPORT_JOB } from '../../../src/types/callables/importJob';
import type { JobPosting } from '../../../src/types/job';
import { Refusal } from '../../../src/types/refusal';
import { parseRecord, readRecord, synced, userCollection, userTransaction } from '../shared/userRecords';
import type { PageFetcher } from './fetchPage';
import { currentImportDay, type ImportDay } from './importDay';
import { readLink } from './readLink';

/** Failures don't use up the ten, so this keeps the function from serving as a free crawler. */
export const DAILY_FETCH_LIMIT = 100;

async function findJob(
  uid: string,
  field: 'sourceUrl' | 'textHash',
  values: string[],
): Promise<JobPosting | undefined> {
  const [found] = (await userCollection(uid, 'jobs').where(field, 'in', values).limit(1).get()).docs;
  return found && parseRecord('jobs', found.data());
}

/** Counts the attempt before the page is fetched, and gives the day that it belongs to. */
async function beginAttempt(uid: string, utcOffset: number): Promise<string> {
  const reference = userCollection(uid, 'server').doc('importDay');
  const { day } = await userTransaction(
    uid,
    async (transaction, [stored]) => {
      const last = stored?.data() as ImportDay | undefined;
      const current = currentImportDay(last, utcOffset, Date.now());
      if (current !== last) transaction.set(reference, current);
      return current;
    },
    [reference],
  );
  if (((await readRecord(uid, 'importLog', day))?.count ?? 0) >= DAILY_IMPORT_LIMIT)
    throw new Refusal('limit_reached');
  // Counted first and checked after, so that simultaneous calls need not queue for it.
  await reference.update({ fetches: FieldValue.increment(1) });
  if ((await reference.get()).get('fetches') > DAILY_FETCH_LIMIT) throw new Refusal('rate_limited');
  return day;
}

function saveWithinLimit(job: JobPosting, link: string, day: string): Promise<AddedJob> {
  const uid = job.userId;
  const log = userCollection(uid, 'importLog').doc(day);
  return userTransaction(
    uid,
    async (transaction, [logged]) => {
      // Every import writes the day's log, so while it is held no other can slip a duplicate in.
      const [sameText, sameLink] = await Promise.all([
        findJob(uid, 'textHash', [job.textHash]),
        findJob(uid, 'sourceUrl', linkSpellings(link)),
      ]);
      const existing = sameText ?? sameLink;
      if (existing) return { job: existing, duplicate: true };
      const count = Number(logged?.get('count') ?? 0) + 1;
      if (count > DAILY_IMPORT_LIMIT) throw new Refusal('limit_reached');
      transaction.set(log, synced({ id: day, userId: uid, day, count }));
      transaction.create(userCollection(uid, 'jobs').doc(job.id), synced(job));
      return { job, duplicate: false };
    },
    [log],
  );
}

export async function importJob(
  uid: string,
  { url, utcOffset }: z.infer<typeof IMPORT_JOB.request>,
  fetchPage: PageFetcher,
): Promise<AddedJob> {
  const link = findLink(url);
  if (!link) throw new Refusal('invalid_link');
  const known = await findJob(uid, 'sourceUrl', linkSpellings(link));
  if (known) return { job: known, duplicate: true };

  const day = await beginAttempt(uid, utcOffset);
  const ad = await readLink(link, fetchPage, day);
  const job = newJob({ ...ad, sourceUrl: link }, { id: randomUUID(), userId: uid, now: Date.now() });
  return saveWithinLimit(job, link, day);
}
