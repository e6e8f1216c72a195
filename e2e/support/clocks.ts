import type { Stack } from '@lorefinch/dev-server/stack';
import type { Page } from '@playwright/test';

const DAY_MS = 86_400_000;

/** Where both clocks start: a Thursday far from midnight, with last month's days close by. */
export const NOON = new Date('2031-10-02T12:00:00Z');

export const daysAgo = (days: number) => new Date(NOON.getTime() - days * DAY_MS);

/** Moves the server's clock and the page's on together. */
export async function passDays(page: Page, stack: Stack, days: number) {
  stack.clock.advance(days * DAY_MS);
  await page.clock.fastForward(days * DAY_MS);
}
