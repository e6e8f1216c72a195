// A schema reports a problem as a code such as `too_long:60`. The API words it in English, and the
// app words it in the user's language.
const WORDING = {
  required: 'is required',
  wrong_type: 'must be {detail}',
  too_long: 'must be at most {detail} characters',
  too_short: 'must be at least {detail} characters',
  too_many: 'must have at most {detail} items',
  too_few: 'must have at least {detail} items',
  too_high: 'must be at most {detail}',
  too_low: 'must be at least {detail}',
  not_one_of: 'must be one of: {detail}',
  bad_characters: 'holds a character that is not text',
  bad_email: 'must be an e-mail address',
  bad_reset_code: 'must be {detail} digits',
  email_taken: 'already has an account',
  wrong_password: 'is wrong',
  wrong_reset_code: 'is wrong or has expired',
} as const;

export type ProblemKind = keyof typeof WORDING;

/** Problem codes by the path of the field, such as `messages[0].text`. */
export type Problems = Record<string, string>;

export function problem(kind: ProblemKind, detail?: string | number): string {
  return detail === undefined ? kind : `${kind}:${detail}`;
}

const isProblemKind = (kind: string): kind is ProblemKind => Object.hasOwn(WORDING, kind);

/** Undefined for a message that is no problem code. */
export function readProblem(code: string): { kind: ProblemKind; detail: string } | undefined {
  const [kind = '', ...detail] = code.split(':');
  return isProblemKind(kind) ? { kind, detail: detail.join(':') } : undefined;
}

export function describeProblem(field: string, code: string): string {
  const known = readProblem(code);
  if (!known) return code;
  return `${field} ${WORDING[known.kind].replace('{detail}', () => known.detail)}`;
}
