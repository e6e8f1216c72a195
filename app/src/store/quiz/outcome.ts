import type { Mark } from '@lorefinch/core';

export const missedMarks = (marks: Mark[], reported: readonly number[]): Mark[] =>
  marks.filter(({ isRight, questionIndex }) => !isRight && !reported.includes(questionIndex));
