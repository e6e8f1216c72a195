import { array, object, string, type InferType, type ISchema } from 'yup';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../limits.ts';
import { patterned, record } from '../validation/fields.ts';
import { problem } from '../validation/problems.ts';

const A_CURSOR = 'a cursor from an earlier answer';

export const BAD_CURSOR = problem('wrong_type', A_CURSOR);
export const cursor = patterned(/^[\w-]{0,400}$/, A_CURSOR);

/** The fields of every list's query string, where a number arrives as text. */
export const pagingFields = {
  limit: patterned(/^[1-9]\d*$/, 'a whole number from 1')
    .test('max', problem('too_high', MAX_PAGE_SIZE), (value) => !(Number(value) > MAX_PAGE_SIZE))
    .default(String(DEFAULT_PAGE_SIZE)),
  cursor,
};

export const pageQuerySchema = record(pagingFields);

export const pageOf = <Item>(item: ISchema<Item>) =>
  object({ items: array(item).defined(), nextCursor: string().nullable().defined() });

export type PageQuery = InferType<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
