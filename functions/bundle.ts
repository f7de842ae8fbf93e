import { join } from 'node:path';
import type { BuildOptions } from 'esbuild';

/** Split into chunks, so that a function loads only the handler that it imports. */
export function bundleOptions(entry: string, folder: string): BuildOptions {
  return {
    entryPoints: { index: entry },
    outdir: join(folder, 'lib'),
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: ['firebase-admin', 'firebase-functions'],
    // Bundled CommonJS libraries call require() for Node's own modules.
    banner: {
      js: "import { createRequire as lapelRequire } from 'node:module'; const require = lapelRequire(import.meta.url);",
    },
  };
}
