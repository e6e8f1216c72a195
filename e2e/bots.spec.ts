import { choose, longPress } from './support/actions.ts';
import { daysAgo } from './support/clocks.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, field, heading, listItems, menuItem, radio, tab } from './support/locators.ts';

const rows = (page) => listItems(page, 'Your bots');

test('a starting point fills the editor, and all of it can be changed', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await page.getByRole('button', { name: 'Microeconomics' }).click();
  await expect(field(page, 'Level')).toHaveValue('University');
  await button(page, 'Choose an icon').click();
  await button(page, 'Briefcase').click();
  await radio(page, 'Teal').click();
  await button(page, 'Goals and extra instructions').click();
  await field(page, 'Goals').fill('Master elasticity');
  await button(page, 'Create and start chatting').click();

  await expect(heading(page, 'Microeconomics')).toBeVisible();
  expect(await account.call('GET', '/bots')).toMatchObject({
    items: [
      { style: 'detailed', icon: 'briefcase', colour: '#0E7490', goals: 'Master elasticity' },
    ],
  });
});

test('a starting point that replaces typed text can be undone', async ({ page, account }) => {
  await page.goto('editor');
  await signIn(page, account);
  await field(page, 'Name').fill('My own name');
  await button(page, 'Algebra').click();
  await expect(field(page, 'Name')).toHaveValue('Algebra');
  await button(page, 'Undo').click();
  await expect(field(page, 'Name')).toHaveValue('My own name');
  await button(page, 'Close').click();
  await expect(heading(page, 'Discard your changes?')).toBeVisible();
});

test('the editor shows each problem beside its field, folded away or not', async ({
  page,
  account,
}) => {
  await page.goto('editor');
  await signIn(page, account);
  await field(page, 'Name').fill('🧑‍🔬'.repeat(61));
  await expect(page.getByText('61 / 60')).toBeVisible();
  await button(page, 'Goals and extra instructions').click();
  await field(page, 'Goals').fill('g'.repeat(501));
  await button(page, 'Goals and extra instructions').click();
  await button(page, 'Create and start chatting').click();

  await expect(field(page, 'Name')).toHaveAccessibleDescription('Use at most 60 characters.');
  await expect(field(page, 'Subject')).toHaveAccessibleDescription('Fill this in.');
  await expect(field(page, 'Goals')).toHaveAccessibleDescription('Use at most 500 characters.');
});

test('a save whose answer is lost keeps the form and makes one bot', async ({
  page,
  account,
  stack,
}) => {
  await page.goto('editor?starter=algebra');
  await signIn(page, account);
  stack.faults.add({ route: /^POST \/bots$/, drop: 'answer' });
  await button(page, 'Create and start chatting').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  stack.faults.clear();
  await field(page, 'Name').fill('Algebra II');
  await button(page, 'Create and start chatting').click();
  await expect(heading(page, 'Algebra II')).toBeVisible();
  expect(await account.call('GET', '/bots')).toMatchObject({
    items: [{ name: 'Algebra II', level: 'O-Level' }],
  });
});

test('leaving the editor asks first only when something would be lost', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await button(page, 'New study bot').click();
  await button(page, 'Close').click();
  await expect(page).toHaveURL(/\/app\/?$/);

  await button(page, 'New study bot').click();
  await field(page, 'Name').fill('Half an idea');
  await expect(page).toHaveURL('editor');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Half an idea');
  await expect(page).toHaveURL(/\/app\/editor$/);

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Your bots')).toBeVisible();
});

test('a long press edits a bot, leaving alone what changed elsewhere', async ({
  page,
  account,
}) => {
  const bot = await account.createBot({ name: 'Moles' });
  await signIn(page, account);
  await longPress(page.getByText('Moles'));
  await menuItem(page, 'Edit bot').click();

  await field(page, 'Name').fill('Moles and masses');
  await account.call('PATCH', `/bots/${bot.id}`, { level: 'Year 10' });
  await button(page, 'Save changes').click();
  await expect(rows(page)).toHaveText([/Moles and masses.*Year 10/]);
});

