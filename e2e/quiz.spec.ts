import { thread } from './chat-page.ts';
import { button, field, heading } from './locators.ts';
import { expect, Hold, signIn, test } from './support/index.ts';

const QUESTIONS = [
  ['Which tissue carries water up a stem?', ['Xylem', 'Phloem', 'Cortex', 'Pith']],
  ['What gas do leaves give off by day?', ['Oxygen', 'Methane', 'Argon', 'Helium']],
  ['Where is pollen made?', ['Anther', 'Stigma', 'Sepal', 'Ovary']],
  ['How does a potato store its food?', ['Starch', 'Protein', 'Resin', 'Nectar']],
  ['What opens and closes a stoma?', ['Guard cells', 'Root hairs', 'Sieve tubes', 'Bud scales']],
].map(([prompt, options]) => ({
  prompt,
  options,
  correctIndex: 0,
  explanation: `Plants rely on the ${options[0].toLowerCase()} for this.`,
}));

const option = (page, text) => page.getByRole('button', { name: new RegExp(`^[A-D]: ${text}`) });
const cards = (page, name) => page.getByRole('list', { name }).getByRole('listitem');
const secondsLeft = async (page) => Number(await page.getByRole('timer').textContent());
const attemptsOf = async (account) => (await account.call('GET', '/attempts')).items;

async function answer(page, text) {
  await option(page, text).click();
  await page.getByRole('button', { name: /Next question|See result/ }).click();
}

const setVisibility = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

const storeQuiz = (account, bot, count) =>
  account.call('POST', '/artefacts', {
    botId: bot.id,
    type: 'quiz',
    title: 'Plant parts',
    payload: { questions: QUESTIONS.slice(0, count) },
  });

async function askForTimedQuiz(page, account) {
  const bot = await account.createBot();
  await page.clock.install();
  await page.goto(`bots/${bot.id}`);
  await signIn(page, account);
  await button(page, 'Quiz').click();
  await field(page, 'Topic').fill('Plant parts');
  await page.getByRole('radio', { name: 'Timed' }).click();
  for (const name of ['Questions', 'Per question']) {
    const decrease = button(page, `${name}: decrease`);
    while (await decrease.isEnabled()) await decrease.click();
  }
  await button(page, 'Start quiz').click();
  await heading(page, 'Question 1 of 5').waitFor();
}

test('a question that expires is marked wrong, and the result is out of 5', async ({
  page,
  account,
  stack,
}) => {
  stack.model.queue(JSON.stringify({ title: 'Plant parts', questions: QUESTIONS }));
  await askForTimedQuiz(page, account);
  await answer(page, 'Xylem');
  await heading(page, 'Question 2 of 5').waitFor();
  await page.clock.fastForward(30_000);
  await expect(page.getByRole('alert')).toContainText('Time’s up');
  await page.clock.fastForward(3_000);
  for (const text of ['Anther', 'Starch', 'Guard cells']) await answer(page, text);

  await expect(page.getByText('4/5', { exact: true })).toBeVisible();
  await expect(cards(page, 'Missed')).toHaveText([/What gas.*Time ran out.*Oxygen.*Plants rely/]);
  await expect.poll(() => attemptsOf(account)).toMatchObject([{ score: 80, timerSec: 30 }]);
});

test('a wrong option shows the right one and why, and comes back as practice', async ({
  page,
  account,
}) => {
  const quiz = await storeQuiz(account, await account.createBot(), 3);
  await page.goto(`quiz/${quiz.id}`);
  await signIn(page, account);

  await option(page, 'Phloem').click();
  await expect(button(page, 'A: Xylem, correct answer')).toHaveCSS(
    'border-color',
    'rgb(4, 120, 87)',
  );
  await expect(button(page, 'B: Phloem, your answer, wrong')).toBeDisabled();
  await expect(page.getByText(QUESTIONS[0].explanation)).toBeInViewport();
  await button(page, 'Save as note').dblclick();
  await button(page, 'Next question').dblclick();
  await heading(page, 'Question 2 of 3').waitFor();
  await page.keyboard.type('ca');
  await button(page, 'Report question').click();
  await button(page, 'Next question').click();
  await heading(page, 'Question 3 of 3').waitFor();
  await page.keyboard.press('1');
  await page.keyboard.press('Enter');

  await expect(page.getByText('1/2', { exact: true })).toBeVisible();
  await button(cards(page, 'Reported'), 'Undo report').click();
  await expect(page.getByText('1/3', { exact: true })).toBeVisible();
  await button(page, 'Retry missed').click();
  await answer(page, 'Xylem');
  await answer(page, 'Helium');
  await button(page, 'Ask the bot why').click();
  await expect(thread(page)).toContainText('I chose “Helium”');
  await expect
    .poll(() => attemptsOf(account))
    .toMatchObject([
      { answers: [0, 3], questionIndexes: [0, 1] },
      { answers: [1, 2, 0], questionIndexes: null, score: 33 },
    ]);
  expect((await account.call('GET', '/notes')).items).toMatchObject([
    { text: expect.stringContaining('**Answer:** Xylem') },
  ]);
});

