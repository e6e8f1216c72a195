import { ModelUnavailableError, type ModelResult } from './language-model.ts';
import { TransientModelError } from './provider-error.ts';
import { StorablePieces, toStorable } from './storable-text.ts';
import { ThinkFilter } from './think-filter.ts';
import type { readChoice } from './wire.ts';

// For a provider that ignores the token limit. No stream that keeps to it comes near either bound.
const MAX_CHUNKS_PER_TOKEN = 4;
const MAX_CHARACTERS_PER_TOKEN = 12;

/** Puts an answer together from its chunks. */
export class Answer {
  private readonly think = new ThinkFilter();
  private readonly storable = new StorablePieces();
  private text = '';
  private refusal = '';
  private finishReason = '';
  private chunksLeft: number;
  private charactersLeft: number;

  constructor(
    maxTokens: number,
    private readonly onText: (text: string) => void,
  ) {
    this.chunksLeft = maxTokens * MAX_CHUNKS_PER_TOKEN;
    this.charactersLeft = maxTokens * MAX_CHARACTERS_PER_TOKEN;
  }

  get isFinished(): boolean {
    return this.finishReason !== '';
  }

  add({ text, refusal, finishReason }: ReturnType<typeof readChoice>): void {
    this.refusal += this.withinBound(refusal);
    this.emit(this.think.push(this.storable.push(this.withinBound(text))));
    this.chunksLeft -= 1;
    const isOverrun = this.chunksLeft <= 0 || this.charactersLeft <= 0;
    this.finishReason = isOverrun ? 'length' : finishReason;
  }

  /** @throws ModelUnavailableError */
  result(): ModelResult {
    if (this.refusal || this.finishReason === 'content_filter') {
      return { ending: 'refused', text: toStorable(this.refusal) };
    }
    if (!this.isFinished || this.finishReason === 'error' || this.finishReason === 'abort') {
      throw new TransientModelError("The model's stream ended before its answer did.");
    }
    this.emit(this.think.flush());
    const isCut = this.finishReason === 'length';
    if (this.text) return { ending: isCut ? 'cut' : 'complete', text: this.text };
    throw isCut
      ? new ModelUnavailableError('The model used up its output tokens before it began to answer.')
      : new TransientModelError('The model gave an empty answer.');
  }

  private withinBound(text: string): string {
    const kept = text.slice(0, this.charactersLeft);
    this.charactersLeft -= kept.length;
    return kept;
  }

  private emit(text: string): void {
    if (text === '') return;
    this.text += text;
    this.onText(text);
  }
}
