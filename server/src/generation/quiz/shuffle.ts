import { randomInt } from 'node:crypto';
import type { Question } from '@lorefinch/core';

export function shuffleOptions(question: Question): Question {
  const shuffled: { text: string; isKey: boolean }[] = [];
  for (const [index, text] of question.options.entries()) {
    shuffled.splice(randomInt(index + 1), 0, { text, isKey: index === question.correctIndex });
  }
  return {
    ...question,
    options: shuffled.map(({ text }) => text),
    correctIndex: shuffled.findIndex(({ isKey }) => isKey),
  };
}
