import { createScratchDatabase } from '@lorefinch/dev-server/database';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openDatabase } from '../src/database/data-source.ts';
import { createLogger } from '../src/index.ts';
import { times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { database, addServer, learnerWithBot, fillThread, port } = await startSite();

async function open({ url }) {
  const source = await openDatabase(
    { url, poolSize: 1, timeoutMs: 30_000 },
    createLogger('silent'),
  );
  onTestFinished(() => source.destroy());
  return source;
}

describe('migrations', () => {
  it('make the schema that the entities describe', async () => {
    const { upQueries } = await (await open(database)).driver.createSchemaBuilder().log();

    expect(upQueries.map(({ query }) => query)).toEqual([]);
  });

  it('run once when servers start together, and can be undone', async () => {
    const empty = await createScratchDatabase();
    onTestFinished(empty.drop);
    const [source] = await times(3, () => open(empty));

    expect(await source.query('SELECT FROM migrations')).toHaveLength(source.migrations.length);
    for (let left = source.migrations.length; left > 0; left--) await source.undoLastMigration();
    expect(
      await source.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`),
    ).toEqual([{ tablename: 'migrations' }]);
  });
});

it('reads no more than a page of a long thread, whatever the route', async () => {
  const { learner, bot } = await learnerWithBot();
  const { cursor } = await learner.read('/sync');
  // In a smaller table, the planner rightly finds one scan cheaper than 500 look-ups.
  await fillThread(learner, bot, 50_000);

  const query = vi.spyOn(pg.Client.prototype, 'query');
  await learner.chat(bot, 'Hello');
  await Promise.all(
    [`/messages?botId=${bot.id}`, '/sync', `/sync?cursor=${cursor}`].map(learner.get),
  );
  const reads = query.mock.calls.filter(([text]) => text.startsWith('SELECT'));
  query.mockRestore();

  const rowsRead = (step) =>
    Math.max(
      step['Actual Rows'] + (step['Rows Removed by Filter'] ?? 0),
      ...(step.Plans ?? []).map(rowsRead),
    );
  const source = await open(database);
  expect(reads.length).toBeGreaterThan(10);
  for (const [text, values] of reads) {
    const [explained] = await source.query(`EXPLAIN (ANALYZE, FORMAT JSON) ${text}`, values);
    expect(rowsRead(explained['QUERY PLAN'][0].Plan), text).toBeLessThanOrEqual(500);
  }
});

it("names the setting when it can't start", async () => {
  await expect(addServer({ env: { DATABASE_URL: `${database.url}_absent` } })).rejects.toThrow(
    /DATABASE_URL .* does not exist/,
  );
  await expect(addServer({ env: { PORT: String(port) } })).rejects.toThrow(/PORT .* in use/);
});
