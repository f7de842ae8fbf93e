import type { AdLine } from './lines';

const LONGEST_VALUE = 100;

interface Fact {
  value: string;
  /** Without a colon, the label and its value may just be two entries of a menu. */
  hasColon: boolean;
}

/** Facts such as "Virksomhed: Nordlys A/S", where the value may stand on the line under its label. */
export function labelledFacts(lines: AdLine[], label: RegExp): Fact[] {
  return lines.flatMap(({ text }, index) => {
    const [name = '', ...rest] = text.split(':');
    if (!label.test(name)) return [];
    const value = rest.join(':').trim() || lines[index + 1]?.text;
    return value && value.length <= LONGEST_VALUE && !/[:?!]/.test(value)
      ? { value, hasColon: rest.length > 0 }
      : [];
  });
}
