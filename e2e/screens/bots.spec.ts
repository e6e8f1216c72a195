import { ALGEBRA, BIOLOGY, readLesson } from '@lorefinch/dev-server/scenes';
import { button, field, heading, menuItem } from '../support/locators.ts';
import { dialog, dismiss, enter, letTimePass, stall, text, tour } from './support/index.ts';

tour('Home', async ({ page, context, account, show }) => {
  await account.createBot(ALGEBRA.bot);
  await account.chat(await account.createBot(BIOLOGY.bot), 'Explain osmosis');
  await enter(page, account);
  const options = button(page, 'Options for Algebra');
  await show('two bots', options);

  await show('bot menu', page.getByRole('menu'), () => options.click());
  await dismiss(page);
  await show('delete a bot', dialog(page, 'Delete'), async () => {
    await options.click();
    await menuItem(page, 'Delete bot').click();
  });
  await dismiss(page);

  await show('no match', heading(page, 'No bots match'), () =>
    page.getByRole('searchbox').fill('astrology'),
  );
  await button(page, 'Clear search').click();
  await context.setOffline(true);
  await show('offline', text(page, 'Offline'));
});

tour('the editor', async ({ page, context, account, show }) => {
  await enter(page, account, 'editor');
  const create = button(page, 'Create and start chatting');
  await show('blank', create);

  await field(page, 'Name').fill(
    'Everything that could come up in the second biology paper in June',
  );
  await create.click();
  await show('with errors', text(page, 'Fill this in'));

  await button(page, 'Cell Biology').click();
  await show('from a starting point', button(page, 'Undo'));
  await letTimePass(page);
  await button(page, 'Choose an icon').click();
  await show('icons', dialog(page, 'Choose an icon'));
  await dismiss(page);

  await button(page, 'Goals and extra instructions').click();
  await field(page, 'Goals').fill(BIOLOGY.bot.goals);
  await show('goals and instructions', field(page, 'Extra instructions'));
  await button(page, 'Close').click();
  await show('discard changes', dialog(page, 'Discard'));
  await dismiss(page);

  await context.setOffline(true);
  await create.click();
  await show('saved offline', text(page, 'Can’t reach Lorefinch'));
});

tour('source material', async ({ page, account, show }) => {
  const bot = await account.createBot(BIOLOGY.bot);
  const sync = await stall(page, /\/sync/);
  await enter(page, account, `editor/${bot.id}`);
  await show('editor, loading', button(page, 'Back'));
  sync.release();
  await show('none yet', button(page, 'Paste text'));

  await button(page, 'Paste text').click();
  await field(page, 'Title').fill('Practical handout');
  await field(page, 'Text').fill(readLesson('cell-biology/handout.txt'));
  await show('paste text', dialog(page, 'Paste text'));
  await button(page, 'Add text').click();

  const options = button(page, 'Options for Practical handout');
  await options.click();
  await show('source menu', page.getByRole('menu'));
  await menuItem(page, 'See what was read').click();
  await show('what was read', text(page, 'How it begins'));
  await dismiss(page);
  await options.click();
  await menuItem(page, 'Remove').click();
  await show('remove a source', dialog(page, 'Remove'));
  await dismiss(page);

  await button(page, 'Add material').click();
  await show('add menu', page.getByRole('menu'));
  const upload = await stall(page, /\/sources$/);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    menuItem(page, 'Choose files').click(),
  ]);
  await chooser.setFiles([
    { name: 'Week 3 lecture.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') },
    {
      name: 'Summary.md',
      mimeType: 'text/markdown',
      buffer: Buffer.from(readLesson('cell-biology/artefacts/summary.md')),
    },
  ]);
  await show('uploading', text(page, 'Summary.md'));
  upload.release();
  await show('a refused file', text(page, 'This file is damaged'));
});
