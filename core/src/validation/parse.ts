import { ValidationError, type Schema } from 'yup';
import type { Problems } from './problems.ts';

export type Parsed<Value> = { ok: true; value: Value } | { ok: false; problems: Problems };

/**
 * Checks untrusted input, then trims it and fills in defaults. The check comes first and is strict,
 * because casting would turn `7` or `{}` into a name.
 */
export function parseInput<Value>(schema: Schema<Value>, input: unknown): Parsed<Value> {
  try {
    schema.validateSync(input, { strict: true, abortEarly: false, disableStackTrace: true });
    return { ok: true, value: schema.cast(input) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems: Problems = {};
    for (const { path, message } of error.inner) {
      problems[path?.length ? path : 'body'] ??= message;
    }
    return { ok: false, problems };
  }
}
