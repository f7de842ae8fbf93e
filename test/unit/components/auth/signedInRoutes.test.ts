import { readdirSync } from 'node:fs';
import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { SIGNED_IN_ROUTES } from '../../../../src/components/auth/signedInRoutes';

const GUARDED_OTHERWISE = ['(auth)/sign-in', 'consent', 'settings/privacy'];

test('every route has a guard', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/^[+_]/.test(file))
    .map((file) => (file.startsWith('(tabs)') ? '(tabs)' : file.replace('.tsx', '').replaceAll('\\', '/')));
  expect(uniq(routes).sort()).toEqual([...SIGNED_IN_ROUTES, ...GUARDED_OTHERWISE].sort());
});
