import { withDatabase } from '../database/index.ts';
import { startStack, type Stack } from '../stack/index.ts';
import { createAccountWithHistory } from './learner.ts';
import { LOGINS, type Login } from './logins.ts';
import { createAccountWithClass } from './teacher.ts';

async function registeredEmails(databaseUrl: string): Promise<string[]> {
  const { rows } = await withDatabase(databaseUrl, (database) =>
    database.query<{ email: string }>('SELECT email FROM users'),
  );
  return rows.map(({ email }) => email);
}

/**
 * Creates the test logins that are missing, and gives those that now exist. The stack must be its
 * database's only server: another would take a reply dated weeks ago for a lapsed one, and end it.
 */
export async function seed(stack: Stack): Promise<Login[]> {
  const emails = await registeredEmails(stack.databaseUrl);
  const missing = LOGINS.filter(({ email }) => !emails.includes(email));
  // A database that was filled some other way may be a real one, where no known password belongs.
  if (emails.length > 0 && missing.length === LOGINS.length) return [];
  for (const login of missing) {
    if (login.role === 'learner') await createAccountWithHistory(stack, login);
    else await createAccountWithClass(stack, login);
  }
  return [...LOGINS];
}

/** Seeds through a server of its own, so that the clock can move and no real model is called. */
export async function seedDatabase(databaseUrl: string): Promise<Login[]> {
  const stack = await startStack({ databaseUrl });
  return seed(stack).finally(stack.close);
}
