import type { UserWrite } from '../changes/change-feed.service.ts';
import { announceOrphanedNotes } from '../notes/orphaned-notes.ts';
import { BotEntity } from './bot.entity.ts';
import { announceToClass } from './membership.ts';

/** Deletes a bot for everyone, and tells their devices. The write must hold the bot's class. */
export async function deleteBot(write: UserWrite, botId: string): Promise<void> {
  await announceOrphanedNotes(write, { botId });
  await announceToClass(write, botId, 'bots', [botId]);
  await write.db.delete(BotEntity, { id: botId });
}
