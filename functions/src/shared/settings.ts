import * as logger from 'firebase-functions/logger';
import { Refusal } from '../../../src/types/refusal';

/** functions/.env.example explains each. */
export const SETTING_NAMES = [
  'FUNCTIONS_REGION',
  'MODEL_URL',
  'MODEL_KEY',
  'MODEL_NAME',
  'SMTP_URL',
  'MAIL_FROM',
  'SIGN_IN_PAGE_URL',
  'APP_URL',
  'APPLE_BUNDLE_ID',
  'APPLE_APP_ID',
  'PLAY_PACKAGE_NAME',
  'STORE_TEST_ACCOUNTS',
] as const;
export type SettingName = (typeof SETTING_NAMES)[number];

export function optionalSetting(name: SettingName): string | undefined {
  return process.env[name]?.trim() || undefined;
}

export function listSetting(name: SettingName): string[] {
  return (
    optionalSetting(name)
      ?.split(/[\s,]+/)
      .filter(Boolean) ?? []
  );
}

export function requireSettings<Name extends SettingName>(...names: Name[]): Record<Name, string> {
  const missing = names.filter((name) => !optionalSetting(name));
  if (missing.length > 0) {
    logger.error(`Missing settings: ${missing.join(', ')}. See functions/.env.example.`);
    throw new Refusal('not_configured');
  }
  return Object.fromEntries(names.map((name) => [name, optionalSetting(name)])) as Record<Name, string>;
}
