import type { LanguageModel } from '../model/language-model.ts';
import type { CallCeiling } from './call-ceiling.ts';

/** The same model, with each request to its provider counted against the ceiling. */
export const cappedModel = (model: LanguageModel, ceiling: CallCeiling): LanguageModel => ({
  complete: (request) => model.complete({ ...request, beforeCall: () => ceiling.spend() }),
});
