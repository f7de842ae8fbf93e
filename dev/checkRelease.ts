import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runChild } from './stack/children';
import { EXPO_ENV } from './stack/expo';
import { shutDown, StartupError, supervise } from './stack/lifecycle';

const SETTINGS = {
  APPLICATION_ID: 'com.example.lapel',
  FIREBASE_API_KEY: 'unused',
  FIREBASE_PROJECT_ID: 'demo-release-check',
  FIREBASE_APP_ID: 'unused',
  MODEL_PROVIDER: 'Example',
  SUPPORT_EMAIL: 'support@example.com',
};

const OUTPUT = 'dist/release-check';
const BUNDLES = {
  ios: `${OUTPUT}/_expo/static/js/ios`,
  android: `${OUTPUT}/_expo/static/js/android`,
  web: `${OUTPUT}/_expo/static/js/web`,
  functions: 'functions/lib',
};

const NOT_SHIPPED = /^[./]*(dev|test)\//;
const SERVER_ONLY = /node_modules\/(firebase-admin|openai|unpdf|mammoth|cheerio|nodemailer)\//;

/** A bundle's source maps name every file in it. */
function check(name: string, folder: string): void {
  const files = readdirSync(folder).map((file) => join(folder, file));
  const maps = files.filter((file) => file.endsWith('.map'));
  const sources = maps.flatMap(
    (map) => (JSON.parse(readFileSync(map, 'utf8')) as { sources: string[] }).sources,
  );
  if (!sources.some((source) => /^[./]*src\/types\//.test(source))) {
    throw new StartupError(
      `The ${name} source maps name none of the project's files, so they cannot be checked.`,
    );
  }
  const strays = sources.filter(
    (source) => NOT_SHIPPED.test(source) || (name !== 'functions' && SERVER_ONLY.test(source)),
  );
  if (strays.length > 0) throw new StartupError(`The ${name} bundle holds ${strays.join(', ')}.`);
  const sizes = files.filter((file) => !maps.includes(file)).map((file) => statSync(file).size / 1e6);
  const total = sizes.reduce((sum, size) => sum + size);
  console.log(
    `${name}: ${total.toFixed(1)} MB (largest file ${Math.max(...sizes).toFixed(1)} MB), nothing from dev/ or test/`,
  );
}

supervise(async () => {
  await runChild({
    name: 'The production export',
    command: ['expo', 'export', '--source-maps', '--no-bytecode', '--output-dir', OUTPUT],
    env: { ...EXPO_ENV, ...SETTINGS },
  });
  await runChild({ name: 'The functions build', command: ['npm', 'run', '-s', 'build:functions'], env: {} });
  for (const [name, folder] of Object.entries(BUNDLES)) check(name, folder);
  await shutDown(0);
});
