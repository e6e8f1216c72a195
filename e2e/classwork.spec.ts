import { button, field, heading } from './locators.ts';
import { expect, signIn, test } from './support/index.ts';

test('a teacher corrects and shares a quiz, which a student finds but cannot change', async ({
  page,
  otherDevice,
  createAccount,
}) => {
  const [teacher, student] = await Promise.all([
    createAccount({ role: 'teacher' }),
    createAccount(),
  ]);
  const { id: botId } = await teacher.createBot();
  const { joinCode } = await teacher.call('POST', `/bots/${botId}/publish`);
  await student.call('POST', '/join', { code: joinCode });
  const question = {
    prompt: '7 × 8?',
    options: ['54', '56', '58', '64'],
    correctIndex: 0,
    explanation: 'Double 28.',
  };
  const quiz = await teacher.call('POST', '/artefacts', {
    botId,
    type: 'quiz',
    title: 'Tables',
    payload: { questions: [question] },
  });
  await teacher.call('POST', '/attempts', {
    artefactId: quiz.id,
    answers: [1],
    durationSec: 4,
    finishedAt: new Date().toISOString(),
  });
  await page.goto(`bots/${botId}/library`);
  await signIn(page, teacher);

  await button(page, 'Options for Tables').click();
  await page.getByRole('menuitem', { name: 'Check and edit' }).click();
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
  const rows = (device) => device.getByRole('list', { name: 'Library' }).getByRole('listitem');
  await expect(rows(page)).toHaveText([/Tables.*Shared with class/]);

  const { replacedById } = await teacher.call('GET', `/artefacts/${quiz.id}`);
  const { payload } = await student.call('GET', `/artefacts/${replacedById}`);
  expect(payload.questions).toEqual([
    { ...question, options: ['54', '56', '48', '58'], correctIndex: 1 },
  ]);

  await otherDevice.goto(`bots/${botId}/library`);
  await signIn(otherDevice, student);
  await expect(rows(otherDevice)).toHaveText([/Tables.*From your teacher/]);
  await expect(button(otherDevice, 'Options for Tables')).toHaveCount(0);
  await otherDevice.goto(`quiz/${replacedById}/edit`);
  await expect(heading(otherDevice, 'Only your teacher can edit this')).toBeVisible();
});

test('a report opens the editor at its question, and Space turns hints off', async ({
  page,
  createAccount,
}) => {
  const teacher = await createAccount({ role: 'teacher' });
  const { id: botId } = await teacher.createBot({ hintsFirst: true });
  const { joinCode } = await teacher.call('POST', `/bots/${botId}/publish`);
  const questions = Array.from({ length: 9 }, (_, index) => ({
    prompt: `${index} × 0?`,
    options: ['0', '1', '2', '3'],
    correctIndex: 0,
    explanation: 'No lots of anything make nothing.',
  }));
  const quiz = await teacher.call('POST', '/artefacts', {
    botId,
    type: 'quiz',
    title: 'Zero',
    payload: { questions },
  });
  await teacher.call('POST', `/artefacts/${quiz.id}/share`);
  const students = await Promise.all(Array.from({ length: 3 }, () => createAccount()));
  for (const student of students) {
    await student.call('POST', '/join', { code: joinCode });
    await student.call('POST', '/attempts', {
      artefactId: quiz.id,
      answers: questions.map(() => 0),
      durationSec: 30,
      finishedAt: new Date().toISOString(),
    });
  }
  await students[0].call('PUT', `/artefacts/${quiz.id}/reports/6`);
  await page.goto(`bots/${botId}/lesson`);
  await signIn(page, teacher);

  await page.getByText('1 report · check question 7').click();
  await expect(page.getByRole('group', { name: 'Question 7' })).toBeInViewport({ ratio: 0.95 });

  await page.goto(`editor/${botId}`);
  const hints = page.getByRole('checkbox', { name: 'Guide with hints' });
  await expect(hints).toBeChecked();
  await hints.press('Space');
  await expect(hints).not.toBeChecked();
});
