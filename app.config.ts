import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import type { AppConfig } from './src/config/appConfig';

type Environment = Record<string, string | undefined>;

const COBALT = '#1746C8';
const STORAGE_LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' } as const;

function required<Name extends string>(environment: Environment, ...names: Name[]): Record<Name, string> {
  const missing = names.filter((name) => !environment[name]?.trim());
  if (missing.length > 0) throw new Error(`Missing settings: ${missing.join(', ')}. See docs/settings.md.`);
  return environment as Record<Name, string>;
}

/** Android gives AsyncStorage 6 MB unless told otherwise, which a year of applications outgrows. */
function withRoomForRecords(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(
      (item) => item.type !== 'property' || item.key !== STORAGE_LIMIT.key,
    );
    return { ...gradle, modResults: [...others, STORAGE_LIMIT] };
  });
}

export function expoConfig(environment: Environment, assets: string): ExpoConfig {
  const settings = required(
    environment,
    'APPLICATION_ID',
    'FIREBASE_API_KEY',
    'FIREBASE_PROJECT_ID',
    'FIREBASE_APP_ID',
    'MODEL_PROVIDER',
    'SUPPORT_EMAIL',
  );
  const lapel: AppConfig = {
    firebase: {
      apiKey: settings.FIREBASE_API_KEY,
      projectId: settings.FIREBASE_PROJECT_ID,
      appId: settings.FIREBASE_APP_ID,
    },
    functionsRegion: environment.FUNCTIONS_REGION || 'europe-west1',
    modelProvider: settings.MODEL_PROVIDER,
    supportEmail: settings.SUPPORT_EMAIL,
    google: {
      web: environment.GOOGLE_WEB_CLIENT_ID || undefined,
      ios: environment.GOOGLE_IOS_CLIENT_ID || undefined,
      android: environment.GOOGLE_ANDROID_CLIENT_ID || undefined,
    },
    sentryDsn: environment.SENTRY_DSN || undefined,
  };
  return withRoomForRecords({
    name: 'Lapel',
    slug: 'lapel',
    version: '1.0.0',
    // Google sign-in returns to the application id.
    scheme: ['lapel', settings.APPLICATION_ID],
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icon.png`,
    ios: { bundleIdentifier: settings.APPLICATION_ID, supportsTablet: true },
    android: {
      package: settings.APPLICATION_ID,
      // A restored backup would bring another phone's sign-in and unsent edits.
      allowBackup: false,
      // Expo's template and libraries declare these permissions, but the system pickers do not require them.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
      adaptiveIcon: { foregroundImage: `${assets}/adaptive-icon.png`, backgroundColor: COBALT },
    },
    web: { output: 'single', favicon: `${assets}/favicon.png`, themeColor: COBALT },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      'expo-web-browser',
      '@react-native-community/datetimepicker',
      ['expo-localization', { supportedLocales: ['en', 'da'] }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Lapel shows the photo that you pick on your CV.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        { image: `${assets}/splash-icon.png`, imageWidth: 160, backgroundColor: COBALT },
      ],
    ],
    locales: {
      da: { ios: { NSPhotoLibraryUsageDescription: 'Lapel viser det billede, du vælger, på dit CV.' } },
    },
    extra: { lapel },
  });
}

export default (): ExpoConfig => expoConfig(process.env, './assets');
