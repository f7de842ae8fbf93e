import { describe, expect, it } from 'vitest';
import { readPastedText } from '../../../../src/domain/cvImport/formats/pastedText';
import type { ProfileDraft } from '../../../../src/types/profile';

function readDraft(...sections: string[]): ProfileDraft {
  return readPastedText(['Ida Krogh', ...sections].join('\n\n')).draft;
}

function readItemLabels(...sections: string[]): string[] {
  return readDraft(...sections).items.map(({ kind, label }) => `${kind} ${label}`);
}

describe('headings', () => {
  it.each(['Erhvervserfaring (nyeste først)', '== Job og praktik ==', 'Her har jeg arbejdet'])(
    'finds the jobs under %j',
    (heading) => {
      const draft = readDraft('Kompetencer\nBagning', `${heading}\nKok, Søkroen, 2019 - 2021`);
      expect(draft.experience).toMatchObject([{ role: 'Kok' }]);
    },
  );

  it('reads "IT-erfaring" as skills', () => {
    expect(readItemLabels('IT-erfaring\nWord, Excel')).toEqual(['skill Word', 'skill Excel']);
  });

  it('reads both subjects of "Sprog og IT"', () => {
    expect(readItemLabels('Sprog og IT\nTysk, flydende\nExcel')).toEqual(['language Tysk', 'skill Excel']);
  });

  it('keeps a skill that is spelled like a heading', () => {
    const labels = readItemLabels('Profile\nCook', 'Skills\nTraining\nBaking', 'Interests\nChess');
    expect(labels).toEqual(['skill Training', 'skill Baking', 'interest Chess']);
  });

  it('does not take an employer in capitals for a heading', () => {
    const draft = readDraft('PROFIL\nGlad', 'ERFARING\n2019 - 2021\nSØKROEN\nKok', 'FRITID\nSkak');
    expect(draft.experience).toMatchObject([{ role: 'Kok', employer: 'SØKROEN' }]);
  });
});

describe('items', () => {
  it('labels a driving licence with its heading', () => {
    expect(readDraft('KØREKORT\nB og C').items).toMatchObject([{ label: 'Kørekort', detail: 'B og C' }]);
  });

  it('splits two languages whose level also has a conjunction', () => {
    expect(readItemLabels('Sprog\nDansk og tysk i skrift og tale')).toEqual([
      'language Dansk',
      'language tysk',
    ]);
  });

  it('splits a list at its slashes', () => {
    expect(readItemLabels('Værktøjer\nSAP / CI/CD / Git')).toEqual(['skill SAP', 'skill CI/CD', 'skill Git']);
  });

  it("reads a sentence under a skill as that skill's detail", () => {
    expect(readDraft('Kompetencer\nSamarbejde\nJeg deler gerne min viden.').items).toMatchObject([
      { label: 'Samarbejde', detail: 'Jeg deler gerne min viden.' },
    ]);
  });
});

describe('a contact form', () => {
  it('joins the first name and the surname', () => {
    const { draft } = readPastedText('Fornavn\tIda Marie\nEfternavn\tKrogh');
    expect(draft.profile.fullName).toBe('Ida Marie Krogh');
  });

  it('joins the street and the postcode', () => {
    const { profile } = readDraft('Strandvejen 3\nPostnr. og by: 8600 Silkeborg');
    expect(profile.location).toBe('Strandvejen 3, 8600 Silkeborg');
  });
});
