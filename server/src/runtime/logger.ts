import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { QueryFailedError } from 'typeorm';

export type { Logger };
export const LOGGER = Symbol('Logger');

/** Only listed properties are logged, because the others can hold what a user wrote. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    // PostgreSQL's messages quote values. The statement has only placeholders.
    message: error instanceof QueryFailedError ? error.query : error.message,
    stack: error.stack?.replace(error.message, ''),
  };
}

/** Writes one JSON object a line, to standard output unless given a destination. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}
