import { memoize, once } from 'es-toolkit';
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
  entries: Record<Language, string[]>;
}

/** One line of `VOCABULARY`. A text uses few of them, so each is parsed on its first lookup. */
interface Row {
  text: string;
  kind: ConceptKind;
  concept: Concept | null;
}

interface Index {
  /** The first row that lists an entry, in either language. */
  firstRows: Map<string, Row>;
  /** All rows of the few entries that have several. */
  ambiguousRows: Map<string, Row[]>;
  /** The multi-word entries, by their first word. */
  phrases: Map<string, string[]>;
}

function indexRow({ firstRows, ambiguousRows, phrases }: Index, row: Row): void {
  const broaderIndex = row.text.indexOf(' > ');
  const definition = broaderIndex < 0 ? row.text : row.text.slice(0, broaderIndex);
  const entries = definition.replace(' = ', ', ').split(', ');
  entries.forEach((entry) => {
    const firstRow = firstRows.get(entry);
    if (firstRow === row) return;
    if (firstRow) {
      const rows = ambiguousRows.get(entry) ?? [firstRow];
      if (!rows.includes(row)) ambiguousRows.set(entry, [...rows, row]);
      return;
    }
    firstRows.set(entry, row);
    const spaceIndex = entry.indexOf(' ');
    if (spaceIndex < 0) return;
    const firstWord = entry.slice(0, spaceIndex);
    const siblings = phrases.get(firstWord);
    if (siblings) siblings.push(entry);
    else phrases.set(firstWord, [entry]);
  });
}

/** Built at first use, so that loading the app does not pay for it. */
const getIndex = once((): Index => {
  const index: Index = { firstRows: new Map(), ambiguousRows: new Map(), phrases: new Map() };
  for (const kind of Object.keys(VOCABULARY) as ConceptKind[]) {
    for (const list of VOCABULARY[kind]) {
      const lines = list.trim().split('\n');
      lines.forEach((text) => indexRow(index, { text, kind, concept: null }));
    }
  }
  return index;
});

function parseRow({ text, kind }: Row): Concept {
  const [definition = '', broader] = text.split(' > ');
  const [english = '', danish] = definition.split(' = ');
  const entries = { en: english.split(', '), da: danish?.split(', ') ?? [] };
  return { id: entries.en[0] ?? '', kind, broader: broader?.split(', ') ?? [], entries };
}

/** Returns the concepts that list `entry` in `language`, in vocabulary order, or undefined if none does. */
export function findConcepts(entry: string, language: Language): Concept[] | undefined {
  const { firstRows, ambiguousRows } = getIndex();
  const firstRow = firstRows.get(entry);
  if (!firstRow) return undefined;
  const concepts = (ambiguousRows.get(entry) ?? [firstRow])
    .map((row) => (row.concept ??= parseRow(row)))
    .filter(({ entries }) => entries[language].includes(entry));
  return concepts.length > 0 ? concepts : undefined;
}

/** Returns the multi-word entries, in either language, that start with `firstWord`. */
export function findPhrases(firstWord: string): string[] | undefined {
  return getIndex().phrases.get(firstWord);
}

/** Returns the ids of the concepts directly above the concept `id`. */
export const getBroaderIds: (id: string) => string[] = memoize(
  (id: string) => findConcepts(id, 'en')?.find((concept) => concept.id === id)?.broader ?? [],
);

/** The id and all that follows from it: whoever knows Postgres knows SQL and a database. */
export const withBroader: (id: string) => string[] = memoize((id: string) =>
  [id].concat(getBroaderIds(id).flatMap((broaderId) => withBroader(broaderId))),
);
