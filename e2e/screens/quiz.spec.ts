import { ALGEBRA, BIOLOGY, questionBank, Student } from '@lorefinch/dev-server/scenes';
import { storeArtefact } from '../support/artefacts.ts';
import { Hold } from '../support/index.ts';
import { button, field, figure, heading, radio } from '../support/locators.ts';
import { option } from '../support/quiz.ts';
import { dialog, enter, letTimePass, text, tour } from './support/index.ts';

const QUESTIONS = questionBank('cell-biology')
  .filter((question) => !JSON.stringify(question).includes('$'))
  .slice(0, 3);

const answerRightly = (page, { options }) => option(page, options[0]).click();

tour('a new quiz', async ({ page, account, stack, show }) => {
  const [question] = QUESTIONS;
  const bot = await account.createBot(BIOLOGY.bot);
  await enter(page, account, `bots/${bot.id}`);
  await button(page, 'Quiz').click();
  await field(page, 'Topic').fill('Osmosis');
  await radio(page, 'Timed').click();
  await show('set-up', dialog(page, 'New quiz'));

  const opening = `{"title":"Osmosis","questions":[${JSON.stringify(question)},`;
  stack.model.queue({ chunks: [opening, new Hold()] });
  await radio(page, 'No timer').click();
  await button(page, 'Start quiz').click();
  await answerRightly(page, question);
  await button(page, 'Next question').click();
  await show('waiting for a question', button(page, 'Stop and finish here'));
  await button(page, 'Stop and finish here').click();
  await show('result of a short quiz', text(page, '1/1'));
});

tour('a timed quiz', async ({ page, account, stack, show }) => {
  const [known, missed, timedOut] = QUESTIONS;
  const bot = await account.createBot(BIOLOGY.bot);
  const quiz = await storeArtefact(account, bot, 'quiz', 'Osmosis', { questions: QUESTIONS });
  const start = stack.clock.now().getTime();
  const setClock = (seconds) => page.clock.setFixedTime(start + seconds * 1000);
  await setClock(0);
  await enter(page, account, `quiz/${quiz.id}?timerSec=30`);
  await show('question', text(page, known.prompt));
  await answerRightly(page, known);
  await show('right', text(page, 'That’s right'));

  await button(page, 'Next question').click();
  await option(page, missed.options[1]).click();
  await show('wrong', text(page, 'Not quite'));
  await button(page, 'Report question').click();
  await show('reported', text(page, 'It doesn’t count in your score'));
  await button(page, 'Undo report').click();

  await button(page, 'Next question').click();
  await option(page, timedOut.options[0]).click({ trial: true });
  await setClock(26);
  await show('time nearly up', page.getByRole('timer').getByText('4', { exact: true }));
  await setClock(30);
  await letTimePass(page, 30_000);
  await show('time up', text(page, 'This one counts as wrong'));

  await button(page, 'See result').click();
  await show('result', text(page, '1/3'));
  await letTimePass(page);
  await show('missed questions', button(page, 'Ask the bot why').last());

  await button(page, 'Retry missed').click();
  await show('practice', text(page, 'Practice · not in your average'));
});

tour('results and the editor', async ({ page, account, stack, show }) => {
  const student = new Student(account, stack.clock, stack.model);
  await student.sit(ALGEBRA, 'Quadratic graphs', { wrong: 2 });
  await student.sit(ALGEBRA, 'Quadratic graphs', { wrong: 0 });
  const [attempt] = (await account.call('GET', '/attempts')).items;

  await enter(page, account, `quiz/${attempt.artefactId}/edit`);
  await figure(page, /=/).first().waitFor();
  await show('editor', text(page, 'This quiz has been taken'));
  await button(page, 'Edit question 1').click();
  await show('editing a question', field(page, 'Question'));
  await field(page, 'Option A').fill('Two');
  await field(page, 'Option B').fill('Two');
  await button(page, 'Save quiz').click();
  await show('editor, with errors', text(page, 'This repeats an option'));
  await button(page, 'Close').click();
  await show('discard changes', dialog(page, 'Discard'));
  await button(page, 'Discard').click();
  await heading(page, 'Your bots').waitFor();

  await page.goto(`results/${attempt.id}`);
  await show('full marks', text(page, 'Full marks'));
  await account.call('DELETE', `/artefacts/${attempt.artefactId}`);
  await page.reload();
  await show('result of a deleted quiz', text(page, 'This quiz was deleted'));
});
