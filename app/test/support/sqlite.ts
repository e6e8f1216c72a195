import initSqlJs from 'sql.js';
import { connectionTo } from './sqlConnection.ts';

const sqlite = await initSqlJs();

/** A real SQLite database in memory. */
export const openSqlite = () => connectionTo(new sqlite.Database());
