import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const source = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: {
    // Tests run the source, so they need no build.
    alias: {
      '@lorefinch/core/schedule': source('core/src/rules/schedule.ts'),
      '@lorefinch/core': source('core/src/index.ts'),
      '@lorefinch/server': source('server/src/index.ts'),
      '@': source('app/src'),
    },
  },
  test: {
    setupFiles: ['vitest.setup.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{core,server,app,dev/server,bench}/src/**/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'api', include: ['{server,app,dev/server}/test/**/*.test.ts'] },
      },
    ],
  },
});
