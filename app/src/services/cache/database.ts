import { Failure } from '../failure';
import { oneAtATime } from '../oneAtATime';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the cache uses. */
export interface SqlConnection {
  execAsync: (script: string) => Promise<void>;
  runAsync: (statement: string, values: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(query: string, values: SqlValue[]) => Promise<Row[]>;
  withTransactionAsync: (work: () => Promise<void>) => Promise<void>;
}

/**
 * Gives one piece of work at a time to the connection. expo-sqlite has no exclusive transactions
 * on the web, so statements from elsewhere would otherwise land inside an open one.
 */
export class Database {
  private readonly connection: SqlConnection;
  private readonly queue = oneAtATime();

  constructor(connection: SqlConnection) {
    this.connection = connection;
  }

  read<Row>(query: string, ...values: SqlValue[]): Promise<Row[]> {
    return this.enqueue(() => this.connection.getAllAsync<Row>(query, values));
  }

  write(work: (connection: SqlConnection) => Promise<unknown>): Promise<void> {
    return this.enqueue(() =>
      this.connection.withTransactionAsync(async () => {
        await work(this.connection);
      }),
    );
  }

  private enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.queue(work).catch((cause: unknown) => {
      throw new Failure('storage', { cause });
    });
  }
}
