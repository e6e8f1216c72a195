import { groupedByKind } from './groupedByKind';

/** What opening an account reads, as a subquery on its row in `accounts`. */
export const OPENING_RECORDS = groupedByKind(
  `SELECT kind, body FROM records
   WHERE userId = accounts.userId AND kind IN ('bots', 'studyDays', 'outbox', 'turns', 'drafts')
   UNION ALL
   SELECT latest.kind, latest.body FROM records bot JOIN records latest ON latest.rowid = (
     SELECT rowid FROM records WHERE userId = bot.userId AND botId = bot.id AND kind = 'messages'
     ORDER BY position DESC LIMIT 1)
   WHERE bot.userId = accounts.userId AND bot.kind = 'bots'
   UNION ALL
   SELECT * FROM (
     SELECT kind, body FROM records WHERE userId = accounts.userId AND kind = 'unconfirmed' LIMIT 1)`,
);
