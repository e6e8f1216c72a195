import {
  foldForSearch,
  type ArtefactRequest,
  type Attempt,
  type Day,
  type Deletion,
  type Note,
  type RecordSet,
  type Report,
  type ReviewInput,
  type ReviewItem,
  type Usage,
  type User,
} from '@lorefinch/core';
import type { DeckRun } from './deckRun';
import type { FailureCode } from './failure';
import type { QuizRun } from './quizRun';
import type { ReviewRun } from './reviewRun';

/** A message of this device's whose outcome the server has not yet confirmed. */
export interface Turn {
  id: string;
  botId: string;
  text: string;
  createdAt: string;
  state: 'sending' | 'stopped' | 'failed';
  /** The `seq` of the message that it is shown after. */
  afterSeq: number;
  /** As much of the reply as has come. */
  replyText: string;
  failure?: FailureCode;
  request?: ArtefactRequest | null;
  /** The quiz whose questions have begun to come. */
  artefactId?: string;
}

export interface Draft {
  id: string;
  botId?: string;
  text: string;
}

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

/** A change that is made on the device first and reaches the server when it can. */
export type QueuedChange =
  | NoteChange
  | AttemptChange
  | ReviewChange
  | { type: 'addReport' | 'removeReport'; report: Report; prompt: string };

export interface OutboxEntry {
  id: string;
  position: number;
  change: QueuedChange;
  /** Why the server won't take it. Such an entry is set aside for the user to retry or discard. */
  refusal?: FailureCode;
}

/** A cached record that a fresh sync has yet to bring. If it never does, the server has lost it. */
export interface Unconfirmed {
  id: string;
  record: Deletion;
}

/** The server's records, and the kinds that never leave the device. */
export type DeviceRecords = RecordSet & {
  turns?: Turn[];
  drafts?: Draft[];
  outbox?: OutboxEntry[];
  quizRuns?: QuizRun[];
  deckRuns?: DeckRun[];
  reviewRuns?: ReviewRun[];
  unconfirmed?: Unconfirmed[];
};
export type Kind = keyof DeviceRecords;
export type Stored<K extends Kind> = NonNullable<DeviceRecords[K]>[number];

/** What a record is found by. One with a `botId` is deleted with that bot. */
interface Filing {
  botId?: string;
  artefactId?: string | null;
  position?: number;
  search?: string;
}

const FILING: { [K in Kind]: (record: Stored<K>) => Filing } = {
  bots: () => ({}),
  studyDays: () => ({}),
  messages: ({ botId, seq, text }) => ({ botId, position: seq, search: foldForSearch(text) }),
  outbox: ({ position }) => ({ position }),
  // Filed under no bot, so that they outlive theirs.
  notes: () => ({}),
  drafts: ({ botId }) => ({ botId }),
  turns: ({ botId }) => ({ botId }),
  artefacts: ({ botId, id }) => ({ botId, artefactId: id }),
  attempts: ({ botId, artefactId, finishedAt }) => ({
    botId,
    artefactId,
    position: Date.parse(finishedAt),
  }),
  reports: ({ botId, artefactId }) => ({ botId, artefactId }),
  reviewItems: ({ botId, artefactId, dueDay }) => ({
    botId,
    artefactId,
    position: Date.parse(dueDay),
  }),
  reviewRuns: () => ({}),
  unconfirmed: () => ({}),
  quizRuns: ({ botId, id }) => ({ botId, artefactId: id }),
  deckRuns: ({ botId, id }) => ({ botId, artefactId: id }),
};

export const KINDS = Object.keys(FILING) as Kind[];

/** What is deleted with an artefact. Its attempts stay, for their scores. */
export const GOES_WITH_ARTEFACT: Kind[] = ['reports', 'reviewItems', 'quizRuns', 'deckRuns'];

export const filingOf = <K extends Kind>(kind: K, record: Stored<K>): Filing =>
  FILING[kind](record);

/** One step of the user's data. The cache takes it whole or not at all, and then the store does. */
export interface Changes {
  changed?: DeviceRecords;
  deleted?: { kind: Kind; id: string }[];
  user?: User;
  usage?: Usage;
  cursor?: string;
  /** Set on a page of a sync, and false on its last. */
  hasMore?: boolean;
}

export const deletedIds = ({ deleted = [] }: Changes, kind: Kind): string[] =>
  deleted.filter((deletion) => deletion.kind === kind).map(({ id }) => id);
