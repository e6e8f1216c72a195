import { expectGlimpse } from './support/actions.ts';
import { question, storeArtefact } from './support/artefacts.ts';
import { composer } from './support/chat.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, field, heading, listItems } from './support/locators.ts';
import { option } from './support/quiz.ts';

const elsewhere = (page) => heading(page, 'Lorefinch is open in another tab');

async function quotaSetter(page, stack) {
  const devTools = await page.context().newCDPSession(page);
  return (quotaSize?) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: stack.url, quotaSize });
}

test('a second tab takes over when asked to, or when the first closes', async ({
  page,
  context,
  account,
}) => {
  const chat = `bots/${(await account.createBot()).id}`;
  await page.goto(chat);
  await signIn(page, account);
  await composer(page).fill('Half a thought');

  const second = await context.newPage();
  await second.goto(chat);
  await expect(elsewhere(second)).toBeVisible();
  await button(second, 'Use it here').click();
  await expect(composer(second)).toHaveValue('Half a thought');
  await expect(elsewhere(page)).toBeVisible();

  await second.close();
  await expect(composer(page)).toHaveValue('Half a thought');
});

test('the app opens by itself once an earlier worker lets go of its files', async ({
  page,
  context,
  account,
}) => {
  await signIn(page, account);
  await page.goto('/health');
  const started = page.waitForEvent('worker');
  await page.evaluateHandle(
    () => new Worker(URL.createObjectURL(new Blob(['onmessage = () => {}']))),
  );
  const worker = await started;
  const holdFile = async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const { value: file } = await folder.values().next();
    self.held = await file.createSyncAccessHandle();
  };
  await expect(() => worker.evaluate(holdFile)).toPass();

  const next = await context.newPage();
  let loads = 0;
  await next.route('**/app/', async (route) => {
    loads += 1;
    if (loads === 2) await worker.evaluate(() => self.held.close());
    await route.continue();
  });
  await next.goto('', { waitUntil: 'commit' });
  await expect(heading(next, 'Your bots')).toBeVisible();
});

test('a full disk refuses a note clearly, and damages nothing', async ({
  page,
  account,
  stack,
}) => {
  const { id: botId } = await account.createBot();
  await account.call('POST', '/notes', { botId, text: 'Basalt is dark' });
  await page.goto(`bots/${botId}`);
  await signIn(page, account);
  await button(page, 'Notes').click();
  const notes = listItems(page, 'Notes');
  await expect(notes).toHaveCount(1);

  const setQuota = await quotaSetter(page, stack);
  await setQuota(1);
  const text = 'Granite cools slowly. '.repeat(200).trim();
  await field(page, 'Write a note').fill(text);
  await button(page, 'Save note').click();
  await expect(page.getByRole('alert')).toContainText('Free up some space');
  await expect(notes).toHaveText([/Basalt/]);
  await expect(field(page, 'Write a note')).toHaveValue(text);

  await setQuota();
  await button(page, 'Save note').click();
  await expect(notes).toHaveText([/Granite/, /Basalt/]);
  await page.reload();
  await button(page, 'Notes').click();
  await expect(notes).toHaveText([/Granite/, /Basalt/]);
  await expect.poll(async () => (await account.call('GET', '/notes')).items).toHaveLength(2);
});

test('a quiz stops saying that it could not save once it can', async ({ page, account, stack }) => {
  const bot = await account.createBot();
  const questions = [question('Which rock floats?', ['Pumice', 'Basalt', 'Slate', 'Flint'])];
  const quiz = await storeArtefact(account, bot, 'quiz', 'Rocks', { questions });
  await page.goto(`quiz/${quiz.id}`);
  await signIn(page, account);
  const pumice = option(page, 'Pumice');
  await pumice.click({ trial: true });

  const setQuota = await quotaSetter(page, stack);
  const warning = 'Free up some space';
  await setQuota(1);
  await expectGlimpse(page, { text: warning }, () => pumice.click());

  await setQuota();
  await pumice.click();
  await button(page, 'See result').click();
  await page.waitForURL(/results/);
  // Not retried, since a toast goes by itself in the end.
  expect(await page.getByText(warning).count()).toBe(0);
});
