import { openChat, send } from './support/chat.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, field, heading, radio, tab } from './support/locators.ts';

test('a newcomer signs up, says why they came, and stays signed in', async ({ page }) => {
  await page.goto('');
  await radio(page, 'Create account').click();
  await field(page, 'E-mail').fill(` New-${crypto.randomUUID()}@Example.com `);
  await field(page, 'E-mail').press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await field(page, 'Password').fill('tide pools at dawn');
  await field(page, 'Password').press('Enter');

  await radio(page, 'I’m teaching').click();
  await field(page, 'Your goal (optional)').fill('Get Year 11 through their mocks');
  await button(page, 'Continue').click();
  await expect(button(page, 'Create your first study bot')).toBeVisible();

  await page.goto('settings');
  await expect(button(page, 'Role Teacher')).toBeVisible();
  await expect(button(page, 'Study goal Get Year 11 through their mocks')).toBeVisible();
});

test('Welcome says what is wrong and keeps what was typed', async ({ page, account }) => {
  await page.goto('');
  await radio(page, 'Create account').click();
  await field(page, 'E-mail').fill('nobody');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(field(page, 'E-mail')).toHaveAccessibleDescription(/Enter an address/);
  await expect(field(page, 'Password')).toHaveAccessibleDescription('Use at least 8 characters.');

  await field(page, 'E-mail').fill(account.email);
  await field(page, 'Password').fill('not their password');
  await button(page, 'Create account').click();
  await expect(field(page, 'E-mail')).toHaveAccessibleDescription(/already has an account/);

  await radio(page, 'Sign in').click();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password');
  await expect(field(page, 'E-mail')).toHaveValue(account.email);

  await field(page, 'Password').fill(account.password);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Your bots')).toBeVisible();
});

test('a mailed code resets a forgotten password', async ({ page, account, stack }) => {
  await page.goto('');
  await field(page, 'E-mail').fill(account.email);
  await button(page, 'Forgot password?').click();
  await expect(page).toHaveURL(/\/app\/reset-password$/);
  await button(page, 'Send code').click();
  const [code = ''] = /\b\d{6}\b/.exec((await stack.mailbox.nextMail(account.email)).text) ?? [];

  await field(page, '6-digit code').fill(code === '000000' ? '111111' : '000000');
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save and sign in').click();
  await expect(field(page, '6-digit code')).toHaveAccessibleDescription(/wrong or has expired/);

  await page.reload();
  await field(page, 'E-mail').fill(account.email);
  await button(page, 'I already have a code').click();
  await field(page, '6-digit code').fill(code);
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save and sign in').click();
  await expect(heading(page, 'Your bots')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('a link outlives a reload and signing in, and Back leads Home', async ({ page, account }) => {
  const bot = await account.createBot({ name: 'Cold War' });
  await page.goto(`bots/${bot.id}`);
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await signIn(page, account);

  await expect(heading(page, 'Cold War')).toBeVisible();
  await expect(page).toHaveTitle('Cold War · Lorefinch');
  await button(page, 'Back').click();
  await expect(heading(page, 'Your bots')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('each tab has an address, and the browser’s Back retraces them', async ({ page, account }) => {
  await signIn(page, account);
  await tab(page, 'Progress').click();
  await expect(heading(page, 'No quizzes yet')).toBeVisible();
  await tab(page, 'Settings').click();
  await expect(page).toHaveURL(/\/app\/settings$/);
  await button(page, 'Role Learner').click();

  await page.goBack();
  await expect(page).toHaveTitle('Progress · Lorefinch');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Progress', selected: true })).toBeVisible();
});

test('an ended session says so, and signing in returns to the same screen', async ({
  page,
  account,
}) => {
  await page.goto('settings');
  await signIn(page, account);
  await page.goto('/health');
  const { email, password } = account;
  await account.call('POST', '/me/password', { password, newPassword: 'changed elsewhere' });
  await page.goto('settings');

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await signIn(page, { email, password: 'changed elsewhere' });
  await expect(heading(page, 'Settings')).toBeVisible();
});

test('a goal that fails to save is kept, and settings reach the account', async ({
  page,
  account,
  stack,
}) => {
  await page.goto('settings');
  await signIn(page, account);
  await button(page, 'Study goal Not set').click();
  await field(page, 'What are you working towards?').fill('AAB in June');
  stack.faults.add({ route: /^PATCH \/me/, error: 'internal', times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Try again');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Role Learner').click();
  await radio(page, 'I’m learning').press('ArrowDown');
  await button(page, 'Save').click();
  await expect(button(page, 'Role Teacher')).toBeVisible();
  expect(await account.call('GET', '/me')).toMatchObject({ goal: 'AAB in June', role: 'teacher' });
});

test('signing out warns of unsent work and leaves nothing for the next user', async ({
  page,
  account,
  createAccount,
  stack,
}) => {
  const bot = await account.createBot({ name: 'Private revision' });
  await openChat(page, account, bot);
  stack.faults.add({ route: /\/chat$/, drop: 'request' });
  await send(page, 'What is a mole?');
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('listitem')).toContainText('A message wasn’t sent');

  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 message hasn’t been sent');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(field(page, 'E-mail')).toBeEmpty();

  await signIn(page, await createAccount());
  await expect(button(page, 'Create your first study bot')).toBeVisible();
});

test('storage that fails to open can be tried again', async ({ page, context }) => {
  await context.route('**/*.wasm', (route) => route.abort());
  await page.goto('');
  await expect(heading(page, 'Couldn’t open this device’s storage')).toBeVisible();
  await context.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a database that never answers leaves a way to try again', async ({ page, context }) => {
  await context.route('**/worker-*.js', (route) => route.abort());
  await page.goto('');
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(heading(page, 'This is taking longer than usual')).toBeVisible({ timeout: 200 });
  }).toPass();
  await context.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
