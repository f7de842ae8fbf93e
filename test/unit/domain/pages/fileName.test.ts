import { describe, expect, it } from 'vitest';
import { documentFileName } from '../../../../src/domain/pages/fileName';

const cvName = (company: string, title: string) =>
  documentFileName({ type: 'cv', language: 'da' }, { company, title });

describe('documentFileName', () => {
  it.each([
    ['cv', 'da', 'CV – Søby Trælast – Rådgiver.pdf'],
    ['cv', 'en', 'CV – Søby Trælast – Rådgiver.pdf'],
    ['letter', 'da', 'Ansøgning – Søby Trælast – Rådgiver.pdf'],
    ['letter', 'en', 'Cover letter – Søby Trælast – Rådgiver.pdf'],
  ] as const)('names a %s in %s', (type, language, name) => {
    expect(documentFileName({ type, language }, { company: 'Søby Trælast', title: 'Rådgiver' })).toBe(name);
  });

  it('strips only what a file system forbids', () => {
    expect(cvName('A/S \\ "Nord": <1*2?> |', "C# & R&D (50%) [m+k] it's 🚀")).toBe(
      "CV – AS Nord 12 – C# & R&D (50%) [m+k] it's 🚀.pdf",
    );
  });

  it('composes decomposed letters', () => {
    expect(cvName('A\u030Akande', 'Cafe\u0301')).toBe('CV – \u00C5kande – Caf\u00E9.pdf');
  });

  it('is one line that reads left to right and can go in an address', () => {
    expect(cvName('Nord\r\n\tVest\0', 'Kok\u202Eexe\uD83D')).toBe('CV – Nord Vest – Kok exe.pdf');
  });

  it('leaves out a part that is empty', () => {
    expect(cvName('???', 'Kok')).toBe('CV – Kok.pdf');
    expect(cvName('', ' ')).toBe('CV.pdf');
  });

  it.each(['x', 'ø', 'ệ', '🚀'])('fits long names of %s in 255 bytes, decomposed too', (letter) => {
    const name = cvName(letter.repeat(200), letter.repeat(200));
    expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
    expect(name).toMatch(new RegExp(`^CV – ${letter}{20,} – ${letter}{20,}\\.pdf$`, 'u'));
  });

  it('shortens a long title and keeps the company whole', () => {
    expect(cvName('Grønhøj Mejeri', 'Planlægger '.repeat(30))).toMatch(
      /^CV – Grønhøj Mejeri – Planlægger.*\S\.pdf$/,
    );
  });
});
