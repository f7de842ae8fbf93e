import { localUrl } from '../addresses';
import { seedTestLogins } from '../logins/seed';
import { startEmulators } from './emulators';
import { startMetro } from './expo';
import { onShutdown, StartupError, supervise } from './lifecycle';
import { preflight } from './preflight';
import { startStandIns } from './standIns';

function readModelSettings({ MODEL_URL, MODEL_KEY, MODEL_NAME }: NodeJS.ProcessEnv): Record<string, string> {
  if (!MODEL_URL) return {};
  if (!URL.canParse(MODEL_URL) || !MODEL_KEY || !MODEL_NAME) {
    throw new StartupError('A real model needs MODEL_URL (an absolute URL), MODEL_KEY and MODEL_NAME.');
  }
  return { MODEL_URL, MODEL_KEY, MODEL_NAME };
}

supervise(async () => {
  const settings = readModelSettings(process.env);
  await preflight();
  console.log('Starting Lapel. The first start takes a minute or two.');
  await Promise.all([
    startStandIns(),
    startEmulators({ dataFolder: '.dev-data', watch: true, settings }).then(seedTestLogins),
    startMetro(),
  ]);
  onShutdown(() => console.log('\nSaving your data and stopping.'));
  console.log(`Lapel is running at ${localUrl('app')} (Ctrl-C stops it).`);
});
