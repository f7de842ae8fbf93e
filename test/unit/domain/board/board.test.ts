import { expect, test } from 'vitest';
import { boardStats, deadlineOf, groupByStatus } from '../../../../src/domain/board/board';
import { searchJobs } from '../../../../src/domain/board/search';
import { applicationOf, withStatus } from '../../../../src/domain/board/status';

const TODAY = '2027-01-07';
const job = (fields = {}) => ({ title: 'Kok', company: 'Kroen', status: 'saved', createdAt: 1, ...fields });
const moved = (...changes) =>
  changes.reduce(
    (current, [status, day]) => ({ ...current, ...withStatus(current, status, Date.parse(`${day}T00:30`)) }),
    job(),
  );

test('groups follow the statuses, with the soonest open deadline first', () => {
  const jobs = [
    job({ id: 'closed', status: 'closed' }),
    job({ id: 'passed', deadline: '2027-01-06', createdAt: 2 }),
    job({ id: 'newest', createdAt: 3 }),
    job({ id: 'later', deadline: '2027-02-01' }),
    job({ id: 'today', deadline: TODAY }),
  ];
  expect(groupByStatus(jobs, TODAY).map((group) => group.jobs.map(({ id }) => id))).toEqual([
    ['today', 'later', 'newest', 'passed'],
    ['closed'],
  ]);
});

test('a deadline is near for its last week, until the job is applied for', () => {
  expect(deadlineOf(job({ deadline: '2027-01-14' }), TODAY)).toMatchObject({ daysLeft: 7, near: true });
  expect(deadlineOf(job({ deadline: '2027-01-15' }), TODAY).near).toBe(false);
  expect(deadlineOf(job({ deadline: TODAY, status: 'applied' }), TODAY)).toBeNull();
});

test('closing a job keeps its application, and moving it back does not', () => {
  expect(applicationOf(moved(['applied', '2027-01-04'], ['closed', TODAY])).at).toBe(
    Date.parse('2027-01-04T00:30'),
  );
  expect(applicationOf(moved(['applied', '2027-01-04'], ['applying', TODAY]))).toBeUndefined();
});

test('the week starts on Monday and the month on the first, in local time', () => {
  const jobs = ['2026-12-31', '2027-01-01', '2027-01-03', '2027-01-04'].map((day) => moved(['applied', day]));
  expect(boardStats([...jobs, job()], TODAY)).toEqual({ open: 1, week: 1, month: 3 });
});

test.each(['GRØNHØJ', 'groenhoej', 'gronhoj', 'cafe kok', 'a\u030Arhus', 'aarhus'])(
  'searching for "%s" finds the job',
  (query) => {
    const wanted = job({ company: 'Café Grønhøj', notes: 'Ligger i Århus' });
    expect(searchJobs([job(), wanted], query)).toEqual([wanted]);
  },
);
