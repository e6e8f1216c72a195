import type { Page } from '@playwright/test';
import { PHONE } from '../../support/browser.ts';

export const SIZES = {
  smallPhone: { width: 320, height: 568 },
  phone: PHONE.viewport,
  laptop: { width: 1280, height: 800 },
};

export const THEMES = ['light', 'dark'] as const;

/** Runs in the page, until its fonts are in and it has stopped changing. */
async function standStill() {
  const QUIET_FRAMES = 2;
  // A countdown never stops.
  const MOST_FRAMES = 30;
  let quiet = 0;
  const changes = new MutationObserver(() => (quiet = 0));
  changes.observe(document, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < MOST_FRAMES && quiet++ < QUIET_FRAMES; frame++) {
    // Playwright's clock drives the app's frames. An animation starts with the browser's own.
    await document.body.animate([]).ready;
    await new Promise(requestAnimationFrame);
    await document.fonts.ready;
  }
  changes.disconnect();
}

export const untilStill = (page: Page) => page.evaluate(standStill);

/** A change of theme draws everything again, so this begins with the one that is showing. */
export async function inBothThemes(page: Page, look: (theme: string) => Promise<unknown>) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const colorScheme of isDark ? THEMES.toReversed() : THEMES) {
    await page.emulateMedia({ colorScheme });
    await untilStill(page);
    await look(colorScheme);
  }
}
