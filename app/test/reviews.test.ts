import { reviewItemId } from '@lorefinch/core/schedule';
import { expect, test } from 'vitest';
import { comingDays } from '@/services/cache/reviewQueries';
import { selectDeckRun } from '@/store/artefacts/artefactsSlice';
import { saveDeck } from '@/store/artefacts/artefactsThunks';
import { recordAttempt } from '@/store/attempts/attemptsThunks';
import { rateCard, undoRating } from '@/store/decks/deckThunks';
import { outbox } from '@/store/outbox/outboxSlice';
import { releaseHeld } from '@/store/outbox/outboxThunks';
import { readFromCache } from '@/store/readings/readFromCache';
import { selectReviewSitting } from '@/store/reviews/reviewSitting';
import { finishTask, openReview } from '@/store/reviews/reviewThunks';
import { sync } from '@/store/sync/syncThunks';
import { learnerOnDevice, stack } from './support/device.ts';

const DAY_MS = 86_400_000;

const logsOn = async (device) =>
  (await device.account.cache.all('reviewItems')).map(({ log }) => log.map(({ rating }) => rating));

async function learnerWithDeck(length) {
  const { account, bot, device } = await learnerOnDevice();
  const cards = Array.from({ length }, (_, n) => ({ front: `Twice ${n}`, back: `${2 * n}` }));
  const input = { botId: bot.id, type: 'flashcards', title: 'Doubles', payload: { cards } };
  const deck = await account.call('POST', '/artefacts', input);
  await device.run(sync());
  return { account, device, deck };
}

test('a backlog comes 30 at a time, the most overdue first, even across a restart', async () => {
  stack.clock.advance(-9 * DAY_MS);
  const { account, device, deck } = await learnerWithDeck(32);
  for (const [place, card] of deck.payload.cards.entries()) {
    if (place === 1) stack.clock.advance(DAY_MS);
    const itemId = reviewItemId(deck.id, card.id);
    const reviewedAt = stack.clock.now();
    await account.call('POST', '/reviews', {
      itemId,
      artefactId: deck.id,
      rating: 'again',
      reviewedAt,
    });
  }
  stack.clock.reset();
  await device.run(sync());
  const open = async () => {
    await device.run(openReview());
    return device.select(selectReviewSitting);
  };

  expect((await open()).task.card.front).toBe('Twice 0');
  await device.run(finishTask(0, 'knew'));
  await device.restart();
  expect((await open()).queue).toHaveLength(29);
  for (let turn = 1; turn < 30; turn += 1) await device.run(finishTask(turn, 'knew'));
  expect(device.select(selectReviewSitting).task).toBeUndefined();
  expect(await open()).toMatchObject({ knownCount: 0, queue: [{}, {}] });
});

test('a double tap rates once, a restart sends the rating, and Undo then leaves it', async () => {
  const { device, deck } = await learnerWithDeck(2);
  await Promise.all([0, 0].map((turn) => device.run(rateCard(deck, turn, 'knew'))));
  await device.run(sync());
  expect(await logsOn(device)).toEqual([]);

  await device.restart();
  await device.run(readFromCache('artefact', deck.id));
  await device.run(undoRating(deck));
  expect(device.select(selectDeckRun, deck.id).ratings).toHaveLength(1);
  expect(await logsOn(device)).toEqual([['knew']]);
});

test('a waiting review of a deleted card leaves the queue, and is dropped quietly', async () => {
  const { device, deck } = await learnerWithDeck(2);
  const queued = () => comingDays(device.account.cache, '2000-01-01');
  await device.run(rateCard(deck, 0, 'again'));
  expect(await queued()).toMatchObject([{ count: 1 }]);

  await device.run(saveDeck(deck.id, deck.payload.cards.slice(1)));
  expect(await queued()).toEqual([]);
  await device.run(releaseHeld());
  expect(device.select(outbox.selectAll)).toEqual([]);
  expect(await logsOn(device)).toEqual([]);
});

test.each([
  ['reviewed', [['again', 'knew']]],
  ['deleted', []],
])('a resent attempt leaves alone an item that was %s meanwhile', async (fate, logs) => {
  const { account, bot, device } = await learnerOnDevice();
  const options = ['4', '5', '6', '7'];
  const questions = [{ prompt: 'Twice 2?', options, correctIndex: 0, explanation: 'Add 2 to 2.' }];
  const quiz = { botId: bot.id, type: 'quiz', title: 'Doubles', payload: { questions } };
  const { id: artefactId } = await account.call('POST', '/artefacts', quiz);
  await device.run(sync());
  const finishedAt = stack.clock.now().toISOString();
  const sitting = { artefactId, answers: [1], durationSec: 3, finishedAt };
  const { id } = await account.call('POST', '/attempts', sitting);
  stack.faults.add({ route: /POST \/attempts/, drop: 'answer' });
  await device.run(recordAttempt({ ...sitting, id }));

  const review = { itemId: reviewItemId(artefactId, 0), rating: 'knew' };
  await (fate === 'deleted'
    ? account.call('DELETE', `/artefacts/${artefactId}`)
    : account.call('POST', '/reviews', { ...review, reviewedAt: stack.clock.now() }));
  stack.faults.clear();
  stack.faults.add({ route: /POST \/attempts/, error: 'internal' });
  await device.run(sync());
  expect(await logsOn(device)).toEqual(logs);

  stack.faults.clear();
  await device.run(sync());
  expect(device.select(outbox.selectAll)).toEqual([]);
  expect(await logsOn(device)).toEqual(logs);
});
