import which from 'which';
import { runChild } from '../dev/stack/children';
import { startEmulators } from '../dev/stack/emulators';
import { serveBuiltApp } from '../dev/stack/expo';
import { shutDown, StartupError, supervise } from '../dev/stack/lifecycle';
import { preflight } from '../dev/stack/preflight';
import { startStandIns } from '../dev/stack/standIns';

const SUITES = {
  unit: ['vitest', 'run', '--project', 'unit'],
  server: ['vitest', 'run', '--project', 'server'],
  native: ['jest'],
  browser: ['playwright', 'test'],
};

// `npm test` runs every suite; `npm test -- browser profile` runs one, and hands the rest to its runner.
supervise(async () => {
  const [only, ...filters] = process.argv.slice(2);
  if (only && !SUITES[only])
    throw new StartupError(`Usage: npm test -- [${Object.keys(SUITES).join('|')}] [filter]`);
  if (!which.sync('pdftotext', { nothrow: true }))
    throw new StartupError('pdftotext was not found. The tests need Poppler.');
  const suites = only ? [only] : Object.keys(SUITES);

  if (suites.includes('server') || suites.includes('browser')) {
    await preflight();
    await Promise.all([startStandIns(), startEmulators(), suites.includes('browser') && serveBuiltApp()]);
  }
  for (const suite of suites) {
    await runChild({ name: `The ${suite} suite`, command: [...SUITES[suite], ...filters], env: {} });
  }
  await shutDown(0);
});
