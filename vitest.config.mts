import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

import { SkippedSuiteReporter } from './dev/testing/SkippedSuiteReporter.mjs';

const browserTestOptions = {
  globalSetup: ['e2e/support/serveApp.ts'],
  testTimeout: 180_000,
  maxWorkers: 2,
  expect: { poll: { timeout: 20_000 } },
};

// `*.test.ts` runs here, on Node. `*.test.tsx` renders React Native and runs under jest-expo.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    reporters: ['default', new SkippedSuiteReporter()],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{protocol,connector,mobile,dev,bench}/**/*.test.ts'],
          setupFiles: ['dev/testing/seedProperties.ts'],
        },
      },
      {
        extends: true,
        test: { name: 'e2e', include: ['e2e/**/*.test.ts'], ...browserTestOptions },
      },
      {
        extends: true,
        test: { name: 'screenshots', include: ['e2e/**/*.screenshots.ts'], ...browserTestOptions },
      },
    ],
  },
});
