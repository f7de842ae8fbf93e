import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cvOfJobs, letterOfWords } from '../../../../dev/printer/longDocuments';
import { sampleCv, sampleLetter } from '../../../../dev/printer/sampleDocuments';
import { widthOf } from '../../../../src/domain/pages/breakLines';
import { DESIGNS } from '../../../../src/domain/pages/designs/designs';
import { outlineOf, type Manuscript } from '../../../../src/domain/pages/documentOutline';
import { estimatePages } from '../../../../src/domain/pages/estimatePages';
import { A4, type Block } from '../../../../src/domain/pages/page';
import { plainText } from '../../../../src/domain/pages/plainText';
import { typeset } from '../../../../src/domain/pages/typeset';
import { THEMES } from '../../../../src/types/choices';
import { LANGUAGES } from '../../../../src/types/common';

const traced = { id: 'id', sourceIds: [], origin: 'user' as const };
const word = fc.constantFrom(
  'i',
  'og',
  'vej-',
  '12 %',
  'planlægning',
  'Wiśniewska',
  '\n',
  '\n\n',
  '🚀',
  'W'.repeat(70),
);
const text = (maxLength: number) =>
  fc.array(word, { maxLength, size: 'max' }).map((words) => words.join(' '));
const line = (words: number) => text(words).map((text) => ({ ...traced, text }));
const contact = fc.record({ fullName: text(4), email: text(1), phone: text(1), location: text(4) });
const entry = fc
  .record({ title: text(8), organisation: text(8), lines: fc.array(line(60), { maxLength: 5 }) })
  .map((fields) => ({ ...traced, ...fields, startDate: '2020' }));
const cv = fc
  .record({ contact, headline: line(12), summary: fc.array(line(40)), experience: fc.array(entry) })
  .map((fields) => ({ ...sampleCv('da'), ...fields }));
const letter = fc
  .record({ contact, headline: text(20), body: text(900) })
  .map((fields) => ({ ...sampleLetter('da'), ...fields }));
const anyManuscript: fc.Arbitrary<Manuscript> = fc.record({
  content: fc.oneof(cv, letter),
  language: fc.constantFrom(...LANGUAGES),
  theme: fc.constantFrom(...THEMES),
  photo: fc.constantFrom(null, 'photo'),
});

const linesOf = (blocks: Block[]) =>
  blocks.flatMap(({ lines }) => lines.map((runs) => runs.map((run) => run.text).join('')));
const lettersOf = (text: string) => text.replace(/[\s·•]/g, '').toLowerCase();

describe('typeset, on 200 random documents', () => {
  const documents = fc.sample(anyManuscript, { seed: 5, numRuns: 200 }).map((manuscript) => {
    const outline = outlineOf(manuscript);
    const set = typeset(outline);
    const pages = set.map(({ blocks }) => blocks.filter(({ role }) => role !== 'pageNumber'));
    return { manuscript, outline, pages, photo: set[0]!.photo };
  });

  it('sets all the text, in order', () => {
    for (const { outline, pages } of documents) {
      expect(lettersOf(linesOf(pages.flat()).join(''))).toBe(lettersOf(plainText(outline)));
    }
  });

  it('keeps text inside the margins, and clear of other text and the photo', () => {
    for (const { outline, pages, photo } of documents) {
      const { top, bottom, side } = DESIGNS[outline.theme].margins;
      const misplaced = pages.flatMap((blocks, page) =>
        blocks.filter(({ x, y, height, lines }, index) => {
          const above = blocks[index - 1];
          const besidePhoto = page === 0 && photo && y < photo.y + photo.height;
          const right = besidePhoto ? photo.x : A4.width - side[outline.type];
          const tooWide = lines.some((runs) => x + widthOf(runs) > right + 0.01);
          return tooWide || y < (above ? above.y + above.height : top) || y + height > A4.height - bottom;
        }),
      );
      expect(misplaced).toEqual([]);
    }
  });

  it("leaves no page blank, and no heading at a page's foot", () => {
    for (const { pages } of documents) {
      pages.forEach((blocks, index) => {
        expect(blocks).not.toHaveLength(0);
        expect(`${blocks.at(-1)!.role} | ${pages[index + 1]?.[0]?.role}`).not.toMatch(
          /^heading|^entry\w* \| (bullet|entryDetail)/,
        );
      });
    }
  });

  it('sets as many pages as the estimate says', () => {
    expect(documents.map(({ manuscript }) => estimatePages(manuscript).pages)).toEqual(
      documents.map(({ pages }) => pages.length),
    );
  });
});

describe.each(THEMES)('%s', (theme) => {
  it.each(LANGUAGES)(
    'fits a letter of 400 words on one page and a CV of eight jobs on two, in %s',
    (language) => {
      expect(estimatePages({ theme, language, content: letterOfWords(language, 400) }).pages).toBe(1);
      expect(estimatePages({ theme, language, content: cvOfJobs(language, 8), photo: 'photo' }).pages).toBe(
        2,
      );
    },
  );

  it('fills more of the page as a letter grows', () => {
    const fillAt = (words: number) =>
      estimatePages({ theme, language: 'en', content: letterOfWords('en', words) }).fill;
    expect(fillAt(100)).toBeLessThan(fillAt(130));
    expect(fillAt(400)).toBeLessThan(1);
  });

  it('ends no line in a hyphen and starts none with a per cent sign', () => {
    const content = { ...sampleLetter('da'), body: 'vej- og søfragt steg 12 % i 2020 - 2022, '.repeat(60) };
    const lines = linesOf(
      typeset(outlineOf({ theme, language: 'da', content })).flatMap(({ blocks }) => blocks),
    );
    expect(lines.filter((line) => /-$|^%/.test(line))).toEqual([]);
  });

  it('shows no photo on a letter', () => {
    const [page] = typeset(outlineOf({ theme, language: 'da', content: sampleLetter('da'), photo: 'photo' }));
    expect(page!.photo).toBeNull();
  });
});
