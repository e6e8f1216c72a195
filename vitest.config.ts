import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const source = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Loading the server takes seconds, so test files share their modules. These can't: they replace a
// module or the timers, or their support module starts a server as it loads.
const ISOLATED = ['server/test/{claims,plans}.test.ts', '{app,dev/server}/test/**/*.test.ts'];

const sharing = (name: string, folder: string) => ({
  name,
  isolate: false,
  include: [`${folder}/**/*.test.ts`],
  exclude: ISOLATED,
});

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
      { extends: true, test: sharing('unit', '{core,server,app,dev/server,bench}/src') },
      { extends: true, test: sharing('api', 'server/test') },
      { extends: true, test: { name: 'isolated', include: ISOLATED } },
    ],
  },
});
