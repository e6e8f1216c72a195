import { expectGlimpse } from './support/actions.ts';
import { storeArtefact } from './support/artefacts.ts';
import { openChat, thread } from './support/chat.ts';
import { expect, Hold, signIn, test } from './support/index.ts';
import { button, field, heading, listItems } from './support/locators.ts';
import { answer, option, PLANT_QUIZ, startTimedQuiz } from './support/quiz.ts';

const { title, questions } = PLANT_QUIZ;

const secondsLeft = async (page) => Number(await page.getByRole('timer').textContent());
const attemptsOf = async (account) => (await account.call('GET', '/attempts')).items;

const setVisibility = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

const storeQuiz = (account, bot, count) =>
  storeArtefact(account, bot, 'quiz', title, { questions: questions.slice(0, count) });

test('a miss can be noted or reported, and comes back as practice', async ({ page, account }) => {
  const quiz = await storeQuiz(account, await account.createBot(), 3);
  await page.goto(`quiz/${quiz.id}`);
  await signIn(page, account);

  await option(page, 'Phloem').click();
  await button(page, 'Save as note').dblclick();
  await button(page, 'Next question').dblclick();
  await heading(page, 'Question 2 of 3').waitFor();
  await page.keyboard.type('ca');
  await button(page, 'Report question').click();
  await button(page, 'Next question').click();
  await heading(page, 'Question 3 of 3').waitFor();
  await page.keyboard.press('1');
  await button(page, 'See result').waitFor();
  await page.keyboard.press('Enter');

  await expect(page.getByText('1/2', { exact: true })).toBeVisible();
  await button(listItems(page, 'Reported'), 'Undo report').click();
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

test('a reload buys no time, and an hour away costs one question', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  const [quiz, other] = [await storeQuiz(account, bot, 3), await storeQuiz(account, bot, 2)];
  const start = stack.clock.now().getTime();
  const setClock = async (seconds) => {
    const time = new Date(start + seconds * 1000);
    stack.clock.set(time);
    await page.clock.setFixedTime(time);
  };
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
  await expectGlimpse(page, { text: 'Time’s up' }, () => setVisibility(page, 'visible'));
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
  const [first, second] = questions.map((each) => `${JSON.stringify(each)},`);
  const hold = new Hold();
  stack.model.queue({
    chunks: [`{"title":"Plant parts","questions":[${first}`, hold, second, new Hold()],
  });
  await openChat(page, account);
  await startTimedQuiz(page);
  await answer(page, 'Xylem');
  await page.getByText('Writing the next question').waitFor();
  // Moves the date alone: firing timers would make the stream look silent.
  await page.clock.setSystemTime(stack.clock.now().getTime() + 40_000);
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
  const withFormula = { ...questions[0], prompt: 'What carries $H_2O$ up?' };
  stack.model.queue(JSON.stringify({ title, questions: questions.with(0, withFormula) }));
  const held = [];
  await page.route('**/Drawing-*.js', (route) => held.push(route));
  await openChat(page, account);
  await startTimedQuiz(page);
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
  await openChat(page, account);
  stack.model.queue({ chunks: [new Hold()] });
  await button(page, 'Quiz').click();
  await field(page, 'Topic').fill('Plant parts');
  await button(page, 'Start quiz').click();
  await stack.model.waitForRequest(0);
  await button(page, 'Stop building').click();
  await expect(page.getByText('No reply', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('No reply', { exact: true })).toBeVisible();
});
