import { availableParallelism } from 'node:os';
import sirv from 'sirv';
import { localUrl, PORTS } from '../addresses';
import { serve } from '../serve';
import { runChild, startChild } from './children';
import { onShutdown } from './lifecycle';

export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const BUILT_APP = 'dist/dev-web';

/** Resolves once the first bundle is built, so that the printed address opens at once. */
export async function startMetro(): Promise<void> {
  await startChild(
    {
      name: 'Expo',
      command: ['expo', 'start', 'dev', '--web', '--localhost', '--port', String(PORTS.app)],
      env: {
        ...EXPO_ENV,
        // Metro cannot serve a chunk on demand from outside dev/, its root.
        EXPO_NO_METRO_LAZY: '1',
        // Expo listens on "localhost", and every other address here is IPv4.
        NODE_OPTIONS: '--dns-result-order=ipv4first',
      },
    },
    { ready: /Waiting on http/, shown: /Bundling failed|Unable to resolve|SyntaxError/ },
  );
  const page = await (await fetch(localUrl('app'))).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
  await (await fetch(new URL(bundle, localUrl('app')))).arrayBuffer();
}

/** The dev entry, built in production mode with the stand-in model: what the browser tests and the bench use. */
export async function serveBuiltApp(): Promise<void> {
  // Metro defaults to a single worker on a two-core machine.
  const workerOptions = ['--max-workers', String(availableParallelism())];
  await runChild({
    name: 'The web build',
    command: ['expo', 'export', '--platform', 'web', ...workerOptions, '--output-dir', BUILT_APP, 'dev'],
    env: { ...EXPO_ENV, MODEL_URL: undefined },
  });
  const server = await serve(PORTS.app, sirv(`dev/${BUILT_APP}`, { single: true, etag: true }));
  onShutdown(server.close);
}
