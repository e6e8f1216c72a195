// What Lorefinch promises first of all. Each test is a start, an action and a result, in that order.
import { download, expectGlimpse, longPress } from './support/actions.ts';
import { storeArtefact } from './support/artefacts.ts';
import { composer, openChat, send, spendCalls, thread } from './support/chat.ts';
import { daysAgo, NOON } from './support/clocks.ts';
import { expect, Hold, signIn, test } from './support/index.ts';
import {
  button,
  field,
  figure,
  heading,
  listItems,
  mapNodes,
  menuItem,
  radio,
  tab,
} from './support/locators.ts';
import { answer, option, PLANT_QUIZ, startTimedQuiz } from './support/quiz.ts';
import { GROUNDS } from './support/theme.ts';

const GREEN = 'rgb(4, 120, 87)';

const dayOf = (time) => time.toISOString().slice(0, 10);
const streakOf = async (account) => (await account.call('GET', '/progress')).streak;

test('1. a first bot opens its chat and stands first on Home', async ({ page, account }) => {
  await signIn(page, account);

  await button(page, 'Create your first study bot').click();
  await field(page, 'Name').fill('Cell Biology');
  await field(page, 'Subject').fill('Biology');
  await radio(page, 'Simple').click();
  await button(page, 'Create and start chatting').click();

  await expect(heading(page, 'Cell Biology')).toBeVisible();
  await expect(composer(page)).toBeEditable();
  await expect(page).toHaveURL(/\/app\/bots\/[\da-f-]{36}$/);
  await page.goBack();
  await expect(listItems(page, 'Your bots')).toHaveText([/Cell Biology/]);
  expect(await account.call('GET', '/bots')).toMatchObject({
    items: [{ name: 'Cell Biology', subject: 'Biology', style: 'simple' }],
  });
});

test('2. a question gets a reply and starts the streak', async ({ page, account }) => {
  await openChat(page, account);

  await expectGlimpse(page, { text: 'Your streak has begun' }, () => send(page, 'Explain osmosis'));

  await expect(thread(page)).toContainText(/Explain osmosis.*membrane/s);
  await expect(button(page, 'Regenerate')).toBeEnabled();
  await expect(thread(page)).not.toContainText('**');
  await button(page, 'Back').click();
  await expect(figure(page, '1-day streak')).toContainText('1 day');
  expect(await streakOf(account)).toMatchObject({ current: 1, lastStudyDate: dayOf(NOON) });
});

test('3. a question that expires is wrong, and the result is out of 5', async ({
  page,
  account,
  stack,
}) => {
  stack.model.queue(JSON.stringify(PLANT_QUIZ));
  await openChat(page, account);

  await startTimedQuiz(page);
  await expect(page.getByRole('timer')).toHaveText(/^[12]\d$/);
  await expectGlimpse(page, { text: 'Time’s up' }, () => page.clock.fastForward(30_000));

  await expect(heading(page, 'Question 2 of 5')).toBeVisible();
  await expect(figure(page, /^1 of 5 answered, 0 right/)).toBeVisible();
  for (const text of ['Oxygen', 'Anther', 'Starch', 'Guard cells']) await answer(page, text);
  await expect(page.getByText('4/5', { exact: true })).toBeVisible();
  await expect(listItems(page, 'Missed')).toHaveText([/Which tissue.*Time ran out.*Only Xylem/]);
  await expect
    .poll(() => account.call('GET', '/attempts'))
    .toMatchObject({ items: [{ correct: 4, total: 5, score: 80, timerSec: 30 }] });
});

test('4. a wrong option shows the right one and why, before moving on', async ({
  page,
  account,
}) => {
  const { title, questions } = PLANT_QUIZ;
  const quiz = await storeArtefact(account, await account.createBot(), 'quiz', title, {
    questions,
  });
  await page.goto(`quiz/${quiz.id}`);
  await signIn(page, account);
  const explanation = page.getByText(questions[0].explanation);
  await expect(option(page, 'Xylem')).not.toHaveCSS('border-color', GREEN);
  await expect(explanation).toBeHidden();

  await option(page, 'Phloem').click();

  await expect(button(page, 'A: Xylem, correct answer')).toHaveCSS('border-color', GREEN);
  await expect(button(page, 'B: Phloem, your answer, wrong')).toBeDisabled();
  await expect(explanation).toBeInViewport();
  await expect(page.getByRole('alert').getByText('Xylem', { exact: true })).toBeInViewport();
  await page.clock.fastForward(60_000);
  await expect(heading(page, 'Question 1 of 5')).toBeVisible();
  await button(page, 'Next question').click();
  await expect(heading(page, 'Question 2 of 5')).toBeVisible();
});

test('5. a long-pressed reply becomes a note, in the sheet and under its bot', async ({
  page,
  account,
  stack,
}) => {
  const other = await account.createBot({ name: 'French' });
  await account.call('POST', '/notes', { botId: other.id, text: 'Hiver means winter' });
  const bot = await account.createBot({ name: 'Plants' });
  stack.model.queue('Xylem carries **water** upward.');
  await account.chat(bot, 'What is xylem?');
  await openChat(page, account, bot);

  await longPress(thread(page).getByText('Xylem carries'));
  await menuItem(page, 'Save as note').click();

  await button(page, 'Notes').click();
  const sheet = page.getByRole('dialog', { name: 'Notes · Plants' });
  await expect(listItems(sheet, 'Notes')).toHaveText([/Xylem carries water upward.*From a reply/]);
  await button(sheet, 'Close').click();
  await button(page, 'Back').click();
  await tab(page, 'Notes').click();
  await expect(listItems(page, 'Notes')).toHaveCount(2);
  await radio(page, 'Plants').click();
  await expect(listItems(page, 'Notes')).toHaveText([/Xylem carries water upward.*Plants/]);
});

