import type { ApiErrorBody, ErrorCode, Problems } from '@lorefinch/core';

/** `network`: no answer came from the server. `storage`: the device's database refused. */
export type FailureCode = ErrorCode | 'network' | 'storage';

/** What every service throws, and every thunk rejects with. */
export class Failure extends Error {
  override readonly name = 'Failure';
  readonly code: FailureCode;
  readonly problems: Problems;
  readonly resetsAt: string | undefined;

  constructor(
    code: FailureCode,
    details: Pick<ApiErrorBody, 'problems' | 'resetsAt'> & { cause?: unknown } = {},
  ) {
    super(code, { cause: details.cause });
    this.code = code;
    this.problems = details.problems ?? {};
    this.resetsAt = details.resetsAt;
  }
}

export const toFailure = (error: unknown): Failure =>
  error instanceof Failure ? error : new Failure('internal', { cause: error });

/** Some devices name a zone that the server has never heard of. That must not lock anyone out. */
export const isUnknownTimeZone = (error: unknown) => 'timeZone' in toFailure(error).problems;
