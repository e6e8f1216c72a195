import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { inProject } from '@lorefinch/dev-server/env';
import type { Locator, ViewportSize } from '@playwright/test';
import { inBothThemes, SIZES, untilStill } from './looks.ts';

/** Holds `<area>/<tour>/<number>-<state>/<width>-<theme>.png`. */
export const PICTURES = inProject('screenshots');

export const pictureName = ({ width }: ViewportSize, theme: string) => `${width}-${theme}.png`;

const slug = (words: string) => words.toLowerCase().replaceAll(/\W+/g, '-');

/** Runs in the page. Scrolling no more than it must would leave `element` under the tab bar. */
function bringIntoView(element: Element) {
  const TAB_BAR_ROOM = 96;
  const isLow = element.getBoundingClientRect().bottom > innerHeight - TAB_BAR_ROOM;
  element.scrollIntoView({ block: isLow ? 'center' : 'nearest' });
}

/** Empties a tour's folder, and gives what adds a state to it in every size and theme. */
export async function openAlbum(area: string, tour: string) {
  const album = join(PICTURES, area, slug(tour));
  await rm(album, { recursive: true, force: true });
  let count = 0;

  return async (name: string, sign: Locator, reach?: () => Promise<void>) => {
    const page = sign.page();
    const folder = join(album, `${String(++count).padStart(2, '0')}-${slug(name)}`);
    // Ends on the size in which the tour is walked.
    for (const nextSize of [SIZES.smallPhone, SIZES.laptop, SIZES.phone]) {
      await sign.evaluate(bringIntoView);
      await inBothThemes(page, (theme) =>
        page.screenshot({ path: join(folder, pictureName(page.viewportSize(), theme)) }),
      );
      await page.setViewportSize(nextSize);
      await untilStill(page);
      if (reach && (await sign.isHidden())) await reach();
    }
  };
}
