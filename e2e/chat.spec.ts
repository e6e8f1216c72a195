import { composer, send, thread } from './chat-page.ts';
import { button } from './locators.ts';
import { expect, Hold, MISHAPS, signIn, test } from './support/index.ts';

test.beforeEach(async ({ page, account }) => {
  await page.goto(`bots/${(await account.createBot()).id}`);
  await signIn(page, account);
  await composer(page).waitFor();
});

test('a first question gets a reply and starts the streak', async ({ page }) => {
  await send(page, 'Explain osmosis');
  await expect(thread(page)).toContainText('membrane');
  await expect(button(page, 'Send')).toBeVisible();
  await expect(thread(page)).not.toContainText('**');

  await button(page, 'Back').click();
  await expect(page.getByText('1 day', { exact: true })).toBeVisible();
});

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

test('a message sent offline fails, keeps its text and is delivered by Retry', async ({
  page,
  context,
  stack,
}) => {
  await context.setOffline(true);
  await send(page, 'And in salt water?');
  await expect(thread(page)).toContainText(/And in salt water\?.*Failed/);
  await context.setOffline(false);
  await page.reload();
  expect(stack.model.requests).toHaveLength(0);

  stack.model.queue('The cell shrinks.');
  await button(page, 'Retry').click();
  await expect(thread(page)).toContainText('The cell shrinks.');
  await expect(thread(page).getByText('And in salt water?')).toHaveCount(1);
  await expect(button(page, 'Retry')).toBeHidden();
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
