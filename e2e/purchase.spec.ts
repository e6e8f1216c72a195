import { BUILDS } from './support/builds.ts';
import { composer, openChat, send, spendCalls, thread } from './support/chat.ts';
import { expect, signIn, test } from './support/index.ts';
import { button } from './support/locators.ts';

const ON_DEV_APP = { tag: '@dev-app' };

test.use({ stackOptions: { webRoot: BUILDS.devApp, purchases: true } });

async function visitStore(page, action, verdict, outcome) {
  await button(page, action).click();
  await button(page.getByRole('dialog', { name: 'Test store' }), verdict).click();
  await expect(page.getByText(outcome)).toBeVisible();
}

test(
  'a purchase reopens a chat that the daily limit closed',
  ON_DEV_APP,
  async ({ page, account, stack }) => {
    const bot = await account.createBot();
    await spendCalls(account, bot);
    await openChat(page, account, bot);
    await expect(composer(page)).toBeDisabled();
    await button(page, 'See plans').click();

    await visitStore(page, 'Upgrade', 'Cancel', 'Purchase cancelled');
    await visitStore(page, 'Upgrade', 'Fail', 'The upgrade didn’t go through');
    await expect(page.getByText('30 of 30 AI calls')).toBeVisible();
    expect(await account.call('GET', '/me')).toMatchObject({ plan: 'free' });

    await visitStore(page, 'Upgrade', 'Succeed', 'You’re on the paid plan');
    await expect(page.getByText('30 of 500 AI calls')).toBeVisible();
    await button(page, 'Carry on').click();
    stack.model.queue('Welcome back.');
    await send(page, 'One more');
    await expect(thread(page).getByText('Welcome back.')).toBeVisible();
  },
);

test(
  'a restore recovers a purchase that never reached the server',
  ON_DEV_APP,
  async ({ page, account }) => {
    await page.goto('plans');
    await signIn(page, account);
    await visitStore(page, 'Restore purchases', 'Succeed', 'The store has no purchase');

    await page.route('**/me', (route) => route.fulfill({ status: 503 }));
    await visitStore(page, 'Upgrade', 'Succeed', 'restore purchases if you were charged');
    await page.unroute('**/me');
    await page.reload();

    await visitStore(page, 'Restore purchases', 'Cancel', 'Restore cancelled');
    await visitStore(page, 'Restore purchases', 'Fail', 'Couldn’t restore your purchases');
    expect(await account.call('GET', '/me')).toMatchObject({ plan: 'free' });
    await visitStore(page, 'Restore purchases', 'Succeed', 'Purchase restored');
    expect(await account.call('GET', '/me')).toMatchObject({ plan: 'paid' });
  },
);
