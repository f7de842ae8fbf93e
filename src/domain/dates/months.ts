const SPELLINGS = [
  'january januar jan',
  'february februar febr feb',
  'march marts mar mrt',
  'april apr',
  'may maj',
  'june juni jun',
  'july juli jul',
  'august aug',
  'september sept sep',
  'october oktober oct okt',
  'november nov',
  'december dec',
].map((names) => names.split(' '));

/** A regular expression's source for a month's name in Danish or English, whole or shortened, without a dot. */
export const MONTH_PATTERN = `(?:${SPELLINGS.flat().join('|')})`;

/** 1 to 12, or null for a word that names no month. */
export function monthNumber(word: string): number | null {
  const name = word.toLowerCase().replace(/\.$/, '');
  return SPELLINGS.findIndex((names) => names.includes(name)) + 1 || null;
}
