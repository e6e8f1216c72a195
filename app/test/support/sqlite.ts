import initSqlJs from 'sql.js';
import { connectionTo } from './sqlConnection.ts';

const sqlite = await initSqlJs();

/** A real SQLite database in memory, empty or a copy of `file`. */
export const openSqlite = (file?) =>
  connectionTo(new sqlite.Database(file && new Uint8Array(file)));
