import { readFile } from 'node:fs/promises';
import { readPage } from '../../functions/src/import/page/readPage';
import { dayKey } from '../../src/domain/dates/format';
import type { JobAd } from '../../src/domain/postings/newJob';
import { Refusal } from '../../src/types/refusal';

interface Question {
  file: string;
  url: string | null;
  status: number;
}

export async function answer({
  file,
  url,
  status,
}: Question): Promise<{ job: JobAd | null; reason?: string }> {
  const bytes = await readFile(file);
  try {
    return { job: readPage({ url, status, contentType: null, bytes }, dayKey(Date.now())) };
  } catch (error) {
    if (error instanceof Refusal) return { job: null, reason: error.reason };
    throw error;
  }
}
