import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesContext } from './context/ServicesContext';
import './i18n';
import { startCrashReports } from './services/crashReports';
import type { Services } from './services/services';

export function start(services: Services): void {
  startCrashReports(services.config);
  const routes = require.context('../app', true, /\.tsx$/);
  registerRootComponent(function Lapel(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
