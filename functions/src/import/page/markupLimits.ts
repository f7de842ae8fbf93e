const MAX_TAG_COUNT = 100_000;
/** Far above the limit on the parsed tree, since this estimate also counts tags inside scripts. */
const MAX_UNCLOSED_TAGS = 10_000;
const TAG = /<(\\?\/)?([a-z][^\s/<>]{0,50})/gi;
const OPTIONAL_END_TAG = /^(?:br|hr|img|input|link|meta|source|path|p|li|option|td|tr)$/;

function countTags(bytes: Buffer): number {
  let count = 0;
  for (let index = bytes.indexOf(0x3c); index >= 0; index = bytes.indexOf(0x3c, index + 1)) count++;
  return count;
}

function exceedsUnclosedTagLimit(html: string): boolean {
  const openCounts = new Map<string, number>();
  let unclosedCount = 0;
  for (const [, slash, name = ''] of html.toLowerCase().matchAll(TAG)) {
    const openCount = openCounts.get(name) ?? 0;
    if (OPTIONAL_END_TAG.test(name) || (slash && openCount === 0)) continue;
    const change = slash ? -1 : 1;
    openCounts.set(name, openCount + change);
    unclosedCount += change;
    if (unclosedCount > MAX_UNCLOSED_TAGS) return true;
  }
  return false;
}

/** Checked before parsing, because the parser's time is quadratic in the nesting depth. */
export function exceedsMarkupLimits(bytes: Buffer): boolean {
  const tagCount = countTags(bytes);
  if (tagCount > MAX_TAG_COUNT) return true;
  return tagCount > MAX_UNCLOSED_TAGS && exceedsUnclosedTagLimit(bytes.toString('latin1'));
}
