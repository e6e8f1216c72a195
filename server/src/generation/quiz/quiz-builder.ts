import { QUESTION_COUNT, type Question } from '@lorefinch/core';
import { artefactPrompt } from '../../prompts/artefact-prompt.ts';
import type { Builder, BuiltArtefact, GenerationRequest } from '../generation.ts';
import { likeliestAnswer, type JsonDocument } from '../json/document.ts';
import { responseFormat } from '../response-format.ts';
import { titleOr } from '../values.ts';
import { hasLengthCue, keyLengthRatio } from './length-cue.ts';
import { readQuestion } from './read-question.ts';
import { hasSamePrompt, isRepeat } from './repeats.ts';
import { shuffleOptions } from './shuffle.ts';

/** They cost nothing unless one is needed, since a call ends once there are enough. */
const SPARE_QUESTIONS = 3;

/** JSON after an unclear lead-in may be a sketch in the model's reasoning, until it grows past this. */
const LONGEST_SKETCH = 2;

const isSurelyAnswer = ({ leadIn, items }: JsonDocument) =>
  leadIn === 'introduction' || (leadIn === 'unclear' && items.length > LONGEST_SKETCH);

/** Takes questions one by one as they stream, and accepts, holds back or drops each. */
export class QuizBuilder implements Builder {
  private readonly accepted: Question[] = [];
  /** Sound questions whose key stands out by its length, the least glaring first. */
  private held: Question[] = [];
  private readonly itemsTaken = new Map<JsonDocument, number>();
  private openingDocument: JsonDocument | undefined;

  constructor(
    private readonly request: GenerationRequest,
    private readonly onAccept: (question: Question, index: number, title: string) => void,
  ) {}

  get isComplete(): boolean {
    return this.missing <= 0;
  }

  get built(): BuiltArtefact | undefined {
    if (this.accepted.length === 0) return undefined;
    return { type: 'quiz', title: this.title, payload: { questions: this.accepted } };
  }

  private get missing(): number {
    return (this.request.questionCount ?? QUESTION_COUNT.usual) - this.accepted.length;
  }

  private get title(): string {
    return titleOr(this.request.topic, this.openingDocument?.title);
  }

  nextPrompt(lastWasUnusable: boolean) {
    const { accepted, missing } = this;
    const count = missing + SPARE_QUESTIONS;
    const quiz = { count, accepted, toRewrite: this.held.slice(0, missing) };
    const format = responseFormat('quiz', count);
    return { ...artefactPrompt(this.request, { quiz, lastWasUnusable }), format };
  }

  readPart(documents: JsonDocument[]): void {
    const latest = documents.at(-1);
    if (latest && isSurelyAnswer(latest)) this.takeFrom(latest);
  }

  readWhole(documents: JsonDocument[]): void {
    const answer = likeliestAnswer(documents, 'options');
    if (answer) this.takeFrom(answer);
  }

  makeDo(): void {
    for (const question of this.held.slice(0, this.missing)) this.accept(question);
  }

  private takeFrom(document: JsonDocument): void {
    if (this.accepted.length === 0) this.openingDocument = document;
    for (const item of document.items.slice(this.itemsTaken.get(document))) {
      const question = this.isComplete ? undefined : readQuestion(item);
      if (question) this.consider(question);
    }
    this.itemsTaken.set(document, document.items.length);
  }

  private consider(question: Question): void {
    if (this.accepted.some((earlier) => isRepeat(question, earlier))) return;
    // A rewritten question takes the place of the held one.
    this.held = this.held.filter(
      (held) => !hasSamePrompt(question, held) && !isRepeat(question, held),
    );
    if (this.accepted.length > 0 && hasLengthCue(question)) {
      this.held = [...this.held, question].sort((a, b) => keyLengthRatio(a) - keyLengthRatio(b));
    } else {
      this.accept(question);
    }
  }

  private accept(question: Question): void {
    const shuffled = shuffleOptions(question);
    this.accepted.push(shuffled);
    this.onAccept(shuffled, this.accepted.length - 1, this.title);
  }
}
