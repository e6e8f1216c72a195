import { readSettings } from '@lorefinch/server';
import getPort, { portNumbers } from 'get-port';
import { untilAnswering } from '../client/index.ts';
import { ensureDevDatabase } from '../database/index.ts';
import { startMailbox } from '../mail/index.ts';
import { startStandInModel } from '../model/index.ts';
import { seedDatabase } from '../seed/index.ts';
import { settingsFor } from '../stack/index.ts';
import { relayApiConditions } from './api-conditions.ts';
import { printBanner, printMail } from './banner.ts';
import { startApi, startBundler, startCompiler } from './processes.ts';

const LIFELIKE_PACE = { firstTokenMs: 300, chunkMs: 20 };
const USUAL_APP_PORT = 8081;

const freePortFrom = (port: number) => getPort({ port: portNumbers(port, port + 20) });

function onInterrupt(listener: () => void): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, listener);
  // A signal sent to npm alone ends its shell, which doesn't pass it on.
  const shell = process.ppid;
  setInterval(() => {
    if (process.ppid !== shell) listener();
  }, 500);
}

/** Runs everything until Ctrl-C, or until one part ends by itself. */
export async function runDev(): Promise<void> {
  const database = { url: await ensureDevDatabase() };
  const mailbox = await startMailbox(printMail);
  const model = await startStandInModel(LIFELIKE_PACE);
  const { MODEL_BASE_URL, MODEL_NAME = '' } = process.env;
  const env = {
    ...settingsFor({ database, mailbox, model }),
    ...(MODEL_BASE_URL && { MODEL_BASE_URL, MODEL_NAME }),
  };
  const settings = readSettings({ ...process.env, ...env });
  const logins = await seedDatabase(database.url);
  const ports = { api: await freePortFrom(settings.port), app: await freePortFrom(USUAL_APP_PORT) };

  const stop = new AbortController();
  onInterrupt(() => stop.abort());
  const api = startApi(stop.signal, { ...env, PORT: String(ports.api) });
  const parts = [api, startBundler(stop.signal, ports), startCompiler(stop.signal)];

  async function announce() {
    const apiUrl = `http://localhost:${ports.api}`;
    await untilAnswering(`${apiUrl}/health`, stop.signal);
    await untilAnswering(`http://localhost:${ports.app}/status`, stop.signal);
    printBanner({ ports, logins, realModel: MODEL_BASE_URL ? settings.model : undefined });
  }

  relayApiConditions(api);
  const firstToEnd = Promise.race(parts);
  try {
    const { command } = await Promise.race([firstToEnd, announce().then(() => firstToEnd)]);
    throw new Error(`This ended by itself: ${command}`);
  } catch (error) {
    if (!stop.signal.aborted) throw error;
  } finally {
    stop.abort();
    await Promise.all(parts);
  }
}
