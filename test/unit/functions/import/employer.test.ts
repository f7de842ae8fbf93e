import { expect, test } from 'vitest';
import { readPage } from '../../../../functions/src/import/page/readPage';
import { AD, page, TODAY } from './pages';

const HEADING = '<h1>Skibssmed</h1>';
const MENTION = '<p>Mødestedet er Nordværfts port.</p>';

function readCompany(...args: Parameters<typeof page>): string {
  return readPage(page(...args), TODAY).company;
}

test.each([
  ['a marked name that contains a trade', '<b class="company-name">Smed Holm</b>', 'Smed Holm'],
  ['a marked name inside a button', '<button><b data-qa="employer-name">Sydværft</b></button>', 'Sydværft'],
  ['a link to its other jobs', '<nav>Flere job hos Sydværft</nav>', 'Sydværft'],
  ['embedded app state', `<script>load({"companyName":"Nordværft"})</script>${MENTION}`, 'Nordværft'],
  ['a link to its profile', '<a href="/virksomhed/17">Sydværft</a>', 'Sydværft'],
  [
    'a name that starts with the location',
    '<p class="location">Lunden</p><p>Lunden Kommune søger en smed.</p>',
    'Lunden Kommune',
  ],
])('the company is read from %s', (_name, markup, expected) => {
  expect(readCompany('Skibssmed', HEADING + markup + AD)).toBe(expected);
});

test('the marked name nearest to the title is the company', () => {
  const header = '<header><b class="company">Øposten</b><i></i><i></i></header>';
  expect(readCompany('Skibssmed', `${header}${HEADING}<b class="company">Nordværft</b>${AD}`)).toBe(
    'Nordværft',
  );
});

test('the tenant of an unknown recruiting system is the company', () => {
  const body = `<meta property="og:site_name" content="Velora">${HEADING}${AD}`;
  const url = 'https://kestrel.velora.example/7';
  expect(readCompany('Skibssmed | Kestrel Marine', body, { url })).toBe('Kestrel Marine');
});

test("the full name in the tab's title replaces the ad's short form", () => {
  const body = `${HEADING}${AD}<p>Kestrel søger en smed. Hos Kestrel er der travlt.</p>`;
  expect(readCompany('Skibssmed | Kestrel Marine Group | Jobtorvet', body)).toBe('Kestrel Marine Group');
});

test("a board's name inside a longer word does not make it the company", () => {
  const body = `<meta property="og:site_name" content="Havn"><nav>Opret annonce</nav>${AD}`;
  expect(readCompany('Skibssmed | Havn', body)).toBe('');
});
