import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { inProject } from '@lorefinch/dev-server/env';
import { test as setup } from '@playwright/test';
import { BUILDS } from './builds.ts';

setup('export the app with the test store', async () => {
  setup.setTimeout(300_000);
  const command = ['expo', 'export', '-p', 'web', '--no-minify', '--output-dir', BUILDS.devApp];
  await promisify(execFile)('npx', command, {
    cwd: inProject('dev/app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});
