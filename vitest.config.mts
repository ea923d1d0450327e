import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

// `*.test.ts` runs here, on Node. `*.test.tsx` renders React Native and runs under jest-expo.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{protocol,connector,mobile,dev}/**/*.test.ts'],
          setupFiles: ['dev/testing/seedProperties.ts'],
        },
      },
      { extends: true, test: { name: 'e2e', include: ['e2e/**/*.test.ts'] } },
    ],
  },
});
