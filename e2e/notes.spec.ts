import { button, field } from './locators.ts';
import { expect, signIn, test } from './support/index.ts';

const sheet = (page) => page.getByRole('dialog', { name: /^Notes · / });
const notes = (page) => page.getByRole('list', { name: 'Notes' }).getByRole('listitem');

async function choose(page, action) {
  await button(page, 'Note options').click();
  await page.getByRole('menuitem', { name: action }).click();
}

test('a long-pressed reply becomes a note, in the sheet and under its bot', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot({ name: 'Plants' });
  const other = await account.createBot({ name: 'French' });
  await account.call('POST', '/notes', { botId: other.id, text: 'Été means summer' });
  stack.model.queue('Xylem carries **water** upward.');
  await account.chat(bot, 'What is xylem?');
  await page.goto(`bots/${bot.id}`);
  await signIn(page, account);

  const reply = page.getByRole('log', { name: 'Messages' }).getByText('Xylem carries');
  const save = page.getByRole('menuitem', { name: 'Save as note' });
  await reply.hover();
  await page.mouse.down();
  await save.waitFor();
  await page.mouse.up();
  await save.click();
  await button(page, 'Already in your notes').waitFor();
  await page.reload();
  await button(page, 'Already in your notes').click();
  await button(page, 'Notes').click();
  await expect(notes(sheet(page))).toHaveText([/Xylem carries water upward.*From a reply/]);
  await page.keyboard.press('Escape');

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await page.getByLabel('Search notes').fill('ETE');
  await expect(notes(page)).toHaveText([/Été means summer/]);
  await button(page, 'Clear search').click();
  await page.getByRole('radio', { name: 'Plants' }).click();
  await expect(notes(page)).toHaveText([/Xylem carries water upward.*Plants/]);
  await choose(page, 'Show in chat');
  await expect(reply).toBeInViewport();
});

test('a half-written note is kept, finished offline, and outlives its bot', async ({
  page,
  account,
  context,
}) => {
  const bot = await account.createBot();
  await page.goto(`bots/${bot.id}`);
  await signIn(page, account);
  await button(page, 'Notes').click();
  await field(page, 'Write a note').fill('Phloem carries');
  await button(sheet(page), 'Close').click();
  await page.reload();
  await button(page, 'Notes').click();
  await expect(field(page, 'Write a note')).toHaveValue('Phloem carries');

  await context.setOffline(true);
  await button(page, 'Save note').click();
  await choose(page, 'Edit');
  await field(page, 'Note').fill('Phloem carries sugar');
  await button(page.getByRole('dialog', { name: 'Edit note' }), 'Save note').click();
  await expect(page.getByText('Offline · 2 changes waiting to sync').last()).toBeVisible();
  await choose(page, 'Delete');
  await expect(notes(page)).toHaveCount(0);
  await expect(button(sheet(page), 'Undo')).toBeVisible();
  await button(sheet(page), 'Close').click();
  await button(page, 'Undo').click();
  await button(page, 'Notes').click();
  await expect(notes(page)).toHaveText([/Phloem carries sugar/]);

  await context.setOffline(false);
  await account.call('DELETE', `/bots/${bot.id}`);
  await page.goto('notes');
  await expect(notes(page)).toHaveText([/Phloem carries sugar.*From deleted bot/]);
  await choose(page, 'Delete');
  await expect(page.getByText('Notes you take in chats appear here.')).toBeVisible();
});