test('6. a message after a missed day starts a new streak and keeps the longest', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  for (const days of [4, 3, 2]) {
    stack.clock.set(daysAgo(days));
    await account.chat(bot, 'What is osmosis?');
  }
  expect(await streakOf(account)).toMatchObject({ current: 3, lastStudyDate: dayOf(daysAgo(2)) });
  stack.clock.set(NOON);
  await openChat(page, account, bot);

  await expectGlimpse(page, { text: 'Your streak has begun' }, () => send(page, 'And diffusion?'));

  await button(page, 'Back').click();
  await tab(page, 'Progress').click();
  await expect(heading(page, '1-day streak')).toBeVisible();
  await expect(page.getByText('Longest 3')).toBeVisible();
  await expect.poll(() => streakOf(account)).toMatchObject({ current: 1, longest: 3 });
});

test('7. a join code gives a student a read-only bot, and the teacher counts one', async ({
  page,
  otherDevice: student,
  account,
  createAccount,
}) => {
  const teacher = await createAccount({ role: 'teacher' });
  const bot = await teacher.createBot({ name: 'Titration' });
  await page.goto(`bots/${bot.id}/lesson`);
  await Promise.all([signIn(page, teacher), signIn(student, account)]);
  await button(page, 'Publish').click();
  const code = await figure(page, /^Join code/).textContent();
  await expect(figure(page, 'Students: 0')).toBeVisible();

  await button(student, 'Join with code').click();
  await field(student, 'Join code').fill(code);
  await button(student, 'Find lesson').click();
  await button(student, 'Join lesson').click();
  await expect(composer(student)).toBeVisible();
  await button(student, 'Back').click();

  await expect(button(listItems(student, 'Your bots'), /^Titration Lesson/)).toBeVisible();
  await button(student, 'Options for Titration').click();
  await expect(student.getByRole('menuitem')).toHaveText([/About this lesson/, /Leave lesson/]);
  await expect(account.call('PATCH', `/bots/${bot.id}`, { name: 'Mine' })).rejects.toThrow(
    'answered 403',
  );
  await page.reload();
  await expect(figure(page, 'Student: 1')).toBeVisible();
});

test('8. a message past the daily limit disables the input and links to Plans', async ({
  page,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  await openChat(page, account, bot);
  // A sync would tell this device of the calls, and leave it no message to send.
  const sent = new Hold();
  await page.route(/\/sync/, (route) => sent.pass().then(() => route.continue()));
  await spendCalls(account, bot);
  expect(await account.call('GET', '/usage')).toMatchObject({ aiCalls: 30 });

  await send(page, 'One more');
  sent.release();

  await expect(composer(page)).toBeDisabled();
  await expect(page.getByText('That’s today’s 30 AI calls')).toBeVisible();
  await button(page, 'See plans').click();
  await expect(page).toHaveURL('plans');
  await expect(page.getByText('30 of 30 AI calls')).toBeVisible();
  expect(stack.model.requests).toHaveLength(30);
});

test('9. a message sent offline fails, and Retry delivers it once online', async ({
  page,
  context,
  account,
  stack,
}) => {
  const bot = await account.createBot();
  stack.model.queue('The cell shrinks.');
  await openChat(page, account, bot);
  await context.setOffline(true);

  await send(page, 'And in salt water?');

  await expect(thread(page)).toContainText(/And in salt water\?.*Failed/);
  await context.setOffline(false);
  await button(page, 'Retry').click();
  await expect(thread(page)).toContainText('The cell shrinks.');
  await expect(thread(page).getByText('And in salt water?')).toHaveCount(1);
  await expect(thread(page)).not.toContainText('Failed');
  await expect
    .poll(() => account.call('GET', `/messages?botId=${bot.id}`))
    .toMatchObject({ items: [{ text: 'The cell shrinks.' }, { text: 'And in salt water?' }] });
});

test('10. the dark theme is still there after a relaunch', async ({ page, context, account }) => {
  await page.goto('settings');
  await signIn(page, account);
  await radio(page, 'Light').click();
  await expect(page.locator('html')).toHaveCSS('background-color', GROUNDS.light);

  await radio(page, 'Dark').click();
  await expect.poll(() => account.call('GET', '/me')).toMatchObject({ theme: 'dark' });
  await page.close();
  const relaunched = await context.newPage();
  // The device alone must remember it.
  await relaunched.route(/\/(sync|me)\b/, (route) => route.abort());
  await relaunched.goto('');

  await expect(heading(relaunched, 'Your bots')).toBeVisible();
  await expect(relaunched.locator('html')).toHaveCSS('background-color', GROUNDS.dark);
  await tab(relaunched, 'Settings').click();
  await expect(radio(relaunched, 'Dark')).toBeChecked();
});

test('11. a mind map has three levels and is shared as an image', async ({ page, account }) => {
  await openChat(page, account);

  await button(page, 'Mind map').click();
  await field(page, 'Topic').fill('Osmosis');
  await field(page, 'Topic').press('Enter');
  await button(page.getByRole('group', { name: 'Osmosis' }), /^Open/).click();

  await expect(mapNodes(page)).toHaveCount(14);
  for (const node of await mapNodes(page).all()) await expect(node).toBeInViewport({ ratio: 0.99 });
  const { name, bytes } = await download(button(page, 'Share as an image'));
  expect([name, bytes.toString('ascii', 1, 4)]).toEqual(['Osmosis.png', 'PNG']);
  await button(page, 'Show as an outline').click();
  const thirdLevel = listItems(page, 'Outline').getByRole('list').getByRole('list');
  await expect(thirdLevel.getByRole('listitem')).toHaveCount(9);
  await expect(thirdLevel.getByRole('list')).toHaveCount(0);
});
