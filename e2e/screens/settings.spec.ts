import { BIOLOGY, Student } from '@lorefinch/dev-server/scenes';
import { passDays } from '../support/clocks.ts';
import { button, field, heading, listItems, radio, tab } from '../support/locators.ts';
import { dialog, dismiss, enter, text, tour } from './support/index.ts';

const SHEETS = [
  'Study goal',
  'Daily reminder',
  'Role',
  'Language',
  'Export my data',
  'Change password',
  'Sign out',
];

tour('Settings', async ({ page, context, createAccount, show }) => {
  const account = await createAccount({ goal: 'Get the grades for a biochemistry degree' });
  await account.chat(await account.createBot(BIOLOGY.bot), 'Explain osmosis');
  const open = (name) => page.getByRole('button', { name }).click();
  await enter(page, account, 'settings');
  await show('Settings', heading(page, 'Settings'));

  for (const name of SHEETS) {
    await open(name);
    await show(name, dialog(page));
    await dismiss(page);
  }
  await open('Delete account');
  await field(page, 'Password').fill('not the password');
  await button(page, 'Delete for good').click();
  await show('Delete account, refused', text(page, 'That isn’t your password'));
  await dismiss(page);

  await open('Plan Free');
  await show('Plans', heading(page, 'Plans'));
  await button(page, 'Back').click();
  await open('Privacy');
  await show('Privacy', heading(page, 'What Lorefinch stores'));
  await show('Privacy, its end', text(page, 'Delete your account in Settings'));
  await button(page, 'Back').click();

  await context.setOffline(true);
  await open('Export my data');
  await show('export, offline', text(page, 'You can export your notes now'));
});

tour('in Portuguese', async ({ page, account, stack, show }) => {
  await new Student(account, stack.clock, stack.model).sit(BIOLOGY, 'Osmosis', { wrong: 2 });
  await passDays(page, stack, 1);
  await enter(page, account, 'settings');
  await page.getByRole('button', { name: 'Language' }).click();
  await radio(page, 'Português').click();
  await button(page, 'Fechar').click();
  await show('Settings', heading(page, 'Ajustes'));
  await tab(page, 'Progresso').click();
  await button(page, /: \d+%$/).waitFor();
  await show('Progress', heading(page, 'Progresso'));
  await tab(page, 'Início').click();
  await show('Home', heading(page, 'Seus bots'));
  await listItems(page, 'Seus bots').click();
  await show('Chat', button(page, '80%'));
  await button(page, '80%').click();
  await show('a result', text(page, '8/10'));
});
