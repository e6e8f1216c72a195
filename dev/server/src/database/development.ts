import pg from 'pg';
import { configuredDatabase, connectToServer, urlOfDatabase, withAdvice } from './connection.ts';

const DEV_DATABASE = 'lorefinch_dev';

/** Gives the address of the development database, which it creates if it is missing. */
export const ensureDevDatabase = () =>
  withAdvice(async () => {
    const name = configuredDatabase() ?? DEV_DATABASE;
    const server = await connectToServer();
    try {
      const found = await server.query('SELECT FROM pg_database WHERE datname = $1', [name]);
      if (found.rowCount === 0) await server.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    } finally {
      await server.end();
    }
    return urlOfDatabase(name);
  });
