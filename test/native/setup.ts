// The phone's own modules and the Firebase SDK's connections. Everything of Lapel's runs as it ships.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en' }]),
  useLocales: () => [{ languageCode: 'en' }],
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: false })),
  addNetworkStateListener: jest.fn(() => ({ remove: () => {} })),
}));
jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn(() => () => {}), signOut: jest.fn() }));
jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));
jest.mock('firebase/firestore', () => ({
  ...Object.fromEntries(
    ['collection', 'doc', 'query', 'where', 'Timestamp', 'enableNetwork', 'disableNetwork'].map((name) => [
      name,
      jest.fn(),
    ]),
  ),
  onSnapshot: jest.fn(() => () => {}),
  runTransaction: () => new Promise(() => {}),
}));
