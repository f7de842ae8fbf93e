import type { AdLine } from './lines';

const LONGEST_VALUE = 100;

/** The value of a fact such as "Virksomhed: Nordlys A/S", which may stand on the line under its label. */
export function labelledValue(lines: AdLine[], label: RegExp): string | undefined {
  for (const [index, { text }] of lines.entries()) {
    const [name = '', ...rest] = text.split(':');
    if (!label.test(name)) continue;
    const value = rest.join(':').trim() || lines[index + 1]?.text;
    if (value && value.length <= LONGEST_VALUE && !/[:?!]$/.test(value)) return value;
  }
  return undefined;
}
