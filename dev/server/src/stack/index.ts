import type { ServerOptions } from '@lorefinch/server';
import { Faults } from './faults.ts';
import { MovableClock } from './movable-clock.ts';
import { serveOnLoopback } from './serve.ts';
import { settingsFor, startSurroundings } from './surroundings.ts';
import { TrustingVerifier } from './trusting-verifier.ts';

export { settingsFor, startSurroundings };

export interface StackOptions extends Partial<Pick<ServerOptions, 'logger' | 'webRoot'>> {
  /** A database to use and keep, in place of a scratch one. */
  databaseUrl?: string;
  /** Settings to add or replace, by their names in the environment. */
  env?: Record<string, string>;
  /** Lets users set their own plan, as under `npm run dev`. */
  purchases?: boolean;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts the real server in this process, on a scratch database and the stand-ins. */
export async function startStack({ databaseUrl, env, purchases, ...parts }: StackOptions = {}) {
  const surroundings = await startSurroundings(databaseUrl);
  const { database, mailbox, model } = surroundings;
  const clock = new MovableClock();
  const faults = new Faults();
  const server = await serveOnLoopback(
    { ...settingsFor(surroundings), ...env },
    {
      ...parts,
      clock,
      middleware: faults.middleware,
      purchaseVerifier: purchases ? new TrustingVerifier() : undefined,
    },
  ).catch(async (error: unknown) => {
    await surroundings.close();
    throw error;
  });

  return {
    url: server.url,
    databaseUrl: database.url,
    model,
    mailbox,
    clock,
    faults,
    /** Undoes what a test did to the model, the clock and the faults. Records stay. */
    reset: () => {
      model.reset();
      clock.reset();
      faults.clear();
    },
    close: async () => {
      // The server would wait for any reply that the model still holds.
      await Promise.all([model.close(), server.close()]);
      await surroundings.close();
    },
  };
}
