import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AppConfig } from '../config/appConfig';
import { withoutUserData } from './crashEvent';

export function startCrashReports({ sentryDsn }: Pick<AppConfig, 'sentryDsn'>): void {
  if (!sentryDsn) return;
  init({
    dsn: sentryDsn,
    sendDefaultPii: false,
    // Events from the native SDKs bypass `beforeSend`, and native exception messages can contain user data.
    enableNative: false,
    enableNativeNagger: false,
    release: `lapel@${Constants.expoConfig?.version}`,
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    // Breadcrumbs contain URLs, accessibility labels and console output.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: withoutUserData,
  });
}

export function reportError(error: unknown): void {
  captureException(error);
}
