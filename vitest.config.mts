import { defineConfig } from 'vitest/config';
import { EMULATOR_ENV } from './dev/addresses';

export default defineConfig({
  test: {
    include: ['test/{unit,functions,rules,sync}/**/*.test.ts'],
    // Set here, so that a test run alone never aims at a real project.
    env: { ...EMULATOR_ENV, TZ: 'Europe/Copenhagen' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
