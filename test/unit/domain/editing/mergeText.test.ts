import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeText } from '../../../../src/domain/editing/mergeText';
import { SEEDED } from './samples';

const PARAGRAPHS = ['One.', 'Two.', 'Three.', 'Four.'];
const BASE = PARAGRAPHS.join('\n\n');
const typing = fc.stringMatching(/^[a-z ]{1,10}(\n[a-z]{1,5})?$/);

test('changes to different paragraphs are both kept', () => {
  const two = fc.shuffledSubarray(PARAGRAPHS, { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(two, typing, typing, ([here, there], mine, theirs) => {
      const typed = BASE.replace(here, mine);
      expect(mergeText(BASE, typed, BASE.replace(there, theirs))).toBe(typed.replace(there, theirs));
    }),
    SEEDED,
  );
});

test('an earlier state of the same typing changes nothing', () => {
  fc.assert(
    fc.property(
      fc.nat(BASE.length),
      fc.stringMatching(/^[a-z \n]{1,12}$/),
      fc.nat(12),
      (at, text, typedSoFar) => {
        const insert = (part: string) => BASE.slice(0, at) + part + BASE.slice(at);
        expect(mergeText(BASE, insert(text), insert(text.slice(0, typedSoFar)))).toBe(insert(text));
      },
    ),
    { ...SEEDED, numRuns: 3_000 },
  );
});

test('in the same paragraph the typing stands, and without typing the other version does', () => {
  expect(mergeText('One.', 'One, mine.', 'One, theirs.')).toBe('One, mine.');
  expect(mergeText('One.', 'One.', 'One, theirs.')).toBe('One, theirs.');
});
