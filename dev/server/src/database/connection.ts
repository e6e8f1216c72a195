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

async function connect(database = configuredDatabase() ?? MAINTENANCE_DATABASE) {
  const client = new pg.Client({
    connectionString: urlOfDatabase(database),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    if (codeOf(error) !== NO_SUCH_DATABASE || database === MAINTENANCE_DATABASE) throw error;
    return connect(MAINTENANCE_DATABASE);
  }
}

/** Runs `work` on a connection from which databases can be created and dropped. */
export async function withServer(work: (server: pg.Client) => Promise<unknown>): Promise<void> {
  const url = configuredUrl();
  try {
    const client = await connect();
    await work(client).finally(() => client.end());
  } catch (error) {
    const advice = adviceFor(error, url);
    throw advice ? new DatabaseSetupError(advice) : error;
  }
}
