import { createAccount, type AccountOptions } from '../client/account.ts';
import type { Stack } from '../stack/index.ts';
import { MONTH } from './month.ts';
import { Student } from './student.ts';

const GOAL = 'Get the grades for a biochemistry degree';
const STUDY_HOUR = 17;

async function liveMonth(student: Student, goBack: (days: number) => void) {
  for (const [index, [daysAgo, activity]] of MONTH.entries()) {
    if (daysAgo !== MONTH[index - 1]?.[0]) {
      goBack(daysAgo);
      await student.review();
    }
    await activity(student);
  }
}

/** Makes an account that has studied for a month, up to yesterday. */
export async function createAccountWithHistory(
  { url, clock, model }: Stack,
  login: AccountOptions,
) {
  const today = clock.now();
  const goBack = (days: number) =>
    clock.set(new Date(today.getFullYear(), today.getMonth(), today.getDate() - days, STUDY_HOUR));
  goBack(Math.max(...MONTH.map(([daysAgo]) => daysAgo)));

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const account = await createAccount(url, { ...login, goal: GOAL, timeZone });
  await liveMonth(new Student(account, clock, model), goBack);
  clock.set(today);
}
