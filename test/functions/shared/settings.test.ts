import { readFileSync } from 'node:fs';
import * as logger from 'firebase-functions/logger';
import { expect, test, vi } from 'vitest';
import { requireSettings, SETTING_NAMES } from '../../../functions/src/shared/settings';

vi.mock('firebase-functions/logger');

test('missing settings are refused, and the log names just those', () => {
  vi.stubEnv('MODEL_URL', ' ').stubEnv('MODEL_KEY', 'a key\n').stubEnv('MODEL_NAME', undefined);
  expect(() => requireSettings('MODEL_URL', 'MODEL_KEY', 'MODEL_NAME')).toThrow('not_configured');
  expect(logger.error).toHaveBeenCalledWith(
    expect.stringContaining('Missing settings: MODEL_URL, MODEL_NAME.'),
  );
  expect(requireSettings('MODEL_KEY')).toEqual({ MODEL_KEY: 'a key' });
});

test('the example file lists every setting and no other', () => {
  const listed = readFileSync('functions/.env.example', 'utf8').match(/^\w+(?==)|(?<=secrets:set )\w+/gm);
  expect(listed?.sort()).toEqual([...SETTING_NAMES].sort());
});
