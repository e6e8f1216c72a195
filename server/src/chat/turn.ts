import { WORDLESS_REFUSAL, type Artefact, type QuestionArrival } from '@lorefinch/core';
import type { Exchange } from '../messages/transcript.service.ts';

export interface ChatListener {
  /** Fires when the user stops the turn. */
  signal: AbortSignal;
  /** The message is stored, and the request can no longer be turned down. */
  onAccepted?: () => void;
  onText?: (text: string) => void;
  onQuestion?: (arrival: QuestionArrival) => void;
}

export type TurnOutcome = Exchange & { refusal?: string | null; artefact?: Artefact };

export const refusalNotice = (providerText = '') => providerText.trim() || WORDLESS_REFUSAL;
