import { expect, test, vi } from 'vitest';
import { signInPage } from '../../../../functions/src/auth/signInPage';

test.for([
  ['lapel://', 'lapel://'],
  ['https://app.example.com', 'https://app.example.com/'],
])('with APP_URL %s the button opens %s', ([setting, root]) => {
  vi.stubEnv('APP_URL', setting);
  expect(signInPage('da')).toContain(`<a data-app="${root}">Åbn Lapel</a>`);
});

test('nothing from the link’s query gets into the page', () => {
  vi.stubEnv('APP_URL', 'lapel://');
  for (const language of [undefined, ['da', 'en'], '"><b>'])
    expect(signInPage(language)).toBe(signInPage('en'));
});
