import { choose } from './support/actions.ts';
import { question, storeArtefact, storeAttempt } from './support/artefacts.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, field, heading, listItems, radio } from './support/locators.ts';

test("a learner filters, renames and deletes a bot's artefacts, and keeps the scores", async ({
  page,
  account,
}) => {
  const bot = await account.createBot();
  const questions = [question('2 + 2?', ['4', '3', '5', '22'])];
  const quiz = await storeArtefact(account, bot, 'quiz', 'Sums', { questions });
  await storeAttempt(account, quiz, [0]);
  const map = await storeArtefact(account, bot, 'mindmap', 'Shapes', {
    root: { label: 'Polygons' },
  });
  await page.goto(`bots/${bot.id}/library`);
  await signIn(page, account);

  const rows = listItems(page, 'Library');
  const act = (title, name) => choose(page, `Options for ${title}`, name);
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

  await radio(page, 'Quizzes').click();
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
  await expect(page).toHaveURL(`bots/${bot.id}`);
});
