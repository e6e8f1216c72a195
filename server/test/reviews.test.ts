import { randomUUID } from 'node:crypto';
import { reviewItemId } from '@lorefinch/core/schedule';
import { describe, expect, it } from 'vitest';
import { question, sit, storeArtefact } from './support/artefacts.ts';
import { times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { learnerWithBot, signUp, clock } = await startSite();

const MISSING_SECOND = [0, 2, 0, 0, 0];
const CARDS = [
  { front: 'Ebb', back: 'The falling tide' },
  { front: 'Flood', back: 'The rising tide' },
];
const GONE = { statusCode: 404, code: 'not_found' };

const idsOf = (items) => items.map(({ id }) => id);
const ratingOf = (itemId, rating, fields?) => ({
  itemId,
  rating,
  reviewedAt: clock.now(),
  ...fields,
});

async function reviewer(account?) {
  const { learner, bot } = await learnerWithBot(account);
  const quiz = await storeArtefact(learner, bot, 'quiz');
  const deck = await storeArtefact(learner, bot, 'flashcards', { payload: { cards: CARDS } });
  const rate = async (...rating) => (await learner.post('/reviews', ratingOf(...rating))).body;
  let cursor = '';
  return {
    learner,
    bot,
    quiz,
    deck,
    rate,
    missedId: reviewItemId(quiz.id, 1),
    miss: (fields?) => sit(learner, quiz, MISSING_SECOND, fields),
    rateCard: (index, rating, fields?) =>
      rate(reviewItemId(deck.id, deck.payload.cards[index].id), rating, {
        artefactId: deck.id,
        ...fields,
      }),
    due: async () => (await learner.read('/reviews/due')).items,
    /** What has changed since the last call. */
    async sync() {
      const page = await learner.read(`/sync?cursor=${cursor}`);
      cursor = page.cursor;
      return page;
    },
  };
}

describe('a missed question', () => {
  it('is due from the next local midnight, and recedes once it is known', async () => {
    const { learner, miss, missedId, due, rate } = await reviewer({ timeZone: 'Asia/Kolkata' });
    const attempt = await miss();
    clock.set('2031-03-10T23:59+05:30');
    expect(await due()).toEqual([]);

    clock.advance({ minutes: 1 });
    expect(await due()).toMatchObject([
      {
        id: missedId,
        kind: 'question',
        question: question(2),
        card: null,
        dueAt: '2031-03-10T18:30:00.000Z',
        log: [{ id: attempt.id, day: '2031-03-10', rating: 'again' }],
      },
    ]);

    expect((await rate(missedId, 'knew')).dueDay).toBe('2031-03-14');
    expect(await due()).toEqual([]);
    expect(await learner.read('/progress')).toMatchObject({
      streak: { current: 2 },
      quizzesTaken: 1,
      averageScore: 80,
    });
    expect(await learner.callsUsed()).toBe(0);
  });

  it('is one item, whether it was wrong, timed out in a retry or sent twice', async () => {
    const { learner, quiz, miss, due } = await reviewer();
    await miss({ id: (await miss()).id });
    await sit(learner, quiz, [-1], { questionIndexes: [1] });
    clock.advance({ days: 1 });

    expect(await due()).toMatchObject([{ questionIndex: 1, log: [{}, {}] }]);
  });

  it('leaves the queue while it is reported, and comes back with its log', async () => {
    const { learner, quiz, miss, missedId, due, sync } = await reviewer();
    await miss();
    const { reviewItems } = (await sync()).changed;
    clock.advance({ days: 1 });

    await learner.request('PUT', `/artefacts/${quiz.id}/reports/1`);
    expect(await due()).toEqual([]);
    expect((await learner.read('/sync')).changed.reviewItems).toEqual(reviewItems);

    await learner.delete(`/artefacts/${quiz.id}/reports/1`);
    expect(idsOf(await due())).toEqual([missedId]);
    expect(await due()).toMatchObject(reviewItems);
  });
});

describe('a card', () => {
  it('enters with its first rating, keeps its place when edited and leaves when deleted', async () => {
    const { learner, deck, rateCard, due, sync } = await reviewer();
    const [kept, deleted] = await times(2, (index) => rateCard(index, 'again'));
    await sync();
    const card = { ...deck.payload.cards[0], back: 'The tide going out' };
    await learner.patch(`/artefacts/${deck.id}`, { payload: { cards: [card] } });
    clock.advance({ days: 1 });

    expect(await due()).toMatchObject([{ id: kept.id, kind: 'card', card, question: null }]);
    expect((await sync()).deleted).toEqual([{ kind: 'reviewItems', id: deleted.id }]);
    expect(await rateCard(1, 'knew')).toMatchObject(GONE);
  });
});

describe('a rating', () => {
  it('counts once, also when it is sent again on a later day', async () => {
    const { learner, rateCard } = await reviewer();
    const fields = { id: randomUUID(), reviewedAt: '2099-01-01T00:00:00Z' };
    const [first, second] = await times(2, () => rateCard(0, 'knew', fields));
    clock.advance({ days: 1 });

    expect([second, await rateCard(0, 'knew', fields)]).toEqual([first, first]);
    expect((await learner.read('/progress')).streak.lastStudyDate).toBe('2031-03-10');
  });

  it("credits the day it was given, held between the deck's creation and now", async () => {
    const { rateCard, sync } = await reviewer();
    clock.advance({ days: 4 });
    for (const day of ['2099-01-01', '2031-03-12', '1999-01-01']) {
      await rateCard(0, 'knew', { reviewedAt: `${day}T08:00:00Z` });
    }

    const { reviewItems, studyDays } = (await sync()).changed;
    const days = ['2031-03-10', '2031-03-12', '2031-03-14'];
    expect(reviewItems[0].log.map(({ day }) => day)).toEqual(days);
    expect(idsOf(studyDays).sort()).toEqual(days);
  });

  it("is refused for someone else's item, and for a question that was never missed", async () => {
    const { quiz, deck, missedId, rate, rateCard } = await reviewer();
    const { id } = await rateCard(0, 'again');
    const stranger = await signUp();
    clock.advance({ days: 1 });

    const answer = await stranger.post('/reviews', ratingOf(id, 'knew', { artefactId: deck.id }));
    expect(answer.body).toMatchObject(GONE);
    expect((await stranger.read('/reviews/due')).items).toEqual([]);
    expect(await rate(missedId, 'knew', { artefactId: quiz.id })).toMatchObject(GONE);
  });

  it('names each field that is wrong', async () => {
    const { rate } = await reviewer();
    const { fields } = await rate('first', 'easy', { reviewedAt: 'today' });
    expect(Object.keys(fields).sort()).toEqual(['itemId', 'rating', 'reviewedAt']);
  });
});

describe('the queue', () => {
  it('comes in pages, the longest overdue first', async () => {
    const { learner, quiz, rateCard, due } = await reviewer();
    const oldest = await rateCard(0, 'again');
    clock.advance({ days: 1 });
    await sit(learner, quiz, [1, 1, 1, 1, 1]);
    clock.advance({ days: 1 });

    const first = await learner.read('/reviews/due?limit=3');
    const second = await learner.read(`/reviews/due?limit=3&cursor=${first.nextCursor}`);
    expect(first.items[0].id).toBe(oldest.id);
    expect([...first.items, ...second.items]).toEqual(await due());
    expect(second).toMatchObject({ items: { length: 3 }, nextCursor: null });
  });

  it('loses the items of a deleted quiz, and of a deleted bot', async () => {
    const { learner, bot, quiz, miss, missedId, rate, rateCard, due, sync } = await reviewer();
    await miss();
    const card = await rateCard(0, 'again');
    await sync();
    clock.advance({ days: 1 });

    await learner.delete(`/artefacts/${quiz.id}`);
    expect(idsOf(await due())).toEqual([card.id]);
    expect((await sync()).deleted).toContainEqual({ kind: 'reviewItems', id: missedId });
    expect(await rate(missedId, 'knew')).toMatchObject(GONE);

    await learner.delete(`/bots/${bot.id}`);
    expect(await due()).toEqual([]);
    expect(await rateCard(0, 'knew')).toMatchObject(GONE);
  });
});
