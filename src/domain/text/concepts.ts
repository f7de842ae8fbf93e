import { once } from 'es-toolkit';
import type { Language } from '../../types/common';
import { COMPUTING, TOOLS } from './vocabulary/computing';
import { FRAMING, GENERAL, TRAITS } from './vocabulary/framing';
import { ADMINISTRATION, COMMERCE, FINANCE, MANAGEMENT } from './vocabulary/office';
import { EDUCATION, HEALTH, HOSPITALITY } from './vocabulary/people';
import { NEIGHBOURING_OCCUPATIONS, SPECIALITIES } from './vocabulary/specialities';
import { CREDENTIALS, LANGUAGE_NAMES, OCCUPATIONS, PLACES } from './vocabulary/standing';
import { BUILDING, INDUSTRY, TRANSPORT } from './vocabulary/trades';

const OFFICE = [MANAGEMENT, ADMINISTRATION, FINANCE, COMMERCE, COMPUTING];

/**
 * One concept a line: `english, synonym = dansk, synonym > broader concept`. Its first word is its id.
 * A word with two meanings stands on two lines, and takes the kind of the first.
 */
export const VOCABULARY = {
  credential: [CREDENTIALS],
  language: [LANGUAGE_NAMES],
  place: [PLACES],
  tool: [TOOLS],
  framing: [FRAMING],
  occupation: [OCCUPATIONS, NEIGHBOURING_OCCUPATIONS],
  general: [GENERAL],
  subject: [...OFFICE, HEALTH, EDUCATION, HOSPITALITY, BUILDING, INDUSTRY, TRANSPORT, SPECIALITIES],
  trait: [TRAITS],
};
export type ConceptKind = keyof typeof VOCABULARY;

export interface Concept {
  id: string;
  kind: ConceptKind;
  broader: string[];
}

interface Dictionary extends Record<Language, Map<string, Concept[]>> {
  byId: Map<string, Concept>;
  /** For each word that opens an entry of several words, the most words in one. */
  phraseLengths: Map<string, number>;
}

/** Built at first use, so that loading the app does not pay for it. */
export const dictionary = once((): Dictionary => {
  const built: Dictionary = { da: new Map(), en: new Map(), byId: new Map(), phraseLengths: new Map() };
  const enter = (language: Language, entries: string[], concept: Concept): void => {
    const alone = [concept];
    entries.forEach((entry) => {
      built[language].set(entry, built[language].get(entry)?.concat(concept) ?? alone);
      if (!entry.includes(' ')) return;
      const words = entry.split(' ');
      const first = words[0] ?? '';
      built.phraseLengths.set(first, Math.max(words.length, built.phraseLengths.get(first) ?? 0));
    });
  };
  for (const kind of Object.keys(VOCABULARY) as ConceptKind[]) {
    for (const line of VOCABULARY[kind].flatMap((list) => list.trim().split('\n'))) {
      const halves = line.split(' > ');
      const sides = (halves[0] ?? '').split(' = ');
      const english = sides[0]?.split(', ') ?? [];
      const concept = { id: english[0] ?? '', kind, broader: halves[1]?.split(', ') ?? [] };
      built.byId.set(concept.id, concept);
      enter('en', english, concept);
      enter('da', sides[1]?.split(', ') ?? [], concept);
    }
  }
  return built;
});

const lineages = new Map<string, string[]>();

/** The id and all that follows from it: whoever knows Postgres knows SQL and a database. */
export function withBroader(id: string): string[] {
  const lineage = lineages.get(id) ?? [
    id,
    ...(dictionary().byId.get(id)?.broader.flatMap(withBroader) ?? []),
  ];
  lineages.set(id, lineage);
  return lineage;
}
