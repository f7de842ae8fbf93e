import { describe, expect, it } from 'vitest';
import { anonymiser } from '../../../../src/domain/privacy/anonymise';

const METTE = {
  fullName: 'Mette Åby Hansen',
  email: 'mette@example.com',
  phone: '+45 20 30 40 50',
  location: 'Under Lindene 4, 8200 Aarhus N',
};

describe('anonymiser', () => {
  const anonymise = anonymiser(METTE, ['Hansen VVS', 'Mette Hansen Consulting']);

  it.each([
    ...['Mette Åby Hansen', 'METTE HANSEN', 'mette.hansen', 'Mette', 'Mettes', 'Åby', 'Åby'.normalize('NFD')],
    ...[
      '203 040 50',
      '2030-4050',
      'Under Lindene 4',
      '8200 Aarhus N',
      'Søndergade 12B, 2. th., 8600 Silkeborg',
    ],
    ...[
      'Solbakken 14, 8260 Viby J',
      'Lærkehaven 7, 2. th',
      'Østergade 12 B, 2100 København Ø',
      'LS6 2AB',
      '@kagebager',
    ],
    ...['14 Mill Lane', 'https://example.com/mette', 'linkedin.com/in/someone'],
  ])('hides %s', (detail) => {
    expect(anonymise(`Se ${detail}.`)).toBe('Se [removed].');
  });

  it('keeps an employer that shares a name, but not one that gives the whole name away', () => {
    expect(anonymise('Hansen VVS og Mette Hansen Consulting')).toBe('Hansen VVS og [removed] Consulting');
  });

  it('hides a bare town only where it is given as home', () => {
    const inOdense = anonymiser({ ...METTE, location: 'Odense' }, []);
    expect(inOdense('Jeg bor i Odense og var i Odense Kommune.')).toBe(
      'Jeg bor i [removed] og var i Odense Kommune.',
    );
  });

  it('keeps what only looks like a name or an address', () => {
    const text = 'Jan 2022: ran 12 High Street stores';
    expect(anonymiser({ ...METTE, fullName: 'Jan Holm' }, [])(`${text}, says Jan`)).toBe(
      `${text}, says [removed]`,
    );
  });

  it.each(['Asfalt på Ringvej 3', 'Office 365, 2019 Edition', 'Udgav @norvik/charts', 'EC2 8GB'])(
    'keeps %s',
    (text) => {
      expect(anonymise(text)).toBe(text);
    },
  );

  it('changes nothing for a profile without contact details', () => {
    const blank = anonymiser({ fullName: '', email: '', phone: '', location: '' }, []);
    const text = 'Byggede CI/CD i Node.js/ASP.NET for 12 kunder.';
    expect(blank(text)).toBe(text);
  });
});
