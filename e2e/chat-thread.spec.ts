import { choose, expectGlimpse, overhear } from './support/actions.ts';
import { composer, HIGHLIGHTED, openChat, send, thread } from './support/chat.ts';
import { expect, Hold, MISHAPS, test } from './support/index.ts';
import { button, menuItem, radio } from './support/locators.ts';

const message = (page, text) => thread(page).getByText(text, { exact: true });
const paragraphs = (word) => Array.from({ length: 30 }, (_, n) => `${word} ${n}\n\n`).join('');

async function scrollUpTo(page, target) {
  await thread(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('a long chat opens at its end, pages back, and jumps to what a search finds', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  stack.model.queue('The **Médulla** sets your breathing.');
  const { userMessage } = await account.chat(bot, 'The first question');
  for (let n = 1; n <= 60; n += 1)
    await account.call('POST', '/messages', { botId: bot.id, text: `Message ${n}` });
  await openChat(page, account, bot);
  await expect(message(page, 'Message 60')).toBeInViewport();

  await choose(page, `Options for ${bot.name}`, 'Search this chat');
  await expect(page.getByRole('searchbox', { name: 'Search this chat' })).toBeFocused();
  await page.keyboard.insertText('MEDULLA');
  await expectGlimpse(page, { text: 'Médulla', within: HIGHLIGHTED }, () =>
    button(page, /The Médulla sets/).click(),
  );
  await expect(message(page, 'Médulla')).toBeInViewport();
  await button(page, 'Jump to latest').click();
  await expect(message(page, 'Message 60')).toBeInViewport();

  await page.reload();
  await expect(message(page, 'Message 60')).toBeInViewport();
  await scrollUpTo(page, message(page, 'Today'));

  await page.goto(`bots/${bot.id}?messageId=${userMessage.id}`);
  await expect(message(page, 'The first question')).toBeInViewport();
});

test('the chat follows a reply only while the reader is at its end', async ({
  page,
  account,
  stack,
}) => {
  const pause = new Hold();
  stack.model.queue({ chunks: [paragraphs('Early'), pause, paragraphs('Late')] });
  await openChat(page, account);
  await composer(page).fill('Tell me everything');
  await button(page, 'Send').dblclick();
  await expect(message(page, 'Early 29')).toBeInViewport();

  await scrollUpTo(page, message(page, 'Today'));
  pause.release();
  await expect(button(page, 'Send')).toBeVisible();
  await expect(message(page, 'Today')).toBeInViewport();
  await button(page, 'Jump to latest').click();
  await expect(message(page, 'Late 29')).toBeInViewport();
});

test('a reply is saved with a mouse, read aloud, regenerated and followed up in a new style', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  stack.model.queue('水は**膜**を通ります。', MISHAPS.refuse, 'Water crosses.', 'Think of salt.');
  const { reply } = await account.chat(bot, 'Explain osmosis');
  await openChat(page, account, bot);

  await message(page, '膜').hover();
  await page.mouse.down();
  await menuItem(page, 'Save as note').waitFor();
  await page.mouse.up();
  await menuItem(page, 'Save as note').click();
  await expect
    .poll(async () => (await account.call('GET', '/notes')).items)
    .toMatchObject([{ text: reply.text }]);

  const spoken = await overhear(page);
  await button(page, 'Read aloud').click();
  await expect.poll(() => spoken.jsonValue()).toEqual([['ja', '水は膜を通ります。']]);
  await button(page, 'Library').click();
  await expect.poll(() => spoken.jsonValue()).toEqual([]);
  await expect(page).toHaveURL(/library/);
  await page.goBack();

  await expectGlimpse(page, { text: 'Couldn’t get a new reply' }, () =>
    button(page, 'Regenerate').click(),
  );
  await expect(message(page, '膜')).toBeVisible();
  await button(page, 'Regenerate').click();
  await expect(message(page, 'Water crosses.')).toBeVisible();
  await expect(message(page, '膜')).toBeHidden();

  await choose(page, `Options for ${bot.name}`, 'Change style');
  await radio(page, 'Quiz-style').click();
  await button(page, 'Give me a hint').click();
  await expect(message(page, 'Think of salt.')).toBeVisible();
});

test('an unsent message is removed, brought back and taken into the composer', async ({
  page,
  context,
  account,
}) => {
  await openChat(page, account);
  await context.setOffline(true);
  await send(page, 'And in salt water?');
  await button(page, 'Remove').click();
  await expect(message(page, 'And in salt water?')).toBeHidden();
  await button(page, 'Undo').click();
  await composer(page).fill('Half typed');
  await button(page, 'Edit').click();
  await expect(composer(page)).toHaveValue('Half typed\n\nAnd in salt water?');
  await expect(button(page, 'Retry')).toBeHidden();
  await page.keyboard.type(' Why?');
  await expect(composer(page)).toHaveValue('Half typed\n\nAnd in salt water? Why?');
});
