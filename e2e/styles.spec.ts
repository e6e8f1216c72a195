import { button, field } from './locators.ts';
import { expect, signIn, test } from './support/index.ts';

async function say(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

async function askAboutOsmosis(page, account, style) {
  await page.goto(`bots/${(await account.createBot({ style })).id}`);
  await signIn(page, account);
  await say(page, 'Explain osmosis');
}

test('a visual bot draws a diagram that zooms, moves and reads as text', async ({
  page,
  account,
}) => {
  const words = 'Dilute, little solute (water) → Concentrated, more solute';
  await askAboutOsmosis(page, account, 'visual');
  await button(page, 'Draw it another way').waitFor();
  await button(page, 'Open full screen').click();

  const drawing = page.getByRole('dialog').getByRole('img', { name: words });
  const measured = (side) =>
    expect.poll(async () => Math.round((await drawing.boundingBox())[side]));
  await measured('x').toBe(16);
  await drawing.hover();
  await page.mouse.wheel(0, -400);
  await measured('x').toBeLessThan(0);
  await button(page, 'Fit to screen').click();
  await page.getByRole('group', { name: 'arrow keys' }).press('ArrowLeft');
  await measured('x').toBe(64);
  await drawing.dragTo(button(page, 'Close'));
  await measured('x').toBeLessThan(0);
  await button(page, 'Close').click();

  await button(page, 'Show as text').click();
  await expect(page.getByRole('listitem').filter({ hasText: words })).toBeVisible();
});

test('a quiz bot hints at a wrong answer and moves on after a right one', async ({
  page,
  account,
}) => {
  const thread = page.getByRole('log', { name: 'Messages' });
  await askAboutOsmosis(page, account, 'quiz');
  await expect(thread).toContainText('What happens to its size');
  await say(page, 'It shrinks');
  await expect(thread).toContainText('Not quite. Hint:');
  await say(page, 'It gets bigger');
  await expect(thread).toContainText('Does it gain water or lose it?');
});