test('deleting a bot says what goes with it, and shows a failure', async ({
  page,
  account,
  stack,
}) => {
  await account.createBot({ name: 'Spanish' });
  await account.createBot({ name: 'Latin' });
  await signIn(page, account);
  await choose(page, 'Options for Latin', 'Delete bot');
  await expect(page.getByRole('dialog')).toContainText('Its whole chat');
  await expect(button(page, 'Cancel')).toBeFocused();

  stack.faults.add({ route: /^DELETE/, error: 'unavailable', times: 1 });
  await button(page, 'Delete').click();
  await expect(page.getByRole('alert')).toContainText('Try again');
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveText([/Spanish/]);
  expect(await account.call('GET', '/bots')).toMatchObject({ items: [{ name: 'Spanish' }] });
});

test('a name of one long word wraps inside its dialog', async ({ page, account }) => {
  const name = 'Pneumonoultramicroscopicsilicovolcanoconiosis';
  await account.createBot({ name });
  await signIn(page, account);
  await button(page, `Options for ${name}`).click();
  await expect(heading(page.getByRole('dialog'), name)).toBeInViewport({ ratio: 1 });
  await expect(button(page.getByRole('dialog'), 'Close')).toBeInViewport({ ratio: 1 });
});

test('a first sync that fails is not taken for an empty account', async ({
  page,
  account,
  stack,
}) => {
  await account.createBot({ name: 'Optics' });
  stack.faults.add({ route: /^GET \/sync/, error: 'unavailable' });
  await signIn(page, account);
  await expect(heading(page, 'Couldn’t load your bots')).toBeVisible();
  await expect(button(page, 'Create your first study bot')).toBeHidden();

  stack.faults.clear();
  await expect(rows(page)).toHaveText([/Optics/]);
});

test('Home draws only part of 200 bots, and search reaches them all', async ({ page, account }) => {
  await account.createBot({ name: 'Verbs', subject: 'Français' });
  for (let index = 1; index < 200; index++) await account.createBot({ name: `Unit ${index}` });
  await signIn(page, account);
  await page.getByRole('searchbox').fill('francais');
  await expect(rows(page)).toHaveText([/Verbs/]);

  await page.getByRole('searchbox').fill('astrology');
  await expect(heading(page, 'No bots match')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(rows(page).first()).toContainText('Unit 199');
  expect(await rows(page).count()).toBeLessThan(100);
});

test('Home and Progress show the latest reply and the streak', async ({
  page,
  createAccount,
  stack,
}) => {
  stack.clock.set(daysAgo(7));
  const learner = await createAccount();
  const used = await learner.createBot({ name: 'Cell Biology' });
  await learner.createBot({ name: 'Poetry' });
  for (const days of [5, 4, 3, 1, 0]) {
    stack.clock.set(daysAgo(days));
    await learner.chat(used, 'Explain osmosis');
  }
  await signIn(page, learner);

  await expect(rows(page)).toHaveText([/Cell Biology.*osmosis/i, /Poetry/]);
  await expect(rows(page).first()).not.toContainText('**');
  await expect(page.getByRole('img', { name: '2-day streak' })).toBeVisible();
  await tab(page, 'Progress').click();
  await expect(page.getByText('Longest 3')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Tuesday: not studied' })).toBeVisible();
  await expect(page.getByRole('img', { name: /: studied/ })).toHaveCount(5);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  test('Home stands beside the open chat', async ({ page, account }) => {
    const latin = await account.createBot({ name: 'Latin' });
    await account.createBot({ name: 'Greek' });
    await signIn(page, account);
    await rows(page).getByText('Greek').click();
    await rows(page).getByText('Latin').click();
    await expect(heading(page, 'Latin')).toBeVisible();
    await expect(heading(page, 'Your bots')).toBeVisible();
    await expect(page).toHaveURL(`bots/${latin.id}`);

    await tab(page, 'Settings').click();
    await expect(page).toHaveURL('settings');
    await rows(page).getByText('Latin').click();
    await rows(page).getByRole('button', { name: 'Options for Latin' }).click();
    await menuItem(page, 'Delete bot').click();
    await button(page, 'Delete').click();
    await expect(rows(page)).toHaveText([/Greek/]);
    await expect(heading(page, 'Settings')).toBeVisible();
  });

  test('choosing a bot asks before it replaces an edited form', async ({ page, account }) => {
    await account.createBot({ name: 'Greek' });
    await signIn(page, account);
    await expect(rows(page)).toHaveCount(1);
    await button(page, 'New study bot').click();
    await field(page, 'Name').fill('Half an idea');
    await rows(page).getByText('Greek').click();
    await button(page, 'Discard').click();
    await expect(heading(page, 'Greek')).toBeVisible();
  });
});
