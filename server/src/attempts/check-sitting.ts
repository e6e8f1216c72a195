import { problem, type Artefact, type Attempt } from '@lorefinch/core';
import { requireBuilt } from '../artefacts/access.ts';
import { ApiError } from '../http/api-error.ts';

/** Refuses answers that don't fit the quiz. */
export function checkSitting(
  quiz: Artefact<'quiz'>,
  { answers, questionIndexes }: Pick<Attempt, 'answers' | 'questionIndexes'>,
): void {
  requireBuilt(quiz);
  const { questions } = quiz.payload;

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
