import { BAD_CURSOR, RECORD_KINDS } from '@lorefinch/core';
import { object, string, type InferType } from 'yup';
import { ApiError } from '../http/api-error.ts';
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
  /** The setting of that name when the position was given out. */
  restores: seqSchema,
}).required();

export type Backfill = InferType<typeof backfillSchema>;
export type SyncPosition = InferType<typeof positionSchema>;

export function positionOf(
  cursor: string | undefined,
  head: number,
  restores: number,
): SyncPosition {
  if (!cursor)
    return { seen: head, backfill: { head, kind: RECORD_KINDS[0], upTo: head }, restores };
  const position = decodeCursor(positionSchema, cursor);
  // After a restore the device holds records that are gone, and must start afresh. Being ahead of
  // the feed shows that only until new changes have taken the lost ones' numbers.
  const predatesRestore = position.restores !== restores || position.seen > head;
  if (predatesRestore) throw ApiError.ofFields({ cursor: BAD_CURSOR });
  return position;
}

export function withNextKind({ head, kind }: Backfill): Backfill | null {
  const next = RECORD_KINDS[RECORD_KINDS.indexOf(kind) + 1];
  return next ? { head, kind: next, upTo: head } : null;
}
