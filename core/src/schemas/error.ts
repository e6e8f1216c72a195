import type { Problems } from '../validation/problems.ts';
import type { RefusalReason } from './source.ts';

export const ERROR_STATUS = {
  invalid_input: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  artefact_failed: 422,
  unreadable_file: 422,
  daily_limit: 429,
  server_limit: 429,
  throttled: 429,
  internal: 500,
  model_unavailable: 502,
  unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ApiErrorBody {
  statusCode: number;
  code: ErrorCode;
  message: string;
  /** What is wrong with each field, in English. */
  fields?: Record<string, string>;
  /** The same as codes, for a client to word in its own language. */
  problems?: Problems;
  /** With `daily_limit`, `server_limit` and `throttled`: when to try again. */
  resetsAt?: string;
  /** Why source material was refused. */
  reason?: RefusalReason;
}
