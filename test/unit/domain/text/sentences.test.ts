import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detectLanguage } from '../../../../src/domain/text/language';
import { splitSentences } from '../../../../src/domain/text/sentences';

test.each([
  ['Kunder var bl.a. Holm og Ry.', 'Ca. 40 om ugen.'],
  ['Sparede 2 mio. kr.', 'Fik ros for det!'],
  ['Startede 1. August i aug. 2019.', 'Stoppede igen.'],
  ['Worked with Dr. Ames on tools, e.g. Node.js.', 'Was it fun?', '"Yes."'],
  ['Har kørekort B.', 'Arbejdede i HR.', 'Læste H.C. Andersen.'],
])('splits after "%s"', (...sentences) => {
  expect(splitSentences(sentences.join(' '))).toEqual(sentences);
});

test('lines and bullets end sentences, and lose their marks', () => {
  expect(splitSentences('- one\r\n\n• two • three\n2. Four')).toEqual(['one', 'two', 'three', 'Four']);
});

test('splitting loses no word', () => {
  const word = fc.constantFrom('Ry', 'bl.a.', 'kr.', '12', 'slut.', 'B.', 'hvad?', '(ja)', 'x');
  fc.assert(
    fc.property(fc.array(word), (words) => {
      expect(splitSentences(words.join(' ')).join(' ')).toBe(words.join(' '));
    }),
    { seed: 1 },
  );
});

test.each([
  ['Stod for løn og moms', 'da'],
  ['Kok i kantine', 'da'],
  ['VI SØGER EN KOK TIL KANTINEN', 'da'],
  ['Worked at Søby Værft in Ærøskøbing', 'en'],
  ['MIG certificate, Holm A/S', null],
  ['', null],
])('the language of "%s" is %s', (text, language) => {
  expect(detectLanguage(text)).toBe(language);
});
