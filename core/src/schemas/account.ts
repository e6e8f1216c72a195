import { boolean, object, string, type InferType } from 'yup';
import { MAX_LENGTH, MIN_PASSWORD_LENGTH, RESET_CODE_DIGITS } from '../limits.ts';
import { isTimeZone } from '../rules/days.ts';
import { isLongerThan } from '../text/length.ts';
import {
  choice,
  instant,
  onString,
  rawString,
  record,
  requiredText,
  requiredUuid,
  text,
} from '../validation/fields.ts';
import { problem } from '../validation/problems.ts';

export const ROLES = ['learner', 'teacher'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const PLANS = ['free', 'paid'] as const;
const MAIL_LANGUAGES = ['en', 'pt'] as const;

export type Role = (typeof ROLES)[number];
export type ThemeChoice = (typeof THEME_CHOICES)[number];
export type Plan = (typeof PLANS)[number];
export type MailLanguage = (typeof MAIL_LANGUAGES)[number];

// yup alone passes slips such as ana@gmail and ana..b@gmail.com, which no reset code would reach.
const emailFormat = string()
  .email()
  .matches(/^[^.@]+(\.[^.@]+)*@[^.@]+(\.[^.@]+)+$/, { excludeEmptyString: true });
const email = requiredText(MAX_LENGTH.email)
  .transform(onString((value) => value.toLowerCase()))
  .test('email', problem('bad_email'), (value) =>
    emailFormat.isValidSync(value.trim().slice(0, MAX_LENGTH.email)),
  );

const password = rawString()
  .required(problem('required'))
  .test(
    'length',
    problem('too_long', MAX_LENGTH.password),
    (value) => !isLongerThan(value, MAX_LENGTH.password),
  );

const newPassword = password.test('strength', problem('too_short', MIN_PASSWORD_LENGTH), (value) =>
  isLongerThan(value, MIN_PASSWORD_LENGTH - 1),
);

const timeZone = rawString().test(
  'zone',
  problem('wrong_type', 'an IANA time zone such as Europe/London'),
  (value) => value === undefined || isTimeZone(value),
);

// A code pasted from a mail often brings spaces along.
const withoutSpaces = (value: string) => value.replace(/\s/g, '');
const RESET_CODE = new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`);
const resetCode = rawString()
  .required(problem('required'))
  .transform(onString(withoutSpaces))
  .test('digits', problem('bad_reset_code', RESET_CODE_DIGITS), (value) =>
    RESET_CODE.test(withoutSpaces(value)),
  );

export const signUpSchema = record({ email, password: newPassword, timeZone });
export const signInSchema = record({ email, password, timeZone });
export const resetRequestSchema = record({ email, language: choice(MAIL_LANGUAGES) });
export const resetConfirmSchema = record({ email, code: resetCode, password: newPassword });
export const passwordChangeSchema = record({ password, newPassword });
export const accountDeletionSchema = record({ password });

export const userPatchSchema = record({
  role: choice(ROLES),
  goal: text(MAX_LENGTH.goal),
  theme: choice(THEME_CHOICES),
  timeZone,
  plan: choice(PLANS),
});

export const userSchema = object({
  id: requiredUuid(),
  email: string().defined(),
  role: choice(ROLES).defined(),
  /** False until the user has chosen a role. */
  onboarded: boolean().defined(),
  goal: string().defined(),
  theme: choice(THEME_CHOICES).defined(),
  plan: choice(PLANS).defined(),
  timeZone: string().defined(),
  createdAt: instant().defined(),
});

export const sessionSchema = object({ token: string().defined(), user: userSchema.defined() });

export type SignUpInput = InferType<typeof signUpSchema>;
export type SignInInput = InferType<typeof signInSchema>;
export type ResetRequestInput = InferType<typeof resetRequestSchema>;
export type ResetConfirmInput = InferType<typeof resetConfirmSchema>;
export type PasswordChangeInput = InferType<typeof passwordChangeSchema>;
export type AccountDeletionInput = InferType<typeof accountDeletionSchema>;
export type UserPatch = InferType<typeof userPatchSchema>;
export type User = InferType<typeof userSchema>;
export type Session = InferType<typeof sessionSchema>;
