// The rules declare some hundred word lists and patterns at module level. Each is built on first use, since
// Hermes compiles a RegExp in its constructor and most texts reach only a few of them.

export type WordSet = Pick<ReadonlySet<string>, 'has'>;
export type WordPattern = Pick<RegExp, 'test' | 'exec'>;

/** A closed class of words, written with spaces or line breaks between them. */
export function wordSet(words: string): WordSet {
  let set: Set<string> | undefined;
  return { has: (word) => (set ??= new Set(words.trim().split(/\s+/))).has(word) };
}

function compilePattern(wordings: string): RegExp {
  return new RegExp(` (?:${wordings.trim().replace(/,\s+/g, '|')})(?= )`);
}

/**
 * Finds any of the comma-separated wordings in words that have a space on each side. A wording may be a
 * regular expression. `\b` would not do, since it takes æ, ø and å for word breaks.
 */
export function anyOf(wordings: string): WordPattern {
  let pattern: RegExp | undefined;
  return {
    test: (text) => (pattern ??= compilePattern(wordings)).test(text),
    exec: (text) => (pattern ??= compilePattern(wordings)).exec(text),
  };
}
