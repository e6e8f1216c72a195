import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createAccount, type Account, type AccountOptions } from '@lorefinch/dev-server/client';
import { startStack, type Stack } from '@lorefinch/dev-server/stack';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { watchForMisconduct } from './guard.ts';

export { Hold, MISHAPS } from '@lorefinch/dev-server/model';
export { expect } from '@playwright/test';
export { signIn, untilKept } from './browser.ts';

export const WEB_ROOT = fileURLToPath(new URL('../../app/dist/web', import.meta.url));

interface Fixtures {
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

export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      if (!existsSync(WEB_ROOT)) throw new Error('There is no web build. Run `npm run build`.');
      const stack = await startStack({ webRoot: WEB_ROOT });
      await use(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ stack }, use) => use(`${stack.url}/app/`),
  context: async ({ context, stack }, use) => {
    await guarded(context, stack, () => use(context)).finally(stack.reset);
  },
  otherDevice: async ({ browser, stack }, use) => {
    const page = await browser.newPage();
    await guarded(page.context(), stack, () => use(page)).finally(() => page.close());
  },
  createAccount: ({ stack }, use) => use((options) => createAccount(stack.url, options)),
  account: async ({ createAccount }, use) => use(await createAccount()),
});
