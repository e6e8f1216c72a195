import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { button, menuItem } from './locators.ts';

/** Opens the menu behind the button named `menu`, and picks from it. */
export async function choose(page: Page, menu: string, item: string) {
  await button(page, menu).click();
  await menuItem(page, item).click();
}

/** Rests a finger on `target` until its menu opens. */
export async function longPress(target: Locator) {
  const page = target.page();
  await target.tap({ trial: true });
  const centre = await target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [centre] });
  await expect(page.getByRole('menu')).toBeVisible();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Presses `control`, and gives the file that the browser then saves. */
export async function download(control: Locator) {
  const [file] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** Takes the voice's place. The handle holds each language and sentence that is still to be said. */
export const overhear = (page: Page) =>
  page.evaluateHandle(() => {
    const queue = [];
    speechSynthesis.speak = ({ lang, text }) => queue.push([lang, text]);
    speechSynthesis.cancel = () => queue.splice(0);
    return queue;
  });

/** For what goes by itself, such as a toast. The page keeps watch, so no slow check can miss it. */
export async function expectGlimpse(
  page: Page,
  sight: { text: string; within?: string },
  cause: () => Promise<unknown>,
) {
  const watch = await page.evaluateHandle(({ text, within = 'body' }) => {
    const state = { seen: false };
    new MutationObserver((_, observer) => {
      const places = [...document.querySelectorAll(within)];
      state.seen = places.some(({ textContent }) => textContent.includes(text));
      if (state.seen) observer.disconnect();
    }).observe(document, { subtree: true, childList: true, characterData: true, attributes: true });
    return state;
  }, sight);
  await cause();
  await expect
    .poll(() => watch.jsonValue(), `a glimpse of "${sight.text}"`)
    .toEqual({ seen: true });
}
