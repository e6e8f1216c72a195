import type { Attempt, Day, Note, Report, ReviewInput, ReviewItem } from '@lorefinch/core';
import type { FailureCode } from '../failure';

export type NoteChange =
  | { type: 'createNote'; note: Note }
  | { type: 'editNote'; note: Note; baseRevision: string }
  | { type: 'deleteNote'; note: Note };

export type NewAttempt = Attempt & { artefactId: string };

interface Rescheduling {
  /** The review items as they will be once the server has this change. */
  foreseen: ReviewItem[];
}

export interface AttemptChange extends Rescheduling {
  type: 'recordAttempt';
  attempt: NewAttempt;
}

export interface ReviewChange extends Rescheduling {
  type: 'recordReview';
  review: ReviewInput & { id: string };
  day: Day;
  prompt: string;
}

export interface ReportChange {
  type: 'addReport' | 'removeReport';
  report: Report;
  prompt: string;
}

/** A change that is made on the device first and reaches the server when it can. */
export type QueuedChange = NoteChange | AttemptChange | ReviewChange | ReportChange;

export interface OutboxEntry {
  id: string;
  position: number;
  change: QueuedChange;
  /** Why the server won't take it. Such an entry is set aside for the user to retry or discard. */
  refusal?: FailureCode;
}
