import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { configuredDatabase, urlOfDatabase, withServer } from './connection.ts';

export { DatabaseSetupError } from './advice.ts';

const DEV_DATABASE = 'lorefinch_dev';

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty database that nothing else uses. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `lorefinch_scratch_${randomBytes(6).toString('hex')}`;
  await withServer((server) => server.query(`CREATE DATABASE ${name}`));
  return {
    url: urlOfDatabase(name),
    drop: async () => {
      await withServer((server) => server.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`));
    },
  };
}

/** Gives the address of the development database, which it creates if it is missing. */
export async function ensureDevDatabase(): Promise<string> {
  const name = configuredDatabase() ?? DEV_DATABASE;
  await withServer(async (server) => {
    const found = await server.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (found.rowCount === 0) await server.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });
  return urlOfDatabase(name);
}
