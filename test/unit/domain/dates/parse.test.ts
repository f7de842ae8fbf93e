import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayKey, formatDay, formatPartialDate, formatPeriod } from '../../../../src/domain/dates/format';
import { parseDay, parsePartialDate } from '../../../../src/domain/dates/parse';

test.each([
  ['2019', '2019'],
  ['aug. 2019', '2019-08'],
  ['AUGUST 2019', '2019-08'],
  ['maj2020', '2020-05'],
  ['03/2021', '2021-03'],
  ['3.2021', '2021-03'],
  ['2021-03', '2021-03'],
  ['2019-08-15', '2019-08-15'],
  ['1/2/2020', '2020-02-01'],
  ['13/2021', null],
  ['0/2021', null],
  ['31.02.2021', null],
  ['aug', null],
  ['2018-2020', null],
  ['engang i 2019', null],
  ['', null],
])('a profile date typed as "%s" is %s', (typed, date) => {
  expect(parsePartialDate(typed)).toBe(date);
});

test.each([
  ['d. 15. marts 2027', '2027-03-15'],
  ['March 3rd, 2027', '2027-03-03'],
  ['15/3-27', '2027-03-15'],
  ['1. feb', '2027-02-01'],
  ['20/12', '2026-12-20'],
  ['marts 2027', null],
  ['30/2', null],
])('a day typed as "%s" on 7 January 2027 is %s', (typed, day) => {
  expect(parseDay(typed, '2027-01-07')).toBe(day);
});

test('every date that the app shows reads back the same', () => {
  const days = fc.date({ min: new Date(1950, 0), max: new Date(2060, 0), noInvalidDate: true }).map(dayKey);
  fc.assert(
    fc.property(
      days,
      fc.constantFrom('da', 'en'),
      fc.constantFrom('long', 'short'),
      (day, language, length) => {
        expect(parseDay(formatDay(day, language, length), '2027-01-07')).toBe(day);
        expect(parsePartialDate(formatDay(day, language, length))).toBe(day);
        expect(parsePartialDate(formatPartialDate(day, language).toUpperCase())).toBe(day.slice(0, 7));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('a period keeps its precision, in its own language', () => {
  expect(formatPeriod({ startDate: '2019-08' }, 'da')).toBe('aug. 2019 - nu');
  expect(formatPeriod({ startDate: '2015', endDate: '2018-05-31' }, 'en')).toBe('2015 - May 2018');
  expect(formatPeriod({ startDate: '2015', endDate: '2015' }, 'en')).toBe('2015');
});
