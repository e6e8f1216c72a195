import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sittingOf } from './sitting';

const cardsOf = (ids) => [...ids].map((id) => ({ id }));
const decks = fc.uniqueArray(fc.constantFrom(...'abcdefgh'), { minLength: 1 }).map(cardsOf);
const verdicts = fc.array(fc.constantFrom('knew', 'again'), { maxLength: 30 });

const play = (cards, given, from = sittingOf(cards, [])) =>
  given.reduce((sitting, rating) => {
    const [card] = sitting.queue;
    return card ? sittingOf(cards, [...sitting.ratings, { cardId: card.id, rating }]) : sitting;
  }, from);

test('"Again" cards come back in order, after the unseen ones', () => {
  expect(play(cardsOf('abcd'), ['again', 'knew', 'again'])).toMatchObject({
    queue: cardsOf('dac'),
    knownCount: 1,
    repeatCount: 2,
  });
});

test('a rating moves only the present card, keeps first ratings, and can be undone', () => {
  fc.assert(
    fc.property(decks, verdicts, fc.constantFrom('knew', 'again'), (cards, given, rating) => {
      const before = play(cards, given);
      const [card, ...rest] = before.queue;
      fc.pre(card !== undefined);
      const after = play(cards, [rating], before);

      expect(after.queue).toEqual(rating === 'again' ? [...rest, card] : rest);
      expect(after.firstRatings).toEqual(new Map([[card.id, rating], ...before.firstRatings]));
      expect(sittingOf(cards, after.ratings.slice(0, -1))).toEqual(before);
    }),
  );
});

test('after any edit, exactly the cards not yet known are left, and undo changes something', () => {
  fc.assert(
    fc.property(decks, verdicts, decks, (cards, given, edited) => {
      const { ratings } = play(cards, given);
      const known = ratings.filter(({ rating }) => rating === 'knew').map(({ cardId }) => cardId);
      const sitting = sittingOf(edited, ratings);

      expect(new Set(sitting.queue)).toEqual(
        new Set(edited.filter(({ id }) => !known.includes(id))),
      );
      for (const { cardId } of sitting.ratings) expect(edited).toContainEqual({ id: cardId });
    }),
  );
});
