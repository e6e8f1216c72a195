import pg from 'pg';
import { loadEnv } from '../env/index.ts';
import { adviceFor, codeOf, DatabaseSetupError, HOW_TO_SET_URL } from './advice.ts';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432';
const MAINTENANCE_DATABASE = 'postgres';
const NO_SUCH_DATABASE = '3D000';
const CONNECT_TIMEOUT_MS = 15_000;

function configuredUrl(): URL {
  loadEnv();
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_URL);
  if (url?.protocol === 'postgres:' || url?.protocol === 'postgresql:') return url;
  throw new DatabaseSetupError(`DATABASE_URL is no PostgreSQL address.\nPlease ${HOW_TO_SET_URL}`);
}

/** The database that DATABASE_URL names, if it names one. */
export const configuredDatabase = () => decodeURI(configuredUrl().pathname.slice(1)) || undefined;

export function urlOfDatabase(name: string): string {
  const url = configuredUrl();
  url.pathname = `/${name}`;
  return url.href;
}

async function connect(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  return client;
}

/** Opens a connection from which databases can be created and dropped. */
export async function connectToServer(): Promise<pg.Client> {
  try {
    return await connect(urlOfDatabase(configuredDatabase() ?? MAINTENANCE_DATABASE));
  } catch (error) {
    if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
    return connect(urlOfDatabase(MAINTENANCE_DATABASE));
  }
}

/** Turns an error of set-up into advice on it. */
export async function withAdvice<Result>(work: () => Promise<Result>): Promise<Result> {
  const url = configuredUrl();
  try {
    return await work();
  } catch (error) {
    const advice = adviceFor(error, url);
    throw advice ? new DatabaseSetupError(advice) : error;
  }
}

/** Runs `work` on a connection that lasts only as long. */
export async function withDatabase<Result>(
  url: string,
  work: (database: pg.Client) => Promise<Result>,
): Promise<Result> {
  const database = await connect(url);
  return work(database).finally(() => database.end());
}
