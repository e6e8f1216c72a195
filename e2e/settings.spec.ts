import { download, expectGlimpse } from './support/actions.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, field, heading, tab } from './support/locators.ts';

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
  const exported = async (name) => String((await download(button(page, name))).bytes);

  await page.goto('');
  await button(page, 'How your data is used').click();
  await expect(heading(page, 'What the AI’s provider receives')).toBeVisible();
  await button(page, 'Back').click();
  await signIn(page, teacher);
  await tab(page, 'Settings').click();

  await button(page, 'Daily reminder Off').click();
  await expect(page.getByText('A browser can’t schedule')).toBeVisible();
  await page.keyboard.press('Escape');

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(teacher.password);
  await field(page, 'New password').fill('spring tide at noon');
  await expectGlimpse(page, { text: 'Password changed' }, () => button(page, 'Save').click());

  await button(page, 'Export my data').click();
  expect(JSON.parse(await exported(/Everything/)).notes).toMatchObject([
    { text: 'Neap tides are weak' },
  ]);
  await context.setOffline(true);
  expect(await exported(/Notes, as Markdown/)).toMatch(/## Tides[^]*Neap tides are weak/);
  await context.setOffline(false);
  await page.keyboard.press('Escape');

  await button(page, 'Delete account').click();
  await expect(page.getByText('Tides: 1 student')).toBeVisible();
  await field(page, 'Password').fill(teacher.password);
  await button(page, 'Delete for good').click();
  await expect(field(page, 'Password')).toHaveAccessibleDescription(/isn’t your password/);
  await field(page, 'Password').fill('spring tide at noon');
  await expectGlimpse(page, { text: 'Your account has been deleted' }, () =>
    button(page, 'Delete for good').click(),
  );
  await expect(field(page, 'E-mail')).toHaveValue('');
});
