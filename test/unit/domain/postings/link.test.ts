import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findLink, linkSpellings } from '../../../../src/domain/postings/link';

test.each([
  ['Se lige det her: https://job.example/annonce/12. Noget for dig?', 'https://job.example/annonce/12'],
  ['Kok | Job.example (www.job.example/kok)', 'https://www.job.example/kok'],
  ['[Cook](https://job.example/cook)', 'https://job.example/cook'],
  ['(https://job.example/cook)', 'https://job.example/cook'],
  ['https://job.example/cook_(evenings)', 'https://job.example/cook_(evenings)'],
  ['HTTPS://Job.Example/Ad?Id=7&utm_source=mail&fbclid=x#apply', 'https://job.example/Ad?Id=7'],
  ['https://job.example/#/jobs/7', 'https://job.example/#/jobs/7'],
  ['https://name:secret@job.example/7', 'https://job.example/7'],
  ['job.example/pædagog', 'https://job.example/p%C3%A6dagog'],
  [
    'https://www.linkedin.com/jobs/search/?currentJobId=123&keywords=kok',
    'https://www.linkedin.com/jobs/view/123',
  ],
  ['dk.linkedin.com/jobs/view/kok-at-firma-123/?refId=a&trk=b', 'https://www.linkedin.com/jobs/view/123'],
  ['https://dk.indeed.com/jobs?q=kok&vjk=ab12', 'https://dk.indeed.com/viewjob?jk=ab12'],
])('the link in %j', (text, link) => {
  expect(findLink(text)).toBe(link);
});

test.each([
  '',
  'kok i Aarhus',
  'job@firma.example',
  'ftp://job.example/7',
  'javascript:alert(1)',
  'https://',
  `job.example/${'a'.repeat(2000)}`,
])('finds no link in text %#', (text) => {
  expect(findLink(text)).toBeNull();
});

test('a link stays the same page however it is copied, and cleaning it twice changes nothing', () => {
  const word = fc.stringMatching(/^[a-z][a-z0-9]{0,10}$/);
  const copying = fc.record({
    start: fc.constantFrom('', 'www.', 'http://', 'https://www.', 'Se her: https://', '<https://'),
    slash: fc.constantFrom('', '/'),
    tracking: fc.constantFrom('', '&utm_campaign=a', '&gclid=b&trk=c'),
    end: fc.constantFrom('', '.', '>', '#top', '\n', ', tak'),
  });
  fc.assert(
    fc.property(word, word, fc.nat(), copying, (site, path, id, { start, slash, tracking, end }) => {
      const link = findLink(`${start}${site}.example/${path}${slash}?id=${id}${tracking}${end}`)!;
      expect(findLink(link)).toBe(link);
      expect(linkSpellings(link)).toContain(`https://${site}.example/${path}?id=${id}`);
      expect(linkSpellings(link)).not.toContain(`https://${site}.example/${path}?id=${id + 1}`);
    }),
    { seed: 4 },
  );
});
