import { maxBy, sumBy } from 'es-toolkit';
import { isSpecific, mentions, type Term } from '../text/terms';
import { hasConcept, support, weightOf, type Wording } from '../text/wording';
import type { Background, Entry, Fact } from './background';
import type { Subject, Topic } from './topic';
import { allOf, bestOf, MET, NOT_FOUND, PARTLY, type Verdict } from './verdict';

/** A compound is found even where its general part is not: "betalingsløsning" in "payments". */
export const MOSTLY = 0.8;
/** Another product of the same kind is no evidence for the one that is named. */
const WRONG_NAME = 0.6;
const MOST_LINES = 2;

function isProperName(term: Term): boolean {
  return term.isName && (term.ids.length === 0 || term.kind === 'tool');
}

/** "Danish payroll" goes without saying in a profile that is written in Danish. */
export function neededTerms(subject: Subject, { language }: Background): Term[] {
  const isImplied = (term: Term): boolean =>
    language === 'da' && /^(danish|denmark)$/.test(term.ids[0] ?? '');
  return subject.filter(
    (term) =>
      (isSpecific(term) || mentions(term, 'responsible') || term.form === 'management') && !isImplied(term),
  );
}

export function coverage(terms: Term[], wording: Wording): number {
  const held = terms.map((term) => support(term, wording));
  if (held.every((share) => share >= MOSTLY)) return MET;
  const share = sumBy(terms, (term, at) => weightOf(term) * (held[at] ?? 0)) / sumBy(terms, weightOf);
  return terms.some((term, at) => isProperName(term) && (held[at] ?? 0) < MOSTLY)
    ? share * WRONG_NAME
    : share;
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

function judgeEntry(subject: Subject, needed: Term[], entry: Entry): Verdict {
  if (coverage(needed, entry.wording) === 0) return NOT_FOUND;
  const lines = linesFor(subject, entry.facts);
  // The parts of one compound must stand in one line: "machine" here and "learning" there are nothing.
  const isWhole = needed.every((term) => lines.some((line) => support(term, line.wording) >= MOSTLY));
  const isSlight =
    entry.section === 'interests' || (entry.section === 'skills' && hasConcept(entry.wording, 'basic'));
  const score = Math.min(coverage(needed, entry.wording), isSlight ? PARTLY : isWhole ? MET : MOSTLY);
  return { score, evidence: lines.map((line) => line.evidence) };
}

function judgeSubject(subject: Subject, background: Background): Verdict {
  const needed = neededTerms(subject, background);
  if (needed.length === 0 || coverage(needed, background.wording) === 0) return NOT_FOUND;
  const verdicts = background.entries
    .filter(({ section }) => section !== 'languages')
    .map((entry) => judgeEntry(subject, needed, entry));
  return bestOf(verdicts.sort((a, b) => a.evidence.length - b.evidence.length));
}

export function judgeLists({ lists }: Topic, judge: (subject: Subject) => Verdict): Verdict {
  return bestOf(lists.map(({ subjects, needs }) => (needs === 'all' ? allOf : bestOf)(subjects.map(judge))));
}

/** A subject is met when one job, education or item holds all of it. */
export function judgeExperience(topic: Topic, background: Background): Verdict {
  return judgeLists(topic, (subject) => judgeSubject(subject, background));
}
