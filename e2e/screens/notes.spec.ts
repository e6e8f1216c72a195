import { ALGEBRA, BIOLOGY, ECONOMICS, Student } from '@lorefinch/dev-server/scenes';
import { button, field, figure, heading, menuItem, radio } from '../support/locators.ts';
import { dialog, dismiss, enter, letTimePass, text, tour } from './support/index.ts';

tour('all notes', async ({ page, account, stack, show }) => {
  const student = new Student(account, stack.clock, stack.model);
  const { id: botId } = await account.createBot({ name: 'French' });
  await account.call('POST', '/notes', { botId, text: '_Été_ is both “summer” and “been”.' });
  await account.call('DELETE', `/bots/${botId}`);
  await student.note(ECONOMICS, 'Inelastic demand: price and revenue move **the same way**.');
  await student.keepReply(ALGEBRA, 'How do I solve a quadratic equation?');
  await student.keepReply(BIOLOGY, 'What are the common mistakes?');

  await enter(page, account, 'notes');
  const options = button(page, 'Note options').first();
  await figure(page, /=/).first().waitFor();
  await show('notes', heading(page, 'Notes'));
  await options.click();
  await show('note menu', page.getByRole('menu'));
  await menuItem(page, 'Edit').click();
  await show('edit a note', dialog(page, 'Edit note'));
  await dismiss(page);

  await options.click();
  await menuItem(page, 'Delete').click();
  await show('deleted', button(page, 'Undo'));
  await letTimePass(page);
  await radio(page, 'Deleted bots').click();
  await show('from a deleted bot', text(page, 'From deleted bot'));
  await page.getByLabel('Search notes').fill('astrology');
  await show('no match', heading(page, 'No notes match'));
});

tour('notes in a chat', async ({ page, context, account, stack, show }) => {
  const bot = await account.createBot(BIOLOGY.bot);
  await account.chat(bot, 'Map out the main topics');
  const save = async (note) => {
    await field(page, 'Write a note').fill(note);
    await button(page, 'Save note').click();
  };
  await enter(page, account, `bots/${bot.id}`);
  await button(page, 'Notes').click();
  await show('empty sheet', text(page, 'Write one above'));

  await context.setOffline(true);
  await save('Active transport needs ATP. Diffusion doesn’t.');
  await show('saved offline', text(page, '1 change waiting to sync'));
  await dismiss(page);

  stack.faults.add({ route: /^POST \/notes/, error: 'invalid_input' });
  await context.setOffline(false);
  const setAside = page.getByRole('button', { name: '1 change couldn’t sync' }).last();
  await show('a change set aside', setAside);
  await setAside.click();
  await show('changes set aside', button(page, 'Discard'));
  await button(page, 'Discard').click();
  await show('discard a change', dialog(page, 'Discard this change?'));
  await button(dialog(page, 'Discard this change?'), 'Discard').click();

  await button(page, 'Notes').click();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: stack.url, quotaSize: 1 });
  await save('Plant cells don’t burst, because the wall pushes back. '.repeat(100));
  await show('device full', text(page, 'Free up some space'));
});
