import { defineConfig } from '@playwright/test';
import journeys from '../playwright.config.ts';

/** Runs the tours for their pictures. Under the journeys' own config, they are audited instead. */
export default defineConfig({
  ...journeys,
  timeout: 200_000,
  globalTeardown: './support/gallery.ts',
  use: { ...journeys.use, takesPictures: true },
  projects: [
    { name: 'tours', testMatch: '*.spec.ts' },
    { name: 'readme', testMatch: 'readme.ts', use: { deviceScaleFactor: 2 } },
  ],
});
