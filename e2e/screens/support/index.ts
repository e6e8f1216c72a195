import { basename } from 'node:path';
import type { Account } from '@lorefinch/dev-server/client';
import type { Locator, Page } from '@playwright/test';
import { test as journey, signIn } from '../../support/index.ts';
import { audit } from './audit.ts';
import { SIZES } from './looks.ts';
import { openAlbum } from './pictures.ts';
import { holdLongTimers } from './time.ts';

export { dialog, dismiss, stall, text } from './steps.ts';
export { letTimePass } from './time.ts';

/**
 * Records a state, once `sign` shows that the page is in it. A state that a change of layout
 * undoes, such as a menu of Home's, comes with the way to `reach` it.
 */
type Show = (name: string, sign: Locator, reach?: () => Promise<void>) => Promise<void>;

interface Fixtures {
  takesPictures: boolean;
  show: Show;
}

export const tour = journey.extend<Fixtures>({
  takesPictures: [false, { option: true }],
  // What is too wide shows first on the narrowest phone.
  viewport: ({ takesPictures }, use) => use(takesPictures ? SIZES.phone : SIZES.smallPhone),
  // A reply is held half written for as long as its pictures take.
  stackOptions: { env: { MODEL_IDLE_TIMEOUT_MS: '600000' } },
  contextOptions: { reducedMotion: 'reduce' },
  context: async ({ context }, use, testInfo) => {
    testInfo.slow();
    await context.addInitScript(holdLongTimers);
    await use(context);
  },
  show: async ({ takesPictures }, use, { file, title }) => {
    const record = takesPictures ? await openAlbum(basename(file, '.spec.ts'), title) : audit;
    await use((name, sign, reach) =>
      journey.step(
        name,
        async () => {
          await reach?.();
          await sign.waitFor();
          // A phone has no pointer to rest on what was last pressed.
          await sign.page().mouse.move(0, 0);
          await record(name, sign, reach);
        },
        { box: true },
      ),
    );
  },
});

export async function enter(page: Page, account: Account, path = '') {
  await page.goto(path);
  await signIn(page, account);
}
