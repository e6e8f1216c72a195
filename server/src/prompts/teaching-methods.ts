import type { BotStyle } from '@lorefinch/core';
import { DETAILED } from './methods/detailed.ts';
import { QUIZ } from './methods/quiz.ts';
import { SIMPLE } from './methods/simple.ts';
import { VISUAL } from './methods/visual.ts';

export const TEACHING_METHODS: Record<BotStyle, string> = {
  simple: SIMPLE,
  detailed: DETAILED,
  visual: VISUAL,
  quiz: QUIZ,
};
