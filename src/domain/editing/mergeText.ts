/** The lines `from` up to `to` of the base were replaced by `lines`. */
interface Change {
  from: number;
  to: number;
  lines: string[];
}

const BLANK_LINES = /\n+/g;

function changeBetween(base: string[], edited: string[]): Change {
  const most = Math.min(base.length, edited.length);
  let head = 0;
  while (head < most && base[head] === edited[head]) head++;
  let tail = 0;
  while (tail < most - head && base.at(-1 - tail) === edited.at(-1 - tail)) tail++;
  return { from: head, to: base.length - tail, lines: edited.slice(head, edited.length - tail) };
}

/**
 * Joins what is being typed with a version that arrived from another device. Changes to different
 * paragraphs are both kept. Where they meet, the typing stands.
 */
export function mergeText(base: string, typed: string, arrived: string): string {
  if (typed === base) return arrived;
  // A change to blank lines alone cannot be placed for certain.
  if (arrived.replace(BLANK_LINES, '\n') === base.replace(BLANK_LINES, '\n')) return typed;
  const lines = base.split('\n');
  const mine = changeBetween(lines, typed.split('\n'));
  const theirs = changeBetween(lines, arrived.split('\n'));
  const [first, second] = mine.from < theirs.from ? [mine, theirs] : [theirs, mine];
  if (first.to >= second.from) return typed;
  return [
    ...lines.slice(0, first.from),
    ...first.lines,
    ...lines.slice(first.to, second.from),
    ...second.lines,
    ...lines.slice(second.to),
  ].join('\n');
}
