import type { Artefact, ArtefactType, Bot } from '@lorefinch/core';
import type { Account } from '@lorefinch/dev-server/client';
import { NOON } from './clocks.ts';

/** Its first option is the right one. */
export const question = (prompt: string, options: string[]) => ({
  prompt,
  options,
  correctIndex: 0,
  explanation: `Only ${options[0]} fits.`,
});

export const storeArtefact = (
  account: Account,
  bot: Bot,
  type: ArtefactType,
  title: string,
  payload: object,
) => account.call<Artefact>('POST', '/artefacts', { botId: bot.id, type, title, payload });

export const storeAttempt = (
  account: Account,
  quiz: Artefact,
  answers: number[],
  finishedAt = NOON,
) =>
  account.call('POST', '/attempts', { artefactId: quiz.id, answers, durationSec: 30, finishedAt });
