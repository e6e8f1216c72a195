import type { ClientBase, Pool } from 'pg';
import { DataSource, MigrationExecutor, type Driver } from 'typeorm';
import { ArtefactEntity } from '../artefacts/artefact.entity.ts';
import { AttemptEntity } from '../attempts/attempt.entity.ts';
import { ReportEntity } from '../attempts/report.entity.ts';
import { ResetCodeEntity } from '../auth/reset-code.entity.ts';
import { SessionEntity } from '../auth/session.entity.ts';
import { BotEntity } from '../bots/bot.entity.ts';
import { ThreadEntity } from '../bots/thread.entity.ts';
import { ModelDayEntity } from '../ceiling/model-day.entity.ts';
import { ChangeEntity } from '../changes/change.entity.ts';
import { ReceiptEntity } from '../changes/receipt.entity.ts';
import { ClaimEntity } from '../chat/claim.entity.ts';
import { RewriteEntity } from '../memory/rewrite.entity.ts';
import { MessageEntity } from '../messages/message.entity.ts';
import { NoteEntity } from '../notes/note.entity.ts';
import { ScoreTotalEntity } from '../progress/score-total.entity.ts';
import { ReviewItemEntity } from '../reviews/review-item.entity.ts';
import type { Logger } from '../runtime/logger.ts';
import { SettingsError, type Settings } from '../runtime/settings.ts';
import { SOURCE_ENTITIES } from '../sources/entities.ts';
import { ThrottleEntity } from '../throttle/throttle.entity.ts';
import { UsageDayEntity } from '../usage/usage-day.entity.ts';
import { UserEntity } from '../users/user.entity.ts';
import { AccountsBotsAndChat1799366400000 } from './migrations/1799366400000-accounts-bots-and-chat.ts';
import { NotesAndMemory1799452800000 } from './migrations/1799452800000-notes-and-memory.ts';
import { ArtefactsAndAttempts1799539200000 } from './migrations/1799539200000-artefacts-and-attempts.ts';
import { ReviewItems1799625600000 } from './migrations/1799625600000-review-items.ts';
import { SourceMaterial1799712000000 } from './migrations/1799712000000-source-material.ts';
import { Lessons1799798400000 } from './migrations/1799798400000-lessons.ts';
import { Receipts1799884800000 } from './migrations/1799884800000-receipts.ts';
import { ModelDays1799971200000 } from './migrations/1799971200000-model-days.ts';
import { PostgresNaming } from './postgres-naming.ts';
import { allowSilence, limitSilence } from './silence.ts';

const ENTITIES = [
  UserEntity,
  SessionEntity,
  ResetCodeEntity,
  ThrottleEntity,
  BotEntity,
  ThreadEntity,
  MessageEntity,
  ClaimEntity,
  RewriteEntity,
  NoteEntity,
  ArtefactEntity,
  AttemptEntity,
  ReportEntity,
  ReviewItemEntity,
  ScoreTotalEntity,
  UsageDayEntity,
  ModelDayEntity,
  ChangeEntity,
  ReceiptEntity,
  ...SOURCE_ENTITIES,
];
const MIGRATIONS = [
  AccountsBotsAndChat1799366400000,
  NotesAndMemory1799452800000,
  ArtefactsAndAttempts1799539200000,
  ReviewItems1799625600000,
  SourceMaterial1799712000000,
  Lessons1799798400000,
  Receipts1799884800000,
  ModelDays1799971200000,
];

const CONNECT_TIMEOUT_MS = 10_000;

const SESSION_SETUP = `
  -- A server that vanishes inside a transaction must not keep its user's row locked.
  SET idle_in_transaction_session_timeout = '15s';
  -- The planner takes every thread for a short one. At the default cost, meant for spinning disks,
  -- it would read and sort all of a long thread to find the latest page.
  SET random_page_cost = 1.1;
`;

/** Connects, and brings the schema up to date. */
export async function openDatabase(
  { url, poolSize, timeoutMs }: Settings['database'],
  logger: Logger,
): Promise<DataSource> {
  const database = new DataSource({
    type: 'postgres',
    url,
    poolSize,
    applicationName: 'lorefinch',
    entities: ENTITIES,
    migrations: MIGRATIONS,
    namingStrategy: new PostgresNaming(),
    installExtensions: false,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    poolErrorHandler: (error: unknown) => logger.warn({ error }, 'lost a database connection'),
    extra: {
      // Idle connections stay open, so that a message after a quiet spell doesn't wait for one.
      min: poolSize,
      keepAlive: true,
      // A statement is sent without waiting for the one before it. See `together`.
      pipeline: true,
      onConnect: setUpSession,
    },
  });
  try {
    await database.initialize();
    await migrate(database);
    // Only from here on, since a migration may take as long as it needs.
    watchBorrowedConnections(database, timeoutMs);
    return database;
  } catch (error) {
    if (database.isInitialized) await database.destroy();
    throw SettingsError.unusable('DATABASE_URL', error);
  }
}

async function setUpSession(client: ClientBase): Promise<void> {
  limitSilence(client, CONNECT_TIMEOUT_MS);
  await client.query(SESSION_SETUP);
  allowSilence(client);
}

function watchBorrowedConnections({ driver }: DataSource, timeoutMs: number): void {
  const { master: pool } = driver as Driver & { master: Pool };
  pool.on('acquire', (client) => limitSilence(client, timeoutMs));
  pool.on('release', (_error, client) => allowSilence(client));
}

/** The lock makes servers that start together take turns. */
function migrate(database: DataSource): Promise<void> {
  return database.transaction(async (db) => {
    await db.query(`SELECT pg_advisory_xact_lock(hashtext('lorefinch migrations'))`);
    await new MigrationExecutor(database, db.queryRunner).executePendingMigrations();
  });
}
