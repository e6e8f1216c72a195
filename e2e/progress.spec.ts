import { send } from './chat-page.ts';
import { button, field, heading } from './locators.ts';
import { expect, signIn, test } from './support/index.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const figure = (page, name) => page.getByRole('img', { name, exact: true });

// Noon on the 2nd of next month: far from midnight, with last month's days close by.
const today = new Date();
today.setUTCMonth(today.getUTCMonth() + 1, 2);
today.setUTCHours(12);
const daysAgo = (days) => new Date(today.getTime() - days * DAY_MS);

test.beforeEach(({ page }) => page.clock.setSystemTime(today));

test('a message after a missed day starts a new streak and keeps the longest', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  for (const days of [4, 3, 2]) {
    stack.clock.set(daysAgo(days));
    await account.chat(bot, 'What is osmosis?');
  }
  stack.clock.set(today);
  await page.goto(`bots/${bot.id}`);
  await signIn(page, account);
  await send(page, 'What is diffusion?');
  await expect(page.getByText('Your streak has begun')).toBeVisible();

  await page.goto('progress');
  await expect(heading(page, '1-day streak')).toBeVisible();
  await expect(page.getByText('Longest 3')).toBeVisible();
  expect(await page.getByText('Your streak has begun').count()).toBe(0);
  expect((await account.call('GET', '/progress')).streak).toMatchObject({ current: 1, longest: 3 });

  const calendar = page.getByRole('group', { name: 'Study calendar' });
  await expect(calendar).toContainText(/1 day studied.*MTWTFSS/);
  await button(page, 'Previous month').click();
  await expect(calendar).toContainText('3 days studied');

  await button(page, 'Start a quiz').click();
  await expect(field(page, 'Topic')).toBeVisible();
});

test('scores lead to a bot, a past result and its weakest topic', async ({
  page,
  account,
  stack,
}) => {
  const { id: botId } = await account.createBot();
  const options = ['Water', 'Salt', 'Starch', 'Fat'];
  const questions = [{ prompt: 'What moves?', options, correctIndex: 0, explanation: 'It fits.' }];
  for (let days = 9; days >= 0; days -= 1) {
    stack.clock.set(daysAgo(days));
    const [title, answer] = days > 6 ? ['Osmosis', 1] : ['Diffusion', 0];
    const quiz = { botId, type: 'quiz', title, payload: { questions } };
    await account.call('POST', '/attempts', {
      artefactId: (await account.call('POST', '/artefacts', quiz)).id,
      answers: [answer],
      durationSec: 4,
      finishedAt: stack.clock.now().toISOString(),
    });
  }
  await page.goto('progress');
  await signIn(page, account);
  for (const name of ['Quizzes: 10', 'Average: 70%', 'Improvement: +60']) {
    await expect(figure(page, name)).toBeVisible();
  }
  await expect(page.getByRole('button', { name: /: \d+%$/ })).toHaveCount(10);
  await button(page, 'Yesterday: 100%').click();
  await expect(page.getByText('Yesterday: 100%')).toBeVisible();

  await button(page, 'Cell Biology: average 70% over 10 quizzes').click();
  await page.getByRole('button', { name: /^Diffusion Today/ }).click();
  await expect(page).toHaveURL(/results/);
  await page.goBack();
  await page.getByRole('button', { name: 'Practise this' }).first().click();
  await expect(field(page, 'Topic')).toHaveValue('Osmosis');
});
