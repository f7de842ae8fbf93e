import type { SampleEntry, SamplePerson } from './people';

function typed(person: SamplePerson, draw: (entry: SampleEntry) => string[]): string {
  const { headings } = person;
  return [
    [`CV for ${person.name}`, person.address, `Tlf.: ${person.phone}`, `E-mail: ${person.email}`],
    [headings.summary, person.summary],
    [headings.jobs, ...person.jobs.flatMap(draw)],
    [headings.education, ...person.education.flatMap(draw)],
    [headings.skills, person.skills.join(', ')],
    [headings.languages, ...person.languages.map((pair) => pair.join(': '))],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

const dashed = ({ points }: SampleEntry): string[] => points.map((point) => `- ${point}`);

/** Common ways to type a Danish CV as plain text. */
export const TEXT_LAYOUTS = {
  'dates first': (person) =>
    typed(person, (entry) => [`${entry.period}: ${entry.title}, ${entry.organisation}`, ...dashed(entry)]),
  'dates in brackets': (person) =>
    typed(person, (entry) => [
      `• ${entry.title} ved ${entry.organisation} (${entry.period})`,
      ...dashed(entry),
    ]),
  'a line for each part': (person) =>
    typed(person, (entry) => [entry.organisation, entry.title, entry.period, ...dashed(entry), '']),
  'labelled lines': (person) =>
    typed(person, (entry) => [
      `Periode: ${entry.period}`,
      `Titel: ${entry.title}`,
      `Sted: ${entry.organisation}`,
      ...dashed(entry),
      '',
    ]),
} satisfies Record<string, (person: SamplePerson) => string>;
