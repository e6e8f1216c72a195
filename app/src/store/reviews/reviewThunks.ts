import { QUIZ_OPTIONS, type ReviewRating } from '@lorefinch/core';
import { Failure } from '@/services/failure';
import { REVIEW_RUN_ID, type ReviewRun } from '@/services/records/reviewRun';
import { commit } from '../commit';
import { signedInAccount, type AsyncThunk } from '../context';
import { inOrder } from '../inOrder';
import { enqueue } from '../outbox/outboxThunks';
import { readFromCache } from '../readings/readFromCache';
import { selectReadingPhase } from '../readings/readingsSlice';
import { selectToday } from '../usage/usageSlice';
import { draftReview } from './foresee';
import { nextSitting } from './nextSitting';
import { selectReviewSitting, type Task } from './reviewSitting';

function newOptionOrder(): number[] {
  const order: number[] = [];
  for (let index = 0; index < QUIZ_OPTIONS; index += 1) {
    order.splice(Math.floor(Math.random() * (index + 1)), 0, index);
  }
  return order;
}

const reviewOf = (task: Task, rating: ReviewRating) =>
  'card' in task
    ? draftReview(task.source, task.card.id, task.card.front, rating)
    : draftReview(task.source, task.questionIndex, task.question.prompt, rating);

/** Resumes today's sitting or starts the next, and reads the quizzes and decks that it draws on. */
export const openReview = (): AsyncThunk => (dispatch, getState, context) =>
  inOrder(async () => {
    const account = signedInAccount(context);
    const day = selectToday(getState());
    const { resumed, left: items } = await nextSitting(account.cache, day);
    const run: ReviewRun = resumed ?? {
      id: REVIEW_RUN_ID,
      day,
      items,
      ratings: [],
      optionOrder: newOptionOrder(),
    };
    for (const id of new Set(run.items.map(({ artefactId }) => artefactId))) {
      await dispatch(readFromCache('artefact', id));
      if (selectReadingPhase(getState(), 'artefact', id) === 'failed') throw new Failure('storage');
    }
    await dispatch(commit(account, { changed: { reviewRuns: [run] } }));
  });

/** Saves the run. Only an item's first outcome in a sitting is a review, which is saved with it. */
const saveOutcome =
  (run: ReviewRun, task: Task, rating: ReviewRating, isFirst: boolean): AsyncThunk =>
  async (dispatch, _, context) => {
    const changes = { changed: { reviewRuns: [run] } };
    await dispatch(
      isFirst
        ? enqueue(await dispatch(reviewOf(task, rating)), changes)
        : commit(signedInAccount(context), changes),
    );
  };

// Both steps name their turn, so that the second half of a double tap does nothing.

export const answerTask =
  (turn: number, answer: number, rating: ReviewRating): AsyncThunk =>
  (dispatch, getState) =>
    inOrder(async () => {
      const sitting = selectReviewSitting(getState());
      if (!sitting?.task || sitting.turn !== turn || sitting.answered) return;
      const { run, task, firstRatings } = sitting;
      const next = { ...run, answered: { itemId: task.id, answer, rating } };
      await dispatch(saveOutcome(next, task, rating, !firstRatings.has(task.id)));
    });

/** A card comes with its rating. A question's is that of its answer, which it has to have. */
export const finishTask =
  (turn: number, cardRating?: ReviewRating): AsyncThunk =>
  (dispatch, getState) =>
    inOrder(async () => {
      const sitting = selectReviewSitting(getState());
      if (!sitting?.task || sitting.turn !== turn) return;
      const { run, task, answered, firstRatings } = sitting;
      const rating = cardRating ?? answered?.rating;
      if (!rating) return;
      const ratings = [...run.ratings, { cardId: task.id, rating }];
      const next = { ...run, ratings, answered: undefined, optionOrder: newOptionOrder() };
      const isFirst = !answered && !firstRatings.has(task.id);
      await dispatch(saveOutcome(next, task, rating, isFirst));
    });
