import {
  WORDLESS_REFUSAL,
  type Artefact,
  type Message,
  type QuestionArrival,
} from '@lorefinch/core';
import type { ClaimEntity } from '../entities/claim.entity.ts';
import type { ThreadEntity } from '../entities/thread.entity.ts';
import type { Exchange, Utterance } from '../messages/transcript.service.ts';
import type { TutorBrief } from '../prompts/tutor-prompt.ts';

export interface ChatListener {
  /** Fires when the user stops the turn. */
  signal: AbortSignal;
  /** The message is stored, and the request can no longer be turned down. */
  onAccepted?: () => void;
  onText?: (text: string) => void;
  onQuestion?: (arrival: QuestionArrival) => void;
}

/** A stored message, paid for, which this server alone may answer. */
export interface OpenTurn {
  claim: ClaimEntity;
  thread: ThreadEntity;
  /** Gathered while the turn opens, so that the first word waits for less of it. */
  brief: Promise<TutorBrief>;
  userMessage: Message;
  /** The reply that is being regenerated, which stays until a new one takes its place. */
  oldReply?: Message;
  /** Ends with the user's message. */
  context: Utterance[];
}

export type TurnOutcome = Exchange & { refusal?: string | null; artefact?: Artefact };

export const refusalNotice = (providerText = '') => providerText.trim() || WORDLESS_REFUSAL;
