import type { Attempt } from '../schemas/attempt.ts';
import type { Question } from '../schemas/payloads.ts';

/** The answer to a question whose time ran out. */
export const TIMED_OUT = -1;

type Sitting = Pick<Attempt, 'answers' | 'questionIndexes'>;

export interface Mark {
  questionIndex: number;
  answer: number;
  isRight: boolean;
}

export function marksOf(
  questions: Pick<Question, 'correctIndex'>[],
  { answers, questionIndexes }: Sitting,
): Mark[] {
  return answers.map((answer, place) => {
    const questionIndex = questionIndexes?.[place] ?? place;
    return { questionIndex, answer, isRight: questions[questionIndex]?.correctIndex === answer };
  });
}

/** A reported question counts neither for nor against. */
export function grade(
  marks: Mark[],
  reported: readonly number[],
): Pick<Attempt, 'correct' | 'total' | 'score'> {
  const counted = marks.filter(({ questionIndex }) => !reported.includes(questionIndex));
  const correct = counted.filter(({ isRight }) => isRight).length;
  const total = counted.length;
  return { correct, total, score: total === 0 ? null : Math.round((100 * correct) / total) };
}
