import { createAccount, type AccountOptions } from '../client/account.ts';
import { startMailbox } from '../mail/index.ts';
import { startStandInModel } from '../model/index.ts';
import { MovableClock } from '../stack/movable-clock.ts';
import { serveOnLoopback } from '../stack/serve.ts';
import { settingsFor } from '../stack/surroundings.ts';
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

/**
 * Makes an account that has studied for a month, up to yesterday. It uses a server of its own, so
 * that the clock can move and no real model is called.
 */
export async function createAccountWithHistory(databaseUrl: string, login: AccountOptions) {
  const today = new Date();
  const clock = new MovableClock();
  const goBack = (days: number) =>
    clock.set(new Date(today.getFullYear(), today.getMonth(), today.getDate() - days, STUDY_HOUR));
  goBack(Math.max(...MONTH.map(([daysAgo]) => daysAgo)));

  const [mailbox, model] = await Promise.all([startMailbox(), startStandInModel()]);
  const server = await serveOnLoopback(
    settingsFor({ database: { url: databaseUrl }, mailbox, model }),
    { clock },
  );
  try {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const account = await createAccount(server.url, { ...login, goal: GOAL, timeZone });
    await liveMonth(new Student(account, clock, model), goBack);
  } finally {
    await Promise.all([server.close(), mailbox.close(), model.close()]);
  }
}
