import { afterAll, describe, expect, it } from 'vitest';
import { chromiumPrinter } from '../../../../dev/printer/chromiumPrinter';
import { printManuscript } from '../../../../dev/printer/printManuscript';
import { sampleCv } from '../../../../dev/printer/sampleDocuments';
import { readDocument } from '../../../../functions/src/cv/readCv';
import { outlineOf, type Manuscript } from '../../../../src/domain/pages/documentOutline';
import { wordFile } from '../../../../src/services/docx/wordFile';
import { THEMES } from '../../../../src/types/choices';
import { LANGUAGES, type Language } from '../../../../src/types/common';
import { ITEM_SECTIONS, type CvContent, type CvEntry, type ItemSection } from '../../../../src/types/content';

const printer = chromiumPrinter();
afterAll(() => printer.close());

const FORMATS = {
  PDF: (manuscript: Manuscript) => printManuscript(manuscript, printer),
  Word: (manuscript: Manuscript) => wordFile(outlineOf(manuscript)),
};

function entry(
  title: string,
  organisation: string,
  startDate: string | null,
  endDate: string | null,
): CvEntry {
  return { id: title, sourceIds: [], origin: 'copied', title, organisation, startDate, endDate, lines: [] };
}

/** The sample, grown to two pages with names that hold the marks which part other CVs' fields. */
function awkwardCv(language: Language): CvContent {
  const cv = sampleCv(language);
  cv.experience.push(
    entry('Sygeplejerske, Akutmodtagelsen', 'Ravnsø Sygehus, Herning', '2013-02', '2014-12'),
    entry('Team Lead - Payments', 'Żuraw sp. z o.o.', '2012', '2013'),
    entry('Vikar', 'Region Midtjylland', '2011-07', '2011-07'),
    entry('Salg og service', 'Bager Holm & Søn', '2009', '2011'),
    entry('Volunteer', 'Røde Kors', null, null),
  );
  cv.education.push(
    entry('Diplommodul: Ledelse (10 ECTS)', 'Institut for Læring, Øhavets Universitet', '2010-02', '2010-05'),
    entry('HF', 'Åløkke', null, '2008'),
  );
  return cv;
}

const cases = THEMES.flatMap((theme) => LANGUAGES.map((language) => ({ theme, language })));

describe.each(Object.entries(FORMATS))("Lapel's own %s file", (_, write) => {
  it.each(cases)('imports back whole in the $theme theme, in $language', async ({ theme, language }) => {
    const cv = awkwardCv(language);
    const { draft } = await readDocument(await write({ content: cv, language, theme }));

    const dates = ({ startDate = null, endDate = null }: CvEntry) => ({ startDate, endDate });
    expect(draft).toEqual({
      profile: {
        ...cv.contact,
        headline: cv.headline?.text,
        summary: cv.summary.map(({ text }) => text).join(' '),
      },
      experience: cv.experience.map((job) => ({
        role: job.title,
        employer: job.organisation,
        ...dates(job),
        description: '',
        achievements: job.lines.map(({ text }) => text),
      })),
      education: cv.education.map((study) => ({
        degree: study.title,
        institution: study.organisation,
        ...dates(study),
      })),
      items: Object.entries(ITEM_SECTIONS).flatMap(([section, kind]) =>
        cv[section as ItemSection].map(({ label, detail, url }) => ({ kind, label, detail, url })),
      ),
    });
  });
});
