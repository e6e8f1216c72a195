import { PLANS } from '@lorefinch/core';
import { openDatabase } from '../database/data-source.ts';
import { UserEntity } from '../entities/user.entity.ts';
import { createLogger } from '../runtime/logger.ts';
import { readDatabaseSettings, SettingsError } from '../runtime/settings.ts';

const USAGE = `Usage: npm run plan -- <email> ${PLANS.join('|')}`;

/** The operator's way to set a user's plan. */
export async function runPlanCommand(
  [address, wanted, ...extra]: string[],
  environment: NodeJS.ProcessEnv,
): Promise<{ done: boolean; message: string }> {
  const email = address?.trim().toLowerCase();
  const plan = PLANS.find((known) => known === wanted);
  if (!email || !plan || extra.length > 0) return { done: false, message: USAGE };

  let database;
  try {
    database = await openDatabase(readDatabaseSettings(environment), createLogger('warn'));
    const { affected } = await database.manager.update(UserEntity, { email }, { plan });
    return affected
      ? { done: true, message: `${email} is on the ${plan} plan.` }
      : { done: false, message: `No account has the address ${email}.` };
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    return { done: false, message: error.message };
  } finally {
    await database?.destroy();
  }
}
