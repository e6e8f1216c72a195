import { expect, signIn, test } from './support/index.ts';
import { button, field } from './support/locators.ts';

test('a learner reads, edits and clears what a bot remembers', async ({ page, account, stack }) => {
  const bot = await account.createBot();
  const stored = async () => (await account.call('GET', `/bots/${bot.id}`)).memorySummary;
  stack.model.memory.queue('Mixes up which way water moves.');
  for (let turn = 0; turn < 10; turn++) await account.chat(bot, `Question ${turn}`);
  await expect.poll(stored).not.toBe('');
  await page.goto(`bots/${bot.id}/library`);
  await signIn(page, account);
  await expect(page.getByText('Mixes up which way water moves.')).toBeVisible();

  const memory = field(page, 'Memory');
  await button(page, 'Edit').click();
  await memory.fill('x'.repeat(1_501));
  await button(page, 'Save').click();
  await expect(memory).toHaveAttribute('aria-invalid', 'true');
  await memory.fill('Secure on osmosis now.');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(memory).toBeHidden();
  expect(await stored()).toBe('Secure on osmosis now.');

  await button(page, 'Clear memory').click();
  await button(page, 'Clear').click();
  await expect(button(page, 'Tell it your goals')).toBeVisible();
  expect(await stored()).toBe('');
});
