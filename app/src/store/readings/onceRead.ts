import type { OnDemand } from '../mirrorRecords';
import { partKey, readingChanged, type Scope } from './readingsSlice';

/** Lets a synced record into the store once a screen has asked for a scope that holds it. */
export const onceRead = <Item>(
  scopesOf: (record: Item) => Partial<Record<Scope, string | null>>,
): OnDemand<Item> => ({
  partAskedBy: (action) =>
    readingChanged.match(action) ? partKey(action.payload.scope, action.payload.id) : undefined,
  partsWith: (record) =>
    Object.entries(scopesOf(record)).flatMap(([scope, id]) => (id ? partKey(scope, id) : [])),
});
