import { BAD_CURSOR, idParamsSchema, type Page, type PageQuery } from '@lorefinch/core';
import type { SelectQueryBuilder } from 'typeorm';
import { number, type Schema } from 'yup';
import { ApiError } from './api-error.ts';

/** A sequence number inside a cursor, within the range of its column. */
export const seqSchema = number()
  .integer()
  .min(0)
  .max(2 ** 31 - 1)
  .required();

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(schema: Schema<Position>, cursor: string): Position {
  try {
    const position: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return schema.validateSync(position, { strict: true });
  } catch {
    throw ApiError.ofFields({ cursor: BAD_CURSOR });
  }
}

const timePositionSchema = idParamsSchema.shape({
  time: number().integer().min(0).max(Date.UTC(9999)).required(),
});

/** A place in a list that is ordered by a time, and then by id. */
export const timePosition = (instant: string, id: string) => ({ time: Date.parse(instant), id });

export function decodeTimeCursor(cursor: string): { time: Date; id: string } {
  const { time, id } = decodeCursor(timePositionSchema, cursor);
  return { time: new Date(time), id };
}

/** Reads the rows for `toPage` from a list that is ordered by a time, and then by id. */
export function newestFirst<Row extends { id: string }>(
  rows: SelectQueryBuilder<Row>,
  timeColumn: keyof Row & string,
  { limit, cursor }: PageQuery,
): Promise<Row[]> {
  const time = `${rows.alias}.${timeColumn}`;
  const id = `${rows.alias}.id`;
  if (cursor) rows.andWhere(`(${time}, ${id}) < (:time, :id)`, decodeTimeCursor(cursor));
  return rows
    .orderBy({ [time]: 'DESC', [id]: 'DESC' })
    .limit(Number(limit) + 1)
    .getMany();
}

/** `found` is read with one item more than `limit`, which tells whether a next page exists. */
export function toPage<Item>(
  found: Item[],
  limit: number,
  positionOf: (item: Item) => unknown,
): Page<Item> {
  const items = found.slice(0, limit);
  const last = items.at(-1);
  return {
    items,
    nextCursor: last && found.length > limit ? encodeCursor(positionOf(last)) : null,
  };
}
