import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { inBothThemes } from './looks.ts';

const GRAVE_IMPACTS = ['serious', 'critical'];
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];
const PATIENCE_MS = 45_000;

// axe judges no contrast under another element, even the clear layer that holds the toasts.
const WITHOUT_CLEAR_LAYER =
  '[data-testid=toasts] { visibility: hidden; > * { visibility: visible } }';

async function axeFaults(page: Page, onlyRules?: string[]) {
  const isLoaded = await page.evaluate(() => 'axe' in window);
  if (!isLoaded) await page.addStyleTag({ content: WITHOUT_CLEAR_LAYER });
  // Left alone, the builder sends a megabyte of script for every run.
  const { violations } = await new AxeBuilder({ page, axeSource: isLoaded ? ';' : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], selectors: false, runOnly: onlyRules })
    .analyze();
  return violations
    .filter(({ impact }) => GRAVE_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Runs in the page, once axe is there. */
function anonymousControls() {
  const { axe } = window;
  const { aria, dom, text } = axe.commons;
  axe.setup();
  const faults = [...document.body.querySelectorAll('*')]
    // The ends of a dialog's focus trap have no height, and pass the focus straight on.
    .filter((each) => each.tabIndex >= 0 && each.getBoundingClientRect().height > 0)
    .filter((each) => dom.isFocusable(each) && dom.isVisibleToScreenReaders(each))
    .filter((each) => !aria.getRole(each, { noPresentational: true }) || !text.accessibleText(each))
    .map((each) => `no role or no name: ${each.cloneNode().outerHTML} ${each.textContent}`);
  axe.teardown();
  return faults;
}

/** Runs in the page. A row of chips or a table may scroll sideways, but no page or sheet may. */
function overflowingPages() {
  const scrollsDown = (element) => {
    const { overflowX, overflowY } = getComputedStyle(element);
    return overflowY === 'auto' && overflowX === 'hidden';
  };
  return [document.body, ...[...document.body.querySelectorAll('div')].filter(scrollsDown)]
    .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
    .map(({ scrollWidth, textContent }) => `${scrollWidth} px wide: ${textContent.slice(0, 80)}`);
}

export const allFaults = async (page: Page) => [
  ...(await axeFaults(page)),
  ...(await page.evaluate(anonymousControls)),
  ...(await page.evaluate(overflowingPages)),
];

const colourFaults = (page: Page) => axeFaults(page, COLOUR_RULES);

/** Checks everything in one theme and the colours in the other. Only a fault that lasts fails. */
export async function audit(name: string, sign: Locator) {
  const page = sign.page();
  const checks = [allFaults, colourFaults];
  await inBothThemes(page, (theme) => {
    const check = checks.shift();
    return expect
      .poll(() => check(page), { message: `${name}, ${theme}`, timeout: PATIENCE_MS })
      .toEqual([]);
  });
}
