import { composer, send, thread } from './chat-page.ts';
import { button, field } from './locators.ts';
import { expect, Hold, MISHAPS, signIn, test } from './support/index.ts';

const questions = [11, 12, 13, 14, 15].map((n) => ({
  prompt: `What is double ${n}?`,
  options: [0, 1, 2, 3].map((off) => String(2 * n + off)),
  correctIndex: 0,
  explanation: `Add ${n} to itself.`,
}));

test('a quiz is set up from the chat, and opens on its first question', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  for (const text of ['Explain doubling', 'Give me an example', 'why?'])
    await account.chat(bot, text);
  await page.goto(`bots/${bot.id}`);
  await signIn(page, account);

  await button(page, 'Quiz').click();
  await expect(field(page, 'Topic')).toHaveValue('Doubling');
  await field(page, 'Topic').fill(' ');
  await button(page, 'Start quiz').click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await field(page, 'Topic').fill('Doubling');
  for (let count = 10; count > 5; count--) await button(page, 'Questions: decrease').click();
  await expect(button(page, 'Questions: decrease')).toBeDisabled();
  await page.getByRole('radio', { name: 'Timed' }).click();

  const json = JSON.stringify({ title: 'Doubling', questions });
  stack.model.queue({ chunks: [json.slice(0, json.indexOf('double 12')), new Hold()] });
  await button(page, 'Start quiz').click();
  await expect(page.getByText('What is double 11?')).toBeVisible();
  await expect(page).toHaveURL(/timerSec=30/);
  await page.getByRole('button', { name: /22/ }).click();

  await page.goBack();
  await expect(button(page, 'Summary')).toBeDisabled();
  await button(page, 'Stop building').click();
  await expect(thread(page)).toContainText('Quiz · 1 of 5 questions · 30 s each');
  await expect(button(page, 'Resume')).toBeVisible();

  await page.reload();
  await button(page, 'Quiz').click();
  await expect(field(page, 'Topic')).toHaveValue('Doubling');
  await expect(page.getByRole('group', { name: 'Questions' })).toContainText('5');
  await expect(page.getByRole('radio', { name: 'Timed' })).toBeChecked();
});

test('a typed request is one tap from its artefact, and Retry asks for the same', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  await page.goto(`bots/${bot.id}`);
  await signIn(page, account);

  stack.model.queue('Tides follow the Moon.');
  await send(page, 'Summarise tides');
  await button(page, 'Send as a message instead').click();
  await expect(thread(page)).toContainText('Tides follow the Moon.');

  const deck = { title: 'Tides', cards: [{ front: 'Spring tide', back: 'The greatest range' }] };
  stack.model.queue(MISHAPS.invalidJson, MISHAPS.invalidJson, JSON.stringify(deck));
  await send(page, 'make me flashcards on this');
  await expect(field(page, 'Topic')).toHaveValue('Tides');
  await button(page, 'Make flashcards').click();
  await expect(thread(page)).toContainText('Couldn’t build that, try again');
  await expect(composer(page)).toHaveValue('');
  await button(page, 'Retry').click();
  await expect(thread(page)).toContainText('Flashcards · 1 card');
  await button(page, 'Back').click();
  await expect(page.getByText('Flashcards: Tides')).toBeVisible();
});
