import {
  Document,
  Header,
  Packer,
  Paragraph,
  Tab,
  Table,
  TableCell,
  TableRow,
  TextRun,
  type ISectionOptions,
} from 'docx';
import type { SampleEntry, SamplePerson } from './people';

type Block = Paragraph | Table;

const plain = (text: string): Paragraph => new Paragraph(text);
const bold = (text: string, size?: number): Paragraph =>
  new Paragraph({ children: [new TextRun({ text, bold: true, size })] });
const styled = (text: string): Paragraph => new Paragraph({ text, heading: 'Heading1' });
const bullets = (texts: string[]): Paragraph[] =>
  texts.map((text) => new Paragraph({ text, bullet: { level: 0 } }));
const tabbed = (left: string, right: string): Paragraph =>
  new Paragraph({ children: [new TextRun({ children: [left, new Tab(), right] })] });
const table = (rows: Block[][][]): Table =>
  new Table({
    rows: rows.map(
      (cells) => new TableRow({ children: cells.map((children) => new TableCell({ children })) }),
    ),
  });

function history(
  person: SamplePerson,
  heading: (text: string) => Paragraph,
  draw: (entries: SampleEntry[]) => Block[],
): Block[] {
  const { headings } = person;
  return [
    heading(headings.summary),
    plain(person.summary),
    heading(headings.jobs),
    ...draw(person.jobs),
    heading(headings.education),
    ...draw(person.education),
  ];
}

function abilities(
  { headings, skills, languages }: SamplePerson,
  heading: (text: string) => Paragraph,
): Block[] {
  return [
    heading(headings.skills),
    ...bullets(skills),
    heading(headings.languages),
    ...languages.map((pair) => tabbed(...pair)),
  ];
}

function contact(person: SamplePerson): Paragraph[] {
  return [
    bold(person.name, 36),
    plain(person.address),
    plain(`Tlf. ${person.phone} · Mail: ${person.email}`),
  ];
}

export function packWord(section: ISectionOptions): Promise<Buffer> {
  return Packer.toBuffer(new Document({ sections: [section] }));
}

/** Common ways to lay out a Danish CV in Word. */
export const WORD_LAYOUTS = {
  'a table with dates first': (person) => ({
    children: [
      bold('CV', 48),
      table(
        [
          ['Navn', person.name],
          ['Adresse', person.address],
          ['Telefon', person.phone],
          ['E-mail', person.email],
          ['CPR-nr.', '010190-0000'],
        ].map((row) => row.map((text) => [plain(text)])),
      ),
      ...history(person, styled, (entries) => [
        table(
          entries.map((entry) => [
            [plain(entry.period)],
            [bold(entry.title), plain(`${entry.organisation}, ${entry.town}`), ...bullets(entry.points)],
          ]),
        ),
      ]),
      ...abilities(person, styled),
    ],
  }),

  'a table with a header row': (person) => ({
    children: [
      ...contact(person),
      ...history(person, styled, (entries) => [
        table([
          ['Periode', 'Sted', 'Titel', 'Beskrivelse'].map((text) => [bold(text)]),
          ...entries.map((entry) => [
            ...[entry.period, entry.organisation, entry.title].map((text) => [plain(text)]),
            bullets(entry.points),
          ]),
        ]),
      ]),
      ...abilities(person, styled),
    ],
  }),

  'tab stops, and the name in the page header': (person) => ({
    headers: { default: new Header({ children: contact(person) }) },
    children: [
      ...history(
        person,
        (text) => bold(`${text}:`),
        (entries) =>
          entries.flatMap((entry) => [
            tabbed(entry.period, `${entry.title} hos ${entry.organisation}`),
            ...entry.points.map((point) => tabbed('', `- ${point}`)),
            plain(''),
          ]),
      ),
      ...abilities(person, (text) => bold(`${text}:`)),
    ],
  }),

  'two columns in one table row': (person) => ({
    children: [
      table([
        [
          [...contact(person), ...abilities(person, styled)],
          history(person, styled, (entries) =>
            entries.flatMap((entry) => [
              bold(`${entry.organisation} – ${entry.title}`),
              plain(entry.period),
              ...bullets(entry.points),
            ]),
          ),
        ],
      ]),
    ],
  }),
} satisfies Record<string, (person: SamplePerson) => ISectionOptions>;
