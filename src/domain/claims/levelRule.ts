import { splitPhrases, spoken } from '../text/clauses';
import { headOf, type Term } from '../text/terms';
import { hasConcept, support } from '../text/wording';
import { anyOf, wordSet, type WordPattern } from '../text/wordSet';
import type { Finding } from './finding';
import { findingAt, type Reading } from './reading';

const MODEST = anyOf(`basics?, beginner, elementary, limited, little, a bit, rusty, conversational,
  intro\\S*, tried, once, a[12], b1, lidt, basalt?, \\S*begynder\\S*, grundlæggende, smule, begrænset,
  skole\\S+sk, snuset, enkelt gang`);
const FLUENT = anyOf('c[12], working language, arbejdssprog');
const SPECIALISED = anyOf('\\S*special\\S*');
const EXPERT = wordSet('expert ekspert superuser superbruger specialist');
const PRAISE = wordSet(
  'strong solid proficient experienced confident stærk erfaren rutineret stor sikker beherske',
);

function isOverstated(
  term: Term,
  phrase: Term[],
  { claimed, cited, sources, isTranslated }: Reading,
): boolean {
  const says = (pattern: WordPattern): boolean => sources.some(({ terms }) => pattern.test(spoken(terms)));
  if (term.ids.includes('native') || term.ids.includes('fluent')) {
    return claimed.some(({ kind }) => kind === 'language') && !(term.ids.includes('fluent') && says(FLUENT));
  }
  if (EXPERT.has(headOf(term).form))
    return (
      !hasConcept(cited, 'expert') && !says(SPECIALISED) && !(isTranslated && term.kind === 'occupation')
    );
  if (!(term.ids.includes('expert') || PRAISE.has(term.form)) || MODEST.test(spoken(claimed))) return false;
  const skills = phrase.filter(({ isName, kind }) => isName || kind === 'language');
  return sources.some(
    ({ terms, wording }) =>
      MODEST.test(spoken(terms)) && skills.some((skill) => support(skill, wording) === 1),
  );
}

/** "Fluent" and "expert" are claims. A milder word is one too, where the sources say "basic". */
export function checkLevels(reading: Reading): Finding[] {
  return splitPhrases(reading.claimed)
    .flatMap((phrase) =>
      phrase.filter((term) => support(term, reading.cited) < 1 && isOverstated(term, phrase, reading)),
    )
    .map((term) => findingAt('rank', [term], reading));
}
