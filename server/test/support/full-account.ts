import { randomUUID } from 'node:crypto';
import { reviewItemId } from '@lorefinch/core/schedule';
import { sit, storeArtefact } from './artefacts.ts';

/** Every user's rows as JSON, by table. The tables come from the schema, so that none is left out. */
export async function dumpTables({ sql }) {
  const tables = await sql(`
    SELECT tablename FROM pg_tables
    WHERE schemaname = current_schema() AND tablename NOT IN ('migrations', 'model_days')`);
  const dump = {};
  for (const { tablename } of tables) {
    const rows = await sql(`SELECT to_jsonb(t) AS row FROM "${tablename}" t ORDER BY 1`);
    dump[tablename] = rows.map(({ row }) => row);
  }
  return dump;
}

/** Leaves one of everything that studying with a bot can leave, with `text` in what is written. */
export async function study({ model, clock }, user, bot, text) {
  model.queue(text);
  const { reply } = (await user.chat(bot, text)).body;
  await user.post('/notes', { botId: bot.id, messageId: reply.id, text });
  await user.request('PUT', `/bots/${bot.id}/memory`, { memorySummary: text });
  const quiz = await storeArtefact(user, bot, 'quiz', { title: text });
  await sit(user, quiz, [1, 1, 0, 0, 0]);
  await user.request('PUT', `/artefacts/${quiz.id}/reports/1?changeId=${randomUUID()}`);
  const itemId = reviewItemId(quiz.id, 0);
  await user.post('/reviews', { itemId, rating: 'knew', reviewedAt: clock.now() });
}
