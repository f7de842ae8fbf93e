import { expect, test } from 'vitest';
import { dictionary, VOCABULARY, withBroader } from '../../../../src/domain/text/concepts';
import { readPassage } from '../../../../src/domain/text/passage';
import { MOSTLY, support, withSpellings } from '../../../../src/domain/text/wording';

function isFound(asked: string, given: string) {
  const { wording } = readPassage(given, 'da');
  return withSpellings(readPassage(asked, 'da').terms, 'asked').every(
    (term) => support(term, wording) >= MOSTLY,
  );
}

test('each line of the vocabulary has its own id, and broader concepts that exist', () => {
  const { byId } = dictionary();
  expect(byId.size).toBe(
    Object.values(VOCABULARY)
      .flat()
      .flatMap((list) => list.trim().split('\n')).length,
  );
  expect([...byId.keys()].flatMap(withBroader).filter((id) => !byId.has(id))).toEqual([]);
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
