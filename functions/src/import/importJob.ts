import { randomUUID } from 'node:crypto';
import type { Query, Transaction } from 'firebase-admin/firestore';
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

async function firstJob(query: Query, transaction?: Transaction): Promise<JobPosting | undefined> {
  const [found] = (await (transaction ? transaction.get(query.limit(1)) : query.limit(1).get())).docs;
  return found && parseRecord('jobs', found.data());
}

function jobsLinkingTo(uid: string, link: string): Query {
  return userCollection(uid, 'jobs').where('sourceUrl', 'in', linkSpellings(link));
}

async function countBelowLimit(uid: string, day: string, transaction?: Transaction): Promise<number> {
  const count = (await readRecord(uid, 'importLog', day, transaction))?.count ?? 0;
  if (count >= DAILY_IMPORT_LIMIT) throw new Refusal('limit_reached');
  return count;
}

/** Counts the attempt before the page is fetched, and gives the day that it belongs to. */
function beginAttempt(uid: string, utcOffset: number): Promise<string> {
  const reference = userCollection(uid, 'server').doc('importDay');
  return userTransaction(uid, async (transaction) => {
    const last = (await transaction.get(reference)).data() as ImportDay | undefined;
    const current = currentImportDay(last, utcOffset, Date.now());
    await countBelowLimit(uid, current.day);
    if (current.fetches >= DAILY_FETCH_LIMIT) throw new Refusal('rate_limited');
    transaction.set(reference, { ...current, fetches: current.fetches + 1 });
    return current.day;
  });
}

function saveWithinLimit(job: JobPosting, link: string, day: string): Promise<AddedJob> {
  const uid = job.userId;
  const jobs = userCollection(uid, 'jobs');
  return userTransaction(uid, async (transaction) => {
    const existing =
      (await firstJob(jobs.where('textHash', '==', job.textHash), transaction)) ??
      (await firstJob(jobsLinkingTo(uid, link), transaction));
    if (existing) return { job: existing, duplicate: true };
    const count = (await countBelowLimit(uid, day, transaction)) + 1;
    transaction.set(userCollection(uid, 'importLog').doc(day), synced({ id: day, userId: uid, day, count }));
    transaction.create(jobs.doc(job.id), synced(job));
    return { job, duplicate: false };
  });
}

export async function importJob(
  uid: string,
  { url, utcOffset }: z.infer<typeof IMPORT_JOB.request>,
  fetchPage: PageFetcher,
): Promise<AddedJob> {
  const link = findLink(url);
  if (!link) throw new Refusal('invalid_link');
  const known = await firstJob(jobsLinkingTo(uid, link));
  if (known) return { job: known, duplicate: true };

  const day = await beginAttempt(uid, utcOffset);
  const ad = await readLink(link, fetchPage, day);
  const job = newJob({ ...ad, sourceUrl: link }, { id: randomUUID(), userId: uid, now: Date.now() });
  return saveWithinLimit(job, link, day);
}
