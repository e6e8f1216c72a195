import { ALGEBRA, teacherWithClass } from '@lorefinch/dev-server/scenes';
import { choose } from '../support/actions.ts';
import { send } from '../support/chat.ts';
import { button, field, figure, heading, menuItem, radio, tab } from '../support/locators.ts';
import { dialog, dismiss, enter, letTimePass, stall, text, tour as base } from './support/index.ts';

const tour = base.extend({
  // A class needs a database of its own.
  stackOptions: { databaseUrl: undefined },
  classroom: async ({ stack }, use) => {
    const teacher = await teacherWithClass(stack);
    const [lesson] = (await teacher.call('GET', '/bots')).items;
    await use({ teacher, lesson });
  },
});

tour('publishing', async ({ page, context, createAccount, stack, show }) => {
  const teacher = await createAccount({ role: 'teacher' });
  await enter(page, teacher);
  await show('a teacher’s Home, empty', heading(page, 'A tutor for your class'));
  const bot = await teacher.createBot({ ...ALGEBRA.bot, hintsFirst: true });
  await page.goto(`editor/${bot.id}`);
  const share = page.getByRole('button', { name: 'Share with your class' });
  await show('a teacher’s editor', share);
  await share.click();
  await show('before publishing', button(page, 'Publish'));
  await button(page, 'Try it first').click();
  await show('trying it first', text(page, 'Where shall we start?'));
  await button(page, /trying it out/).click();

  const figures = await stall(page, /\/stats$/);
  await button(page, 'Publish').click();
  await show('figures loading', button(page, 'QR code'));
  stack.faults.add({ route: /\/stats$/, error: 'unavailable' });
  figures.release();
  await show('figures failed', text(page, 'Couldn’t load the class figures'));
  stack.faults.clear();
  await page.reload();
  await show('no students yet', figure(page, 'Students: 0'));

  await button(page, 'Unpublish').click();
  await show('unpublish', dialog(page, 'Unpublish'));
  await button(dialog(page), 'Unpublish').click();
  await button(page, 'Publish with a new code').waitFor();
  await context.setOffline(true);
  await show('unpublished, offline', text(page, 'Connect to change this lesson'));
});

tour('a teacher with a class', async ({ page, classroom: { teacher, lesson }, show }) => {
  await enter(page, teacher, `bots/${lesson.id}/lesson`);
  await text(page, 'Right answer').waitFor();
  await show('join code', button(page, 'QR code'));
  await show('class quizzes', button(page, 'Share another quiz'));
  await button(page, 'QR code').click();
  await show('QR code', dialog(page, 'Scan to join'));
  await dismiss(page);

  await button(page, 'Back').click();
  await show('delete a lesson', text(page, 'students lose this lesson'), () =>
    choose(page, `Options for ${lesson.name}`, 'Delete bot'),
  );
  await dismiss(page);

  await tab(page, 'Settings').click();
  await button(page, 'Role Teacher').click();
  await radio(page, 'I’m learning').click();
  await button(page, 'Save').click();
  await show('role refused', text(page, 'Unpublish it first'));
  await dismiss(page);
  await button(page, 'Delete account').click();
  await show('delete the account', text(page, /: \d+ students/));

  await page.goto(`bots/${lesson.id}/library`);
  await button(page, 'Options for Before the practical').click();
  await show('a shared quiz’s menu', page.getByRole('menu'));
  await menuItem(page, 'Check and edit').click();
  await show('a shared quiz’s editor', heading(page, 'Edit quiz'));
});

tour('a student', async ({ page, account, classroom: { lesson }, show }) => {
  await page.goto(`join/${lesson.joinCode}`);
  await show('invited', text(page, 'You’re invited to a lesson'));
  await enter(page, account, 'join');
  const code = field(page, 'Join code');
  await show('join', code);
  await code.fill('OOO111');
  await button(page, 'Find lesson').click();
  await show('code not found', text(page, 'Code not found'));
  await code.fill(lesson.joinCode);
  await button(page, 'Find lesson').click();
  await show('before joining', button(page, 'Join lesson'));
  await button(page, 'Join lesson').click();
  await show('joined', button(page, /^Quiz from your teacher/));
  await letTimePass(page);

  await send(page, 'Why blot each cylinder?');
  const source = page.getByRole('button', { name: 'Source 1' });
  await show('a cited reply', source);
  await letTimePass(page);
  await source.click();
  await show('a cited passage', dialog(page));
  await dismiss(page);

  const options = button(page, `Options for ${lesson.name}`);
  await options.click();
  await show('lesson menu', page.getByRole('menu'));
  await menuItem(page, 'Leave lesson').click();
  await show('leave the lesson', dialog(page, 'Leave'));
  await dismiss(page);
  await options.click();
  await menuItem(page, 'About this lesson').click();
  await show('about the lesson', button(page, 'Go to the chat'));

  await button(page, 'Go to the chat').click();
  await button(page, 'Library').click();
  await show('library', text(page, 'From your teacher'));
  const [quiz] = (await account.call('GET', `/artefacts?botId=${lesson.id}`)).items;
  await page.goto(`quiz/${quiz.id}/edit`);
  await show('the teacher’s quiz', heading(page, 'Only your teacher can edit this'));
});
