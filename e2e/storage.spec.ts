import { composer } from './chat-page.ts';
import { button, field, heading } from './locators.ts';
import { expect, signIn, test } from './support/index.ts';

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
  await next.goto('');
  await next.waitForEvent('load');
  await worker.evaluate(() => self.held.close());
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
  const notes = page.getByRole('list', { name: 'Notes' }).getByRole('listitem');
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
  const { id: botId } = await account.createBot();
  const question = {
    prompt: 'Which rock floats?',
    options: ['Pumice', 'Basalt', 'Slate', 'Flint'],
    correctIndex: 0,
    explanation: 'It is full of air.',
  };
  const input = { botId, type: 'quiz', title: 'Rocks', payload: { questions: [question] } };
  const quiz = await account.call('POST', '/artefacts', input);
  await page.goto(`quiz/${quiz.id}`);
  await signIn(page, account);
  const option = page.getByRole('button', { name: /Pumice/ });
  await option.click({ trial: true });

  const setQuota = await quotaSetter(page, stack);
  const warning = page.getByRole('status').getByText('Free up some space');
  await setQuota(1);
  await option.click();
  await expect(warning).toBeVisible();

  await setQuota();
  await option.click();
  await button(page, 'See result').click();
  await page.waitForURL(/results/);
  // Not retried, since a toast goes by itself in the end.
  expect(await warning.count()).toBe(0);
});
