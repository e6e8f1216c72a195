import { expect, signIn, test } from './support/index.ts';
import { button, tab } from './support/locators.ts';

test('a change of language reaches screens already open, and lasts', async ({ page, account }) => {
  const bot = await account.createBot();
  await account.chat(bot, 'Explain tides');
  const scripts = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.url());
  });
  const openTab = (name) => tab(page, name).click();

  await signIn(page, account);
  await openTab('Progress');
  await expect(page.getByRole('group', { name: 'Study calendar' })).toBeVisible();
  for (const url of scripts) {
    const source = await (await page.request.get(url)).text();
    expect(source.includes('Seus bots'), `Portuguese in ${url}`).toBe(false);
  }

  await openTab('Settings');
  await button(page, /^Language/).click();
  await page.getByText('Português').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'pt');
  await expect(page).toHaveTitle('Ajustes · Lorefinch');
  await page.keyboard.press('Escape');
  await openTab('Progresso');
  await expect(page.getByText(/^\p{L}+ de \d{4}$/u)).toBeVisible();
  await openTab('Início');
  await expect(page.getByText('Seus bots')).toBeVisible();

  await page.goto(`bots/${bot.id}`);
  await page.getByLabel('Mensagem', { exact: true }).fill('faz um quiz de 5 questões sobre marés');
  await button(page, 'Enviar').click();
  await expect(page.getByLabel('Tema', { exact: true })).toHaveValue('Marés');
});
