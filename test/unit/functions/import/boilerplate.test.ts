import { expect, test } from 'vitest';
import { readPage } from '../../../../functions/src/import/page/readPage';
import { AD, page, TODAY } from './pages';

const HEADING = '<h1>Skibssmed</h1>';

function readText(body: string): string {
  return readPage(page('Skibssmed', body), TODAY).text;
}

test.each([
  ['a block that holds only a link', '<div><a href="/historie">Værftets historie</a></div>'],
  ['a script link', '<a href="javascript:send()">Send til mail</a>'],
  ['a control label', '<p>Del dette job</p><p>Tilbage til oversigten</p>'],
  ['a closing apply label', '<p>Søg stillingen her</p>'],
  ['an unmarked cookie notice', '<p>Vi bruger cookies til statistik.</p>'],
  ['a copyright line', '<p>© 2027 Jobtorvet</p>'],
  ['a form label outside a form', '<label>Vedhæft dit CV</label>'],
  ['a carousel', '<div class="carousel"><p>Mød vores lærlinge</p></div>'],
  ['an icon ligature', '<i class="material-icons">location_on</i>'],
])('the text omits %s', (_name, boilerplate) => {
  expect(readText(HEADING + AD + boilerplate)).toBe(readText(HEADING + AD));
});

test('the text omits short lines above the title', () => {
  expect(readText(`<p>Øens største jobside</p>${HEADING}${AD}`)).toBe(readText(HEADING + AD));
});

test('the text keeps a paragraph above the title', () => {
  const paragraph =
    'Nordværft har bygget og repareret skibe siden 1931 og er i dag øens største private arbejdsplads med firs ansatte.';
  expect(readText(`<p>${paragraph}</p>${HEADING}${AD}`)).toContain(paragraph);
});

test.each([
  ['a linked e-mail address', '<div><a href="mailto:job@x.example">job@x.example</a></div>', 'job@x.example'],
  ['an accordion heading', '<h2><button>Vi tilbyder</button></h2><p>Egen firmabil</p>', 'Vi tilbyder'],
  ['an apply heading', '<h2>Søg stillingen</h2><p>Skriv til mester.</p>', 'Søg stillingen'],
])('the text keeps %s', (_name, markup, expected) => {
  expect(readText(HEADING + AD + markup)).toContain(expected);
});

test('escaped line breaks in the text are decoded', () => {
  expect(readText(`${AD}<p>Mødested\\n\\nHavnen 1</p>`)).toContain('Mødested\n\nHavnen 1');
});
