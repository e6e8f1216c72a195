import {
  describeProblem,
  ERROR_STATUS,
  type ApiErrorBody,
  type ErrorCode,
  type Problems,
} from '@lorefinch/core';

type Details = Pick<ApiErrorBody, 'fields' | 'problems' | 'resetsAt' | 'reason'>;

/** An error that the client is told as it stands. */
export class ApiError extends Error {
  readonly body: ApiErrorBody;

  constructor(code: ErrorCode, message: string, details?: Details) {
    super(message);
    this.body = { statusCode: ERROR_STATUS[code], code, message, ...details };
  }

  static ofFields(problems: Problems, code: ErrorCode = 'invalid_input'): ApiError {
    const fields = Object.fromEntries(
      Object.entries(problems).map(([field, problem]) => [field, describeProblem(field, problem)]),
    );
    return new ApiError(code, Object.values(fields).join('; '), { fields, problems });
  }

  /** Also for someone else's record, so that a stranger can't tell the two apart. */
  static notFound(what: string): ApiError {
    return new ApiError('not_found', `There is no such ${what}.`);
  }

  static unauthorized(): ApiError {
    return new ApiError('unauthorized', 'Sign in to continue.');
  }
}
