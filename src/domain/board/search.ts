import { deburr } from 'es-toolkit/string';
import type { JobPosting } from '../../types/job';

const DIGRAPHS: Record<string, string> = { æ: 'ae', ø: 'oe', å: 'aa' };

function spelledOut(text: string): string {
  return deburr(
    text
      .normalize()
      .toLowerCase()
      .replace(/[æøå]/g, (letter) => DIGRAPHS[letter] ?? letter),
  );
}

const searchable = new WeakMap<JobPosting, string>();

/** Both ways that Danish letters are typed without them: "Groenhoej" and "Gronhoj". */
function searchableText(job: JobPosting): string {
  let text = searchable.get(job);
  if (text === undefined) {
    const fields = [job.title, job.company, job.contactPerson, job.notes].join(' ');
    text = `${spelledOut(fields)} ${deburr(fields.toLowerCase())}`;
    searchable.set(job, text);
  }
  return text;
}

/** The jobs whose title, company, contact person or notes hold every word of the query. */
export function searchJobs(jobs: readonly JobPosting[], query: string): JobPosting[] {
  const words = spelledOut(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  return jobs.filter((job) => words.every((word) => searchableText(job).includes(word)));
}
