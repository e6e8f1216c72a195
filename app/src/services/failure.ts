import { ERROR_STATUS, type ApiErrorBody, type ErrorCode, type Problems } from '@lorefinch/core';

/** `network`: no answer came from the server. `storage`: the device's database refused. */
export type FailureCode = ErrorCode | 'network' | 'storage';

/** What every service throws, and every thunk rejects with. */
export class Failure extends Error {
  override readonly name = 'Failure';
  readonly code: FailureCode;
  readonly problems: Problems;
  readonly reason: ApiErrorBody['reason'];

  constructor(
    code: FailureCode,
    details: Pick<ApiErrorBody, 'problems' | 'reason'> & { cause?: unknown } = {},
  ) {
    super(code, { cause: details.cause });
    this.code = code;
    this.problems = details.problems ?? {};
    this.reason = details.reason;
  }
}

export const toFailure = (error: unknown): Failure =>
  error instanceof Failure ? error : new Failure('internal', { cause: error });

/** For `catch`: these failures give undefined, and any other is thrown on. */
export const ignoring =
  (...codes: FailureCode[]) =>
  (error: unknown): undefined => {
    if (!codes.includes(toFailure(error).code)) throw error;
  };

export const ignoreNotFound = ignoring('not_found');

/** The server refused the request itself, and neither waiting nor signing in will change that. */
export function isPermanent(code: FailureCode): boolean {
  if (code === 'network' || code === 'storage') return false;
  const status = ERROR_STATUS[code];
  return status < 500 && status !== ERROR_STATUS.unauthorized && status !== ERROR_STATUS.throttled;
}

/** Some devices name a zone that the server has never heard of. That must not lock anyone out. */
export const isUnknownTimeZone = (error: unknown) => 'timeZone' in toFailure(error).problems;
