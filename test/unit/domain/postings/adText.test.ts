import fc from 'fast-check';
import { expect, test } from 'vitest';
import { adTextHash, shorten, tidyAdText } from '../../../../src/domain/postings/adText';

test('the hash follows the wording, not the spacing, bullets, capitals or composition', () => {
  const gap = fc.constantFrom(' ', '  ', '\t', '\r\n', '\n\n• ', '\n- ', '\n## ', '\u00a0', '\u200b ');
  const words = fc.array(fc.tuple(fc.stringMatching(/^[a-zæøåé0-9]{1,9}$/), gap), { minLength: 1 });
  fc.assert(
    fc.property(words, (pairs) => {
      const plain = pairs.map(([word]) => word).join(' ');
      expect(adTextHash(pairs.flat().join('').toUpperCase().normalize('NFD'))).toBe(adTextHash(plain));
      expect(adTextHash(`${plain} 2`)).not.toBe(adTextHash(plain));
    }),
    { seed: 4 },
  );
});

test('ads for C, C# and C++ are three ads', () => {
  expect(new Set(['C', 'C#', 'C++'].map((name) => adTextHash(`${name} developer`))).size).toBe(3);
});

test('tidying keeps paragraphs and emoji, and a second pass changes nothing', () => {
  expect(tidyAdText('\ufeff Kok 👩‍🍳 \r\n\r\n\r\n\tsøges\0')).toBe('Kok 👩‍🍳\n\nsøges');
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(tidyAdText(tidyAdText(text))).toBe(tidyAdText(text));
    }),
    { seed: 4 },
  );
});

test('shortening halves no word or emoji', () => {
  expect(shorten('kok til kantinen', 12)).toBe('kok til');
  expect(shorten('🍳🍳🍳', 5)).toBe('🍳🍳');
});
