import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BUILDS } from './support/builds.ts';
import { composer, openChat } from './support/chat.ts';
import { expect, test, untilKept } from './support/index.ts';
import { button, heading } from './support/locators.ts';

test.use({
  serviceWorkers: 'allow',
  // The journey changes the build, so it is served a copy.
  stackOptions: async ({ stackOptions }, use, testInfo) => {
    const webRoot = testInfo.outputPath('web');
    await cp(BUILDS.web, webRoot, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    await use({ ...stackOptions, webRoot });
  },
});

/** Gives the build a changed page, and a worker that lists it. */
async function release(webRoot) {
  const edit = async (name, from, to) => {
    const path = join(webRoot, name);
    await writeFile(path, (await readFile(path, 'utf8')).replace(from, to));
  };
  await edit('index.html', '<body>', '<body data-release="next">');
  await edit('service-worker.js', /(?<="index\.html",revision:")\w+/, 'next');

  const names = await readdir(webRoot, { recursive: true });
  const maths = names.find((name) => name.includes('/Drawing-'));
  await rm(join(webRoot, maths));
  await edit('service-worker.js', `{url:"${maths}",revision:null},`, '');
}

test('a new release waits on Home, and the old one keeps its files until then', async ({
  page,
  account,
  stack,
  stackOptions: { webRoot },
}) => {
  test.slow();
  await openChat(page, account);
  await untilKept(page);
  await composer(page).fill('Half of six?');

  await release(webRoot);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const isWaiting = async () => (await navigator.serviceWorker.ready).waiting !== null;
  await expect.poll(() => page.evaluate(isWaiting)).toBe(true);

  await expect(composer(page)).toHaveValue('Half of six?');
  stack.model.queue('It is $x = 3$ exactly.');
  await button(page, 'Send').click();
  await expect(page.getByRole('img', { name: 'x = 3' })).toBeVisible();
  await expect(button(page, 'Reload')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, 'Reload').click();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(heading(page, 'Your bots')).toBeVisible();
  await expect(button(page, 'Reload')).toBeHidden();
});
