import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currentImportDay, type ImportDay } from '../../../../functions/src/import/importDay';

const NOON = Date.parse('2027-01-07T12:00Z');

test.each([
  [60, '2027-01-07T23:00Z'],
  [-480, '2027-01-08T08:00Z'],
  [345, '2027-01-07T18:15Z'],
])('at %i minutes from UTC, the day turns at %s', (offset, midnight) => {
  const first = currentImportDay(undefined, offset, NOON);
  expect(currentImportDay(first, offset, Date.parse(midnight) - 1).day).toBe('2027-01-07');
  expect(currentImportDay({ ...first, fetches: 9 }, offset, Date.parse(midnight))).toMatchObject({
    day: '2027-01-08',
    fetches: 0,
  });
});

test('whatever time zones are claimed, twenty hours hold one midnight at most', () => {
  const offsets = fc.array(fc.integer({ min: -12, max: 14 }), { minLength: 20, maxLength: 20 });
  fc.assert(
    fc.property(offsets, fc.nat(23), (claimed, start) => {
      let last: ImportDay | undefined;
      const days = claimed.map((offset, hour) => {
        last = currentImportDay(last, offset * 60, NOON + (start + hour) * millisecondsInHour);
        return last.day;
      });
      expect(new Set(days).size).toBeLessThanOrEqual(2);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
