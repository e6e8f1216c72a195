import { readFile } from 'node:fs/promises';
import { button, field, heading } from './locators.ts';
import { expect, signIn, test } from './support/index.ts';

test('a teacher reads about privacy, changes their password, exports and leaves', async ({
  page,
  context,
  createAccount,
}) => {
  const teacher = await createAccount({ role: 'teacher' });
  const { id: botId } = await teacher.createBot({ name: 'Tides' });
  const { joinCode } = await teacher.call('POST', `/bots/${botId}/publish`);
  await (await createAccount()).call('POST', '/join', { code: joinCode });
  await teacher.call('POST', '/notes', { botId, text: 'Neap tides are weak' });
  const download = async (name: string) => {
    const started = page.waitForEvent('download');
    await page.getByRole('button', { name }).click();
    return readFile(await (await started).path(), 'utf8');
  };

  await page.goto('');
  await button(page, 'How your data is used').click();
  await expect(heading(page, 'What the AI’s provider receives')).toBeVisible();
  await button(page, 'Back').click();
  await signIn(page, teacher);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await button(page, 'Daily reminder Off').click();
  await expect(page.getByText('A browser can’t schedule')).toBeVisible();
  await page.keyboard.press('Escape');

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(teacher.password);
  await field(page, 'New password').fill('spring tide at noon');
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await button(page, 'Export my data').click();
  expect(JSON.parse(await download('Everything')).notes).toMatchObject([
    { text: 'Neap tides are weak' },
  ]);
  await context.setOffline(true);
  expect(await download('Notes, as Markdown')).toMatch(/## Tides[^]*Neap tides are weak/);
  await context.setOffline(false);
  await page.keyboard.press('Escape');

  await button(page, 'Delete account').click();
  await expect(page.getByText('Tides: 1 student')).toBeVisible();
  await field(page, 'Password').fill(teacher.password);
  await button(page, 'Delete for good').click();
  await expect(field(page, 'Password')).toHaveAccessibleDescription(/isn’t your password/);
  await field(page, 'Password').fill('spring tide at noon');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('');
});
