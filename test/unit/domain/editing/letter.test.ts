import fc from 'fast-check';
import { expect, test } from 'vitest';
import { letterLines, letterWordCount, swapSentence } from '../../../../src/domain/editing/letter';
import { LIMITS } from '../../../../src/types/limits';
import { LETTER, SEEDED } from './samples';

const [, renewal, onboarding] = LETTER.lines;
const linesOf = (body: string) => letterLines({ ...LETTER, body });

test('an untouched letter lists its written lines, without the greeting and the close', () => {
  expect(letterLines(LETTER)).toEqual(LETTER.lines);
});

test('sentences keep their sources when they are moved or spaced differently', () => {
  expect(linesOf(`${onboarding.text}  \r\n\n- ${renewal.text.replace(' ', '  ')}`)).toEqual([
    onboarding,
    renewal,
  ]);
});

test.each([
  `Never ${renewal.text}`,
  renewal.text.replace('.', ', and more.'),
  renewal.text.replace('93', '99'),
])('a changed sentence is the user’s: %s', (text) => {
  expect(linesOf(`${text} ${onboarding.text}`)).toMatchObject([
    { text, origin: 'user', sourceIds: [] },
    onboarding,
  ]);
});

test('a written line of two sentences stays one line, and a written headline counts until it is changed', () => {
  const double = { ...renewal, text: 'I grew it. It took two years.' };
  const headline = { ...onboarding, text: 'Faster onboarding' };
  const letter = {
    ...LETTER,
    lines: [headline, double],
    headline: headline.text,
    body: `${double.text} Mine.`,
  };
  expect(letterLines(letter)).toMatchObject([headline, double, { origin: 'user' }]);
  expect(letterLines({ ...letter, headline: 'Fastest onboarding' })).not.toContain(headline);
});

test('a word put anywhere into a sentence takes its check away, and only its own', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LETTER.lines),
      fc.nat(),
      fc.stringMatching(/^[a-zA-Zæøå0-9]{1,8}$/),
      (line, at, word) => {
        const words = line.text.split(' ');
        words.splice(at % words.length, 0, word);
        const checked = linesOf(LETTER.body.replace(line.text, words.join(' '))).filter(
          ({ origin }) => origin !== 'user',
        );
        expect(checked).toEqual(LETTER.lines.filter((other) => other !== line));
      },
    ),
    SEEDED,
  );
});

test('no text that the user types is shown as checked', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('. ', '\n', ' • ', '- ', '1. A', '…'),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      expect(linesOf(pieces.join('')).filter(({ origin }) => origin !== 'user')).toEqual([]);
    }),
    SEEDED,
  );
});

test('a sentence is swapped as plain text, and swapped back', () => {
  const own = { ...renewal, id: 'own', text: "Saved $& and $' a year.", origin: 'copied' as const };
  const swapped = swapSentence(renewal, own)(LETTER);
  expect(letterLines(swapped)[1]).toEqual(own);
  expect(swapSentence(own, renewal)(swapped).body).toBe(LETTER.body);
  expect(swapSentence(renewal, { ...own, text: 'x'.repeat(LIMITS.letterBody) })(LETTER)).toBe(LETTER);
});

test('words are counted over the headline and the body', () => {
  expect(letterWordCount({ headline: ' Ny kollega ', body: 'Kære I\n\nbl.a. 12 ruter' })).toBe(7);
  expect(letterWordCount({ headline: '', body: '' })).toBe(0);
});
