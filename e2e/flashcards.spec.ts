import { choose, download, expectGlimpse, overhear } from './support/actions.ts';
import { storeArtefact } from './support/artefacts.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, field, heading, menuItem, radio } from './support/locators.ts';

const CARDS = [
  { front: 'Capital of Peru', back: 'Lima' },
  { front: 'Capital of Ghana', back: 'Accra' },
  { front: 'Capital of Laos', back: 'Vientiane' },
];

const group = (page, name) => page.getByRole('group', { name, exact: true });

async function openDeck(page, account, cards = CARDS) {
  const bot = await account.createBot();
  const deck = await storeArtefact(account, bot, 'flashcards', 'Capitals', { cards });
  await page.goto(`flashcards/${deck.id}`);
  await signIn(page, account);
  return deck;
}

const saveDeck = (page) =>
  expectGlimpse(page, { text: 'Deck saved' }, () => button(page, 'Save deck').click());

async function swipe(page, distance) {
  await group(page, 'Question').click({ trial: true });
  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195 + distance, 300, { steps: 8 });
  await page.mouse.up();
}

test('"Again" cards loop until all are known, and no back shows before its flip', async ({
  page,
  account,
}) => {
  await openDeck(page, account);
  const question = group(page, 'Question');
  await question.waitFor();
  const everShown = await page.evaluateHandle(() => {
    const texts = [document.body.textContent];
    new MutationObserver(() => texts.push(document.body.textContent)).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  });

  await question.click();
  await expect(group(page, 'Answer')).toContainText('Lima');
  const spoken = await overhear(page);
  await button(page, 'Read aloud').click();
  await expect.poll(() => spoken.jsonValue()).toEqual([['', 'Lima']]);
  await button(page, 'Again').click();
  await expect(question).toHaveText('Capital of Ghana');
  expect((await everShown.jsonValue()).join()).not.toContain('Accra');
  await expect.poll(() => spoken.jsonValue()).toEqual([]);

  await page.keyboard.press('Space');
  await expect(group(page, 'Answer')).toContainText('Accra');
  await page.keyboard.press('ArrowRight');
  await expect(question).toHaveText('Capital of Laos');
  await page.reload();
  await expect(page.getByText('2 left, 1 to repeat')).toBeVisible();

  await swipe(page, -170);
  await expect(page.getByText('2 left, 2 to repeat')).toBeVisible();
  await button(page, 'Undo last card').click();
  await expect(question).toHaveText('Capital of Laos');
  await swipe(page, 170);
  await expect(question).toHaveText('Capital of Peru');
  await button(page, 'Knew it').click();
  await expect(heading(page, 'Deck complete')).toBeVisible();
  await expect(page.getByText('2Known first time')).toBeVisible();
  await button(page, 'Study again').click();
  await expect(page.getByText('3 left')).toBeVisible();
});

test('a deck is edited in the middle of a sitting, and exported', async ({ page, account }) => {
  const deck = await openDeck(page, account);
  await button(page, 'Knew it').click();
  await choose(page, 'Deck options', 'Edit cards');
  await field(group(page, 'Card 3'), 'Front').fill('Laos is run from');
  await button(page, 'Remove card 3').click();
  await button(page, 'Undo removing card 3').click();
  await button(page, 'Remove card 2').click();
  await button(page, 'Add card').click();
  const added = group(page, 'Card 3');
  await expect(field(added, 'Front')).toBeFocused();
  await field(added, 'Front').fill('Area of a circle');
  await button(page, 'Save deck').click();
  await expect(added.getByRole('alert')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();

  await page.reload();
  await expect(field(added, 'Front')).toHaveValue('Area of a circle');
  await field(added, 'Back').fill('$\\pi r^2$');
  await saveDeck(page);
  await page.goto(`flashcards/${deck.id}`);
  await expect(group(page, 'Question')).toHaveText('Laos is run from');
  await expect(page.getByText('1 known')).toBeVisible();

  await button(page, 'Deck options').click();
  const { name, bytes } = await download(menuItem(page, 'Export for Anki'));
  expect(name).toBe('Capitals.txt');
  expect(String(bytes)).toContain('Area of a circle\t\\(\\pi r^2\\)');
});

test('a long deck is edited a page at a time, and a mistake brings its page back', async ({
  page,
  account,
}) => {
  const cards = Array.from({ length: 60 }, (_, n) => ({ front: `${n} doubled`, back: `${2 * n}` }));
  const deck = await openDeck(page, account, cards);
  await choose(page, 'Deck options', 'Edit cards');
  await button(page, 'Add card').click();
  const added = group(page, 'Card 61');
  await expect(field(added, 'Front')).toBeFocused();
  await field(added, 'Front').fill('60 doubled');
  await radio(page, '1–40').click();
  await expect(added).toHaveCount(0);
  await field(group(page, 'Card 1'), 'Back').fill('Nought');
  await button(page, 'Save deck').click();
  await expect(field(added, 'Back')).toBeFocused();
  await field(added, 'Back').fill('120');
  await saveDeck(page);

  const { payload } = await account.call('GET', `/artefacts/${deck.id}`);
  expect(payload.cards).toMatchObject([{ back: 'Nought' }, ...cards.slice(1), { back: '120' }]);
});
