import { TypeOverrides, types, type ClientBase, type Pool } from 'pg';
import { DataSource, MigrationExecutor, type Driver } from 'typeorm';
import type { Logger } from '../runtime/logger.ts';
import { SettingsError, type Settings } from '../runtime/settings.ts';
import { PostgresNaming } from './postgres-naming.ts';
import { ENTITIES, MIGRATIONS } from './schema.ts';
import { allowSilence, limitSilence } from './silence.ts';

const CONNECT_TIMEOUT_MS = 10_000;

const SESSION_SETUP = `
  -- A server that vanishes inside a transaction must not keep its user's row locked.
  SET idle_in_transaction_session_timeout = '15s';
  -- The planner takes every thread for a short one. At the default cost, meant for spinning disks,
  -- it would read and sort all of a long thread to find the latest page.
  SET random_page_cost = 1.1;
`;

// By default the driver would make a Date of a day, at midnight in the server's own zone.
const DAYS_AS_TEXT = new TypeOverrides();
DAYS_AS_TEXT.setTypeParser(types.builtins.DATE, String);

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
      types: DAYS_AS_TEXT,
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
