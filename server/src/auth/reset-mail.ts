import { RESET_CODE_MINUTES, type MailLanguage } from '@lorefinch/core';
import type { Mail } from '../mail/mailer.ts';

const WORDING: Record<MailLanguage, (code: string) => Omit<Mail, 'to'>> = {
  en: (code) => ({
    subject: 'Reset your Lorefinch password',
    text: `Your Lorefinch code is ${code}

Enter it in the app within ${RESET_CODE_MINUTES} minutes to choose a new password.

If you didn't ask for it, ignore this mail. Your password hasn't changed.
`,
  }),
  pt: (code) => ({
    subject: 'Redefina sua senha do Lorefinch',
    text: `Seu código do Lorefinch é ${code}

Digite-o no app em até ${RESET_CODE_MINUTES} minutos para escolher uma nova senha.

Se você não pediu o código, ignore este e-mail. Sua senha não mudou.
`,
  }),
};

export const resetMail = (to: string, code: string, language: MailLanguage = 'en'): Mail => ({
  to,
  ...WORDING[language](code),
});
