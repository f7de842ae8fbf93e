import { afterAll, describe, expect, it } from 'vitest';
import { HTML_LAYOUTS } from '../../../../dev/cv/samples/htmlLayouts';
import { SAMPLE_PEOPLE, type SamplePerson } from '../../../../dev/cv/samples/people';
import { TEXT_LAYOUTS } from '../../../../dev/cv/samples/textLayouts';
import { packWord, WORD_LAYOUTS } from '../../../../dev/cv/samples/wordLayouts';
import { chromiumPrinter } from '../../../../dev/printer/chromiumPrinter';
import { readDocument } from '../../../../functions/src/cv/readCv';
import { readText } from '../../../../src/domain/cvImport/readOnDevice';
import type { CvReading } from '../../../../src/types/callables/readCv';

const printer = chromiumPrinter();
afterAll(() => printer.close());

function expectWhole({ draft }: CvReading, person: SamplePerson) {
  const { name, email, phone, summary } = person;
  expect
    .soft(draft.profile)
    .toMatchObject({ fullName: name, email, phone, summary, location: person.address });
  expect
    .soft(
      draft.experience.map((job) => [job.role, job.employer, job.startDate, job.endDate, job.achievements]),
    )
    .toEqual(person.jobs.map((job) => [job.title, job.organisation, ...job.dates, job.points]));
  expect
    .soft(draft.education.map((entry) => [entry.degree, entry.institution, entry.startDate, entry.endDate]))
    .toEqual(person.education.map((entry) => [entry.title, entry.organisation, ...entry.dates]));
  expect
    .soft(draft.items.map((item) => [item.kind, item.label, item.detail]))
    .toEqual([
      ...person.skills.map((skill) => ['skill', skill, null]),
      ...person.languages.map((language) => ['language', ...language]),
    ]);
}

describe.each(SAMPLE_PEOPLE)('the CV of $name', (person) => {
  it.each(Object.entries(HTML_LAYOUTS))('is read whole from a PDF with %s', async (_, layout) => {
    expectWhole(await readDocument(await printer.print({ html: layout(person) })), person);
  });

  it.each(Object.entries(WORD_LAYOUTS))('is read whole from a Word file with %s', async (_, layout) => {
    expectWhole(await readDocument(await packWord(layout(person))), person);
  });

  it.each(Object.entries(TEXT_LAYOUTS))('is read whole from text with %s', (_, layout) => {
    expectWhole(readText(layout(person)), person);
  });
});
