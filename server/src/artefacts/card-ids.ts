import { randomUUID } from 'node:crypto';
import type { PayloadInput, TypedPayload } from '@lorefinch/core';

/** Gives an id to each card that has none, or that repeats an earlier card's. */
export function withCardIds({ type, payload }: PayloadInput): TypedPayload['payload'] {
  if (type !== 'flashcards') return payload;
  const taken = new Set<string>();
  const cards = payload.cards.map((card) => {
    const id = card.id && !taken.has(card.id) ? card.id : randomUUID();
    taken.add(id);
    return { ...card, id };
  });
  return { cards };
}
