import { composer, openChat, send, thread } from './support/chat.ts';
import { expect, Hold, MISHAPS, test } from './support/index.ts';
import { button, field, radio } from './support/locators.ts';
import { chooseFiveTimedQuestions, option, PLANT_QUIZ } from './support/quiz.ts';

test('a quiz is set up from the chat, and opens on its first question', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  for (const text of ['Explain plant parts', 'Give me an example', 'why?'])
    await account.chat(bot, text);
  await openChat(page, account, bot);

  await button(page, 'Quiz').click();
  await expect(field(page, 'Topic')).toHaveValue('Plant parts');
  await field(page, 'Topic').fill(' ');
  await button(page, 'Start quiz').click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await field(page, 'Topic').fill('Plant parts');
  await chooseFiveTimedQuestions(page);
  await expect(button(page, 'Questions: decrease')).toBeDisabled();

  const json = JSON.stringify(PLANT_QUIZ);
  stack.model.queue({ chunks: [json.slice(0, json.indexOf('give off by day')), new Hold()] });
  await button(page, 'Start quiz').click();
  await expect(page.getByText('Which tissue carries water')).toBeVisible();
  await expect(page).toHaveURL(/timerSec=30/);
  await option(page, 'Xylem').click();
  await option(page, 'Xylem, ').waitFor();

  await page.goBack();
  await expect(button(page, 'Summary')).toBeDisabled();
  await button(page, 'Stop building').click();
  await expect(thread(page)).toContainText('Quiz · 1 of 5 questions · 30 s each');
  await expect(button(page, 'Resume')).toBeVisible();

  await page.reload();
  await button(page, 'Quiz').click();
  await expect(field(page, 'Topic')).toHaveValue('Plant parts');
  await expect(page.getByRole('group', { name: 'Questions' })).toContainText('5');
  await expect(radio(page, 'Timed')).toBeChecked();
});

test('a typed request is one tap from its artefact, and Retry asks for the same', async ({
  page,
  account,
  stack,
}) => {
  await openChat(page, account);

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
