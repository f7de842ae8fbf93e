import { mapValues, maxBy, orderBy, sortBy, sum } from 'es-toolkit';
import { z } from 'zod';
import type { Brief } from '../brief';
import { vet } from '../checks/vet';
import { readDraft, type Draft, type Place, type Verdict } from '../draft';
import { adExcerpt, type AdBudget } from '../material/ad';
import { batches, bestWithin } from '../material/budget';
import { evidenceOf, type Evidence } from '../material/evidence';
import type { Fact } from '../material/facts';
import { experiencePrompt } from '../prompts/experience';

export interface ExperienceData extends Evidence {
  wanted: string[];
  /** By the id of each job's heading. */
  mostBullets: Record<string, number>;
}

interface JobPlan {
  heading: Fact;
  statements: Fact[];
  bullets: number;
}

/** From the job that matters most downwards. Each job after these gets one. */
const BULLETS_BY_RANK = [6, 5, 4, 3, 2, 2];
const MOST_JOBS_WITH_BULLETS = 30;
const FACTS_THAT_RANK_A_JOB = 3;
const FADE_PER_JOB = 0.85;
const FACT_CHARACTERS = { least: 1_000, perBullet: 400 };
/** A reply takes as long as it is long, so the jobs are shared out between calls that run at once. */
const BULLETS_PER_CALL = 8;
const AD: AdBudget = { requirement: 600, work: 350, employer: 0 };

/** The latest job leads, since it is read first. The others follow by fit with the ad, fading with age. */
export function planJobs({ facts, relevance }: Brief): JobPlan[] {
  const jobs = facts
    .filter((fact) => fact.section === 'experience' && fact.kind === 'heading')
    .map((heading, index) => {
      const statements = facts.filter(
        (fact) => fact.entryId === heading.entryId && fact.kind === 'statement',
      );
      const scores = [heading, ...statements].map((fact) => relevance(fact)).sort((a, b) => b - a);
      return {
        heading,
        statements,
        weight: index === 0 ? Infinity : sum(scores.slice(0, FACTS_THAT_RANK_A_JOB)) * FADE_PER_JOB ** index,
      };
    })
    .filter(({ statements }) => statements.length > 0);

  return orderBy(jobs, ['weight'], ['desc'])
    .slice(0, MOST_JOBS_WITH_BULLETS)
    .map(({ heading, statements }, rank) => {
      const bullets = Math.min(BULLETS_BY_RANK[rank] ?? 1, statements.length);
      const characters = Math.max(FACT_CHARACTERS.least, bullets * FACT_CHARACTERS.perBullet);
      return { heading, bullets, statements: bestWithin(characters, statements, relevance) };
    });
}

function readBullets(written: string[], { heading, statements, bullets }: JobPlan, brief: Brief): Draft[] {
  const place: Place = {
    section: 'experience',
    entryId: heading.entryId,
    form: 'bullet',
    citable: [heading, ...statements],
  };
  if (written.length > 0) return written.slice(0, bullets).map((bullet) => readDraft(bullet, place));
  // A job that the model passed over gets an empty bullet on its best fact, which is then mended.
  const best = maxBy(statements, (fact) => brief.relevance(fact));
  return best ? [{ place, text: '', citedIds: [best.id] }] : [];
}

async function writeJobs(jobs: JobPlan[], brief: Brief): Promise<Verdict[]> {
  const advance = brief.follow('experience');
  const facts = jobs.flatMap(({ heading, statements }) => [heading, ...statements]);
  const data: ExperienceData = {
    wanted: adExcerpt(brief.ad, facts, AD).map((part) => part.text),
    ...evidenceOf(facts),
    mostBullets: Object.fromEntries(jobs.map(({ heading, bullets }) => [heading.id, bullets])),
  };
  const reply = await brief.ask({
    name: 'experience',
    instructions: experiencePrompt(brief.choices),
    data,
    reply: z.object(mapValues(data.mostBullets, () => z.array(z.string()))),
  });
  const drafts = jobs.flatMap((job) => readBullets(reply[job.heading.id] ?? [], job, brief));
  return vet(drafts, brief, advance);
}

export async function writeExperience(plans: JobPlan[], brief: Brief): Promise<Verdict[]> {
  const newestFirst = sortBy(plans, [({ heading }) => brief.facts.indexOf(heading)]);
  const calls = batches(newestFirst, BULLETS_PER_CALL, (job) => job.bullets);
  return (await Promise.all(calls.map((jobs) => writeJobs(jobs, brief)))).flat();
}
