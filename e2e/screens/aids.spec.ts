import { ALGEBRA, BIOLOGY, Student } from '@lorefinch/dev-server/scenes';
import { storeArtefact } from '../support/artefacts.ts';
import { button, field, figure, heading, menuItem, radio } from '../support/locators.ts';
import { dialog, dismiss, enter, stall, text, tour } from './support/index.ts';

tour('flashcards', async ({ page, account, stack, show }) => {
  const student = new Student(account, stack.clock, stack.model);
  const { botId, title, payload } = await student.build(BIOLOGY, 'flashcards', 'Osmosis');
  const cards = payload.cards.slice(0, 3);
  const deck = await storeArtefact(account, { id: botId }, 'flashcards', title, { cards });
  const side = (name) => page.getByRole('group', { name, exact: true });

  const sync = await stall(page, /\/sync/);
  await enter(page, account, `flashcards/${deck.id}`);
  await show('loading', button(page, 'Back'));
  sync.release();
  await show('front', side('Question'));
  await button(page, 'Again').click();
  await text(page, '3 left, 1 to repeat').waitFor();
  await side('Question').click();
  await show('back', side('Answer'));

  for (const left of [3, 2, 1]) {
    await text(page, `${left} left`).waitFor();
    await button(page, 'Knew it').click();
  }
  await show('deck complete', heading(page, 'Deck complete'));

  await button(page, 'Deck options').click();
  await show('deck menu', page.getByRole('menu'));
  await menuItem(page, 'Edit cards').click();
  await show('editor', button(page, 'Save deck'));
  await button(page, 'Remove card 3').click();
  await button(page, 'Add card').click();
  await button(page, 'Save deck').click();
  await show('editor, with errors', text(page, 'Fill this in'));
});

tour('a mind map', async ({ page, account, stack, show }) => {
  const student = new Student(account, stack.clock, stack.model);
  const map = await student.build(BIOLOGY, 'mindmap', 'Osmosis');
  await enter(page, account, `mindmap/${map.id}`);
  await show('map', button(page, 'Animal cells'));
  await button(page, 'Animal cells').click();
  await show('node menu', page.getByRole('menu'));
  await menuItem(page, 'Fold this branch').click();
  await show('folded', button(page, 'Unfold Animal cells'));
  await button(page, 'Show as an outline').click();
  await show('outline', button(page, 'Show as a map'));
});

tour('the library', async ({ page, account, stack, show }) => {
  const student = new Student(account, stack.clock, stack.model);
  const topic = 'Quadratic equations';
  await student.sit(ALGEBRA, 'Quadratic graphs', { wrong: 1 });
  for (const type of ['flashcards', 'mindmap', 'steps']) await student.build(ALGEBRA, type, topic);
  const { botId } = await student.build(ALGEBRA, 'summary', topic);
  const unused = await account.createBot(BIOLOGY.bot);

  await enter(page, account, `bots/${botId}/library`);
  await show('library', heading(page, 'What this bot remembers'));
  await button(page, 'Edit').click();
  await show('editing the memory', field(page, 'Memory'));
  await button(page, 'Cancel').click();
  await button(page, 'Clear memory').click();
  await show('clear the memory', dialog(page, 'Clear'));
  await dismiss(page);

  await page.getByRole('button', { name: 'Summary ·' }).click();
  await figure(page, /=/).first().waitFor();
  await show('summary', button(page, 'Share'));
  await page.goBack();
  await page.getByRole('button', { name: 'Step-by-step ·' }).click();
  await show('first step', button(page, 'Show all'));
  await button(page, 'Show all').click();
  await show('all steps', button(page, 'Share'));
  await page.goBack();

  await radio(page, 'Quizzes').click();
  const options = button(page, 'Options for Quadratic graphs');
  await options.click();
  await show('study aid menu', page.getByRole('menu'));
  await menuItem(page, 'Rename').click();
  await show('rename', field(page, 'Title'));
  await page.keyboard.press('Escape');
  await options.click();
  await menuItem(page, 'Delete').click();
  await show('delete', dialog(page, 'Delete'));

  await page.goto(`bots/${unused.id}/library`);
  await show('empty', heading(page, 'No study aids yet'));
});
