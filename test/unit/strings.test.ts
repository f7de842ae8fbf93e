import { flattenObject, mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import * as da from '../../src/i18n/da';
import * as en from '../../src/i18n/en';

const placeholders = (strings) =>
  mapValues(flattenObject({ ...strings }), (text) => [...new Set(text.match(/{{.*?}}/g))].sort());

test('every string exists in both languages, with the same placeholders', () => {
  expect(placeholders(da)).toEqual(placeholders(en));
});
