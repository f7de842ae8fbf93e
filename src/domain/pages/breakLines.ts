import { sumBy } from 'es-toolkit';
import type { Design } from './designs/design';
import { widthInEms } from './fonts';
import { SEPARATOR, type Phrase } from './outline';
import type { Ink, Run, TextStyle } from './page';

/** Not in "12 %", nor in "vej- og søfragt": text extractors join a line that ends in a hyphen to the next. */
const BREAKING_SPACE = /(?<!-) (?!%)/;
/** A stretch of an address or a compound, up to and with the mark that ends it. */
const WORD_PART = /[^/?&=_-]*[/?&=_-]|[^/?&=_-]+/g;

export function widthOf(runs: Run[]): number {
  return sumBy(runs, (run) => run.width);
}

function runOf(text: string, { face, colour, href }: Ink & { href?: string }, style: TextStyle): Run {
  return { text, face, colour, href, width: widthInEms(text, face, style.tracking) * style.size };
}

/** A word is only ever divided when it is wider than the line, so that searches find it whole. */
function piecesOf(word: Run, style: TextStyle, measure: number): Run[] {
  if (word.width <= measure) return [word];
  return (word.text.match(WORD_PART) ?? [])
    .map((part) => runOf(part, word, style))
    .flatMap((part) =>
      part.width <= measure ? part : [...part.text].map((letter) => runOf(letter, word, style)),
    );
}

function append(line: Run[], run: Run): void {
  const last = line.at(-1);
  if (last?.face === run.face && last.colour === run.colour && last.href === run.href) {
    last.text += run.text;
    last.width += run.width;
  } else line.push({ ...run });
}

/** Fills lines up to `measure`. A space or a separator that falls at a line's end is dropped. */
export function breakLines(
  phrases: Phrase[],
  style: TextStyle,
  inks: Design['inks'],
  measure: number,
): Run[][] {
  const separator = runOf(` ${SEPARATOR} `, inks.quiet, style);
  const lines: Run[][] = [];
  let line: Run[] = [];
  let room = -1;

  function add(run: Run, gap: Run | null, needed: number): void {
    if ((gap?.width ?? 0) + needed > room) {
      line = [];
      lines.push(line);
    } else if (gap) append(line, gap);
    append(line, run);
    room = measure - widthOf(line);
  }

  for (const phrase of phrases) {
    const words = phrase.flatMap(({ text, emphasis, href }) => {
      const ink = { ...(emphasis ? inks[emphasis] : style), href };
      return (style.capitals ? text.toUpperCase() : text)
        .split(BREAKING_SPACE)
        .map((word) => runOf(word, ink, style));
    });
    const spaces = words.slice(1).map((word) => runOf(' ', word, style));
    const phraseWidth = widthOf(words) + widthOf(spaces);
    words.forEach((word, index) => {
      const gap = spaces[index - 1] ?? separator;
      if (index === 0 && phraseWidth <= measure) add(word, gap, phraseWidth);
      else
        piecesOf(word, style, measure).forEach((piece, nth) =>
          add(piece, nth === 0 ? gap : null, piece.width),
        );
    });
  }
  return lines;
}
