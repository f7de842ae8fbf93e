import { format } from 'date-fns/format';
import { da } from 'date-fns/locale/da';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SAMPLE_PEOPLE, type SampleEntry } from '../../../../dev/cv/samples/people';
import { TEXT_LAYOUTS } from '../../../../dev/cv/samples/textLayouts';
import { readText } from '../../../../src/domain/cvImport/readOnDevice';

const spelling = fc.record({
  person: fc.nat(SAMPLE_PEOPLE.length - 1),
  layout: fc.constantFrom(...(Object.keys(TEXT_LAYOUTS) as (keyof typeof TEXT_LAYOUTS)[])),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r', ' \n', '\n\n', '\u2028'),
  letterCase: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
  bullet: fc.constantFrom('- ', '• ', '•\t', '* ', '– ', '●', '  ▪ ', '\uF0B7\t', '➢ '),
  month: fc.constantFrom(
    'MMM yyyy',
    'MMMM yyyy',
    'MM/yyyy',
    'M/yyyy',
    'MM.yyyy',
    'MM-yyyy',
    'yyyy-MM',
    'dd.MM.yyyy',
    'd. MMMM yyyy',
  ),
  inDanish: fc.boolean(),
  dash: fc.constantFrom(' - ', '–', ' – ', ' — ', '\u00A0-\u00A0', ' til ', ' to '),
  ongoing: fc.constantFrom('nu', 'i dag', 'd.d.', 'Present', 'current'),
  form: fc.constantFrom('NFC', 'NFD'),
});

/** A value keeps the CV's own letter case, so profiles are compared without it. */
function profileOf(text: string): unknown {
  return JSON.parse(JSON.stringify(readText(text).draft).toLowerCase());
}

it('reads the same profile whatever the line ends, letter case, bullets and date spellings', () => {
  fc.assert(
    fc.property(spelling, (choice) => {
      const person = SAMPLE_PEOPLE[choice.person]!;
      const layout = TEXT_LAYOUTS[choice.layout];
      const spell = (date: string) =>
        date.length === 4
          ? date
          : format(parseISO(date), choice.month, { locale: choice.inDanish ? da : enGB });
      const respelt = (entry: SampleEntry) => {
        const [start, end] = entry.dates;
        const last = end ? spell(end) : choice.ongoing;
        return { ...entry, period: start && start !== end ? spell(start) + choice.dash + last : last };
      };
      const text = layout({
        ...person,
        jobs: person.jobs.map(respelt),
        education: person.education.map(respelt),
      })
        .replace(/^[-•] /gm, choice.bullet)
        .replaceAll('\n', choice.lineEnd)
        .normalize(choice.form);
      expect(profileOf(text[choice.letterCase]())).toEqual(profileOf(layout(person)));
    }),
    { seed: 7, numRuns: 250 },
  );
});
