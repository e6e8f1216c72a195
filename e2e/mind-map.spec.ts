import { choose, download } from './support/actions.ts';
import { storeArtefact } from './support/artefacts.ts';
import { thread } from './support/chat.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, mapNodes } from './support/locators.ts';

async function openMap(page, account, children) {
  const root = { label: 'Rivers', children };
  const bot = await account.createBot();
  const { id } = await storeArtefact(account, bot, 'mindmap', 'Rivers', { root });
  await page.goto(`mindmap/${id}`);
  await signIn(page, account);
}

/** Each node's box and fill, and whether all of its text and maths lies inside it. */
const survey = (page) =>
  mapNodes(page).evaluateAll((nodes) =>
    nodes.map((node) => {
      const { left, top, right, bottom } = node.getBoundingClientRect();
      const range = document.createRange();
      range.selectNodeContents(node.querySelector('[dir]'));
      const holdsLabel = [...range.getClientRects()].every(
        (line) =>
          line.left >= left && line.right <= right && line.top >= top && line.bottom <= bottom,
      );
      const { offsetLeft: x, offsetTop: y, offsetHeight: height, parentElement: map } = node;
      const fill = getComputedStyle(node).backgroundColor;
      return { holdsLabel, fill, x: x + 5, y: y + height / 2, mapWidth: map.offsetWidth };
    }),
  );

/** The picture's colour at each node's place. */
const coloursIn = (page, png, nodes) =>
  page.evaluate(
    async ([base64, nodes]) => {
      const MARGIN = 32;
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d', {
        willReadFrequently: true,
      });
      context.drawImage(image, 0, 0);
      return nodes.map(({ x, y, mapWidth }) => {
        const scale = image.width / (mapWidth + 2 * MARGIN);
        const { data } = context.getImageData((x + MARGIN) * scale, (y + MARGIN) * scale, 1, 1);
        return `rgb(${data.slice(0, 3).join(', ')})`;
      });
    },
    [png.toString('base64'), nodes],
  );

test('a node leads to a question in the chat', async ({ page, account }) => {
  await openMap(page, account, [{ label: 'Bends', children: [{ label: 'Oxbow lakes' }] }]);
  await button(page, 'Show as an outline').click();
  await button(page, 'Show as a map').click();
  await choose(page, 'Oxbow lakes', 'Ask the bot about this');
  await expect(thread(page)).toContainText('Tell me more about “Oxbow lakes” (Rivers › Bends).');
});

test('labels stay inside their nodes, and the export is whole whatever the view', async ({
  page,
  account,
}) => {
  const awkward = [
    'rivers wear their banks away '.repeat(5),
    '河流侵蚀两岸并把泥沙带到下游去'.repeat(4),
    'W'.repeat(70),
    'تنقل الأنهار الرواسب إلى البحر',
    'Speed $v = \\frac{Q}{A}$',
  ];
  const children = Array.from({ length: 9 }, (_, branch) => ({
    label: `River ${branch}`,
    children: Array.from({ length: 7 }, (_, leaf) => ({
      label: (leaf === 0 && awkward[branch]) || `Stream ${branch}.${leaf}`,
    })),
  }));
  await openMap(page, account, children);
  await expect(mapNodes(page).locator('svg')).toBeVisible();
  await expect
    .poll(async () => (await survey(page)).filter(({ holdsLabel }) => holdsLabel).length)
    .toBe(73);
  await button(page, 'Zoom out').click();
  const nodes = await survey(page);

  await choose(page, 'River 2', 'Fold this branch');
  await expect(button(page, 'Stream 2.1')).toBeHidden();
  await button(page, 'Zoom in').click({ clickCount: 4 });
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(120, 200, { steps: 3 });
  await page.mouse.up();
  await expect(button(page, 'Stream 0.1')).not.toBeInViewport();

  const { bytes: png } = await download(button(page, 'Share as an image'));
  expect(await coloursIn(page, png, nodes)).toEqual(nodes.map(({ fill }) => fill));

  await button(page, /^Fit/).click();
  await button(page, 'Unfold River 2').click();
  await expect(button(page, 'Stream 2.1')).toBeInViewport();
});
