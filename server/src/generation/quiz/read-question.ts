import { QUIZ_OPTIONS, questionSchema, type Question } from '@lorefinch/core';
import { field } from '../../model/wire.ts';
import { asText, ifValid } from '../values.ts';
import { withOptionsNamed } from './explanation.ts';
import { withoutLabels } from './labels.ts';
import { asRead } from './notation.ts';
import { hasPointingOption } from './pointing-options.ts';

/** Models often count places from 1, or miscount, but can copy the option that they mean. */
function keyOf({ options, correctIndex }: Question, correctText: string): number {
  const quoted = options.map(asRead).indexOf(asRead(correctText));
  return quoted === -1 ? correctIndex : quoted;
}

/** Mends a question so that its options can stand in any order. Gives nothing for an unsound one. */
export function readQuestion(item: unknown): Question | undefined {
  const options = field(item, 'options');
  const key = field(item, 'correctIndex');
  const question = ifValid(questionSchema, {
    prompt: asText(field(item, 'prompt')),
    options: Array.isArray(options) ? withoutLabels(options.map(asText)) : [],
    correctIndex: typeof key === 'string' && /^\d$/.test(key) ? Number(key) : key,
    explanation: asText(field(item, 'explanation')),
  });
  if (!question) return undefined;
  const isSound =
    new Set(question.options.map(asRead)).size === QUIZ_OPTIONS && !hasPointingOption(question);
  if (!isSound) return undefined;
  return {
    ...question,
    explanation: withOptionsNamed(question),
    correctIndex: keyOf(question, asText(field(item, 'correctText'))),
  };
}
