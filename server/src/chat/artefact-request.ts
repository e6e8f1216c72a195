import {
  clip,
  MAX_LENGTH,
  QUESTION_COUNT,
  type Artefact,
  type ArtefactRequest,
  type ChatRequest,
} from '@lorefinch/core';

/** What a message asks to have built, with the defaults filled in. */
export function artefactRequestOf(
  { artefactType, topic = '', questionCount = QUESTION_COUNT.usual }: ChatRequest,
  text: string,
): ArtefactRequest | null {
  if (!artefactType) return null;
  return {
    artefactType,
    topic: topic || clip(text, MAX_LENGTH.topic),
    ...(artefactType === 'quiz' && { questionCount }),
  };
}

/** A quiz that ends with fewer questions than anyone can ask for is refunded. */
export const isWorthItsCall = (quiz: Artefact<'quiz'>) =>
  quiz.payload.questions.length >= QUESTION_COUNT.min;
