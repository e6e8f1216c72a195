import './calendar.ts';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createAccount } from '@lorefinch/dev-server/client';
import { startStack } from '@lorefinch/dev-server/stack';
import { millisecondsInMinute } from 'date-fns/constants';
import { afterAll, afterEach, vi } from 'vitest';
import { createApi } from '@/services/api';
import { DeviceCache } from '@/services/cache/deviceCache';
import { selectExchanges } from '@/store/chat/exchanges';
import { loadMessages } from '@/store/chat/threadThunks';
import { createStore } from '@/store/createStore';
import { closeAccount } from '@/store/session/accountLifecycle';
import { launch, signIn } from '@/store/session/sessionThunks';
import { openSqlite } from './sqlite.ts';
import { Timers } from './timers.ts';

// Nothing here is timed, so the limit only has to end a test that hangs.
vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

export const stack = await startStack();
const switchedOn = new Set<Device>();

afterEach(async () => {
  for (const device of switchedOn) await device.switchOff();
  stack.reset();
});
afterAll(stack.close);

/**
 * The app's real store and services, without its screens, talking to the real server. Nothing
 * happens behind a test's back: each step ends only once the syncs and writes that it began have,
 * and a timer fires only when the test lets time pass.
 */
export class Device {
  disk = openSqlite();
  /** What AsyncStorage would hold. */
  storage: Record<string, string> = {};
  fileCopies: string[] = [];
  timeZone = 'UTC';
  /** Emit `foreground`, `background`, or `connection` with whether there is one. */
  system = new EventEmitter();
  timers = new Timers();
  /** Stands between the store and the API. */
  link = (api) => api;
  store;
  #persistor;

  async switchOn() {
    const on = (event) => (listener) => {
      this.system.on(event, listener);
      return () => this.system.off(event, listener);
    };
    const services = {
      api: (credentials) => this.link(createApi({ apiUrl: stack.url, fetch, credentials })),
      openCache: () => DeviceCache.open(this.disk),
      newId: randomUUID,
      timeZone: () => this.timeZone,
      deleteFileCopies: () => (this.fileCopies = []),
      afterDrawing: (work) => work(),
      onConnectionChange: on('connection'),
      onForeground: on('foreground'),
      onBackground: on('background'),
    };
    const storage = {
      getItem: async (key) => this.storage[key] ?? null,
      setItem: async (key, value) => (this.storage[key] = value),
    };
    const { store, persistor } = createStore(services, storage, this.timers.start);
    this.store = store;
    this.#persistor = persistor;
    switchedOn.add(this);
    await this.until(({ _persist }) => _persist.rehydrated);
    await this.run(launch());
    return this;
  }

  async switchOff() {
    await this.#persistor.flush();
    // Closing the account only stops its work here, so the preferences mustn't hear of it.
    this.#persistor.pause();
    if (this.account) this.start(closeAccount(this.account, null));
    switchedOn.delete(this);
    await this.disk.untilIdle();
  }

  async restart() {
    await this.switchOff();
    return this.switchOn();
  }

  /** Dispatches, and waits for nothing. */
  start(thunk) {
    return this.store.dispatch(thunk);
  }

  /** Dispatches, and waits for the result and for all that it set going. */
  async run(thunk) {
    try {
      return await this.start(thunk);
    } finally {
      await this.untilIdle();
    }
  }

  async untilIdle() {
    do {
      await this.account?.sync.running;
      await this.disk.untilIdle();
    } while (this.account?.sync.running);
  }

  /** Resolves once `holds` is true of the store's state. */
  until(holds) {
    return new Promise<void>((resolve) => {
      const check = () => {
        if (!this.select(holds)) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = this.store.subscribe(check);
      check();
    });
  }

  passTime(ms) {
    this.timers.advance(ms);
    return this.untilIdle();
  }

  /** Lets time pass until the device has nothing more to ask the server. */
  async untilSettled() {
    while (this.timers.count > 0) await this.passTime(millisecondsInMinute);
  }

  signIn(account) {
    return this.run(signIn(account));
  }

  async chat(bot) {
    await this.run(loadMessages(bot.id));
    return this.select(selectExchanges, bot.id);
  }

  get account() {
    return this.start((_dispatch, _getState, { account }) => account);
  }

  select = (selector, ...args) => selector(this.store.getState(), ...args);
}

export async function deviceOf(account) {
  const device = await new Device().switchOn();
  await device.signIn(account);
  return device;
}

/** A new learner with one bot, signed in on a device. */
export async function learnerOnDevice() {
  const account = await createAccount(stack.url);
  const bot = await account.createBot();
  return { account, bot, device: await deviceOf(account) };
}
