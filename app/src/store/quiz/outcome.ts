import type { Attempt, Mark } from '@lorefinch/core';

export const missedMarks = (marks: Mark[], reported: readonly number[]): Mark[] =>
  marks.filter(({ isRight, questionIndex }) => !isRight && !reported.includes(questionIndex));

const countedScore = ({ questionIndexes, score }: Attempt) => (questionIndexes ? null : score);

/** Points above the mean of the earlier full attempts with the same bot. Null if there is none. */
export function pointsOverAverage(attempt: Attempt, all: Attempt[]): number | null {
  const score = countedScore(attempt);
  const earlier = all
    .filter(({ botId, finishedAt }) => botId === attempt.botId && finishedAt < attempt.finishedAt)
    .flatMap((other) => countedScore(other) ?? []);
  if (score === null || earlier.length === 0) return null;
  return score - Math.round(earlier.reduce((sum, each) => sum + each) / earlier.length);
}
