import { readProblem } from '@lorefinch/core';
import type { FailureCode } from '@/services/failure';
import { i18n } from './config';

/** Words a schema's problem code, such as `too_long:60`, to stand beside its field. */
export function problemText(code: string): string {
  const { kind, detail } = readProblem(code) ?? { kind: 'wrong_type', detail: '' };
  return i18n.t(`errors.problems.${kind}`, { detail });
}

/** Says what went wrong and what to do next. */
export function failureText(code: FailureCode): string {
  return i18n.t(`errors.failures.${code}`);
}
