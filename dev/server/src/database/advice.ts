import pg from 'pg';

const LOGIN_REFUSED_CLASS = '28';
const NOT_PERMITTED = '42501';

export const HOW_TO_SET_URL =
  'set DATABASE_URL in .env, such as\n  DATABASE_URL=postgres://user:password@localhost:5432';

/** Its message says all that a developer needs, so it is shown without a stack trace. */
export class DatabaseSetupError extends Error {
  override readonly name = 'DatabaseSetupError';
}

export const codeOf = (error: unknown) =>
  error instanceof pg.DatabaseError ? error.code : undefined;

const asSuperuser = (sql: string) =>
  process.platform === 'linux' ? `sudo -u postgres psql -c "${sql}"` : `psql postgres -c "${sql}"`;

const START_COMMANDS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'sudo service postgresql start',
  darwin: 'brew services start postgresql',
};

const advise = (problem: string, command: string) =>
  `${problem}\n  ${command}\nor ${HOW_TO_SET_URL}`;

/** What to do about an error of set-up. Any other error has no advice. */
export function adviceFor(error: unknown, { host, username }: URL): string | undefined {
  const code = codeOf(error);
  // Without a password, pg gives up before the server can refuse it.
  const lacksPassword = error instanceof Error && error.message.startsWith('SASL');
  if (lacksPassword || code?.startsWith(LOGIN_REFUSED_CLASS)) {
    return advise(
      `PostgreSQL at ${host} refused the login of "${username}". For the default login, run`,
      // Homebrew's PostgreSQL comes without a "postgres" role.
      asSuperuser(
        process.platform === 'darwin'
          ? "CREATE USER postgres CREATEDB PASSWORD 'postgres'"
          : "ALTER USER postgres PASSWORD 'postgres'",
      ),
    );
  }
  if (code === NOT_PERMITTED) {
    return advise(
      `"${username}" may not create databases at ${host}. Allow it with`,
      asSuperuser(`ALTER USER ${username} CREATEDB`),
    );
  }
  if (code !== undefined) return undefined;
  return advise(
    `PostgreSQL isn't answering at ${host}. Start it with`,
    START_COMMANDS[process.platform] ?? 'pg_ctl start',
  );
}
