import { announceMatching, announceToClass } from '../changes/announce.ts';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { BotEntity } from '../entities/bot.entity.ts';

/** Deletes a bot for everyone, and tells their devices. The write must hold the bot's class. */
export async function deleteBot(write: UserWrite, botId: string): Promise<void> {
  await announceMatching(write, 'notes', { botId });
  await announceToClass(write, botId, 'bots', [botId]);
  await write.db.delete(BotEntity, { id: botId });
}
