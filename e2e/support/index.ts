import { existsSync } from 'node:fs';
import { createAccount, type Account, type AccountOptions } from '@lorefinch/dev-server/client';
import { createScratchDatabase } from '@lorefinch/dev-server/database';
import { startStack, type Stack, type StackOptions } from '@lorefinch/dev-server/stack';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { BUILDS } from './builds.ts';
import { NOON } from './clocks.ts';
import { watchForMisconduct } from './guard.ts';

export { Hold, MISHAPS } from '@lorefinch/dev-server/model';
export { expect } from '@playwright/test';
export { signIn, untilKept } from './browser.ts';

interface Fixtures {
  stackOptions: StackOptions;
  /** False leaves the date, the timers and the frames to the machine. */
  startsAtNoon: boolean;
  /** Each journey has its own, so that no late request of one can reach the next. */
  stack: Stack;
  /** A new learner with no bots, not yet signed in on the page. */
  account: Account;
  createAccount: (options?: AccountOptions) => Promise<Account>;
  /** A page that shares no storage with `page`. */
  otherDevice: Page;
}

async function guarded(context: BrowserContext, stack: Stack, journey: () => Promise<void>) {
  const misconduct = watchForMisconduct(context, stack.url);
  await journey();
  expect(misconduct, 'uncaught errors and requests to other origins').toEqual([]);
}

export const test = base.extend<Fixtures, { databaseUrl: string }>({
  stackOptions: [{}, { option: true }],
  startsAtNoon: [true, { option: true }],
  databaseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const { url, drop } = await createScratchDatabase();
      await use(url);
      await drop();
    },
    { scope: 'worker' },
  ],
  stack: async ({ databaseUrl, stackOptions, startsAtNoon }, use) => {
    if (!existsSync(BUILDS.web)) throw new Error('There is no web build. Run `npm run build`.');
    const stack = await startStack({ databaseUrl, webRoot: BUILDS.web, ...stackOptions });
    if (startsAtNoon) stack.clock.set(NOON);
    await use(stack);
    await stack.close();
  },
  baseURL: ({ stack }, use) => use(`${stack.url}/app/`),
  context: async ({ context, stack, startsAtNoon }, use) => {
    if (startsAtNoon) await context.clock.install({ time: stack.clock.now() });
    await guarded(context, stack, () => use(context));
  },
  otherDevice: async ({ browser, stack }, use) => {
    const page = await browser.newPage();
    await page.clock.install({ time: stack.clock.now() });
    await guarded(page.context(), stack, () => use(page)).finally(() => page.close());
  },
  createAccount: ({ stack }, use) => use((options) => createAccount(stack.url, options)),
  account: async ({ createAccount }, use) => use(await createAccount()),
});
