import { button } from './locators.ts';
import { expect, signIn, test } from './support/index.ts';

const REPLY = [
  'A ticket is **$4**, so $4n = 20$. <u>Plain</u> ![a bus](https://pictures.example/bus.png)',
  '| Size | Sign |\n|-|-|\n| $|n|$ | `a|b` |',
  '```python\nprint(20 / 4)\n```',
].join('\n\n');

test('a reply is typeset, even when MathJax fails to load at first', async ({
  page,
  account,
  stack,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.route('**/Drawing-*.js', (route) => route.abort());
  await page.goto(`bots/${(await account.createBot()).id}`);
  await signIn(page, account);
  stack.model.queue({ chunks: [REPLY] });
  await page.getByRole('textbox', { name: 'Message' }).fill('How many tickets?');
  await button(page, 'Send').click();

  await expect(page.getByText('A ticket is $4, so $4n = 20$. <u>Plain</u> a bus')).toBeVisible();
  await expect(page.getByRole('cell')).toHaveCount(2);
  await button(page, 'Copy code').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('print(20 / 4)');

  await page.unroute('**/Drawing-*.js');
  await expect(page.getByRole('img', { name: '4n = 20' })).toBeVisible();
  await expect(page.getByRole('img', { name: '|n|' })).toBeVisible();
});
