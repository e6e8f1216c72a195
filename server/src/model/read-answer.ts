import type { Dispatcher } from 'undici';
import type { Answer } from './answer.ts';
import type { ModelResult } from './language-model.ts';
import { DONE, payloadsOf } from './payloads.ts';
import { reportedFailure, TransientModelError } from './provider-error.ts';
import type { Watchdog } from './watchdog.ts';
import { errorIn, field, readChoice } from './wire.ts';

function refusalOrFailure(error: unknown, response: Dispatcher.ResponseData): ModelResult {
  // Azure declines a prompt with a 400, in words that are meant for the operator.
  if (field(error, 'code') === 'content_filter') return { ending: 'refused', text: '' };
  const retryAfterMs = (Number(response.headers['retry-after']) || 0) * 1000;
  throw reportedFailure(error, response.statusCode, retryAfterMs);
}

/** Reads a response into `answer`, up to its finish reason or `[DONE]`. */
export async function readAnswer(
  response: Dispatcher.ResponseData,
  answer: Answer,
  watchdog: Watchdog,
): Promise<ModelResult> {
  const isOk = response.statusCode === 200;
  for await (const batch of payloadsOf(response)) {
    for (const payload of batch) {
      watchdog.signal.throwIfAborted();
      const error = errorIn(payload);
      if (error || !isOk) return refusalOrFailure(error, response);
      // To read on past it would leave a hole in the answer.
      if (payload === undefined) throw new TransientModelError('The model sent invalid JSON.');
      if (payload === DONE) {
        answer.markDone();
        return answer.result();
      }

      const choice = readChoice(payload);
      if (choice.hasTokens) watchdog.sawToken();
      answer.add(choice);
      if (answer.isFinished) return answer.result();
    }
  }
  return isOk ? answer.result() : refusalOrFailure(undefined, response);
}
