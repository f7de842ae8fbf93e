import { expect, test } from 'vitest';
import { expoConfig } from '../../app.config';

test('a build stops with the names of the settings that it lacks', () => {
  const settings = {
    APPLICATION_ID: 'com.example.lapel',
    FIREBASE_API_KEY: 'key',
    FIREBASE_APP_ID: 'app',
    MODEL_PROVIDER: ' ',
  };
  expect(() => expoConfig(settings, './assets')).toThrow(
    'Missing settings: FIREBASE_PROJECT_ID, MODEL_PROVIDER, SUPPORT_EMAIL.',
  );
});
