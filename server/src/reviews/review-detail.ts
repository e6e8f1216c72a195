import {
  endOfLocalDay,
  shiftDay,
  type Artefact,
  type ReviewDetail,
  type ReviewItem,
} from '@lorefinch/core';

const questionsOf = ({ type, payload }: Artefact) => (type === 'quiz' ? payload.questions : []);

export const cardsOf = ({ type, payload }: Artefact) =>
  type === 'flashcards' ? payload.cards : [];

export function toReviewDetail(
  item: ReviewItem,
  artefact: Artefact,
  timeZone: string,
): ReviewDetail {
  return {
    ...item,
    dueAt: endOfLocalDay(shiftDay(item.dueDay, -1), timeZone).toISOString(),
    topic: artefact.topic,
    question: questionsOf(artefact).find((_, index) => index === item.questionIndex) ?? null,
    card: cardsOf(artefact).find(({ id }) => id === item.cardId) ?? null,
  };
}
