import type { Page } from '@playwright/test';
import { Hold } from '../../support/index.ts';

/** Screens beneath the open one stay in the page, and a wide window repeats some of its words. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).last();

export const dialog = (page: Page, name?: string) => page.getByRole('dialog', { name }).last();

/** Leaves the topmost sheet, menu or dialog without doing what it offers. */
export const dismiss = (page: Page) =>
  dialog(page)
    .getByRole('button', { name: /^(Close|Cancel|Keep editing|Stay)$/ })
    .click();

/** Keeps requests to `url` waiting until the hold is released. */
export async function stall(page: Page, url: RegExp) {
  const hold = new Hold();
  await page.context().route(url, async (route) => {
    await hold.pass();
    await route.fallback();
  });
  return hold;
}
