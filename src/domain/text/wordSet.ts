/** A closed class of words, written with spaces or line breaks between them. */
export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/**
 * Finds any of the comma-separated wordings in words that have a space on each side. A wording may be a
 * regular expression. `\b` would not do, since it takes æ, ø and å for word breaks.
 */
export function anyOf(wordings: string): RegExp {
  return new RegExp(` (?:${wordings.trim().split(/,\s+/).join('|')})(?= )`);
}
