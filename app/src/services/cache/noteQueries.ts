import type { Note } from '@lorefinch/core';
import type { UserCache } from './userCache';

const NOTES = `SELECT body FROM records WHERE userId = ?1 AND kind = 'notes'`;
const AFTER_EVERY_NOTE = { createdAt: '~', id: '' };

export const notesOfBot = (cache: UserCache, botId: string) =>
  cache.bodies<Note>(`${NOTES} AND body ->> 'botId' = ?2`, botId);

/** Newest first, from the note before `last`. */
export const pageOfNotes = (cache: UserCache, limit: number, last = AFTER_EVERY_NOTE) =>
  cache.bodies<Note>(
    `${NOTES} AND body ->> 'createdAt' <= ?2 AND (body ->> 'createdAt' < ?2 OR id < ?3)
     ORDER BY body ->> 'createdAt' DESC, id DESC LIMIT ?4`,
    last.createdAt,
    last.id,
    limit,
  );
