import { expect, it } from 'vitest';
import { findPeriod } from '../../../../src/domain/cvImport/text/periods';

it.each([
  ['aug. 2019 - nu', '2019-08', null],
  ['03/2021', '2021-03', '2021-03'],
  ['2018-20', '2018', '2020'],
  ['1998-02', '1998', '2002'],
  ['2018-03', '2018-03', '2018-03'],
  ['2003-08-15', '2003-08', '2003-08'],
  ['2009-12 – 2011-04', '2009-12', '2011-04'],
  ['Summer 2022', '2022', '2022'],
  ['efteråret 2020 til foråret 2021', '2020', '2021'],
  ['Jun – Aug 2019', '2019-06', '2019-08'],
  ['Nov - Feb 2020', '2019-11', '2020-02'],
  ['1. marts 2015 – 31. maj 2018', '2015-03', '2018-05'],
  ['01.02.2005-31.07.2015', '2005-02', '2015-07'],
  ['1/8 2015 – d.d.', '2015-08', null],
  ['08.2019-12.2021', '2019-08', '2021-12'],
  ['06/12 – 08/15', '2012-06', '2015-08'],
  ["Jan '21 to date", '2021-01', null],
  ['March 3, 2014 - Present', '2014-03', null],
  ['siden 2016', '2016', null],
  ['2021 –', '2021', null],
  ['Sep. 2023 Mar. 2024', '2023-09', '2024-03'],
  ['2024 - 2027 (forventet)', '2024', '2027'],
  ['jan. 2021 - nu · 3 år 2 mdr.', '2021-01', null],
  ['01.03.16 - 31.12.19', '2016-03', '2019-12'],
  ['01.01.20 -', '2020-01', null],
  ['okt-12 – jan-15', '2012-10', '2015-01'],
  ['09/2020 -> 12/2022', '2020-09', '2022-12'],
  ['marts 2015 til og med juli 2019', '2015-03', '2019-07'],
  ['den 1. maj 2019 - (fortsat ansat)', '2019-05', null],
  ['2005/2006', '2005', '2006'],
  ['08/01/2017 - 07/31/2019', '2017-08', '2019-07'],
  ['June 20XX – Present', null, null],
])('reads %j', (text, startDate, endDate) => {
  expect(findPeriod(text)).toMatchObject({ startDate, endDate, before: '', after: '' });
});

it.each([
  '8600 Silkeborg',
  'ISO 9001',
  'kl. 06.30 -',
  '20 19 20 21',
  'GPA 3.97/4.00',
  '2000+ kunder',
  'ida2019@example.com',
])('finds no date in %j', (text) => {
  expect(findPeriod(text)).toBeNull();
});

it('gives back the words around a period, without its brackets', () => {
  expect(findPeriod('Kok (2015-2019), Søkroen')).toMatchObject({ before: 'Kok', after: 'Søkroen' });
});

it.each([
  ['2020- Kok', null],
  ['2020 - Kok', '2020'],
  ['2020- maj 2021', '2021-05'],
])('reads %j with the end date %j', (text, endDate) => {
  expect(findPeriod(text)).toMatchObject({ startDate: '2020', endDate });
});
