import type { Period } from '../../types/common';
import { opensClause, splitBefore, spoken } from '../text/clauses';
import { readFigures } from '../text/figures';
import { YEAR } from '../text/units';
import { hasConcept, wordingOf } from '../text/wording';
import { anyOf } from '../text/wordSet';
import type { Background, Entry, Fact } from './background';
import { judgeExperience } from './experience';
import type { Topic } from './topic';
import { atMost, bestOf, MET, NOT_FOUND, PARTLY, type Verdict } from './verdict';

/** This share of the years asked for is partly met. */
const NEARLY = 0.8;
const AGE = anyOf("olds?, aged, gammel, årige?, (am|i'm|er) \\d+ (years|år)");
const A_MONTH = 1 / 12;

/** A year without a month counts from its middle. */
function yearOf(date: string, edge: 0 | 1): number {
  const month = Number(date.slice(5, 7));
  return Number(date.slice(0, 4)) + (month ? (month - 1 + edge) * A_MONTH : 0.5);
}

/** Jobs held at the same time count once. */
function yearsCovered(periods: Period[], today: string): number {
  const now = yearOf(today, 0);
  const spans = periods.flatMap(({ startDate, endDate }) =>
    startDate ? [{ from: yearOf(startDate, 0), to: Math.min(endDate ? yearOf(endDate, 1) : now, now) }] : [],
  );
  let [years, reached] = [0, 0];
  for (const { from, to } of spans.sort((a, b) => a.from - b.from)) {
    years += Math.max(to - Math.max(from, reached), 0);
    reached = Math.max(reached, to);
  }
  return years;
}

function scoreOf(held: number, wanted: number): number {
  if (held + A_MONTH >= wanted) return MET;
  return held >= wanted * NEARLY ? PARTLY : 0;
}

function fit(topic: Topic, entry: Entry, background: Background): Verdict {
  if (topic.lists.length > 0) return judgeExperience(topic, { ...background, entries: [entry] });
  return { score: MET, evidence: entry.facts.slice(0, 1).map(({ evidence }) => evidence) };
}

/** The user's own count, as in "twelve years in retail". */
function statedYears(fact: Fact, topic: Topic, background: Background): number {
  const counts = readFigures(fact.text, fact.language).filter(
    ({ unit, per, isIncidental }) => unit?.size === YEAR && !per && !isIncidental,
  );
  const yearsAt = new Map(counts.map(({ start, value }) => [start, value]));
  const clauses = splitBefore(fact.terms, (term) => opensClause(term) && !/[:(]/.test(term.gap));
  const stated = clauses.flatMap((terms) => {
    const years = terms.flatMap(({ start }) => yearsAt.get(start) ?? []);
    if (years.length === 0 || AGE.test(spoken(terms))) return [];
    const wording = wordingOf(terms);
    const entry = {
      section: fact.evidence.section,
      wording,
      facts: [{ ...fact, terms, wording, clauses: () => [wording] }],
    };
    return fit(topic, entry, background).score === MET ? years : [];
  });
  return Math.max(0, ...stated);
}

/** Adds up the jobs that hold the topic. A skill that no dated job names can only be partly met. */
export function judgeYears(years: number, topic: Topic, background: Background, today: string): Verdict {
  const jobs = background.entries.flatMap((entry) =>
    entry.section === 'experience' && entry.period?.startDate
      ? [{ period: entry.period, ...fit(topic, entry, background) }]
      : [],
  );
  const byDates = [MET, PARTLY].map((least) => {
    const counted = jobs.filter(({ score }) => score >= least);
    const score = scoreOf(
      yearsCovered(
        counted.map(({ period }) => period),
        today,
      ),
      years,
    );
    return {
      score: least === MET || score === MET ? score * least : 0,
      evidence: counted.flatMap(({ evidence }) => evidence.slice(0, 1)),
    };
  });
  const byOwnCount = background.facts
    .filter(
      ({ wording, evidence }) =>
        hasConcept(wording, 'year') && /^(summary|skills|motivation)$/.test(evidence.section),
    )
    .map((fact) => ({
      score: scoreOf(statedYears(fact, topic, background), years),
      evidence: [fact.evidence],
    }));
  const undated = jobs.some(({ score }) => score >= PARTLY) ? NOT_FOUND : judgeExperience(topic, background);
  return bestOf([
    ...(topic.lists.length > 0 ? [...byDates, ...byOwnCount] : [...byOwnCount, ...byDates]),
    undated.score === MET ? atMost(PARTLY, undated) : NOT_FOUND,
  ]);
}
