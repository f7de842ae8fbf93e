const PAGE_NUMBER = /^(?:(?:page|side) \d{1,2}(?: ?(?:of|af|\/) ?\d{1,2})?|\d (?:of|af) \d)$/i;
/** After these the hyphen belongs to the text, as in "social- og sundhedsassistent". */
const CONJUNCTION = /^(?:og|eller|and|or) /;

export function isPageNumber(text: string): boolean {
  return PAGE_NUMBER.test(text);
}

/** Joins two lines of one paragraph, mending a word that was divided between them. */
export function joinWrapped(first: string, second: string): string {
  if (first.endsWith('\u00AD')) return first.slice(0, -1) + second;
  if (!/[\p{L}\d][-‐]$/u.test(first.slice(-2)) || CONJUNCTION.test(second)) return `${first} ${second}`;
  const word = first.slice(first.lastIndexOf(' ') + 1);
  const isDivided =
    /^\p{L}\p{Ll}+[-‐]$/u.test(word) &&
    /^\p{Ll}/u.test(second) &&
    !/^(?:cross|self|non|multi|full|part|real|high|low|long|open|well|user|data)[-‐]$/i.test(word);
  return (isDivided ? first.slice(0, -1) : first) + second;
}
