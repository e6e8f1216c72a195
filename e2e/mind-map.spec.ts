import { readFile } from 'node:fs/promises';
import { button, field } from './locators.ts';
import { expect, signIn, test } from './support/index.ts';

const nodesOn = (page) => page.getByRole('group', { name: /arrow keys/i }).getByRole('button');
const choose = (page, name) => page.getByRole('menuitem', { name }).click();

async function exportMap(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share as an image').click(),
  ]);
  return { name: download.suggestedFilename(), png: await readFile(await download.path()) };
}

/** Each node's box and fill, and whether all of its text and maths lies inside it. */
const survey = (page) =>
  nodesOn(page).evaluateAll((nodes) =>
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

test('a requested mind map has three levels, is shared as an image and leads to a question', async ({
  page,
  account,
}) => {
  const bot = await account.createBot();
  await page.goto(`bots/${bot.id}`);
  await signIn(page, account);
  await button(page, 'Mind map').click();
  await field(page, 'Topic').fill('Osmosis');
  await field(page, 'Topic').press('Enter');
  await page.getByRole('group', { name: 'Osmosis' }).getByRole('button', { name: 'Open' }).click();

  await expect(nodesOn(page)).toHaveCount(14);
  for (const node of await nodesOn(page).all()) await expect(node).toBeInViewport({ ratio: 0.99 });
  const { name, png } = await exportMap(page);
  expect([name, png.toString('ascii', 1, 4)]).toEqual(['Osmosis.png', 'PNG']);

  await button(page, 'Show as an outline').click();
  const thirdLevel = page
    .getByRole('list', { name: 'Outline' })
    .getByRole('list')
    .getByRole('list');
  await expect(thirdLevel.getByRole('listitem')).toHaveCount(9);
  await expect(thirdLevel.getByRole('list')).toHaveCount(0);

  await button(page, 'Show as a map').click();
  await button(page, 'Burst in water').click();
  await choose(page, 'Ask the bot about this');
  await expect(
    page.getByText('Tell me more about “Burst in water” (Osmosis › Animal cells).', {
      exact: true,
    }),
  ).toBeVisible();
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
  const { id } = await account.call('POST', '/artefacts', {
    botId: (await account.createBot()).id,
    type: 'mindmap',
    title: 'Rivers',
    payload: { root: { label: 'Rivers', children } },
  });
  await page.goto(`mindmap/${id}`);
  await signIn(page, account);
  await expect(nodesOn(page).locator('svg')).toBeVisible();
  await expect
    .poll(async () => (await survey(page)).filter(({ holdsLabel }) => holdsLabel).length)
    .toBe(73);
  await button(page, 'Zoom out').click();
  const nodes = await survey(page);

  await button(page, 'River 2').click();
  await choose(page, 'Fold this branch');
  await expect(button(page, 'Stream 2.1')).toBeHidden();
  await button(page, 'Zoom in').click({ clickCount: 4 });
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(120, 200, { steps: 3 });
  await page.mouse.up();
  await expect(button(page, 'Stream 0.1')).not.toBeInViewport();

  const { png } = await exportMap(page);
  expect(await coloursIn(page, png, nodes)).toEqual(nodes.map(({ fill }) => fill));

  await page.getByRole('button', { name: /^Fit/ }).click();
  await button(page, 'Unfold River 2').click();
  await expect(button(page, 'Stream 2.1')).toBeInViewport();
});
