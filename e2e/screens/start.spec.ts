import { button, field, heading, radio, tab } from '../support/locators.ts';
import { enter, letTimePass, stall, text, tour } from './support/index.ts';

const loading = (page) => page.getByRole('progressbar', { name: 'Loading' });

tour('Welcome', async ({ page, context, account, show }) => {
  await page.goto('');
  await show('sign in', button(page, 'Sign in'));

  await field(page, 'E-mail').fill(account.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await show('wrong password', text(page, 'Wrong e-mail or password'));

  await button(page, 'Forgot password?').click();
  await show('reset password', button(page, 'Send code'));
  await button(page, 'Send code').click();
  await show('reset code', field(page, '6-digit code'));
  await button(page, 'Save and sign in').click();
  await show('reset code, with errors', page.getByRole('alert').first());

  await page.goBack();
  await radio(page, 'Create account').click();
  await field(page, 'E-mail').fill('nobody');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await show('create account, with errors', text(page, 'Use at least 8 characters'));

  await field(page, 'E-mail').fill(`new-${account.email}`);
  await field(page, 'Password').fill('tide pools at dawn');
  await context.setOffline(true);
  await show('offline', text(page, 'Connect to sign in'));

  await context.setOffline(false);
  await button(page, 'Create account').click();
  await show('first sign-in', heading(page, 'What brings you here?'));
});

tour('a new account', async ({ page, account, stack, show }) => {
  const sync = await stall(page, /\/sync/);
  await enter(page, account);
  await show('Home, loading', heading(page, 'Your bots'));
  await tab(page, 'Notes').click();
  await show('Notes, loading', heading(page, 'Notes'));
  await tab(page, 'Progress').click();
  await show('Progress, loading', heading(page, 'Progress'));

  await tab(page, 'Home').click();
  stack.faults.add({ route: /^GET \/sync/, error: 'unavailable' });
  sync.release();
  await show('Home, failed', heading(page, 'Couldn’t load your bots'));

  stack.faults.clear();
  await page.goto(`bots/${crypto.randomUUID()}`);
  await show('missing bot', heading(page, 'This bot isn’t here'));
  await page.goto(`quiz/${crypto.randomUUID()}`);
  await show('missing study aid', heading(page, 'This isn’t here'));

  await button(page, 'Go back').click();
  await show('Home, empty', button(page, 'Create your first study bot'));
  await tab(page, 'Notes').click();
  await show('Notes, empty', heading(page, 'No notes yet'));
  await tab(page, 'Progress').click();
  await show('Progress, empty', heading(page, 'No quizzes yet'));

  stack.faults.add({ error: 'unauthorized' });
  await page.reload();
  await show('session ended', text(page, 'Your session has ended'));
});

tour('trouble at launch', async ({ page, context, account, show }) => {
  const database = await stall(page, /\/worker-.*\.js/);
  await page.goto('');
  await show('launching', loading(page));
  await letTimePass(page);
  await show('slow launch', heading(page, 'This is taking longer than usual'));

  await context.route('**/*.wasm', (route) => route.abort());
  database.release();
  await show('storage failed', heading(page, 'Couldn’t open this device’s storage'));

  await context.unroute('**/*.wasm');
  await page.route('**/studyScreens-*.js', (route) => route.abort());
  await enter(page, account, 'plans');
  await show('screen failed', heading(page, 'Couldn’t open this screen'));

  const secondTab = await context.newPage();
  await secondTab.goto('');
  await show('second tab', heading(secondTab, 'Lorefinch is open in another tab'));

  await secondTab.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await secondTab.reload();
  await show('insecure address', heading(secondTab, 'This address isn’t secure'));
});

tour('a crash', async ({ page, account, show }) => {
  const { name } = await account.createBot({ name: 'Optics' });
  // React can't draw a name that isn't text.
  await page.route(/\/sync/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace(`"${name}"`, '{}') });
  });
  await enter(page, account);
  await show('crashed', heading(page, 'Something went wrong'));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
