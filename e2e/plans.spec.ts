import { composer, openChat, send, spendCalls, thread } from './support/chat.ts';
import { expect, Hold, signIn, test } from './support/index.ts';
import { button } from './support/locators.ts';

test("Plans shows today's use, both limits and who grants the paid plan", async ({
  page,
  account,
}) => {
  await account.chat(await account.createBot(), 'Explain osmosis');
  await page.goto('plans');
  await signIn(page, account);

  await expect(page.getByText('1 of 30 AI calls')).toBeVisible();
  await expect(page.getByText(/Resets at (0?0:00|12:00\sAM)/)).toBeVisible();
  await expect(page.getByText('500', { exact: true })).toBeVisible();
  await expect(page.getByText('operator grants the paid plan')).toBeVisible();
});

test('the day’s last call closes the chat, which keeps its draft and reopens at midnight', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  await spendCalls(account, bot, { leaving: 1 });
  await openChat(page, account, bot);
  await expect(page.getByText('1 AI call left today')).toBeVisible();
  const pause = new Hold();
  stack.model.queue({ chunks: [pause, 'The last for today.'] }, 'Good morning.');
  await send(page, 'One more');
  await expect(composer(page)).toBeEmpty();
  await composer(page).fill('For tomorrow');
  pause.release();

  await expect(page.getByText('That’s today’s 30 AI calls')).toBeVisible();
  await expect(composer(page)).toBeDisabled();
  await expect(composer(page)).not.toBeEditable();
  for (const name of ['Send', 'Regenerate']) await expect(button(page, name)).toBeDisabled();
  await expect(button(page, 'Even simpler')).toBeHidden();

  const midnight = new Date((await account.call('GET', '/usage')).resetsAt);
  stack.clock.set(midnight);
  await page.clock.setSystemTime(midnight);
  await button(page, 'Send').click();
  await expect(thread(page)).toContainText(/For tomorrow.*Good morning/);
});
