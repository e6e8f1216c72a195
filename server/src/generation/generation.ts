import type { Question, TypedPayload } from '@lorefinch/core';
import type { ResponseFormat } from '../model/language-model.ts';
import type { ArtefactBrief } from '../prompts/artefact-prompt.ts';
import type { Prompt } from '../prompts/chat-prompt.ts';
import type { JsonDocument } from './json/document.ts';

export interface GenerationRequest extends ArtefactBrief {
  questionCount?: number;
  signal: AbortSignal;
  /** Given each question of a quiz as it is accepted. Each call is awaited before the next. */
  onQuestion?: (question: Question, index: number, title: string) => Promise<void> | void;
}

export type BuiltArtefact = TypedPayload & { title: string };

/** `short`: a quiz with fewer questions than were asked for. A refusal's `text` may be empty. */
export type Generation =
  | { ending: 'complete' | 'short'; built: BuiltArtefact }
  | { ending: 'stopped'; built?: BuiltArtefact }
  | { ending: 'refused'; built?: undefined; text: string }
  | { ending: 'failed'; built?: undefined };

/** Gathers one artefact from the replies of up to two calls. */
export interface Builder {
  readonly built: BuiltArtefact | undefined;
  readonly isComplete: boolean;
  nextPrompt(lastWasUnusable: boolean): Prompt & { format: ResponseFormat };
  /** Given the JSON of a reply so far, each time it may have grown. */
  readPart?(documents: JsonDocument[]): void;
  readWhole(documents: JsonDocument[]): void;
  /** No more calls will be made. */
  makeDo?(): void;
}
