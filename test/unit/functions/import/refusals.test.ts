import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { exceedsMarkupLimits } from '../../../../functions/src/import/page/markupLimits';
import { readPage } from '../../../../functions/src/import/page/readPage';
import { AD, page, TODAY } from './pages';

const RESULT_LINKS = range(10)
  .map((id) => `<li><a href="/annonce/${id}">Smed ${id}</a></li>`)
  .join('');
const AD_BELOW_RESULTS = `<ul>${RESULT_LINKS}</ul><article><h1>Skibssmed</h1>${AD}</article>`;

test('a search page that previews its first result is a job list', () => {
  expect(() => readPage(page('10 ledige job på Ærø', AD_BELOW_RESULTS), TODAY)).toThrow('job_list');
});

test("an ad below a list is read when the tab's title names it", () => {
  expect(readPage(page('Skibssmed | Jobsøgning', AD_BELOW_RESULTS), TODAY).title).toBe('Skibssmed');
});

test('the FAQ on a careers page is not an ad', () => {
  const answer =
    'Vi leder efter folk til hver stilling. Opgaver og løn følger din erfaring, og du kan ansøge året rundt. ';
  const body = `<h3>Kan jeg blive lærling?</h3><p>${answer.repeat(5)}</p>`;
  expect(() => readPage(page('Karriere | Nordværft', body), TODAY)).toThrow('not_an_ad');
});

test.each([
  ['<div>', true],
  ['<div></span>', true],
  ['<div></div>', false],
  ['<br>', false],
])('20,000 times %s exceeds the markup limits: %s', (markup, expected) => {
  expect(exceedsMarkupLimits(Buffer.from(markup.repeat(20_000)))).toBe(expected);
});

test.each(['24 results for welder', '1.200+ søgeresultater | Jobtorvet'])(
  'a page titled %j is a job list even without result links',
  (pageTitle) => {
    expect(() => readPage(page(pageTitle, `<h1>Skibssmed</h1>${AD}`), TODAY)).toThrow('job_list');
  },
);
