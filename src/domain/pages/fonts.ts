import { memoize } from 'es-toolkit';
import metrics from './fontMetrics.generated.json';

/** The name of a file in assets/fonts/documents. */
export type Face = keyof typeof metrics.advances;

/** Added to each space. These fonts set words so close that a text extractor could take two for one. */
export const WORD_SPACING_EMS = 0.04;

const UNITS_PER_EM = 1000;
// The device's own font stands in for a letter that ours lack, so its width is a generous guess.
const OTHER_ALPHABET_EMS = 0.8;
const SYMBOL_EMS = 1.3;
const FIRST_SYMBOL = '\u0900';

const advancesOf = memoize(
  (face: Face) =>
    new Map([...metrics.characters].map((character, index) => [character, metrics.advances[face][index]])),
);

/** Kerning is left out: it nearly always shortens a line, and otherwise adds a hair that the margin takes. */
export function widthInEms(text: string, face: Face, tracking: number = 0): number {
  const advances = advancesOf(face);
  let width = 0;
  for (const character of text) {
    const advance = advances.get(character);
    const guess = character < FIRST_SYMBOL ? OTHER_ALPHABET_EMS : SYMBOL_EMS;
    width += (advance ? advance / UNITS_PER_EM : guess) + tracking;
    if (character === ' ') width += WORD_SPACING_EMS;
  }
  return width;
}
