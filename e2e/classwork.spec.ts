import { choose } from './support/actions.ts';
import { question, storeArtefact, storeAttempt } from './support/artefacts.ts';
import { composer } from './support/chat.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, field, heading, listItems } from './support/locators.ts';
import { answer } from './support/quiz.ts';

test('a teacher corrects and shares a quiz, which a student finds but cannot change', async ({
  page,
  otherDevice,
  createAccount,
}) => {
  const [teacher, student] = await Promise.all([
    createAccount({ role: 'teacher' }),
    createAccount(),
  ]);
  const bot = await teacher.createBot();
  const { joinCode } = await teacher.call('POST', `/bots/${bot.id}/publish`);
  await student.call('POST', '/join', { code: joinCode });
  const asked = question('7 × 8?', ['54', '56', '58', '64']);
  const quiz = await storeArtefact(teacher, bot, 'quiz', 'Tables', { questions: [asked] });
  await storeAttempt(teacher, quiz, [1]);
  await page.goto(`bots/${bot.id}/library`);
  await signIn(page, teacher);

  await choose(page, 'Options for Tables', 'Check and edit');
  await expect(page.getByText('saving a change makes a new version')).toBeVisible();
  await button(page, 'Edit question 1').click();
  await field(page, 'Option D').fill('58');
  await page.getByRole('radio', { name: 'B', exact: true }).click();
  await button(page, 'Add question').click();
  await button(page, 'Remove question 1').click();
  await button(page, 'Undo removing question 1').click();
  await button(page, 'Remove question 2').click();
  await button(page, 'Save and share').click();
  await expect(field(page, 'Option D')).toHaveAccessibleDescription(/repeats an option/);
  await field(page, 'Option C').fill('48');
  await expect(field(page, 'Option D')).toHaveAttribute('aria-invalid', 'false');
  await button(page, 'Save and share').click();
  const rows = (device) => listItems(device, 'Library');
  await expect(rows(page)).toHaveText([/Tables.*Shared with class/]);

  const { replacedById } = await teacher.call('GET', `/artefacts/${quiz.id}`);
  const { payload } = await student.call('GET', `/artefacts/${replacedById}`);
  expect(payload.questions).toEqual([
    { ...asked, options: ['54', '56', '48', '58'], correctIndex: 1 },
  ]);

  await otherDevice.goto(`bots/${bot.id}/library`);
  await signIn(otherDevice, student);
  await expect(rows(otherDevice)).toHaveText([/Tables.*From your teacher/]);
  await expect(button(otherDevice, 'Options for Tables')).toHaveCount(0);
  await otherDevice.goto(`quiz/${replacedById}/edit`);
  await expect(heading(otherDevice, 'Only your teacher can edit this')).toBeVisible();
});

test('Home and the chat tell a student of shared quizzes until they are taken', async ({
  page,
  account,
  createAccount,
}) => {
  const teacher = await createAccount({ role: 'teacher' });
  const bot = await teacher.createBot({ name: 'Tables' });
  const { joinCode } = await teacher.call('POST', `/bots/${bot.id}/publish`);
  await account.call('POST', '/join', { code: joinCode });
  const share = async (title) => {
    const questions = [question('7 × 8?', ['56', '54', '58', '64'])];
    const quiz = await storeArtefact(teacher, bot, 'quiz', title, { questions });
    await teacher.call('POST', `/artefacts/${quiz.id}/share`);
    return quiz;
  };
  const sixes = await share('Sixes');
  await share('Sevens');
  await page.goto('');
  await signIn(page, account);

  await button(page, /^Tables.*2 quizzes from your teacher/).click();
  await button(page, /^2 quizzes from your teacher/).click();
  await expect(listItems(page, 'Library')).toHaveCount(2);

  await storeAttempt(account, sixes, [0]);
  await page.goto(`bots/${bot.id}`);
  await button(page, 'Quiz from your teacher Sevens Start').click();
  await answer(page, '56');
  await expect(page).toHaveURL(/results/);
  await page.goBack();
  await expect(composer(page)).toBeVisible();
  await expect(page.getByText('from your teacher')).toHaveCount(0);
});

test('a report opens the editor at its question, and Space turns hints off', async ({
  page,
  createAccount,
}) => {
  const teacher = await createAccount({ role: 'teacher' });
  const bot = await teacher.createBot({ hintsFirst: true });
  const { joinCode } = await teacher.call('POST', `/bots/${bot.id}/publish`);
  const questions = Array.from({ length: 9 }, (_, n) =>
    question(`${n} × 0?`, ['0', '1', '2', '3']),
  );
  const quiz = await storeArtefact(teacher, bot, 'quiz', 'Zero', { questions });
  await teacher.call('POST', `/artefacts/${quiz.id}/share`);
  const students = await Promise.all(Array.from({ length: 3 }, () => createAccount()));
  for (const student of students) {
    await student.call('POST', '/join', { code: joinCode });
    await storeAttempt(student, quiz, [2, 0, 0, 0, 0, 0, 0, 0, 0]);
  }
  await students[0].call('PUT', `/artefacts/${quiz.id}/reports/6`);
  await page.goto(`bots/${bot.id}/lesson`);
  await signIn(page, teacher);

  await expect(page.getByRole('group', { name: 'Zero' })).toContainText(
    /Average 89%.*100% missed itRight answer:0Most picked wrong answer:2/,
  );
  await page.getByText('1 report · check question 7').click();
  await expect(page.getByRole('group', { name: 'Question 7' })).toBeInViewport({ ratio: 0.95 });

  await page.goto(`editor/${bot.id}`);
  const hints = page.getByRole('checkbox', { name: 'Guide with hints' });
  await expect(hints).toBeChecked();
  await hints.press('Space');
  await expect(hints).not.toBeChecked();
});
