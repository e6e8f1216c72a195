import { expectGlimpse } from './support/actions.ts';
import { storeArtefact } from './support/artefacts.ts';
import { expect, signIn, test } from './support/index.ts';
import { button } from './support/locators.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('steps show one at a time, and what is read can be copied, shared and saved', async ({
  page,
  account,
}) => {
  const bot = await account.createBot();
  const store = (type, payload) => storeArtefact(account, bot, type, 'Tea', payload);
  const steps = ['Boil', 'Pour', 'Steep', 'Serve'].map((title) => ({
    title,
    text: `${title} with care.`,
  }));
  const guide = await store('steps', { steps });
  const summary = await store('summary', { text: 'Leaves **infuse**.' });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await page.goto(`steps/${guide.id}`);
  await signIn(page, account);

  const shown = page.getByText('with care.');
  await expect(shown).toHaveCount(1);
  await button(page, 'Show step 2').click();
  await expect(shown).toHaveCount(2);
  await expect(page).toHaveURL(/shown=2/);
  await page.reload();
  await expect(shown).toHaveCount(2);
  await button(page, 'Copy').click();
  await expect.poll(clipboard).toContain('4. Serve\n\nServe with care.');
  await button(page, 'Show all').click();
  await expect(shown).toHaveCount(4);

  await page.goto(`summary/${summary.id}`);
  await expectGlimpse(page, { text: 'Copied' }, () => button(page, 'Share').click());
  expect(await clipboard()).toBe('## Tea\n\nLeaves **infuse**.');
  await button(page, 'Save as note').dblclick();
  await button(page, 'Already in your notes').waitFor();
  await page.goto('notes');
  await expect(page.getByText('Leaves infuse.')).toHaveCount(1);
});
