import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import {
  createLogger,
  OpenAiCompatibleModel,
  readSettings,
  SettingsError,
  SmtpMailer,
  startServer,
  systemClock,
} from './index.ts';

try {
  const settings = readSettings(process.env);
  const server = await startServer({
    settings,
    clock: systemClock,
    mailer: new SmtpMailer(settings.mail),
    model: new OpenAiCompatibleModel(settings.model),
    logger: createLogger(settings.logLevel),
    webRoot: fileURLToPath(new URL('../../app/dist/web', import.meta.url)),
  });
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.close();
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  process.stderr.write(`Lorefinch can't start.\n${error.message}\nSee docs/settings.md.\n`);
  process.exitCode = 1;
}
