import { question, storeArtefact, storeAttempt } from './support/artefacts.ts';
import { daysAgo } from './support/clocks.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, field, figure, heading } from './support/locators.ts';

test('the calendar counts the days studied in each month', async ({ page, account, stack }) => {
  const bot = await account.createBot();
  for (const days of [4, 3, 2, 0]) {
    stack.clock.set(daysAgo(days));
    await account.chat(bot, 'What is osmosis?');
  }
  await page.goto('progress');
  await signIn(page, account);
  await expect(heading(page, '1-day streak')).toBeVisible();
  // A streak that grew before the launch isn't celebrated again.
  expect(await page.getByText('Your streak has begun').count()).toBe(0);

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
  const bot = await account.createBot();
  const questions = [question('What moves?', ['Water', 'Salt', 'Starch', 'Fat'])];
  for (let days = 9; days >= 0; days -= 1) {
    stack.clock.set(daysAgo(days));
    const [title, choice] = days > 6 ? ['Osmosis', 1] : ['Diffusion', 0];
    const quiz = await storeArtefact(account, bot, 'quiz', title, { questions });
    await storeAttempt(account, quiz, [choice], stack.clock.now());
  }
  await page.goto('progress');
  await signIn(page, account);
  for (const name of ['Quizzes: 10', 'Average: 70%', 'Improvement: +60']) {
    await expect(figure(page, name)).toBeVisible();
  }
  await expect(button(page, /: \d+%$/)).toHaveCount(10);
  await button(page, 'Yesterday: 100%').click();
  await expect(page.getByText('Yesterday: 100%')).toBeVisible();

  await button(page, 'Cell Biology: average 70% over 10 quizzes').click();
  await button(page, /^Diffusion Today/).click();
  await expect(page).toHaveURL(/results/);
  await page.goBack();
  await page.getByRole('button', { name: 'Practise this' }).first().click();
  await expect(field(page, 'Topic')).toHaveValue('Osmosis');
});
