import { compact, sumBy } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import type { CvReading } from '../../../types/callables/readCv';
import type { Period } from '../../../types/common';
import type { ExperienceFields, ItemFields, ItemKind } from '../../../types/profile';
import { Refusal } from '../../../types/refusal';
import { finishReading } from '../finish';
import { findWebAddress, linkItem, withScheme } from '../text/addresses';
import { leftOver } from '../text/found';
import { splitDetails } from '../text/history';
import { cellOf } from '../text/line';
import { findPeriod } from '../text/periods';
import { unpack } from './archive';
import { assertExportLength } from './textLimit';

/** Only these are unpacked. An export also holds the user's messages and contacts. */
export const LINKEDIN_TABLE =
  /(?:^|\/)(Profile|Positions|Education|Skills|Languages|Certifications|Courses|Projects|Volunteering|Honors|Publications|Email Addresses|PhoneNumbers)\.csv$/i;

const KNOWN_COLUMN =
  /(?:^|[,;\t|])[" ]*(?:(?:first |company |school )?name|title|email address|number)[" ]*(?:[,;\t|]|$)/i;

/** Gives the first of the named columns that has a value. */
type CsvRow = (...columns: string[]) => string;

function rowsOf(bytes: Uint8Array): CsvRow[] {
  const lines = strFromU8(bytes)
    .trim()
    .split(/\r\n?|\n/);
  // Some tables open with notes.
  const header = lines.findIndex((line) => KNOWN_COLUMN.test(line));
  if (header < 0 && lines.length > 1) throw new Refusal('damaged');
  const { data } = Papa.parse<Record<string, string | undefined>>(lines.slice(header).join('\n'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim().toLowerCase(),
  });
  return data.map(
    (row) =>
      (...columns) =>
        columns.map((column) => row[column]?.trim()).find(Boolean) ?? '',
  );
}

export function readLinkedInExport(bytes: Uint8Array): CvReading {
  const files = [...unpack(bytes, LINKEDIN_TABLE)];
  assertExportLength(sumBy(files, ([, content]) => content.length));
  const tables = new Map(
    files.map(([name, content]) => [LINKEDIN_TABLE.exec(name)?.[1]?.toLowerCase(), rowsOf(content)]),
  );
  const table = (name: string): CsvRow[] => tables.get(name) ?? [];
  const unplaced: string[] = [];

  function periodOf(row: CsvRow, owner: string): Period {
    const written = [row('started on', 'start date'), row('finished on', 'end date')];
    const [startDate, endDate] = written.map((text) => findPeriod(text)?.startDate ?? null);
    unplaced.push(
      ...leftOver(
        owner,
        written.filter((text) => !findPeriod(text)),
      ),
    );
    return { startDate, endDate };
  }

  function jobOf(row: CsvRow): ExperienceFields {
    const employer = row('company name');
    // LinkedIn writes a description's line breaks as two spaces.
    const details = row('description')
      .split(/[\r\n]+| {2,}| (?=• )/)
      .map((text) => cellOf([text]));
    unplaced.push(...leftOver(employer, [row('location')]));
    return {
      role: row('title', 'role'),
      employer,
      ...periodOf(row, employer),
      ...splitDetails(details.filter(({ text }) => text)),
    };
  }

  const items = (name: string, kind: ItemKind, ...details: string[]): ItemFields[] =>
    table(name).map((row) => ({
      kind,
      label: row('name', 'title'),
      detail: compact(details.map((column) => row(column))).join(', '),
      url: row('url') && withScheme(row('url')),
    }));

  const [person = (): string => ''] = table('profile');
  const emails = table('email addresses');
  const email = emails.find((row) => row('primary').toLowerCase() === 'yes') ?? emails[0];
  const websites = person('websites')
    .split(/[,\s]/)
    .flatMap((text) => findWebAddress(text) ?? []);
  const draft = {
    profile: {
      fullName: compact([person('first name'), person('last name')]).join(' '),
      email: email?.('email address') ?? '',
      phone:
        table('phonenumbers')
          .map((row) => row('number'))
          .find(Boolean) ?? '',
      location: person('geo location', 'location'),
      headline: person('headline'),
      summary: person('summary'),
    },
    experience: [...table('positions'), ...table('volunteering')].map(jobOf),
    education: table('education').map((row) => {
      const institution = row('school name');
      unplaced.push(...leftOver(institution, [row('notes'), row('activities')]));
      return {
        institution,
        degree: compact([row('degree name'), row('field of study')]).join(', '),
        ...periodOf(row, institution),
      };
    }),
    items: [
      ...items('skills', 'skill'),
      ...items('certifications', 'certificate', 'authority', 'started on'),
      ...items('courses', 'certificate'),
      ...items('languages', 'language', 'proficiency'),
      ...items('projects', 'project', 'description'),
      ...websites.map((address) => linkItem(address)),
    ],
  };
  for (const row of [...table('honors'), ...table('publications')]) {
    unplaced.push(...leftOver('', [row('title', 'name'), row('publisher'), row('description')]));
  }
  return finishReading({ draft, unplaced });
}
