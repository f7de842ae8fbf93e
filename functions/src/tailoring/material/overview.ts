import type { Brief } from '../brief';
import { bestWithin } from './budget';
import { withHeadings, type Fact } from './facts';

const LATEST_JOBS = 5;
const LATEST_DEGREES = 2;
/** Of the characters, how much the user's own summary may take. */
const SUMMARY_SHARE = 0.35;

/** What a text about the whole applicant needs: who they are, their latest history, and their best evidence. */
export function overview({ facts, relevance }: Brief, characters: number): Fact[] {
  const headings = (section: Fact['section']): Fact[] =>
    facts.filter((fact) => fact.section === section && fact.kind === 'heading');
  const summary = facts.filter((fact) => fact.section === 'summary');
  const evidence = facts.filter((fact) => !['summary', 'links', 'interests'].includes(fact.section));
  return withHeadings(
    [
      ...bestWithin(characters * SUMMARY_SHARE, summary, (_fact, index) => -index),
      ...headings('experience').slice(0, LATEST_JOBS),
      ...headings('education').slice(0, LATEST_DEGREES),
      ...bestWithin(characters * (1 - SUMMARY_SHARE), evidence, relevance),
    ],
    facts,
  );
}
