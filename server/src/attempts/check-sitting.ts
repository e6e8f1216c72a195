import { problem, type Artefact, type Attempt } from '@lorefinch/core';
import { ApiError } from '../http/api-error.ts';

/** Refuses answers that don't fit the quiz. */
export function checkSitting(
  { building, payload: { questions } }: Artefact<'quiz'>,
  { answers, questionIndexes }: Pick<Attempt, 'answers' | 'questionIndexes'>,
): void {
  if (building) throw new ApiError('conflict', 'This quiz is still being built.');

  for (const [place, index] of questionIndexes?.entries() ?? []) {
    const field = `questionIndexes[${place}]`;
    if (index >= questions.length) {
      throw ApiError.ofFields({ [field]: problem('too_high', questions.length - 1) });
    }
    if (questionIndexes?.indexOf(index) !== place) {
      throw ApiError.ofFields({ [field]: problem('wrong_type', 'listed only once') });
    }
  }

  const { length } = questionIndexes ?? questions;
  if (answers.length === length) return;
  const fault = answers.length < length ? 'too_few' : 'too_many';
  throw ApiError.ofFields({ answers: problem(fault, length) });
}
