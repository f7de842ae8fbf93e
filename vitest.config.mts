import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Set here, so that a test run alone never aims at a real project.
    setupFiles: ['dev/aimAtEmulators.ts'],
    env: { TZ: 'Europe/Copenhagen' },
    // The default leaves one core idle, which halves the throughput on a two-core machine.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      // Without isolation, each worker imports the large libraries once. Unit tests therefore cannot use vi.mock.
      {
        extends: true,
        test: { name: 'unit', isolate: false, unstubEnvs: true, include: ['test/unit/**/*.test.ts'] },
      },
      { extends: true, test: { name: 'server', include: ['test/{functions,rules,sync}/**/*.test.ts'] } },
    ],
  },
});
