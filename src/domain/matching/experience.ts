import { maxBy, sumBy } from 'es-toolkit';
import { splitBefore } from '../text/clauses';
import type { Meaning } from '../text/meaning';
import { headOf, isSpecific, type Term } from '../text/terms';
import {
  holdsWhole,
  isTellingHead,
  MOSTLY,
  support,
  supportOfParts,
  weightOf,
  type Wording,
} from '../text/wording';
import type { Background, Entry, Fact } from './background';
import { showsLess } from './reservations';
import { isProperName, type Subject, type Topic } from './topic';
import { allOf, bestOf, MET, NOT_FOUND, PARTLY, type Verdict } from './verdict';

/** Words that follow each other, as in "method validation". They count as one compound. */
type Run = Term[];

/** Another product of the same kind is no evidence for the one that is named. */
const WRONG_NAME = 0.5;
const MISSING_HEAD = 0.5;
const MOST_LINES = 2;

/** "Danish payroll" goes without saying in a profile that is written in Danish. */
export function neededTerms(subject: Subject, { language }: Background): Term[] {
  return subject.filter((term, at) => {
    if (language === 'da' && (term.ids[0] === 'danish' || term.ids[0] === 'denmark')) return false;
    const before = subject[at - 1];
    return (
      isSpecific(term) ||
      (isTellingHead(term) && !!before && isSpecific(before) && term.start === before.end + 1)
    );
  });
}

/**
 * Whether `wording` has no trace of the title or the object that a subject ends with: projects do not make a
 * "project engineer", nor rehabilitation "rehabilitation of children". An unlisted word may have an unknown synonym.
 */
function lacksHead(runs: Run[], wording: Wording): boolean {
  const lastRun = runs[runs.length - 1] ?? [];
  const isAbsent = (meaning: Meaning): boolean => meaning.ids.length > 0 && support(meaning, wording) === 0;
  const lacksTitle = lastRun.slice(-1).some((term) => term.kind === 'occupation' && isAbsent(headOf(term)));
  return lacksTitle || (runs.length === 2 && lastRun.every(isAbsent));
}

function coverage(runs: Run[], wording: Wording): number {
  const held = sumBy(runs, (run) => run.length * supportOfParts(run, wording));
  if (held === 0) return 0;
  const terms = runs.flat();
  const lacking = terms.filter((term) => support(term, wording) < MOSTLY);
  if (lacking.length === 0) return MET;
  const found = terms.filter((term) => support(term, wording) > 0);
  // "Danish" is no part of the way to "Danish labour law".
  if (found.every(({ kind }) => kind === 'language' || kind === 'place')) return 0;
  const share = Math.min(held / terms.length, MOSTLY);
  if (lacking.some(isProperName)) return (held / terms.length) * WRONG_NAME;
  if (lacksHead(runs, wording) && !found.some(isProperName)) return share * MISSING_HEAD;
  // The product is the telling part of "managing Kubernetes clusters in production".
  return found.some(({ kind }) => kind === 'tool') ? Math.max(share, PARTLY) : share;
}

/** The line that holds most of the subject, and a second one if the first leaves something out. */
function linesFor(subject: Term[], facts: Fact[], room: number = MOST_LINES): Fact[] {
  const held = (fact: Fact): number => sumBy(subject, (term) => weightOf(term) * support(term, fact.wording));
  const best = maxBy(facts, held);
  if (!best || room === 0 || held(best) === 0) return [];
  const rest = subject.filter((term) => isSpecific(term) && support(term, best.wording) < MOSTLY);
  return [
    best,
    ...linesFor(
      rest,
      facts.filter((fact) => fact !== best),
      room - 1,
    ),
  ];
}

/** Returns `wording` extended with the heading of the entry that has `facts`, if there is one. */
function addTitle(wording: Wording, facts: Fact[]): Wording {
  const title = facts[1]?.evidence.label ? facts[0]?.wording : undefined;
  return title ? { has: (key) => wording.has(key) || title.has(key) } : wording;
}

/** A compound must stand in one clause, or follow from it and the job's title: "cell" here and "culture" there are nothing. */
function holdsTogether(run: Run, { facts, wording }: Entry): boolean {
  if (run.length === 1 && run.every((term) => holdsWhole(term, wording))) return true;
  // A title in one word is not pieced together: a nurse who mentions her ward is no "afdelingssygeplejerske".
  const isOneTitle = run.length === 1 && run[0]?.kind === 'occupation';
  return facts.some(({ clauses }) =>
    clauses().some((clause) => coverage([run], isOneTitle ? clause : addTitle(clause, facts)) === MET),
  );
}

/** An activity and its object must share a line: repairing lifts and driving a van is not "repair of vans". */
function sharesLine(runs: Run[], { facts }: Entry): boolean {
  const plainRuns = runs.filter((run) => !run.some(isProperName));
  if (plainRuns.length < 2) return true;
  return facts.some(({ wording }) => coverage(plainRuns, addTitle(wording, facts)) === MET);
}

function isScattered(runs: Run[], entry: Entry): boolean {
  return !runs.every((run) => holdsTogether(run, entry)) || !sharesLine(runs, entry);
}

function judgeSubject(subject: Subject, topic: Topic, background: Background): Verdict {
  const needed = neededTerms(subject, background);
  const runs = splitBefore(needed, (term, at) => term.start !== (needed[at - 1]?.end ?? 0) + 1);
  if (runs.length === 0 || coverage(runs, background.wording) === 0) return NOT_FOUND;
  let bestEntry: Entry | undefined;
  let bestScore = 0;
  for (const entry of background.entries) {
    const maxScore = entry.section === 'languages' ? 0 : coverage(runs, entry.wording);
    // The checks below can only lower the score, and they cost more than the coverage.
    if (maxScore <= bestScore) continue;
    const isWeak =
      (maxScore === MET && isScattered(runs, entry)) ||
      showsLess({ subject, needed, topic, entry, background });
    const score = isWeak ? maxScore * PARTLY : maxScore;
    if (score > bestScore) {
      bestEntry = entry;
      bestScore = score;
    }
    if (bestScore === MET) break;
  }
  return bestEntry
    ? { score: bestScore, evidence: linesFor(subject, bestEntry.facts).map(({ evidence }) => evidence) }
    : NOT_FOUND;
}

export function judgeLists({ lists }: Topic, judge: (subject: Subject) => Verdict): Verdict {
  return bestOf(lists.map(({ subjects, needs }) => (needs === 'all' ? allOf : bestOf)(subjects.map(judge))));
}

/** A subject is met when one job, education or item holds all of it. */
export function judgeExperience(topic: Topic, background: Background): Verdict {
  return judgeLists(topic, (subject) => judgeSubject(subject, topic, background));
}
