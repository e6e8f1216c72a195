import pg from 'pg';
import { createAccount } from '../client/index.ts';
import { createAccountWithHistory } from '../history/index.ts';

const password = 'study-time';

const LOGINS = [
  { label: 'Learner', role: 'learner', email: 'learner@lorefinch.test', password },
  { label: 'Teacher', role: 'teacher', email: 'teacher@lorefinch.test', password },
] as const;

export type Login = (typeof LOGINS)[number];

async function registeredEmails(databaseUrl: string): Promise<string[]> {
  const database = new pg.Pool({ connectionString: databaseUrl });
  const { rows } = await database
    .query<{ email: string }>('SELECT email FROM users')
    .finally(() => database.end());
  return rows.map(({ email }) => email);
}

/** Creates the test logins that are missing, and gives those that now exist. */
export async function seed(apiUrl: string, databaseUrl: string): Promise<Login[]> {
  const emails = await registeredEmails(databaseUrl);
  const missing = LOGINS.filter(({ email }) => !emails.includes(email));
  // A database that was filled some other way may be a real one, where no known password belongs.
  if (emails.length > 0 && missing.length === LOGINS.length) return [];
  await Promise.all(
    missing.map((login) =>
      login.role === 'learner'
        ? createAccountWithHistory(databaseUrl, login)
        : createAccount(apiUrl, login),
    ),
  );
  return [...LOGINS];
}
