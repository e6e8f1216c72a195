import type { TextInputProps } from 'react-native';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

// What gives each field the right keypad, and lets a password manager fill it.
export const EMAIL_FIELD = {
  ...VERBATIM,
  inputMode: 'email',
  autoComplete: 'email',
} satisfies TextInputProps;

export const PASSWORD_FIELD = {
  ...VERBATIM,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextInputProps;

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
} satisfies TextInputProps;
