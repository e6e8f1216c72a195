import { setImmediate } from 'node:timers/promises';

/** Gives a sql.js database expo-sqlite's methods. */
export function connectionTo(database) {
  const connection = {
    isFull: false,
    // No statement waits for anything, so one turn of the event loop ends any chain of them.
    untilIdle: () => setImmediate(),
    toFile: () => Buffer.from(database.export()),
    execAsync: async (script) => void database.exec(script),
    runAsync: async (statement, values) => {
      if (connection.isFull) throw new Error('database or disk is full');
      database.run(statement, values);
    },
    getAllAsync: async (query, values = []) => {
      const rows = [];
      database.each(query, values, (row) => rows.push(row));
      return rows;
    },
    withTransactionAsync: async (work) => {
      database.exec('BEGIN');
      try {
        await work();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
  return connection;
}
