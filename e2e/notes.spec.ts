import { choose } from './support/actions.ts';
import { openChat, thread } from './support/chat.ts';
import { expect, test } from './support/index.ts';
import { button, field, listItems, tab } from './support/locators.ts';

const sheet = (page) => page.getByRole('dialog', { name: /^Notes · / });
const notes = (page) => listItems(page, 'Notes');

test('a reply is saved only once, and a search finds the note that leads back to it', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot({ name: 'Plants' });
  const other = await account.createBot({ name: 'French' });
  await account.call('POST', '/notes', { botId: other.id, text: 'Été means summer' });
  stack.model.queue('Xylem carries **water** upward.');
  await account.chat(bot, 'What is xylem?');
  await openChat(page, account, bot);

  await button(page, 'Save as note').click();
  await button(page, 'Already in your notes').waitFor();
  await page.reload();
  await button(page, 'Already in your notes').click();

  await button(page, 'Back').click();
  await tab(page, 'Notes').click();
  await page.getByLabel('Search notes').fill('ETE');
  await expect(notes(page)).toHaveText([/Été means summer/]);
  await button(page, 'Clear search').click();
  await expect(notes(page)).toHaveCount(2);
  await page.getByLabel('Search notes').fill('xylem');
  await expect(notes(page)).toHaveText([/Xylem carries water upward.*Plants/]);
  await choose(page, 'Note options', 'Show in chat');
  await expect(thread(page).getByText('Xylem carries')).toBeInViewport();
});

test('a half-written note is kept, finished offline, and outlives its bot', async ({
  page,
  account,
  context,
}) => {
  const bot = await account.createBot();
  await openChat(page, account, bot);
  await button(page, 'Notes').click();
  await field(page, 'Write a note').fill('Phloem carries');
  await button(sheet(page), 'Close').click();
  await page.reload();
  await button(page, 'Notes').click();
  await expect(field(page, 'Write a note')).toHaveValue('Phloem carries');

  await context.setOffline(true);
  await button(page, 'Save note').click();
  await choose(page, 'Note options', 'Edit');
  await field(page, 'Note').fill('Phloem carries sugar');
  await button(page.getByRole('dialog', { name: 'Edit note' }), 'Save note').click();
  await expect(page.getByText('Offline · 2 changes waiting to sync').last()).toBeVisible();
  await choose(page, 'Note options', 'Delete');
  await expect(notes(page)).toHaveCount(0);
  await expect(button(sheet(page), 'Undo')).toBeVisible();
  await button(sheet(page), 'Close').click();
  await button(page, 'Undo').click();
  await button(page, 'Notes').click();
  await expect(notes(page)).toHaveText([/Phloem carries sugar/]);

  await account.call('DELETE', `/bots/${bot.id}`);
  await context.setOffline(false);
  await page.goto('notes');
  await expect(notes(page)).toHaveText([/Phloem carries sugar.*From deleted bot/]);
  await choose(page, 'Note options', 'Delete');
  await expect(page.getByText('Notes you take in chats appear here.')).toBeVisible();
});
