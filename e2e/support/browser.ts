import {
  expect,
  type BrowserContextOptions,
  type LaunchOptions,
  type Page,
} from '@playwright/test';
import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const KEEPING_TIMEOUT_MS = 60_000;

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;

export function installedChromium(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (executablePath) return { executablePath };
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to it or to Chrome.');
}

/** Opens the app and signs in through Welcome. Resolves once Welcome has gone. */
export async function signIn(page: Page, account: { email: string; password: string }) {
  if (page.url() === 'about:blank') await page.goto('/app/');
  const password = page.getByLabel('Password', { exact: true });
  await page.getByLabel('E-mail', { exact: true }).fill(account.email);
  await password.fill(account.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await password.waitFor({ state: 'hidden' });
}

/** Resolves once the service worker has the whole app, and serves the page. */
export async function untilKept(page: Page) {
  const isServing = () => page.evaluate('navigator.serviceWorker.controller !== null');
  await expect.poll(isServing, { timeout: KEEPING_TIMEOUT_MS }).toBe(true);
}
