import { BOT_COLOURS } from '@lorefinch/core';
import { reviewItemId } from '@lorefinch/core/schedule';
import { BIOLOGY, learnerWithHistory, questionBank, Student } from '@lorefinch/dev-server/scenes';
import { storeArtefact, storeAttempt } from '../support/artefacts.ts';
import { passDays } from '../support/clocks.ts';
import { button, figure, heading, tab } from '../support/locators.ts';
import { option } from '../support/quiz.ts';
import { enter, text, tour } from './support/index.ts';

const DAY_SCORE = /: \d+%$/;

const ICONS_BY_SUBJECT = {
  'Organic Chemistry': 'flask',
  Mechanics: 'magnet',
  Statistics: 'calculator',
  'The Cold War': 'hourglass',
  'Spanish Grammar': 'language',
  Macbeth: 'book',
  'Rivers and Coasts': 'earth',
  Python: 'code-slash',
  'Music Theory': 'musical-notes',
  Anatomy: 'body',
  Astronomy: 'planet',
  'Business Studies': 'briefcase',
};

/** Stores a quiz, and an attempt that gets its first `right` questions right. */
async function sit(account, bot, questions, right) {
  const quiz = await storeArtefact(account, bot, 'quiz', bot.subject, { questions });
  const answers = questions.map((_, place) => (place < right ? 0 : 1));
  await storeAttempt(account, quiz, answers);
}

tour('a month of study', async ({ page, context, stack, show }) => {
  const learner = await learnerWithHistory(stack);
  await enter(page, learner);
  await show('Home', text(page, 'to review today'));

  await tab(page, 'Progress').click();
  await button(page, DAY_SCORE).last().waitFor();
  await show('streak and scores', heading(page, '5-day streak'));
  await button(page, 'Previous month').click();
  await context.setOffline(true);
  await show('calendar, offline', page.getByRole('group', { name: 'Study calendar' }));
  await context.setOffline(false);

  await page.getByRole('button', { name: 'Cell Biology: average' }).click();
  await heading(page, 'Topics, weakest first').waitFor();
  await show('one bot', figure(page, /^Quizzes/));
  await show('past attempts', button(page, /^Membrane transport/).last());
});

tour('many bots', async ({ page, account, show }) => {
  const questions = questionBank('cell-biology').slice(0, 10);
  const unquizzed = await account.createBot(BIOLOGY.bot);
  for (const [place, [name, icon]] of Object.entries(ICONS_BY_SUBJECT).entries()) {
    const colour = BOT_COLOURS[place % BOT_COLOURS.length];
    const bot = await account.createBot({ name, subject: name, icon, colour });
    await sit(account, bot, questions, questions.length - place);
  }

  await enter(page, account, `bots/${unquizzed.id}/progress`);
  await show('a bot with no quizzes', heading(page, 'No quizzes yet'));
  await button(page, 'Back').click();
  await show('Home', heading(page, 'Your bots'));
  await tab(page, 'Progress').click();
  await button(page, DAY_SCORE).waitFor();
  await show('falling scores', heading(page, '1-day streak'));
  await show('the first averages', button(page, 'Show more bots'));
  await button(page, 'Show more bots').click();
  await show(
    'all averages',
    page.getByRole('group', { name: 'Average by bot' }).getByRole('button').last(),
  );
});

tour('the daily review', async ({ page, account, stack, show }) => {
  const [question] = questionBank('cell-biology');
  const deck = await new Student(account, stack.clock, stack.model).build(
    BIOLOGY,
    'flashcards',
    'Osmosis',
  );
  await sit(account, { id: deck.botId, subject: 'Osmosis' }, [question], 0);
  await account.call('POST', '/reviews', {
    itemId: reviewItemId(deck.id, deck.payload.cards[0].id),
    artefactId: deck.id,
    rating: 'again',
    reviewedAt: stack.clock.now(),
  });
  await passDays(page, stack, 1);
  await enter(page, account, 'review');

  const knewIt = button(page, 'Knew it');
  const rightOption = option(page, question.options[0]);
  const reviewCard = async () => {
    await show('a card', knewIt);
    await knewIt.click();
  };
  const reviewQuestion = async () => {
    await rightOption.click();
    await show('a question', text(page, 'That’s right'));
    await button(page, /^(Next|Finish)$/).click();
  };
  // Items that fall due together come in either order.
  await knewIt.or(rightOption).waitFor();
  const tasks = [reviewCard, reviewQuestion];
  for (const task of (await knewIt.isVisible()) ? tasks : tasks.toReversed()) await task();

  await show('complete', heading(page, 'Review complete'));
  await passDays(page, stack, 1);
  await page.reload();
  await show('nothing due', heading(page, 'Nothing to review today'));
});
