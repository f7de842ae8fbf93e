import type { SettingName } from '../../functions/src/shared/settings';
import { HOST, localUrl, PORTS, PROJECT_ID } from '../addresses';

const REGION = 'europe-west1';

/** The functions' environment on the emulator. A real model's address, key and name win over these. */
export const DEV_SETTINGS = {
  FUNCTIONS_REGION: REGION,
  MODEL_URL: localUrl('model'),
  MODEL_KEY: 'stand-in',
  MODEL_NAME: 'stand-in',
  SMTP_URL: `smtp://${HOST}:${PORTS.smtp}`,
  MAIL_FROM: 'Lapel <sign-in@lapel.test>',
  SIGN_IN_PAGE_URL: `${localUrl('functions')}/${PROJECT_ID}/${REGION}/signInPage`,
  APP_URL: `${localUrl('app')}/`,
  APPLE_BUNDLE_ID: 'test.lapel.app',
  APPLE_APP_ID: '1000000001',
  PLAY_PACKAGE_NAME: 'test.lapel.app',
  STORE_TEST_ACCOUNTS: 'review@lapel.test',
} satisfies Record<SettingName, string>;
