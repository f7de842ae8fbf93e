import { rmSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { bundleOptions } from './bundle';

rmSync('functions/lib', { recursive: true, force: true });
buildSync(bundleOptions('functions/src/index.ts', 'functions'));
