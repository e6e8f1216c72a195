import pg from 'pg';
import { createAccountWithClass } from '../history/classroom.ts';
import { createAccountWithHistory, type SoleServer } from '../history/index.ts';
import { startMailbox } from '../mail/index.ts';
import { startStandInModel } from '../model/index.ts';
import { MovableClock } from '../stack/movable-clock.ts';
import { serveOnLoopback } from '../stack/serve.ts';
import { settingsFor } from '../stack/surroundings.ts';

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
export async function seed(server: SoleServer): Promise<Login[]> {
  const emails = await registeredEmails(server.databaseUrl);
  const missing = LOGINS.filter(({ email }) => !emails.includes(email));
  // A database that was filled some other way may be a real one, where no known password belongs.
  if (emails.length > 0 && missing.length === LOGINS.length) return [];
  for (const login of missing) {
    if (login.role === 'learner') await createAccountWithHistory(server, login);
    else await createAccountWithClass(server, login);
  }
  return [...LOGINS];
}

/** Seeds through a server of its own, so that the clock can move and no real model is called. */
export async function seedDatabase(databaseUrl: string): Promise<Login[]> {
  const clock = new MovableClock();
  const [mailbox, model] = await Promise.all([startMailbox(), startStandInModel()]);
  const settings = settingsFor({ database: { url: databaseUrl }, mailbox, model });
  const server = await serveOnLoopback(settings, { clock });
  try {
    return await seed({ url: server.url, databaseUrl, clock, model });
  } finally {
    await Promise.all([server.close(), mailbox.close(), model.close()]);
  }
}
