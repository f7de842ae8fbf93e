import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readFigures } from '../../../../src/domain/text/figures';
import type { Language } from '../../../../src/types/common';

const valuesIn = (text: string, language: Language) =>
  readFigures(text, language)
    .filter(({ isIncidental }) => !isIncidental)
    .map(({ value }) => value);

const WORDS = {
  en: {
    small:
      '- one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    tens: '- - twenty thirty forty fifty sixty seventy eighty ninety',
    large: ['hundred', 'thousand', 'and'],
  },
  da: {
    small:
      '- en to tre fire fem seks syv otte ni ti elleve tolv tretten fjorten femten seksten sytten atten nitten',
    tens: '- - tyve tredive fyrre halvtreds tres halvfjerds firs halvfems',
    large: ['hundrede', 'tusind', 'og'],
  },
};

function spell(value: number, language: Language): string {
  const {
    small,
    tens,
    large: [hundred, thousand, and],
  } = WORDS[language];
  if (value < 20) return small.split(' ')[value];
  if (value < 100) {
    const [ten, one] = [tens.split(' ')[Math.floor(value / 10)], spell(value % 10, language)];
    return value % 10 === 0 ? ten : language === 'en' ? `${ten}-${one}` : `${one}og${ten}`;
  }
  const [size, name] = value < 1000 ? [100, hundred] : [1000, thousand];
  const rest = value % size;
  const tail = rest === 0 ? '' : ` ${rest < 100 ? `${and} ` : ''}${spell(rest, language)}`;
  return `${spell(Math.floor(value / size), language)} ${name}${tail}`;
}

const anyLanguage = fc.constantFrom<Language>('da', 'en');

test('a number in words reads as its value', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 99_999 }), anyLanguage, (value, language) => {
      expect(valuesIn(`x ${spell(value, language)} x`, language)).toEqual([value]);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test('a number in digits reads as its value, by either convention in either language', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e9 }),
      anyLanguage,
      anyLanguage,
      (hundredths, convention, language) => {
        const value = hundredths / 100;
        expect(valuesIn(`x ${value.toLocaleString(convention)}.`, language)).toEqual([value]);
      },
    ),
    { seed: 1, numRuns: 1_000 },
  );
});

test.each<[string, Language, object[]]>([
  ['DKK 2.5m', 'en', [{ value: 2.5e6, unit: { dimension: 'kroner' } }]],
  ['40 m', 'en', [{ value: 40, unit: { dimension: 'length' } }]],
  ['fra 2,5 til 1,5 mio. kr.', 'da', [{ value: 2.5e6, unit: { dimension: 'kroner' } }, { value: 1.5e6 }]],
  ['halv time', 'da', [{ value: 0.5, unit: { size: 3_600 } }]],
  ['to et halvt år', 'da', [{ value: 2.5, unit: { dimension: 'time' } }]],
  ['a year and a half', 'en', [{ value: 1.5, unit: { dimension: 'time' } }]],
  ['nine out of ten', 'en', [{ value: 90, unit: { dimension: 'percent' } }]],
  ['60+ calls a day', 'en', [{ value: 60, bound: 'over', per: 86_400 }, { isIncidental: true }]],
])('reads "%s"', (text, language, figures) => {
  expect(readFigures(text, language)).toMatchObject(figures);
});
