import { LanguageModel, type ModelRequest, type ModelResult } from '../model/language-model.ts';
import type { CallCeiling } from './call-ceiling.ts';

/** The same model, with each request to its provider counted against the ceiling. */
export class CappedModel extends LanguageModel {
  constructor(
    private readonly model: LanguageModel,
    private readonly ceiling: CallCeiling,
  ) {
    super();
  }

  override complete(request: ModelRequest): Promise<ModelResult> {
    return this.model.complete({ ...request, beforeCall: () => this.ceiling.spend() });
  }
}
