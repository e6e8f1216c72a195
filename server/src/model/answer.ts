import type { Habits } from './habits.ts';
import { ModelUnavailableError, type ModelResult } from './language-model.ts';
import { TransientModelError } from './provider-error.ts';
import { StorablePieces, toStorable } from './storable-text.ts';
import { ThinkFilter } from './think-filter.ts';
import { ReasoningGate, withoutUnmarkedReasoning } from './unmarked-reasoning.ts';
import type { readChoice } from './wire.ts';

// For a provider that ignores the token limit. No stream that keeps to it comes near either bound.
const MAX_CHUNKS_PER_TOKEN = 4;
const MAX_CHARACTERS_PER_TOKEN = 12;

const noAnswer = ({ isCut }: { isCut: boolean }) =>
  isCut
    ? new ModelUnavailableError('The model used up its output tokens before it began to answer.')
    : new TransientModelError('The model gave an empty answer.');

interface AnswerOptions {
  maxTokens: number;
  habits: Habits;
  /** Not JSON, whose format may leave no room for reasoning, and whose reader skips any. */
  isProse: boolean;
  onText: (text: string) => void;
}

/** Puts an answer together from its chunks. */
export class Answer {
  private readonly gate: ReasoningGate;
  private readonly think = new ThinkFilter();
  private readonly storable = new StorablePieces();
  private readonly expectsReasoning: boolean;
  private text = '';
  private refusal = '';
  private finishReason = '';
  private chunksLeft: number;
  private charactersLeft: number;

  constructor(private readonly options: AnswerOptions) {
    const { maxTokens, habits, isProse } = options;
    this.expectsReasoning = isProse && habits.reasonsUnmarked;
    this.gate = new ReasoningGate(this.expectsReasoning);
    this.chunksLeft = maxTokens * MAX_CHUNKS_PER_TOKEN;
    this.charactersLeft = maxTokens * MAX_CHARACTERS_PER_TOKEN;
  }

  get isFinished(): boolean {
    return this.finishReason !== '';
  }

  add({ text, refusal, finishReason }: ReturnType<typeof readChoice>): void {
    this.refusal += this.withinBound(refusal);
    this.emit(this.think.push(this.gate.push(this.storable.push(this.withinBound(text)))));
    this.chunksLeft -= 1;
    const isOverrun = this.chunksLeft <= 0 || this.charactersLeft <= 0;
    this.finishReason = isOverrun ? 'length' : finishReason;
    if (finishReason) this.options.habits.givesFinishReason = true;
  }

  /** The stream said `[DONE]`, which is all that some providers ever say. */
  markDone(): void {
    if (!this.options.habits.givesFinishReason) this.finishReason = 'stop';
  }

  /** @throws ModelUnavailableError */
  result(): ModelResult {
    if (this.refusal || this.finishReason === 'content_filter') {
      return { ending: 'refused', text: toStorable(this.refusal) };
    }
    if (!this.isFinished || this.finishReason === 'error' || this.finishReason === 'abort') {
      throw new TransientModelError("The model's stream ended before its answer did.");
    }
    const isCut = this.finishReason === 'length';
    const unreasoned = isCut ? '' : this.gate.open();
    this.emit(this.think.push(unreasoned) + this.think.flush());
    if (!this.text) throw noAnswer({ isCut });

    const text = withoutUnmarkedReasoning(this.text);
    const { habits, isProse } = this.options;
    if (isProse && !isCut)
      habits.sawProse({
        reasonedUnmarked: this.expectsReasoning ? !unreasoned : text !== this.text,
      });
    return { ending: isCut ? 'cut' : 'complete', text };
  }

  private withinBound(text: string): string {
    const kept = text.slice(0, this.charactersLeft);
    this.charactersLeft -= kept.length;
    return kept;
  }

  private emit(text: string): void {
    if (text === '') return;
    this.text += text;
    this.options.onText(text);
  }
}
