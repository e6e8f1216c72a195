import type { LevelWithSilent } from 'pino';
import { number, object, string, ValidationError, type Schema } from 'yup';
import type { MailSettings } from '../mail/smtp-mailer.ts';
import type { ModelSettings } from '../model/openai-compatible-model.ts';

export const SETTINGS = Symbol('Settings');

export interface Settings {
  port: number;
  /** Every interface, when not given. */
  host?: string;
  logLevel: LevelWithSilent;
  database: { url: string; poolSize: number; timeoutMs: number };
  /** How often the database has been restored from a backup. Each time voids the sync cursors. */
  restores: number;
  clientTimeoutMs: number;
  model: ModelSettings;
  modelCallsPerDay: number;
  mail: MailSettings;
  promptBudgetChars: number;
}

/** The message names each setting at fault. It quotes no value, which might hold a password. */
export class SettingsError extends Error {
  override readonly name = 'SettingsError';

  /** For a setting that is well formed but failed when it was used. */
  static unusable(setting: string, cause: unknown): SettingsError {
    // A host with several addresses fails with an error for each.
    const reason: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
    return new SettingsError(`${setting} can't be used. ${String(reason)}`, { cause });
  }
}

type Environment = Record<string, string | undefined>;

// yup puts the setting's name in place of ${path}.
const MISSING = '${path} is not set.';
const mustBe = (what: string) => `\${path} must be ${what}.`;

const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'] as const;
const LONGEST_TIMER_MS = 2 ** 31 - 1;

function wholeNumber(fallback: number, min = 1, max = LONGEST_TIMER_MS) {
  const message = mustBe(`a whole number from ${min} to ${max}`);
  return number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .default(fallback);
}

const url = (protocol: RegExp, example: string) =>
  string()
    .required(`${MISSING} It takes a URL such as ${example}.`)
    .test({
      message: mustBe(`a URL such as ${example}`),
      skipAbsent: true,
      test: (value) => protocol.test(value) && URL.canParse(value),
    });

const databaseFields = {
  DATABASE_URL: url(/^postgres(ql)?:\/\//, 'postgres://user:password@localhost:5432/lorefinch'),
  DATABASE_POOL_SIZE: wholeNumber(10, 1, 1_000),
  DATABASE_TIMEOUT_MS: wholeNumber(30_000),
};

const modelFields = {
  MODEL_BASE_URL: url(/^https?:\/\//, 'http://localhost:11434/v1'),
  MODEL_NAME: string().required(MISSING),
  MODEL_API_KEY: string().matches(/^[ -~]+$/, mustBe('printable ASCII on one line')),
  MODEL_FIRST_TOKEN_TIMEOUT_MS: wholeNumber(60_000),
  MODEL_IDLE_TIMEOUT_MS: wholeNumber(30_000),
  MODEL_TOTAL_TIMEOUT_MS: wholeNumber(900_000),
  MODEL_MAX_OUTPUT_TOKENS: wholeNumber(4_096),
};

const environmentSchema = object({
  ...databaseFields,
  DATABASE_RESTORES: wholeNumber(0, 0),
  PORT: wholeNumber(3000, 0, 65_535),
  HOST: string(),
  CLIENT_TIMEOUT_MS: wholeNumber(30_000),
  LOG_LEVEL: string()
    .oneOf(LOG_LEVELS, mustBe(`one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
  ...modelFields,
  MODEL_CALLS_PER_DAY: wholeNumber(100_000, 1, 1_000_000_000),
  PROMPT_BUDGET_CHARS: wholeNumber(48_000),
  SMTP_URL: url(/^smtps?:\/\/./, 'smtp://localhost:2525'),
  MAIL_FROM: string()
    .required(MISSING)
    .matches(/\S@\S/, mustBe('an address such as Lorefinch <hello@example.org>')),
});

function checked<Values>(schema: Schema<Values> & { fields: object }, environment: Environment) {
  const given = Object.keys(schema.fields)
    .map((name) => [name, environment[name]?.trim()])
    .filter(([, value]) => value);
  try {
    return schema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new SettingsError([...new Set(error.errors)].join('\n'));
  }
}

/** @throws SettingsError */
export function readDatabaseSettings(environment: Environment): Settings['database'] {
  const env = checked(object(databaseFields), environment);
  return {
    url: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
    timeoutMs: env.DATABASE_TIMEOUT_MS,
  };
}

/** @throws SettingsError */
export function readModelSettings(environment: Environment): ModelSettings {
  const env = checked(object(modelFields), environment);
  return {
    baseUrl: env.MODEL_BASE_URL,
    name: env.MODEL_NAME,
    apiKey: env.MODEL_API_KEY,
    firstTokenTimeoutMs: env.MODEL_FIRST_TOKEN_TIMEOUT_MS,
    idleTimeoutMs: env.MODEL_IDLE_TIMEOUT_MS,
    totalTimeoutMs: env.MODEL_TOTAL_TIMEOUT_MS,
    maxOutputTokens: env.MODEL_MAX_OUTPUT_TOKENS,
  };
}

/**
 * A blank setting counts as not set.
 * @throws SettingsError
 */
export function readSettings(environment: Environment): Settings {
  const env = checked(environmentSchema, environment);
  return {
    port: env.PORT,
    host: env.HOST,
    logLevel: env.LOG_LEVEL,
    database: readDatabaseSettings(environment),
    restores: env.DATABASE_RESTORES,
    clientTimeoutMs: env.CLIENT_TIMEOUT_MS,
    model: readModelSettings(environment),
    modelCallsPerDay: env.MODEL_CALLS_PER_DAY,
    mail: { url: env.SMTP_URL, from: env.MAIL_FROM },
    promptBudgetChars: env.PROMPT_BUDGET_CHARS,
  };
}
