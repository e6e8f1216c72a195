import { RESET_CODE_MINUTES } from '@lorefinch/core';
import type { Mail } from '../mail/mailer.ts';

export const resetMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Reset your Lorefinch password',
  text: `Your Lorefinch code is ${code}

Enter it in the app within ${RESET_CODE_MINUTES} minutes to choose a new password.

If you didn't ask for it, ignore this mail. Your password hasn't changed.
`,
});
