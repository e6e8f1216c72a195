import { choose, expectGlimpse } from './support/actions.ts';
import { question, storeArtefact } from './support/artefacts.ts';
import { HIGHLIGHTED, thread } from './support/chat.ts';
import { daysAgo, NOON, passDays } from './support/clocks.ts';
import { expect, signIn, test, untilKept } from './support/index.ts';
import { button, field, figure, heading, tab } from './support/locators.ts';
import { option } from './support/quiz.ts';

const QUESTION = question('Which shape has three sides?', [
  'Triangle',
  'Square',
  'Kite',
  'Hexagon',
]);

const warning = (within) => within.getByRole('status').filter({ hasText: 'You’re offline.' });

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('all study works from a cold start offline, and reaches the server once', async ({
    page: firstVisit,
    context,
    account,
    stack,
  }) => {
    test.slow();
    stack.clock.set(daysAgo(1));
    const bot = await account.createBot({ name: 'Shapes' });
    stack.model.queue('The hypotenuse obeys $a^2 + b^2 = c^2$ here.');
    await account.chat(bot, 'What did Pythagoras find?');
    const store = (type, payload) => storeArtefact(account, bot, type, 'Sides', payload);
    const quiz = await store('quiz', { questions: [QUESTION] });
    const deck = await store('flashcards', { cards: [{ front: 'Eight sides', back: 'Octagon' }] });
    stack.clock.set(NOON);

    await signIn(firstVisit, account);
    await firstVisit.getByText(/The hypotenuse/).waitFor();
    await untilKept(firstVisit);
    await firstVisit.close();
    await context.setOffline(true);
    const page = await context.newPage();
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

    await test.step('read and search a chat', async () => {
      await page.goto(`bots/${bot.id}`);
      await expect(thread(page).getByRole('img', { name: 'a² + b² = c²' })).toBeVisible();
      await choose(page, 'Options for Shapes', 'Search this chat');
      await page.getByRole('searchbox', { name: 'Search this chat' }).fill('pythagoras');
      await expectGlimpse(page, { text: 'Pythagoras', within: HIGHLIGHTED }, () =>
        button(page.getByRole('dialog'), /Pythagoras/).click(),
      );
    });

    await test.step('write and edit a note', async () => {
      await button(page, 'Notes').click();
      await field(page, 'Write a note').fill('Three, four');
      await button(page, 'Save note').click();
      await choose(page, 'Note options', 'Edit');
      await field(page, 'Note').fill('Three, four, five');
      await button(page.getByRole('dialog', { name: 'Edit note' }), 'Save note').click();
      await expect(page.getByText('Offline · 2 changes waiting to sync').last()).toBeVisible();
    });

    await test.step('study a deck and sit a quiz', async () => {
      await page.goto(`flashcards/${deck.id}`);
      await button(page, 'Knew it').click();
      await expect(heading(page, 'Deck complete')).toBeVisible();
      await expect(page.getByText('Offline · 3 changes waiting to sync').last()).toBeVisible();
      await page.goto(`quiz/${quiz.id}`);
      await option(page, 'Square').click();
      await button(page, 'See result').click();
      await page.getByText('Missed · added to your review').waitFor();
      await button(page, 'Close').click();
      await tab(page, 'Progress').click();
      await expect(heading(page, '2-day streak')).toBeVisible();
      await expect(figure(page, 'Quiz: 1')).toBeVisible();
    });

    await test.step('review the miss on the next day', async () => {
      await tab(page, 'Home').click();
      await passDays(page, stack, 1);
      await button(page, /to review today/).click();
      await option(page, 'Triangle').click();
      await button(page, 'Finish').click();
      await expect(page.getByText('Offline · 5 changes waiting to sync').last()).toBeVisible();
      await page.goto('progress');
      await expect(heading(page, '3-day streak')).toBeVisible();
    });

    const list = async (path) => (await account.call('GET', path)).items;
    expect(await list('/notes')).toEqual([]);
    await context.setOffline(false);
    await expect(page.getByText(/waiting to sync/)).toHaveCount(0);
    await expect.poll(async () => (await account.call('GET', '/progress')).streak.current).toBe(3);
    expect(await list('/notes')).toMatchObject([{ text: 'Three, four, five' }]);
    expect(await list('/attempts')).toMatchObject([{ score: 0 }]);
    await passDays(page, stack, 20);
    const logs = (await list('/reviews/due')).map(({ kind, log }) => `${kind} ${log.length}`);
    expect(logs.sort()).toEqual(['card 1', 'question 2']);
  });
});

test('a form that needs the server says so, and keeps what was typed', async ({
  page,
  context,
  account,
}) => {
  await page.goto('');
  await button(page, 'Sign in').waitFor();
  await context.setOffline(true);
  await expect(warning(page)).toContainText('Connect to sign in');
  await context.setOffline(false);
  await signIn(page, account);

  await button(page, 'Create your first study bot').click();
  await field(page, 'Name').fill('Volcanoes');
  await context.setOffline(true);
  await expect(warning(page)).toBeInViewport();
  await context.setOffline(false);
  await expect(warning(page)).toBeHidden();
  await expect(field(page, 'Name')).toHaveValue('Volcanoes');
});

test('a tab that opens in the background syncs without a frame', async ({ page, account }) => {
  await signIn(page, account);
  await expect(button(page, 'Create your first study bot')).toBeVisible();
  await page.addInitScript(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    window.requestAnimationFrame = () => 0;
  });

  await account.createBot({ name: 'Tides' });
  await page.reload();
  await expect(page.getByText('Tides', { exact: true })).toBeAttached();
});
