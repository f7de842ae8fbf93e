import { defineConfig } from 'vitest/config';
import { EMULATOR_ENV } from './dev/addresses';

export default defineConfig({
  test: {
    // Set here, so that a test run alone never aims at a real project.
    env: { ...EMULATOR_ENV, TZ: 'Europe/Copenhagen' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/unit/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['test/{functions,rules,sync}/**/*.test.ts'] } },
    ],
  },
});
