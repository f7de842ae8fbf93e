import { captureException, init } from '@sentry/react-native';
import type { AppConfig } from '../config/appConfig';
import { withoutUserData } from './crashEvent';

export function startCrashReports({ sentryDsn }: Pick<AppConfig, 'sentryDsn'>): void {
  if (!sentryDsn) return;
  init({
    dsn: sentryDsn,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses, labels and log lines. A native crash is sent without passing `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: withoutUserData,
  });
}

export function reportError(error: unknown): void {
  captureException(error);
}
