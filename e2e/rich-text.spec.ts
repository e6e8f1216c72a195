import { expectGlimpse } from './support/actions.ts';
import { openChat, send } from './support/chat.ts';
import { expect, test } from './support/index.ts';
import { button } from './support/locators.ts';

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
  await openChat(page, account);
  stack.model.queue({ chunks: [REPLY] });
  await send(page, 'How many tickets?');

  await expect(page.getByText('A ticket is $4, so $4n = 20$. <u>Plain</u> a bus')).toBeVisible();
  await expect(page.getByRole('cell')).toHaveCount(2);
  await expect(button(page, 'Regenerate')).toBeEnabled();
  await expectGlimpse(page, { text: 'Copied' }, () => button(page, 'Copy code').click());
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('print(20 / 4)');

  await page.unroute('**/Drawing-*.js');
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('img', { name: '4n = 20' })).toBeVisible();
  await expect(page.getByRole('img', { name: '|n|' })).toBeVisible();
});
