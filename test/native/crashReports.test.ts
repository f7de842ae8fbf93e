import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { reportError, startCrashReports } from '../../src/services/crashReports';

const mockEnvelopes: unknown[] = [];

// The real SDK, with a transport that keeps what would be sent.
jest.mock('@sentry/react-native', () => {
  // Loading the SDK starts an interval, which would keep Jest waiting.
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  const transport = () => ({
    send: async (envelope) => mockEnvelopes.push(envelope) && {},
    flush: async () => true,
  });
  return { ...sdk, init: jest.fn((options) => sdk.init({ ...options, transport })) };
});

const PRIVATE = [
  'Bækgaard',
  'Ravnsø',
  'Sygeplejerske',
  'signe@example.com',
  '48151623',
  'secret-token',
  'Node.js',
];

beforeAll(() => {
  // As in a release: a development build asks Metro to name the frames.
  global.__DEV__ = false;
});
afterAll(() => Sentry.close());

test('without a DSN nothing is started', () => {
  startCrashReports({});
  reportError(new Error('Unreported'));
  expect(Sentry.getClient()).toBeUndefined();
});

test('no event holds profile text, job text, an address or a sign-in code', async () => {
  startCrashReports({ sentryDsn: 'https://key@sentry.invalid/1' });
  const text = PRIVATE.join(' ');
  Sentry.setUser({ email: 'signe@example.com' });
  Sentry.setExtra('profile', text);
  Sentry.setContext('job', { text });
  Sentry.addBreadcrumb({ message: text });

  reportError(
    new TypeError(`${text}\n    at Ravnsø Sygehus (Sygeplejerske:2019:8)\n at Node.js\nsigne@example.com`, {
      cause: new Error(text),
    }),
  );
  reportError(text);
  reportError({ name: 'Sygeplejerske', message: text, Bækgaard: text });
  Sentry.captureMessage(text);
  Sentry.captureEvent({
    transaction: text,
    request: { url: 'lapel://sign-in?token=secret-token' },
    contexts: { device: { name: 'Bækgaard', model: 'iPhone17,1' } },
  });
  await Sentry.flush();

  const sent = JSON.stringify(mockEnvelopes);
  expect(mockEnvelopes).toHaveLength(5);
  expect(PRIVATE.filter((word) => sent.includes(word))).toEqual([]);
  for (const useful of ['TypeError', 'lineno', 'lapel@', `"name":"${Platform.OS}"`])
    expect(sent).toContain(useful);
});

test('the native SDKs are disabled, because their events bypass beforeSend', () => {
  startCrashReports({ sentryDsn: 'https://key@sentry.invalid/1' });

  expect(Sentry.init).toHaveBeenLastCalledWith(expect.objectContaining({ enableNative: false }));
});
