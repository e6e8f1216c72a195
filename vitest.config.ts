import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const source = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const project = (name: string, folder: string, isolate: boolean) =>
  ({ extends: true, test: { name, isolate, include: [`${folder}/**/*.test.ts`] } }) as const;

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
      project('unit', '{core,server,app,dev/server,bench}/src', false),
      project('server', 'server/test', false),
      // These files' support modules start a server as they load, so each needs its own copy.
      project('clients', '{app,dev/server}/test', true),
    ],
  },
});
