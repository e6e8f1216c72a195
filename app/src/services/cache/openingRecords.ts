import type { DeviceRecords } from '../records';
import type { UserCache } from './userCache';

/** What opening an account reads, in one query, since each is four trips to another thread. */
export const openingRecords = (cache: UserCache): Promise<DeviceRecords> =>
  cache.byKind(
    `SELECT kind, body FROM records
     WHERE userId = ?1 AND kind IN ('bots', 'studyDays', 'outbox', 'turns', 'drafts')
     UNION ALL
     SELECT latest.kind, latest.body FROM records bot JOIN records latest ON latest.rowid = (
       SELECT rowid FROM records WHERE userId = ?1 AND botId = bot.id AND kind = 'messages'
       ORDER BY position DESC LIMIT 1)
     WHERE bot.userId = ?1 AND bot.kind = 'bots'
     UNION ALL
     SELECT * FROM (
       SELECT kind, body FROM records WHERE userId = ?1 AND kind = 'unconfirmed' LIMIT 1)`,
  );
