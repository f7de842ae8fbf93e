import { spawnSync } from 'node:child_process';
import which from 'which';
import { PORTS } from '../addresses';
import { findChromium } from '../chromium';
import { serve } from '../serve';
import { StartupError } from './lifecycle';

/** Stops with one line at the first missing program or busy port. */
export async function preflight(): Promise<void> {
  // macOS has a `java` on PATH even where Java is not installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new StartupError('Java was not found. The Firestore emulator needs Java 17 or newer on PATH.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new StartupError(
      'The Firebase CLI was not found. Install it with: npm install -g firebase-tools@14',
    );
  }
  if (!findChromium()) {
    throw new StartupError(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it or to Chrome.',
    );
  }
  for (const [name, port] of Object.entries(PORTS)) {
    const probe = await serve(port, () => {}).catch(() => {
      throw new StartupError(
        `Port ${port} (${name}) is busy. Stop what uses it, such as another npm run dev.`,
      );
    });
    await probe.close();
  }
}
