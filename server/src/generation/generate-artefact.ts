import type { Citation } from '@lorefinch/core';
import {
  ModelUnavailableError,
  type LanguageModel,
  type ModelRequest,
  type ModelResult,
} from '../model/language-model.ts';
import { isWorthRetrying, pauseAfter } from '../model/retry.ts';
import { withoutCitations } from '../sources/citations.ts';
import type { Builder, Generation, GenerationRequest } from './generation.ts';
import { JsonScanner } from './json/scanner.ts';
import { QuizBuilder } from './quiz/quiz-builder.ts';
import { WholeBuilder } from './whole-builder.ts';

type Outcome = ModelResult | { ending: 'unavailable'; error: ModelUnavailableError };

const isAnswer = ({ ending }: Outcome) => ending === 'complete' || ending === 'cut';

/** Makes one call, and hangs up as soon as the builder has enough. */
async function callModel(
  model: LanguageModel,
  request: ModelRequest,
  builder: Builder,
  passages?: Citation[],
) {
  const scanner = new JsonScanner(
    (documents) => builder.readPart?.(documents),
    (text) => withoutCitations(text, passages),
  );
  const enough = new AbortController();
  const outcome: Outcome = await model
    .complete({
      ...request,
      mayRetry: false,
      signal: AbortSignal.any([request.signal, enough.signal]),
      onText: (piece) => {
        if (request.signal.aborted) return;
        scanner.push(piece);
        if (builder.isComplete) enough.abort();
      },
    })
    .catch((error: unknown) => {
      if (error instanceof ModelUnavailableError) return { ending: 'unavailable', error };
      throw error;
    });
  if (isAnswer(outcome)) {
    scanner.end({ isCut: outcome.ending === 'cut' });
    builder.readWhole(scanner.documents);
  }
  return outcome;
}

async function build(
  model: LanguageModel,
  { brief, signal }: GenerationRequest,
  builder: Builder,
): Promise<Generation> {
  const ask = (lastWasUnusable: boolean) =>
    callModel(model, { ...builder.nextPrompt(lastWasUnusable), signal }, builder, brief.passages);

  let outcome = await ask(false);
  if (!builder.isComplete) {
    if (isAnswer(outcome)) {
      outcome = await ask(!builder.built);
    } else if (outcome.ending === 'unavailable' && isWorthRetrying(outcome.error)) {
      await pauseAfter(outcome.error, signal);
      outcome = await ask(false);
    }
  }
  if (signal.aborted && !builder.isComplete) return { ending: 'stopped', built: builder.built };

  builder.makeDo?.();
  const { built, isComplete } = builder;
  if (built) return { ending: isComplete ? 'complete' : 'short', built };
  if (outcome.ending === 'unavailable') throw outcome.error;
  return outcome.ending === 'refused'
    ? { ending: 'refused', text: outcome.text }
    : { ending: 'failed' };
}

/**
 * Builds an artefact in at most two model calls.
 * @throws ModelUnavailableError if the provider failed and nothing was built.
 */
export async function generateArtefact(
  model: LanguageModel,
  request: GenerationRequest,
): Promise<Generation> {
  const { type, onQuestion } = request;
  if (type !== 'quiz') return build(model, request, new WholeBuilder({ ...request, type }));

  // The stream isn't kept waiting for `onQuestion`, but it ends if that fails.
  const undeliverable = new AbortController();
  let deliveries = Promise.resolve();
  const builder = new QuizBuilder(request, (...accepted) => {
    deliveries = deliveries.then(() => onQuestion?.(...accepted));
    deliveries.catch(() => undeliverable.abort());
  });
  const signal = AbortSignal.any([request.signal, undeliverable.signal]);
  try {
    return await build(model, { ...request, signal }, builder);
  } finally {
    await deliveries;
  }
}
