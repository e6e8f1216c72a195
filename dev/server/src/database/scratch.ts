import { randomBytes } from 'node:crypto';
import type pg from 'pg';
import { connectToServer, urlOfDatabase, withAdvice } from './connection.ts';

const PREFIX = 'lorefinch_temp_';
const ID_BYTES = 6;

const ABANDONED = `
  SELECT datname FROM pg_database
  WHERE datname ~ '^${PREFIX}[0-9a-f]{${2 * ID_BYTES}}$' AND pg_get_userbyid(datdba) = current_user
    AND NOT EXISTS (SELECT FROM pg_stat_activity WHERE application_name = pg_database.datname)`;

async function drop(server: pg.Client, name: string): Promise<void> {
  // WITH (FORCE) would also try to end an autovacuum worker, which takes more than CREATEDB.
  await server.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [name],
  );
  await server.query(`DROP DATABASE IF EXISTS ${name}`);
}

async function dropAbandoned(server: pg.Client): Promise<void> {
  const { rows } = await server.query<{ datname: string }>(ABANDONED);
  // One that someone has open is left for a later run.
  for (const { datname } of rows) await drop(server, datname).catch(() => undefined);
}

/**
 * Creates an empty database that nothing else uses. A connection that bears its name stays open
 * until it is dropped, so one without such a connection was left by an interrupted run, and goes.
 */
export const createScratchDatabase = () =>
  withAdvice(async () => {
    const name = PREFIX + randomBytes(ID_BYTES).toString('hex');
    const server = await connectToServer();
    try {
      await dropAbandoned(server);
      await server.query(`SET application_name = ${name}`);
      await server.query(`CREATE DATABASE ${name}`);
    } catch (error) {
      await server.end();
      throw error;
    }
    return { url: urlOfDatabase(name), drop: () => drop(server, name).finally(() => server.end()) };
  });