test('a reload buys no time, and an hour away costs one question', async ({ page, account }) => {
  const bot = await account.createBot();
  const [quiz, other] = [await storeQuiz(account, bot, 3), await storeQuiz(account, bot, 2)];
  const start = Date.now() - 3_700_000;
  const setClock = (seconds) => page.clock.setFixedTime(start + seconds * 1000);
  await setClock(0);
  await page.goto(`quiz/${quiz.id}?timerSec=30`);
  await signIn(page, account);
  await answer(page, 'Xylem');
  await heading(page, 'Question 2 of 3').waitFor();
  await setClock(20);
  await expect(page.getByRole('timer')).toHaveText('10');
  await page.goto(`quiz/${other.id}`);
  await page.getByRole('img', { name: '0 of 2 answered' }).waitFor();
  await page.goto(`quiz/${quiz.id}`);
  await page.getByRole('img', { name: '1 of 3 answered, 1 right' }).waitFor();
  await expect(page.getByRole('timer')).toHaveText('10');

  await setVisibility(page, 'hidden');
  await setClock(3600);
  await setVisibility(page, 'visible');
  await expect(page.getByRole('alert')).toContainText('Time’s up');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('timer')).toHaveText('30');
  await answer(page, 'Anther');
  await expect
    .poll(() => attemptsOf(account))
    .toMatchObject([{ answers: [0, -1, 0], durationSec: 20 }]);

  await account.call('DELETE', `/artefacts/${quiz.id}`);
  await page.reload();
  await page.getByText('This quiz was deleted').waitFor();
  await expect(page.getByText('2/3', { exact: true })).toBeVisible();
  expect(await attemptsOf(account)).toHaveLength(1);
});

test('the clock stands while a question is written, and the quiz can end there', async ({
  page,
  account,
  stack,
}) => {
  const [first, second] = QUESTIONS.map((question) => `${JSON.stringify(question)},`);
  const hold = new Hold();
  stack.model.queue({
    chunks: [`{"title":"Plant parts","questions":[${first}`, hold, second, new Hold()],
  });
  await askForTimedQuiz(page, account);
  await answer(page, 'Xylem');
  await page.getByText('Writing the next question').waitFor();
  // Moves the date alone: firing timers would make the stream look silent.
  await page.clock.setSystemTime(Date.now() + 40_000);
  hold.release();
  await option(page, 'Oxygen').waitFor();
  expect(await secondsLeft(page)).toBeGreaterThan(0);
  await answer(page, 'Oxygen');
  await button(page, 'Stop and finish here').click();

  await expect(page.getByText('2/2', { exact: true })).toBeVisible();
  await page.getByText('This quiz has 2 of the 5 questions').waitFor();
  await expect
    .poll(() => attemptsOf(account))
    .toMatchObject([{ score: 100, questionIndexes: null }]);
});

test('the clock waits until a formula can be drawn', async ({ page, account, stack }) => {
  const questions = [{ ...QUESTIONS[0], prompt: 'What carries $H_2O$ up?' }, ...QUESTIONS.slice(1)];
  stack.model.queue(JSON.stringify({ title: 'Plant parts', questions }));
  const held = [];
  await page.route('**/Drawing-*.js', (route) => held.push(route));
  await askForTimedQuiz(page, account);
  await page.clock.fastForward(2_000);
  expect(await secondsLeft(page)).toBe(30);
  await expect(option(page, 'Xylem')).toHaveCount(0);

  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(option(page, 'Xylem')).toBeVisible();
  await expect(page.getByText('$H_2O$')).toHaveCount(0);
});

test('a quiz that is stopped before its first question says so', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  await page.goto(`bots/${bot.id}`);
  await signIn(page, account);
  stack.model.queue({ chunks: [new Hold()] });
  await button(page, 'Quiz').click();
  await field(page, 'Topic').fill('Plant parts');
  await button(page, 'Start quiz').click();
  await expect.poll(() => stack.model.requests.length).toBeGreaterThan(0);
  await button(page, 'Stop building').click();
  await expect(page.getByText('Stopped', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Stopped', { exact: true })).toBeVisible();
});
