import { expect, test } from 'vitest';
import { editedJobForm, editedJobValues, pastedJobForm } from '../../../../src/domain/postings/jobForm';
import { adFields, newJob } from '../../../../src/domain/postings/newJob';

const VALUES = { title: 'Kok', company: 'Kroen', text: 'a'.repeat(200), sourceUrl: '' };

test.each([
  [{ text: 'a'.repeat(199) }, 'tooShort:200'],
  [{ text: `a${' '.repeat(300)}b` }, 'tooShort:200'],
  [{ text: 'a'.repeat(30_000) }, undefined],
  [{ text: 'a'.repeat(30_001) }, 'tooLong:30000'],
  [{ company: ' \u200b' }, 'required'],
  [{ sourceUrl: 'på nettet' }, 'url'],
])('a pasted job is checked against its limits (%#)', (change, error) => {
  expect(pastedJobForm.safeParse({ ...VALUES, ...change }).error?.issues[0]?.message).toBe(error);
});

test.each(['da', 'en'] as const)('saving the %s form unchanged changes nothing', (language) => {
  const job = newJob(
    {
      ...VALUES,
      sourceUrl: 'https://job.example/7',
      deadline: '2027-05-01',
      contactPerson: 'Bo Lund',
      requirements: ['+ 3 års erfaring', 'Svendebrev'],
    },
    { id: 'job', userId: 'user', now: 1 },
  );
  expect(job).toMatchObject(adFields(editedJobForm.parse(editedJobValues(job, language))));
});
