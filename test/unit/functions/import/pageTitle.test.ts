import { expect, test } from 'vitest';
import { readPage } from '../../../../functions/src/import/page/readPage';
import { AD, page, TODAY } from './pages';

test.each([
  ["the employer's name", 'Skibssmed hos Nordværft', '<h1>Skibssmed hos Nordværft</h1>'],
  ['a field label', '', '<h1>Jobannonce: Skibssmed</h1>'],
  ['a section heading', '', '<h2>Fakta i korte træk</h2><p>Stilling: Skibssmed</p>'],
])('the title omits %s', (_name, tabTitle, markup) => {
  expect(readPage(page(tabTitle, markup + AD), TODAY).title).toBe('Skibssmed');
});
