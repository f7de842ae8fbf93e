import { describe, expect, it } from 'vitest';
import { redact, redactCpr } from '../../../../src/domain/privacy/redact';

describe('redact', () => {
  it.each([
    ...[
      '010290-1234',
      '0102901234',
      '010290 1234',
      '010290 - 1234',
      '010290–1234',
      '01.02.90-1234',
      '610290-1234',
    ],
    ...[
      'mette@example.com',
      'søren.b+job@blåbær.example.dk',
      'mette (at) example.com',
      'mette (a) example.dk',
      'mette at example dot com',
    ],
    ...[
      '+45 20 30 40 50',
      '+4520304050',
      '(+45) 2030 4050',
      '0045 20304050',
      '20 30 40 50',
      '20304050',
      '2030 4050',
    ],
    ...['+44 (0)20 7946 0000', '07700 900123', '020 7946 0000', '(555) 010-4477', '555-010-4477'],
  ])('takes out %s', (detail) => {
    expect(redact(`Find mig på ${detail}, tak.`)).toBe('Find mig på [removed], tak.');
  });

  it('takes out an oddly grouped number after its label', () => {
    expect(redact('Tlf. 20 304 050')).toBe('Tlf. [removed]');
    expect(redact('Ring på 203 040 50')).toBe('Ring på [removed]');
    expect(redact('CPR-nr.: 01 02 1990 1234')).toBe('CPR-nr.: [removed]');
  });

  it.each([
    ...[
      '2018-2020',
      '2018 - 2020',
      '2018 2020',
      '08.2019-12.2021',
      '03/2021 - 05/2022',
      '2019-08-15',
      '15.08.2019',
    ],
    ...[
      '01.2019-2021',
      '10/2012-2014',
      '12.000.000 kr.',
      '12 000 000',
      '25000000 kr',
      'DKK 25000000',
      '1,200,000',
    ],
    ...[
      '2011-09–2015-01',
      '2009-08-2011-06',
      '2011-09-15 - 2015-01-31',
      '2011/09-2015/01',
      '2011.09 - 2015.01',
    ],
    ...[
      'Omsætning på 12000000',
      '25000000,-',
      'SEK 25000000',
      '+1.200.000.000 visninger',
      '+120 (2019-2022)',
    ],
    ...['ISO 9001 2015', '+15 % salg', 'Node.js 20.11', 'Ole Mobile 2018-2020', 'p95 @ 310 ms'],
  ])('leaves %s', (text) => {
    expect(redact(text)).toBe(text);
  });

  it('can take out the CPR number alone, leaving no mark', () => {
    expect(redactCpr('010290-1234 mette@example.com 20304050', '')).toBe(' mette@example.com 20304050');
  });
});
