import { expect, test } from 'vitest';
import { findConcepts, VOCABULARY, withBroader } from '../../../../src/domain/text/concepts';
import { readPassage } from '../../../../src/domain/text/passage';
import { MOSTLY, support, withSpellings } from '../../../../src/domain/text/wording';

function isFound(asked: string, given: string) {
  const { wording } = readPassage(given, 'da');
  return withSpellings(readPassage(asked, 'da').terms, 'asked').every(
    (term) => support(term, wording) >= MOSTLY,
  );
}

const CONCEPT_IDS = Object.values(VOCABULARY)
  .flat()
  .flatMap((list) => list.trim().split('\n'))
  .map((row) => row.split(/, | [=>] /)[0]);

test('each row of the vocabulary has a unique id', () => {
  expect(CONCEPT_IDS.filter((id, index) => CONCEPT_IDS.indexOf(id) !== index)).toEqual([]);
});

test('each broader concept has a row in the vocabulary', () => {
  expect(CONCEPT_IDS.flatMap(withBroader).filter((id) => !CONCEPT_IDS.includes(id))).toEqual([]);
});

test('an entry resolves to the concepts of the requested language', () => {
  expect(findConcepts('chef', 'en')?.map(({ id }) => id)).toEqual(['chef']);
  expect(findConcepts('chef', 'da')?.map(({ id }) => id)).toEqual(['manager']);
});

test.each([
  ['momsindberetning', 'indberettede moms'],
  ['klovbeskæring', 'beskar klove'],
  ['svejsning', 'welded'],
  ['database', 'Postgres'],
  ['HPLC', 'high performance liquid chromatography'],
  ['Aalborg', 'Ålborgs'],
])('"%s" is found in "%s"', (asked, given) => {
  expect(isFound(asked, given)).toBe(true);
});

test.each([
  ['Postgres', 'database'],
  ['læge', 'tandlæge'],
  ['leder', 'billeder'],
  ['accountant', 'account'],
  ['C#', 'C++'],
  ['køletransport', 'transport'],
])('"%s" is not found in "%s"', (asked, given) => {
  expect(isFound(asked, given)).toBe(false);
});
