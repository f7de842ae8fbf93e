import { describe, expect, it } from 'vitest';
import { readPastedText } from '../../../../src/domain/cvImport/formats/pastedText';
import type { ExperienceFields } from '../../../../src/types/profile';

function readExperience(...lines: string[]): ExperienceFields[] {
  return readPastedText(['Ida Krogh', '', 'Erfaring', ...lines].join('\n')).draft.experience;
}

describe('a job whose names are not in the vocabulary', () => {
  it.each([
    ['a table with a header row', 'Periode\tFirma\tStilling\n2012 - 2018\tFjordlaks\tSorterer'],
    ['a table with start and end columns', 'Fra\tTil\tSted\tStilling\n2012\t2018\tFjordlaks\tSorterer'],
    ['a Markdown table', '| Firma | Stilling | År |\n|---|---|---|\n| Fjordlaks | Sorterer | 2012-2018 |'],
    ['labels side by side', 'Ansat hos: Fjordlaks\tPeriode: 2012-2018\nFunktion: Sorterer'],
    ['labels without colons', 'Datoer 2012 - 2018\nArbejdsgiver Fjordlaks\nErhverv eller stilling Sorterer'],
    ['a sentence', 'Fra 2012 til 2018 var jeg ansat som sorterer hos Fjordlaks i Skagen.'],
    ['a heading with a town', '2012 - 2018\nHirtshals\nSorterer\nFjordlaks'],
    ['a heading with a foreign town', '2012 - 2018 Bodø, Norge\nSorterer | Fjordlaks'],
  ])('is read from %s', (_layout, text) => {
    expect(readExperience(text)).toMatchObject([
      { role: 'Sorterer', employer: 'Fjordlaks', startDate: '2012', endDate: '2018' },
    ]);
  });
});

it("reads a table's duties column as the description", () => {
  const [job] = readExperience('År\tStilling\tFirma\tOpgaver', '2019\tKok\tSøkroen\tIndkøb');
  expect(job?.description).toBe('Indkøb');
});

it('reads every job in the form "Employer: Role"', () => {
  const jobs = readExperience('Søkroen: Kok, 2019 - 2021', 'Kringlen: Tjener, 2017 - 2019');
  expect(jobs.map(({ employer }) => employer)).toEqual(['Søkroen', 'Kringlen']);
});

it('does not pass an employer on to the next job when periods have their own lines', () => {
  const jobs = readExperience('2019 - 2021', 'Hotel Søkroen, Kok', '2017 - 2019', 'Kringlen, Tjener');
  expect(jobs.map(({ employer }) => employer)).toEqual(['Hotel Søkroen', 'Kringlen']);
});

it('does not read an achievement that ends in a year as a job', () => {
  expect(readExperience('2019 - nu\tKonsulent, Fragtfugl A/S', 'Årets sælger 2022')).toMatchObject([
    { role: 'Konsulent', description: 'Årets sælger 2022' },
  ]);
});

it('keeps the town out of the role', () => {
  expect(readExperience('2020 - nu\tDagplejer, Herlev')).toMatchObject([{ role: 'Dagplejer', employer: '' }]);
});

it('keeps the department out of the role', () => {
  const [job] = readExperience('2020 - nu\tSygeplejerske, Medicinsk Afdeling, Åby Sygehus');
  expect(job).toMatchObject({ role: 'Sygeplejerske', employer: 'Åby Sygehus' });
});
