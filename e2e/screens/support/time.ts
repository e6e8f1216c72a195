import type { Page } from '@playwright/test';

/**
 * Runs in the page. What would leave by itself, such as a toast, then stays until `letTimePass`,
 * however slow the machine is. Pausing Playwright's clock would stop layout and axe as well.
 */
export function holdLongTimers() {
  const LONG_MS = 2_500;
  const { setTimeout: start, clearTimeout: stop } = window;
  const held = new Map();
  window.setTimeout = (run, ms = 0, ...values) => {
    if (ms < LONG_MS) return start(run, ms, ...values);
    const id = start(() => undefined);
    held.set(id, { run, ms });
    return id;
  };
  window.clearTimeout = (id) => {
    held.delete(id);
    stop(id);
  };
  window.runHeldTimers = (upToMs) => {
    for (const [id, { run, ms }] of [...held]) if (ms <= upToMs && held.delete(id)) run();
  };
}

/** Ends the held timers of up to `ms`. The default outlasts every toast. */
export const letTimePass = (page: Page, ms = 10_000) =>
  page.evaluate((upToMs) => window.runHeldTimers(upToMs), ms);
