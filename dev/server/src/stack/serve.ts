import {
  createLogger,
  OpenAiCompatibleModel,
  readSettings,
  SmtpMailer,
  startServer,
  systemClock,
  type ServerOptions,
} from '@lorefinch/server';
import { LOOPBACK } from '../support/loopback.ts';

type Parts = Partial<
  Pick<ServerOptions, 'clock' | 'logger' | 'middleware' | 'purchaseVerifier' | 'webRoot'>
>;

/** Starts the real server with its real clients. Only `env` leads them to the stand-ins. */
export async function serve(env: NodeJS.ProcessEnv, { clock, logger, ...parts }: Parts) {
  const settings = readSettings(env);
  return startServer({
    ...parts,
    settings,
    clock: clock ?? systemClock,
    logger: logger ?? createLogger(settings.logLevel),
    mailer: new SmtpMailer(settings.mail),
    model: new OpenAiCompatibleModel(settings.model),
  });
}

/** The same on a free port, for this machine alone. */
export async function serveOnLoopback(env: NodeJS.ProcessEnv, parts: Parts) {
  const { port, close } = await serve(
    { HOST: LOOPBACK, PORT: '0', LOG_LEVEL: 'error', ...env },
    parts,
  );
  return { url: `http://${LOOPBACK}:${port}`, close };
}
