import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { inProject } from '@lorefinch/dev-server/env';
import { startStack } from '@lorefinch/dev-server/stack';
import { test as base } from './index.ts';

const EXPORT_TIMEOUT_MS = 300_000;

const exportDevApp = (to: string) =>
  promisify(execFile)('npx', ['expo', 'export', '-p', 'web', '--no-minify', '--output-dir', to], {
    cwd: inProject('dev/app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

/** Runs a journey on dev/app, which has the test store, and a server that accepts its purchases. */
export const test = base.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use, { parallelIndex }) => {
      const webRoot = inProject(`dev/app/dist/${parallelIndex}`);
      await exportDevApp(webRoot);
      const stack = await startStack({ webRoot, purchases: true });
      await use(stack);
      await stack.close();
    },
    { scope: 'worker', timeout: EXPORT_TIMEOUT_MS },
  ],
});
