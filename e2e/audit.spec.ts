import { allFaults } from './screens/support/audit.ts';
import { expect, signIn, test } from './support/index.ts';
import { button } from './support/locators.ts';

test('the audit of screens finds faint text, a nameless tab stop and a wide page', async ({
  page,
  account,
}) => {
  await page.goto('settings');
  await signIn(page, account);
  await page.getByText('Theme').evaluate(({ style }) => (style.color = '#ddd'));
  await button(page, 'Privacy').evaluate((row) => {
    row.parentElement.style.width = '200vw';
    row.insertAdjacentHTML('afterend', '<div tabindex="0" style="height: 44px"></div>');
  });

  const faults = (await allFaults(page)).join('\n');
  for (const kind of ['color-contrast', 'no role or no name', 'px wide']) {
    expect(faults).toContain(kind);
  }
});
