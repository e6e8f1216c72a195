import { button, field, heading } from './locators.ts';
import { expect, signIn, test } from './support/index.ts';

test("a learner filters, renames and deletes a bot's artefacts, and keeps the scores", async ({
  page,
  account,
}) => {
  const { id: botId } = await account.createBot();
  const store = (type, title, payload) =>
    account.call('POST', '/artefacts', { botId, type, title, payload });
  const question = {
    prompt: '2 + 2?',
    options: ['4', '3', '5', '22'],
    correctIndex: 0,
    explanation: 'Count on.',
  };
  const quiz = await store('quiz', 'Sums', { questions: [question] });
  const map = await store('mindmap', 'Shapes', { root: { label: 'Polygons' } });
  await account.call('POST', '/attempts', {
    artefactId: quiz.id,
    answers: [0],
    durationSec: 4,
    finishedAt: new Date().toISOString(),
  });
  await page.goto(`bots/${botId}/library`);
  await signIn(page, account);

  const rows = page.getByRole('list', { name: 'Library' }).getByRole('listitem');
  const act = async (title, name) => {
    await button(page, `Options for ${title}`).click();
    await page.getByRole('menuitem', { name }).click();
  };
  await expect(rows).toHaveText([/Shapes/, /Sums.*scored 100%/]);

  await act('Shapes', 'Rename');
  await field(page, 'Title').fill(' ');
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Title').fill('Geometry');
  await button(page, 'Save').click();
  await rows.getByText('Geometry').click();
  await expect(button(page, 'Polygons')).toBeVisible();
  expect((await account.call('GET', `/artefacts/${map.id}`)).title).toBe('Geometry');
  await button(page, 'Back').click();

  await page.getByRole('radio', { name: 'Quizzes' }).click();
  await expect(rows).toHaveText([/Sums/]);
  await act('Sums', 'Delete');
  await expect(page.getByText('Your scores stay.')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(rows).toHaveText([/Geometry/]);
  expect((await account.call('GET', '/attempts')).items).toMatchObject([{ score: 100 }]);

  await act('Geometry', 'Delete');
  await button(page, 'Delete').click();
  await expect(heading(page, 'No study aids yet')).toBeVisible();
  await button(page, 'Make one in the chat').click();
  await expect(page).toHaveURL(`bots/${botId}`);
});
