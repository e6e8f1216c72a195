import {
  createLogger,
  OpenAiCompatibleModel,
  readSettings,
  SmtpMailer,
  startServer,
  systemClock,
  type ServerOptions,
} from '@lorefinch/server';

type Parts = Partial<Pick<ServerOptions, 'clock' | 'logger' | 'middleware' | 'webRoot'>>;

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
