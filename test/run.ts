import which from 'which';
import { runChild } from '../dev/stack/children';
import { startEmulators } from '../dev/stack/emulators';
import { serveBuiltApp } from '../dev/stack/expo';
import { shutDown, StartupError, supervise } from '../dev/stack/lifecycle';
import { preflight } from '../dev/stack/preflight';
import { startStandIns } from '../dev/stack/standIns';

/** Suites run sequentially, and the commands of one suite run in parallel. */
const SUITE_COMMANDS = {
  unit: [['vitest', 'run', '--project', 'unit']],
  server: [['vitest', 'run', '--project', 'server']],
  // One process per platform: with a cold cache, Jest's workers would each transform the same modules.
  native: [
    ['jest', '--selectProjects', 'iOS', '--runInBand'],
    ['jest', '--selectProjects', 'Android', '--runInBand'],
  ],
  browser: [['playwright', 'test']],
};

async function runSuite(suiteName: string, runnerArguments: string[]) {
  await Promise.all(
    SUITE_COMMANDS[suiteName].map((command) =>
      runChild({ name: `The ${suiteName} suite`, command: [...command, ...runnerArguments], env: {} }),
    ),
  );
}

// `npm test` runs every suite. `npm test -- browser profile` runs one and passes the other arguments to its runner.
supervise(async () => {
  const [selectedSuite, ...runnerArguments] = process.argv.slice(2);
  const allSuites = Object.keys(SUITE_COMMANDS);
  if (selectedSuite && !allSuites.includes(selectedSuite))
    throw new StartupError(`Usage: npm test -- [${allSuites.join('|')}] [filter]`);
  if (!which.sync('pdftotext', { nothrow: true }))
    throw new StartupError('pdftotext was not found. The tests need Poppler.');
  const suiteNames = selectedSuite ? [selectedSuite] : allSuites;

  if (suiteNames.includes('server') || suiteNames.includes('browser')) {
    await preflight();
    await Promise.all([startStandIns(), startEmulators(), suiteNames.includes('browser') && serveBuiltApp()]);
  }
  for (const suiteName of suiteNames) await runSuite(suiteName, runnerArguments);
  await shutDown(0);
});
