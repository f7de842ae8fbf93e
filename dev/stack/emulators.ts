import { existsSync, rmSync } from 'node:fs';
import { context } from 'esbuild';
import { bundleOptions } from '../../functions/bundle';
import { EMULATOR_ENV, PROJECT_ID } from '../addresses';
import { DEV_SETTINGS } from '../functions/settings';
import { startChild } from './children';
import { onShutdown } from './lifecycle';

/** The optimising JIT compiler and parallel GC cost more CPU time than they save under a local workload. */
const JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

interface Options {
  /** Where the data is kept between runs. Without it, the emulators start empty and keep nothing. */
  dataFolder?: string;
  /** Rebuilds the functions when their source changes. */
  watch?: boolean;
  settings?: Record<string, string>;
}

export async function startEmulators({ dataFolder, watch, settings }: Options = {}): Promise<void> {
  rmSync('dev/functions/lib', { recursive: true, force: true });
  const bundler = await context(bundleOptions('dev/functions/index.ts', 'dev/functions'));
  onShutdown(() => bundler.dispose());
  await bundler.rebuild();
  if (watch) await bundler.watch();

  const options = [
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    'test/firebase.json',
  ];
  if (dataFolder) options.push('--export-on-exit', dataFolder);
  if (dataFolder && existsSync(dataFolder)) options.push('--import', dataFolder);
  await startChild(
    {
      name: 'Firebase',
      command: ['firebase', 'emulators:start', ...options],
      // With CI set, the CLI fetches no news or updates.
      env: {
        ...EMULATOR_ENV,
        ...DEV_SETTINGS,
        ...settings,
        JAVA_TOOL_OPTIONS,
        CI: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
    {
      ready: /All emulators ready/,
      shown: /^Error:|Failed to load function|"severity":"ERROR"/,
      fatal: /Failed to load function/,
    },
  );
}
