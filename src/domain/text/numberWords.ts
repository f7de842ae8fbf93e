import type { Language } from '../../types/common';

/** Words in counting order from `first`; a slash separates spellings. */
function counting(words: string, first: number, step: number): [string, number][] {
  return words
    .split(/\s+/)
    .flatMap((spellings, index) =>
      spellings.split('/').map((word): [string, number] => [word, first + index * step]),
    );
}

const CARDINALS = {
  en: new Map([
    ...counting(
      `zero one two three four five six seven eight nine ten eleven twelve/dozen thirteen fourteen fifteen
      sixteen seventeen eighteen nineteen`,
      0,
      1,
    ),
    ...counting('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
    ['thousand', 1e3],
    ['million', 1e6],
    ['billion', 1e9],
  ]),
  da: new Map([
    ...counting(
      `nul en/et to tre fire fem seks syv otte ni ti elleve tolv/dusin tretten fjorten femten seksten sytten
      atten nitten`,
      0,
      1,
    ),
    ...counting(
      'tyve/snes tredive/tredve fyrre halvtreds tres halvfjerds firs halvfems hundrede/hundred',
      20,
      10,
    ),
    ...counting('halvanden/halvandet', 1.5, 0),
    ...counting('tusind/tusinde', 1e3, 0),
    ...counting('million/millioner/mio/mill', 1e6, 0),
    ...counting('milliard/milliarder/mia', 1e9, 0),
  ]),
};

const ORDINALS = {
  en: new Map(counting('first second/other third fourth fifth sixth seventh eighth ninth tenth', 1, 1)),
  da: new Map(counting('første anden/andet tredje fjerde femte sjette syvende ottende niende tiende', 1, 1)),
};

/** Danish closes up "femogtyve" and "tohundrede". */
const DANISH_COMPOUND = /^(en|et|to|tre|fire|fem|seks|syv|otte|ni|ti)(og)?(t[yru].+|f[iy]r.+|h[au].+)$/;

export function numberWordValue(word: string, language: Language): number | null {
  const values = CARDINALS[language];
  const compound = language === 'da' && word.length > 7 ? DANISH_COMPOUND.exec(word) : null;
  if (!compound) return values.get(word) ?? null;
  const small = values.get(compound[1] ?? '');
  const large = values.get(compound[3] ?? '');
  if (!small || !large) return values.get(word) ?? null;
  return compound[2] ? small + large : small * large;
}

export function ordinalValue(word: string, language: Language): number | null {
  return ORDINALS[language].get(word) ?? null;
}
