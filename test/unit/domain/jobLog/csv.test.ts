import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { applicationsIn, presetRange } from '../../../../src/domain/jobLog/applications';
import { jobLogCsv } from '../../../../src/domain/jobLog/csv';

const applied = (time, fields = {}) => ({
  title: 'Kok',
  company: 'Kroen',
  status: 'applied',
  timeline: [{ status: 'applied', at: Date.parse(time) }],
  ...fields,
});

test('last month runs from its first minute to its last', () => {
  const jobs = ['2027-01-01T00:00', '2026-12-31T23:59', '2026-12-01T00:00', '2026-11-30T23:59'].map((time) =>
    applied(time),
  );
  expect(applicationsIn(jobs, presetRange('lastMonth', '2027-01-07')).map(({ day }) => day)).toEqual([
    '2026-12-01',
    '2026-12-31',
  ]);
});

test('the file has a byte order mark, semicolons and Danish dates', () => {
  const csv = jobLogCsv(
    [applied('2027-01-05T10:00', { company: 'Sø; "Å" A/S', deadline: '2027-02-01', notes: 'Ring\nfredag' })],
    (field) => field,
  );
  expect(csv).toBe(
    '\uFEFF"appliedOn";"title";"company";"contactPerson";"deadline";"link";"notes"\r\n' +
      '"05-01-2027";"Kok";"Sø; ""Å"" A/S";"";"01-02-2027";"";"Ring\nfredag"',
  );
});

test.each([
  '=1+1',
  ' =1+1\nmere',
  '+45 00 11 22 33',
  '@hjem',
  '- ring',
  '007',
  '1-2',
  '3. maj',
  '1e5',
  'SAND',
])('"%s" stays text', (notes) => {
  const [row] = Papa.parse(
    jobLogCsv([applied('2027-01-05T10:00', { notes })], (field) => field),
    { header: true },
  ).data;
  expect(row.notes).toBe(`'${notes}`);
});
