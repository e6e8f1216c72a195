import type { UserWrite } from '../changes/change-feed.service.ts';
import { NoteEntity } from './note.entity.ts';

/**
 * Call it before deleting a bot or a message. The database then unlinks the notes that point at
 * it, and this has the user's devices fetch them again.
 */
export async function announceOrphanedNotes(
  { db, user, changed }: UserWrite,
  source: { botId: string } | { messageId: string },
): Promise<void> {
  const where = { ...source, userId: user.id };
  for (const { id } of await db.find(NoteEntity, { where, select: { id: true } })) {
    changed('notes', id);
  }
}
