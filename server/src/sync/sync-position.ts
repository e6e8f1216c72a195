import { RECORD_KINDS } from '@lorefinch/core';
import { object, string, type InferType } from 'yup';
import { decodeCursor, seqSchema } from '../http/paging.ts';

/** What a first sync has yet to deliver: `kind` from `upTo` down, then each later kind from `head`. */
const backfillSchema = object({
  head: seqSchema,
  kind: string().oneOf(RECORD_KINDS).required(),
  upTo: seqSchema,
});

/** The device has every change up to `seen`, apart from what `backfill` still owes it. */
const positionSchema = object({
  seen: seqSchema,
  backfill: backfillSchema.nullable().defined(),
}).required();

export type Backfill = InferType<typeof backfillSchema>;
export type SyncPosition = InferType<typeof positionSchema>;

export function positionOf(cursor: string | undefined, head: number): SyncPosition {
  const position = cursor ? decodeCursor(positionSchema, cursor) : undefined;
  // A cursor past the head, as after a restore from a backup, would skip changes: start again.
  if (position && position.seen <= head) return position;
  return { seen: head, backfill: { head, kind: RECORD_KINDS[0], upTo: head } };
}

export function withNextKind({ head, kind }: Backfill): Backfill | null {
  const next = RECORD_KINDS[RECORD_KINDS.indexOf(kind) + 1];
  return next ? { head, kind: next, upTo: head } : null;
}
