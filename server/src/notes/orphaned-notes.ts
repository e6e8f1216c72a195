import { HELD_RECORD, type UserWrite } from '../changes/change-feed.service.ts';
import { NoteEntity } from './note.entity.ts';

/**
 * Call it before deleting a bot or a message. The database then unlinks the notes that point at
 * it, and this has their authors' devices fetch them again.
 */
export async function announceOrphanedNotes(
  { db, changedFor }: UserWrite,
  where: { botId: string } | { messageId: string },
): Promise<void> {
  changedFor('notes', await db.find(NoteEntity, { where, select: HELD_RECORD }));
}
