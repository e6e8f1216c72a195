import type { ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Fault, Faults } from '../stack/faults.ts';

/** The words that a developer can type in the terminal. */
export const API_CONDITIONS = new Map<string, Fault>([
  ['slow', { delayMs: 2_500 }],
  ['failing', { error: 'unavailable' }],
  ['unreachable', { drop: 'request' }],
  ['normal', {}],
]);

const STARTED = 'started';

type ApiProcess = Pick<ChildProcess, 'on'> & { sendMessage: (word: string) => Promise<void> };

/** In the terminal's process: passes the typed word to the API, again after each restart. */
export function relayApiConditions(api: ApiProcess): void {
  let condition = 'normal';
  api.on('message', (message) => {
    if (message === STARTED) void api.sendMessage(condition);
  });
  createInterface({ input: process.stdin }).on('line', (line) => {
    if (API_CONDITIONS.has(line.trim())) condition = line.trim();
    void api.sendMessage(condition);
    console.log(`  The API is ${condition}.`);
  });
}

/** In the API's process. */
export function obeyApiConditions(faults: Faults): void {
  process.on('message', (condition: string) => {
    faults.clear();
    faults.add(API_CONDITIONS.get(condition) ?? {});
  });
  process.send?.(STARTED);
}
