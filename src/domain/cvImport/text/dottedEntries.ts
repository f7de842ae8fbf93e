import type { Entry } from './entries';
import type { RowGroup } from './entryGroups';
import type { Row } from './entryRows';

const DOT = ' · ';

function fieldsOf({ heading }: RowGroup): string[] {
  return heading.flatMap((row) => row.text.split(DOT).filter((field) => field !== row.period?.written));
}

function endsInPeriod({ text, period }: Row): boolean {
  return !!period && text.endsWith(DOT + period.written) && !/[–—]/.test(period.written);
}

/**
 * Lapel's own documents give each entry a title and an organisation, and then a dot and the period. Where a
 * whole section has that form, each name is taken as it stands, commas and dashes included.
 */
export function withDottedNames(entries: Entry[], groups: readonly RowGroup[]): Entry[] {
  const dated = groups.flatMap(({ heading }) => heading.filter((row) => row.period));
  const names = groups.map(fieldsOf);
  const agreeing = entries.filter(
    ({ organisation }, index) => organisation && names[index]?.[1]?.includes(organisation),
  );
  const hasForm =
    dated.length > 0 && dated.every(endsInPeriod) && names.every((fields) => fields.length <= 2);
  if (!hasForm || agreeing.length * 2 < entries.length) return entries;
  return entries.map((entry, index) => {
    const [title, organisation] = names[index] ?? [];
    const exact = {
      titleAlone: '',
      leadsWithOrganisation: false,
      extras: [],
      details: groups[index]?.details ?? [],
      isExact: true,
    };
    return title && organisation ? { ...entry, ...exact, title, organisation } : entry;
  });
}
