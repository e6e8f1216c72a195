import { composer, openChat, send, thread } from './support/chat.ts';
import { expect, Hold, MISHAPS, test } from './support/index.ts';
import { button, field } from './support/locators.ts';

test.beforeEach(({ page, account }) => openChat(page, account));

test('a half-typed message outlives a reload and a visit to Home, until it is sent', async ({
  page,
}) => {
  await composer(page).pressSequentially('Why does');
  await page.reload();
  await expect(composer(page)).toHaveValue('Why does');

  await composer(page).fill('Why does water cross?');
  await button(page, 'Back').click();
  await page.getByRole('list').getByRole('button').first().click();
  await button(page, 'Send').click();
  await expect(thread(page)).toContainText('Why does water cross?');
  await expect(composer(page)).toHaveValue('');
  await page.reload();
  await expect(composer(page)).toHaveValue('');
});

test('a reply streams in, and Stop keeps what came, through a reload', async ({ page, stack }) => {
  const thinking = new Hold();
  stack.model.queue({ chunks: [thinking, 'Water **moves** ', new Hold(), 'unseen'] });
  await button(page, 'Start with the basics').click();
  await expect(page.getByRole('progressbar', { name: 'The bot is writing' })).toBeVisible();
  thinking.release();
  await expect(thread(page)).toContainText('Water moves');

  await button(page, 'Stop').click();
  await expect(thread(page)).toContainText('Stopped');
  await stack.model.requests[0].closed;
  expect(stack.model.requests[0].aborted).toBe(true);
  await page.reload();
  await expect(thread(page)).toContainText(/Water moves.*Stopped/);
});

test('a failed message outlives a reload, and is sent only when asked', async ({ page, stack }) => {
  stack.faults.add({ route: /\/chat$/, error: 'unavailable', times: 1 });
  await send(page, 'What is turgor?');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.reload();

  stack.model.queue('The push of water on a cell wall.');
  await button(page, 'Retry').click();
  await expect(thread(page)).toContainText(/What is turgor\?.*The push of water/);
  expect(stack.model.requests).toHaveLength(1);
});

test('a lost connection is told of once, and only while it lasts', async ({ page, context }) => {
  await expect(button(page, 'Start with the basics')).toBeVisible();
  await context.setOffline(true);
  for (const [index, text] of ['What is turgor?', 'What is xylem?'].entries()) {
    await send(page, text);
    await expect(button(page, 'Retry')).toHaveCount(index + 1);
  }
  await expect(thread(page).getByText('Can’t reach Lorefinch')).toHaveCount(1);
  await button(page, 'Quiz').click();
  await expect(field(page, 'Topic')).not.toHaveValue('Xylem');
  await expect(button(page, 'Start quiz')).toBeDisabled();

  await context.setOffline(false);
  await expect(button(page, 'Start quiz')).toBeEnabled();
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(thread(page)).toContainText('Lorefinch was out of reach');
  await button(page, 'Back').click();
  await expect(page.getByRole('listitem')).toContainText('2 messages weren’t sent');
});

test('a refusal is a notice, and the chat goes on without it', async ({ page, stack }) => {
  stack.model.queue(MISHAPS.refuse, 'Gladly.');
  await send(page, 'Something off limits');
  await expect(page.getByRole('note')).toContainText("I can't help with that request.");
  await send(page, 'Back to cells');
  await expect(thread(page)).toContainText('Gladly.');
  expect(stack.model.requests[1].messages).toEqual([{ role: 'user', content: 'Back to cells' }]);
});

test('a message past the limit stays in the field and says so', async ({ page }) => {
  await composer(page).fill('a'.repeat(16_001));
  await expect(page.getByText('16,001 / 16,000')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});

test.describe('with a keyboard', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  test('Enter sends, but not with Shift or to confirm a candidate', async ({ page, stack }) => {
    await composer(page).fill('渗透');
    await composer(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
    await composer(page).dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
    await composer(page).press('Shift+Enter');
    await composer(page).pressSequentially('why?');
    await composer(page).press('Enter');

    expect((await stack.model.waitForRequest(0)).messages[0].content).toBe('渗透\nwhy?');
    await expect(composer(page)).toBeEmpty();
    await expect(composer(page)).toBeFocused();
  });
});
