import { maxBy, meanBy, uniq } from 'es-toolkit';
import type { SectionKey } from '../../types/choices';

/** A line in the user's own words. */
export interface Evidence {
  text: string;
  /** The job that it stands under. */
  label: string | null;
  section: SectionKey;
  entryId: string | null;
}

export interface Verdict {
  /** From 0 to `MET`. */
  score: number;
  evidence: Evidence[];
}

export const MET = 1;
export const PARTLY = 0.5;
export const NOT_FOUND: Verdict = { score: 0, evidence: [] };

export function bestOf(verdicts: Verdict[]): Verdict {
  return maxBy(verdicts, (verdict) => verdict.score) ?? NOT_FOUND;
}

/** One member of a list that is met makes the list partly met, however long it is. */
export function allOf(verdicts: Verdict[]): Verdict {
  if (verdicts.length === 0) return NOT_FOUND;
  const floor = verdicts.some(({ score }) => score === MET) ? PARTLY : 0;
  return {
    score: Math.max(
      floor,
      meanBy(verdicts, ({ score }) => score),
    ),
    evidence: uniq(verdicts.filter(({ score }) => score >= PARTLY).flatMap(({ evidence }) => evidence)),
  };
}

export function atMost(score: number, verdict: Verdict): Verdict {
  return { ...verdict, score: Math.min(score, verdict.score) };
}
