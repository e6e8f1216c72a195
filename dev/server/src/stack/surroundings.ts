import { createScratchDatabase } from '../database/index.ts';
import { startMailbox } from '../mail/index.ts';
import { startStandInModel } from '../model/index.ts';

type Addresses = Record<'database' | 'mailbox' | 'model', { url: string }>;

export const settingsFor = ({ database, mailbox, model }: Addresses) => ({
  DATABASE_URL: database.url,
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'Lorefinch <hello@lorefinch.test>',
  MODEL_BASE_URL: model.url,
  MODEL_NAME: 'stand-in',
});

/** All that a server needs around it, made for one use. A database that is given is kept. */
export async function startSurroundings(databaseUrl?: string) {
  const database = databaseUrl
    ? { url: databaseUrl, drop: undefined }
    : await createScratchDatabase();
  const [mailbox, model] = await Promise.all([startMailbox(), startStandInModel()]);
  const close = async () => {
    await Promise.all([database.drop?.(), mailbox.close(), model.close()]);
  };
  return { database, mailbox, model, close };
}
