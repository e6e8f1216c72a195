import { MAX_LENGTH } from '@lorefinch/core';
import { choose } from '../support/actions.ts';
import { composer } from '../support/chat.ts';
import { button, field, heading, tab } from '../support/locators.ts';
import { dialog, dismiss, enter, text, tour } from './support/index.ts';

const WORDS = 'Pneumonoultramicroscopicsilicovolcanoconiosis and other diseases of the lung. ';

/** As much text as a field takes, with a word that is wider than a small phone. */
const longest = (kind, opening = '') => `${opening.padEnd(MAX_LENGTH[kind] - 1, WORDS)}?`;

const createLongestBot = (account) =>
  account.createBot({
    name: longest('botName'),
    subject: longest('subject'),
    level: longest('level'),
    goals: longest('botGoals'),
    instructions: longest('instructions'),
  });

tour('a bot and its owner', async ({ page, createAccount, stack, show }) => {
  const domain = `${'medical-school.'.repeat(13)}lorefinch.test`;
  const email = `${crypto.randomUUID()}@${domain}`.padStart(MAX_LENGTH.email, 'a');
  const teacher = await createAccount({ role: 'teacher', email, goal: longest('goal') });
  const bot = await createLongestBot(teacher);
  const path = `/bots/${bot.id}`;
  await teacher.call('PUT', `${path}/memory`, { memorySummary: longest('memory') });
  await teacher.call('POST', `${path}/sources`, { name: longest('title'), text: WORDS });
  await teacher.call('POST', `${path}/publish`);
  await teacher.call('POST', '/notes', { botId: bot.id, text: longest('note') });
  stack.model.queue(`${WORDS} [1]`);
  await teacher.chat(bot, longest('message'));

  await enter(page, teacher, `bots/${bot.id}`);
  await composer(page).fill(`${longest('message')}!`);
  await show('Chat', text(page, /^16,001/));
  await button(page, 'Notes').click();
  await show('notes sheet', field(page, 'Write a note'));
  await dismiss(page);
  await button(page, 'Library').click();
  await show('memory', heading(page, 'What this bot remembers'));
  await button(page, 'Back').click();

  const fromMenu = (item) => choose(page, `Options for ${bot.name}`, item);
  await fromMenu('Delete bot');
  await show('delete the bot', dialog(page, 'Delete'));
  await dismiss(page);
  await fromMenu('Edit bot');
  await show('editor', field(page, 'Name'));
  await show('instructions', field(page, 'Extra instructions'));
  await button(page, 'Close').click();
  await fromMenu('Join code and class');
  await show('lesson', text(page, longest('title')));
  await button(page, 'QR code').click();
  await show('QR code', dialog(page, 'Scan to join'));

  await page.goto('');
  await show('Home', button(page, `Options for ${bot.name}`));
  await tab(page, 'Notes').click();
  await show('Notes', button(page, 'Show more'));
  await tab(page, 'Settings').click();
  await show('Settings', text(page, 'Signed in as'));
  await page.getByRole('button', { name: 'Study goal' }).click();
  await show('study goal', dialog(page, 'Study goal'));
});

tour('a lesson and its study aids', async ({ page, account, createAccount, show }) => {
  const teacher = await createAccount({ role: 'teacher' });
  const { id: botId } = await createLongestBot(teacher);
  const { joinCode } = await teacher.call('POST', `/bots/${botId}/publish`);
  await account.call('POST', '/join', { code: joinCode });

  const passage = longest('artefactPassage');
  const phrases = ['One ', 'Two ', 'Three ', 'Four '].map((word) =>
    longest('artefactPhrase', word),
  );
  const payloads = {
    quiz: {
      questions: [{ prompt: passage, options: phrases, correctIndex: 0, explanation: passage }],
    },
    flashcards: { cards: [{ front: passage, back: passage }] },
    mindmap: { root: { label: longest('title'), children: phrases.map((label) => ({ label })) } },
    steps: { steps: phrases.map((title) => ({ title, text: passage })) },
  };
  for (const [type, payload] of Object.entries(payloads)) {
    await account.call('POST', '/artefacts', { botId, type, title: longest('title'), payload });
  }
  const open = (kind) => page.getByRole('button', { name: `${kind} ·` }).click();

  await enter(page, account, `editor/${botId}`);
  await show('about the lesson', button(page, 'Go to the chat'));
  await button(page, 'Go to the chat').click();
  await show('greeting', text(page, 'Where shall we start?'));
  await button(page, 'Library').click();
  const options = button(page, `Options for ${longest('title')}`).first();
  await show('library', options);
  await options.click();
  await show('study aid menu', dialog(page));
  await dismiss(page);

  await open('Step-by-step');
  await show('steps', button(page, 'Share'));
  await page.goBack();
  await open('Mind map');
  await show('mind map', button(page, longest('title')));
  await page.goBack();
  await open('Flashcards');
  await show('flashcard', button(page, 'Deck options'));
  await page.goBack();

  await open('Quiz');
  await show('question', heading(page, 'Question 1 of 1'));
  await button(page, /^B: /).click();
  await show('feedback', text(page, 'Not quite'));
  await button(page, 'See result').click();
  await show('result', text(page, '0/1'));
  await page.goto(`bots/${botId}/progress`);
  await show('progress', page.getByRole('button', { name: 'Practise this' }));
});
