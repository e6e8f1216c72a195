import { expectGlimpse } from './support/actions.ts';
import { question, storeArtefact } from './support/artefacts.ts';
import { passDays } from './support/clocks.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, figure, heading, tab } from './support/locators.ts';
import { answer, option } from './support/quiz.ts';

const QUESTIONS = [
  question('Which planet has the shortest year?', ['Mercury', 'Venus', 'Mars', 'Saturn']),
  question('Which moon is the largest?', ['Ganymede', 'Titan', 'Europa', 'Triton']),
];

const banner = (page) => button(page, /to review today/);

async function store(account, type, payload) {
  const bot = await account.createBot({ name: 'Stargazer' });
  return storeArtefact(account, bot, type, 'The sky', payload);
}

async function dueLogs(account) {
  const { items } = await account.call('GET', '/reviews/due');
  return items.map(({ log }) => log.map(({ rating }) => rating).join(' ')).sort();
}

async function openQuiz(page, account) {
  const quiz = await store(account, 'quiz', { questions: QUESTIONS });
  await page.goto(`quiz/${quiz.id}`);
  await signIn(page, account);
  return quiz;
}

async function sitQuiz(page, answers, outcome = 'Missed · added to your review') {
  for (const text of answers) await answer(page, text);
  await page.getByText(outcome, { exact: true }).waitFor();
  await button(page, 'Close').click();
}

async function expectProgress(page, { current, longest }, figures) {
  await tab(page, 'Progress').click();
  await expect(heading(page, `${current}-day streak`)).toBeVisible();
  await expect(page.getByText(`Longest ${longest}`)).toBeVisible();
  for (const name of figures) {
    await expect(figure(page, name)).toBeVisible();
  }
  await page.getByRole('tab').first().click();
}

test('a missed question comes back tomorrow, and recedes once it is known', async ({
  page,
  account,
  stack,
}) => {
  const quiz = await openQuiz(page, account);
  await sitQuiz(page, ['Venus', 'Ganymede']);
  await expect(page.getByText('1 day', { exact: true })).toBeVisible();
  await expect(banner(page)).toBeHidden();
  await expectProgress(page, { current: 1, longest: 1 }, ['Quiz: 1', 'Average: 50%']);

  await passDays(page, stack, 1);
  await expect(banner(page)).toHaveText('1 to review today1 missed questionStart');
  await banner(page).click();
  await heading(page, 'Stargazer').waitFor();
  await option(page, 'Mercury').click();
  await button(page, 'Finish').waitFor();
  const cheer = { text: '2 days in a row' };
  expect(await page.getByText(cheer.text).count()).toBe(0);
  await expectGlimpse(page, cheer, () => button(page, 'Finish').click());
  await heading(page, 'Review complete').waitFor();
  await expect(page.getByText('In 3 days')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText('2 days', { exact: true })).toBeVisible();
  await expect(banner(page)).toBeHidden();
  await expectProgress(page, { current: 2, longest: 2 }, ['Quiz: 1', 'Average: 50%']);
  await expect.poll(async () => (await account.call('GET', '/progress')).streak.current).toBe(2);
  expect(await account.call('GET', '/usage')).toMatchObject({ aiCalls: 0 });

  await passDays(page, stack, 2);
  await page.goto('review');
  await heading(page, 'Nothing to review today').waitFor();
  await expect(page.getByText('Tomorrow', { exact: true })).toBeVisible();
  await passDays(page, stack, 1);
  await button(page, 'Review the next 1').waitFor();
  expect(await dueLogs(account)).toEqual(['again knew']);

  await page.goto(`quiz/${quiz.id}`);
  await sitQuiz(page, ['Mercury', 'Ganymede'], '+50');
  await expectProgress(page, { current: 1, longest: 2 }, ['Quizzes: 2', 'Average: 75%']);
});

test('offline, a miss comes round again and is rated once, and a report takes it out', async ({
  page,
  context,
  account,
  stack,
}) => {
  await openQuiz(page, account);
  await option(page, 'Venus').waitFor();
  await context.setOffline(true);
  await sitQuiz(page, ['Venus', 'Titan']);

  await passDays(page, stack, 1);
  await expect(banner(page)).toContainText('2 missed questions');
  await banner(page).click();
  await option(page, '(Venus|Titan)').click();
  await button(page, 'Report question').click();
  await button(page, 'Undo report').waitFor();
  await button(page, 'Next').click();
  await page.getByText('1 left', { exact: true }).waitFor();
  await option(page, '(Venus|Titan)').click();
  await button(page, 'Next').waitFor();

  await context.setOffline(false);
  await page.reload();
  await expect(option(page, '(Venus|Titan), your answer')).toBeVisible();
  await button(page, 'Next').click();
  await page.getByText('1 left, 1 to repeat').waitFor();
  await option(page, '(Mercury|Ganymede)').click();
  await button(page, 'Finish').click();
  await expect(page.getByText('Tomorrow', { exact: true })).toBeVisible();

  await passDays(page, stack, 1);
  await expect.poll(() => dueLogs(account)).toEqual(['again again']);
});

test('leaving a deck keeps each card’s first rating, and none that was undone', async ({
  page,
  account,
  stack,
}) => {
  const cards = [1, 2, 3].map((n) => ({ front: `Twice ${n}`, back: `${2 * n}` }));
  const deck = await store(account, 'flashcards', { cards });
  await page.goto(`bots/${deck.botId}/library`);
  await signIn(page, account);
  await page.getByText('The sky', { exact: true }).click();
  for (const [name, next] of [
    ['Again', 2],
    ['Undo last card', 1],
    ['Knew it', 2],
    ['Again', 3],
  ]) {
    await button(page, name).click();
    await page.getByText(`Twice ${next}`).waitFor();
  }
  await button(page, 'Close').click();

  await passDays(page, stack, 7);
  await expect(page.getByText('2 due')).toBeVisible();
  await expect.poll(() => dueLogs(account)).toEqual(['again', 'knew']);
});
