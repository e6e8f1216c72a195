import { RECORD_KINDS, type Deletion } from '@lorefinch/core';
import type { UserCache } from './userCache';

/** The kind and id of every record that came from the server. */
export const syncedKeys = (cache: UserCache) =>
  cache.rows<Deletion>(
    'SELECT kind, id FROM records WHERE userId = ?1 AND kind IN (SELECT value FROM json_each(?2))',
    JSON.stringify(RECORD_KINDS),
  );
