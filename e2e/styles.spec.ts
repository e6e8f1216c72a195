import { openChat, send, thread } from './support/chat.ts';
import { expect, test } from './support/index.ts';
import { button } from './support/locators.ts';

async function askAboutOsmosis(page, account, style) {
  await openChat(page, account, await account.createBot({ style }));
  await send(page, 'Explain osmosis');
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
  await measured('x').toBe(16);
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
  await askAboutOsmosis(page, account, 'quiz');
  await expect(thread(page)).toContainText('What happens to its size');
  await send(page, 'It shrinks');
  await expect(thread(page)).toContainText('Not quite. Hint:');
  await send(page, 'It gets bigger');
  await expect(thread(page)).toContainText('Does it gain water or lose it?');
});
