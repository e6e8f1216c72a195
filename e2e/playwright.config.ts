import { availableParallelism } from 'node:os';
import { loadEnv } from '@lorefinch/dev-server/env';
import { defineConfig } from '@playwright/test';
import { installedChromium, PHONE } from './support/browser.ts';

const NEEDS_DEV_APP = /@dev-app/;

loadEnv();

export default defineConfig({
  projects: [
    { name: 'export', testMatch: 'dev-app.setup.ts' },
    { name: 'product', testMatch: '*.spec.ts', grepInvert: NEEDS_DEV_APP },
    { name: 'dev app', testMatch: '*.spec.ts', grep: NEEDS_DEV_APP, dependencies: ['export'] },
  ],
  fullyParallel: true,
  // A journey mostly waits, so even two cores are better used by two at a time.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: installedChromium(),
    // Keeping a copy of the app takes time, so only the journeys about that allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
