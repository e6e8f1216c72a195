import { artefactPrompt } from '../prompts/artefact-prompt.ts';
import type { Builder, BuiltArtefact, GenerationRequest } from './generation.ts';
import { likeliestAnswer, type JsonDocument } from './json/document.ts';
import { PAYLOAD_READERS } from './payload-readers.ts';
import { responseFormat } from './response-format.ts';
import { titleOr } from './values.ts';

/** Builds any type but a quiz: these are of use only once their reply has ended. */
export class WholeBuilder implements Builder {
  built: BuiltArtefact | undefined;

  constructor(
    private readonly request: GenerationRequest & { type: keyof typeof PAYLOAD_READERS },
  ) {}

  get isComplete(): boolean {
    return this.built !== undefined;
  }

  nextPrompt(lastWasUnusable: boolean) {
    const format = responseFormat(this.request.type);
    return { ...artefactPrompt(this.request, { lastWasUnusable }), format };
  }

  readWhole(documents: JsonDocument[]): void {
    const { key, read } = PAYLOAD_READERS[this.request.type];
    const answer = likeliestAnswer(documents, key);
    const content = answer && read(answer);
    if (content) this.built = { ...content, title: titleOr(this.request.topic, answer.title) };
  }
}
