import { expect, signIn, test } from './support/index.ts';
import { GROUNDS } from './support/theme.ts';

const CASES = [
  { name: 'Dark', theme: 'dark', system: 'light' },
  { name: 'Light', theme: 'light', system: 'dark' },
];

// Under a set clock, an animation frame is a timer and no longer comes before each paint.
test.use({ startsAtNoon: false });

/** Runs in the page. Notes, before each paint, the colours of the browser's bar and of the screen. */
function recordFrames() {
  const frames = (window.paintedFrames = []);
  const fillsScreen = ({ clientWidth, clientHeight }) =>
    clientWidth * clientHeight > 0.8 * innerWidth * innerHeight;

  requestAnimationFrame(function record() {
    const bar = document.createElement('i').style;
    bar.color = document.querySelector('meta[name="theme-color"]')?.content;
    const grounds = [...document.querySelectorAll('html, body, div')]
      .filter(fillsScreen)
      .map((element) => getComputedStyle(element).backgroundColor)
      .filter((colour) => colour !== 'rgba(0, 0, 0, 0)');
    frames.push({
      bar: bar.color,
      scheme: getComputedStyle(document.documentElement).colorScheme,
      grounds: [...new Set(grounds)],
    });
    requestAnimationFrame(record);
  });
}

test('a chosen theme applies at once, and to every frame of a relaunch', async ({
  page,
  account,
}) => {
  const frames = () => page.evaluate(() => window.paintedFrames);
  await page.addInitScript(recordFrames);
  await page.goto('settings');
  await signIn(page, account);

  for (const { name, theme, system } of CASES) {
    const themed = { bar: GROUNDS[theme], scheme: theme, grounds: [GROUNDS[theme]] };
    await page.emulateMedia({ colorScheme: system });
    await page.getByRole('radio', { name }).click();
    await expect.poll(async () => (await frames()).at(-1)).toEqual(themed);
    await expect.poll(() => account.call('GET', '/me')).toMatchObject({ theme });

    const response = await page.reload();
    expect(response.headers()['content-security-policy']).toContain("script-src 'self'");
    await expect(page.getByRole('radio', { name })).toBeChecked();
    await expect.poll(frames).not.toHaveLength(0);
    for (const frame of await frames()) expect(frame).toEqual(themed);
  }
});
