import type { Artefact, Flashcard, Question, ReviewItem } from '@lorefinch/core';
import { createSelector } from '@reduxjs/toolkit';
import { artefacts } from '../artefacts/artefactsSlice';
import { selectReports } from '../attempts/attemptsSlice';
import { sittingOf } from '../decks/sitting';
import { selectReviewRun } from './reviewsSlice';

interface CardTask {
  id: string;
  source: Artefact<'flashcards'>;
  card: Flashcard;
}

interface QuestionTask {
  id: string;
  source: Artefact<'quiz'>;
  question: Question;
  questionIndex: number;
}

/** An item, by its id, with all that it takes to ask it. */
export type Task = CardTask | QuestionTask;

const laidOut = (question: Question, order: number[]): Question => ({
  ...question,
  options: order.flatMap((index) => question.options[index] ?? []),
  correctIndex: order.indexOf(question.correctIndex),
});

function taskOf(item: ReviewItem, source: Artefact | undefined, order: number[]): Task | undefined {
  const { id, cardId, questionIndex } = item;
  if (source?.type === 'flashcards') {
    const card = source.payload.cards.find((each) => each.id === cardId);
    return card && { id, source, card };
  }
  if (source?.type !== 'quiz' || questionIndex === null) return undefined;
  const question = source.payload.questions[questionIndex];
  return question && { id, source, questionIndex, question: laidOut(question, order) };
}

export const selectReviewSitting = createSelector(
  [selectReviewRun, artefacts.selectEntities, selectReports],
  (run, sources, reports) => {
    if (!run) return undefined;
    const { answered } = run;
    const isReported = ({ artefactId, questionIndex }: ReviewItem) =>
      reports.some(
        (each) => each.artefactId === artefactId && each.questionIndex === questionIndex,
      );
    const tasks = run.items
      // A question stays until the learner moves on, so that its report can be undone.
      .filter((item) => item.id === answered?.itemId || !isReported(item))
      .flatMap((item) => taskOf(item, sources[item.artefactId], run.optionOrder) ?? []);

    const sitting = sittingOf(tasks, run.ratings);
    const answeredTask = sitting.queue.find(({ id }) => id === answered?.itemId);
    return {
      ...sitting,
      run,
      turn: run.ratings.length,
      task: answeredTask ?? sitting.queue[0],
      answered: answeredTask && answered,
    };
  },
);

export type ReviewSitting = NonNullable<ReturnType<typeof selectReviewSitting>>;
