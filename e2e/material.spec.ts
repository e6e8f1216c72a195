import { choose } from './support/actions.ts';
import { send, thread } from './support/chat.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, field, menuItem } from './support/locators.ts';

const TIDES = 'Spring tides follow a new or a full moon.';
const file = (name, buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });

test('a learner makes a bot from their own notes, and opens what it cites', async ({
  page,
  account,
}) => {
  await page.goto('editor');
  await signIn(page, account);
  await field(page, 'Name').fill('Coasts');
  await field(page, 'Subject').fill('Geography');
  await button(page, 'Paste text').click();
  await field(page, 'Title').fill('Field trip');
  await field(page, 'Text').fill('Groynes slow longshore drift.');
  await button(page, 'Add text').click();

  await button(page, 'Add material').click();
  const chooser = page.waitForEvent('filechooser');
  await menuItem(page, 'Choose files').click();
  await (
    await chooser
  ).setFiles([
    file('Marées.md', Buffer.from(TIDES)),
    file('Torn.pdf', Buffer.from('%PDF-1.7\n1 0 obj')),
  ]);
  await button(page, 'Create and start chatting').click();
  await expect(page.getByText('This file is damaged')).toBeVisible();

  await choose(page, 'Options for Field trip', 'See what was read');
  await expect(page.getByText('Groynes slow longshore drift.')).toBeVisible();
  await page.keyboard.press('Escape');
  await choose(page, 'Options for Field trip', 'Remove');
  await button(page, 'Remove').click();
  await expect(page.getByText('Field trip')).toHaveCount(0);
  await button(page, 'Start chatting').click();

  await send(page, 'When are spring tides?');
  await expect(button(page, 'Source 1: Marées.md')).toBeVisible();
  await thread(page).getByRole('link', { name: 'Source 1' }).click();
  await expect(page.getByText(TIDES, { exact: true })).toBeVisible();
  const { items: bots } = await account.call('GET', '/bots');
  expect(bots).toHaveLength(1);
  const { items } = await account.call('GET', `/bots/${bots[0].id}/sources`);
  expect(items.map(({ name }) => name)).toEqual(['Marées.md']);
});
