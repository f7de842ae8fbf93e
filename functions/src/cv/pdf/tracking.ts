/** Whether a text is in wide tracking, such as "K O N TA K T". pdf.js puts a space in every gap of it. */
export function isTracked(text: string): boolean {
  const pieces = text.trim().split(/ +/);
  const singles = pieces.filter((piece) => piece.length === 1).length;
  const isSparse = singles >= Math.max(2, pieces.length * 0.6) && pieces.every((piece) => piece.length <= 3);
  return isSparse && /\p{L} \p{L}|\d \d/u.test(text) && !/\S,|\|/.test(text);
}

/** Gives tracked text its true spaces again, from the page's glyphs as they were drawn. */
export function untracker(drawn: string): (text: string) => string {
  const offsets = [...drawn.matchAll(/\S/g)].map(({ index }) => index);
  const letters = drawn.replace(/\s/g, '');
  return (text) => {
    const joined = text.replace(/\s/g, '');
    const start = letters.indexOf(joined);
    return start < 0 ? joined : drawn.slice(offsets[start], (offsets[start + joined.length - 1] ?? 0) + 1);
  };
}
