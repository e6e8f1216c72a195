import type { ArtefactRequest, Deletion, RecordSet, Usage, User } from '@lorefinch/core';
import type { FailureCode } from '../failure';
import type { DeckRun } from './deckRun';
import type { OutboxEntry } from './outbox';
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

/** A cached record that a fresh sync has yet to bring. If it never does, the server has lost it. */
interface Unconfirmed {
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

/** One step of the user's data. The cache takes it whole or not at all, and then the store does. */
export interface Changes {
  changed?: DeviceRecords;
  deleted?: { kind: Kind; id: string }[];
  user?: User;
  usage?: Usage;
  /** Null starts the next sync from the beginning. */
  cursor?: string | null;
  /** Set on a page of a sync, and false on its last. */
  hasMore?: boolean;
}

export const deletedIds = ({ deleted = [] }: Changes, kind: Kind): string[] =>
  deleted.filter((deletion) => deletion.kind === kind).map(({ id }) => id);
