import { describe, expect, it } from 'vitest';
import { sampleCv, sampleLetter } from '../../../../dev/printer/sampleDocuments';
import { outlineOf } from '../../../../src/domain/pages/documentOutline';
import { plainText } from '../../../../src/domain/pages/plainText';
import type { Language } from '../../../../src/types/common';
import type { DocumentContent } from '../../../../src/types/content';

const linesOf = (content: DocumentContent, language: Language) =>
  plainText(outlineOf({ content, language, theme: 'classic' })).split('\n');

describe('plainText', () => {
  it('gives a letter its sender, date, recipient and headline', () => {
    const letter = {
      ...sampleLetter('da'),
      body: 'Kære Mette\r\n\r\n \n\nHer  er jeg.\n\nMed venlig hilsen\nSigne\n',
    };
    expect(linesOf(letter, 'da').join('\n').split('\n\n')).toEqual([
      'Signe Bækgaard Møller\nAarhus N · +45 00 11 22 33 · signe@example.com',
      '7. januar 2027',
      'Grønhøj Mejeri\nAtt.: Mette Højlund',
      letter.headline,
      'Kære Mette',
      'Her er jeg.',
      'Med venlig hilsen\nSigne',
    ]);
  });

  it('holds every text of a CV', () => {
    const cv = sampleCv('da');
    const items = [cv.skills, cv.certificates, cv.languages, cv.projects, cv.links, cv.interests].flat();
    const entries = [...cv.experience, ...cv.education];
    const texts = [
      ...Object.values(cv.contact),
      ...[cv.headline!, ...cv.summary, ...cv.motivation, ...entries.flatMap(({ lines }) => lines)].map(
        ({ text }) => text,
      ),
      ...entries.flatMap(({ title, organisation }) => [title, organisation]),
      ...items.flatMap(({ label, detail, url }) => [label, detail ?? '', url?.replace('https://', '') ?? '']),
    ];
    const all = linesOf(cv, 'da').join('\n');
    expect(texts.filter((text) => !all.includes(text))).toEqual([]);
  });

  it("words headings and dates in the document's language", () => {
    expect(linesOf(sampleCv('da'), 'da')).toEqual(
      expect.arrayContaining([
        'Erhvervserfaring',
        'Kurser og certificeringer',
        'Lyngdal Fødevarer A/S · mar. 2022 - nu',
      ]),
    );
    expect(linesOf(sampleCv('da'), 'en')).toEqual(
      expect.arrayContaining(['Experience', 'Certificates', 'Lyngdal Fødevarer A/S · Mar 2022 - present']),
    );
  });

  it('leaves no heading, bullet or separator where there is no text', () => {
    const cv = sampleCv('en');
    cv.contact = { ...cv.contact, location: ' ', phone: '' };
    cv.links = [];
    for (const line of [...cv.summary, ...cv.experience.flatMap((entry) => entry.lines)]) line.text = ' \n';
    for (const item of cv.interests) item.label = '';
    const lines = linesOf(cv, 'en');
    expect(lines).toContain('tom@example.com');
    expect(lines.filter((line) => /^(Profile|Links|Interests|•)/.test(line))).toEqual([]);
  });

  it('shows a link that is named by its address once', () => {
    const cv = sampleCv('en');
    cv.links[0]!.label = 'example.com/tom';
    expect(linesOf(cv, 'en')).toContain('example.com/tom');
  });

  it('turns what a search would miss into plain letters', () => {
    const body = 'O\uFB03ce e\u2011mail sam\u00ADarbejde pa\u030A \uF0B7 m²';
    expect(linesOf({ ...sampleLetter('da'), body }, 'da').at(-1)).toBe('Office e-mail samarbejde p\u00E5 m²');
  });
});
