import { randomUUID } from 'node:crypto';
import { createAccount } from '@lorefinch/dev-server/client';
import { startStack } from '@lorefinch/dev-server/stack';
import { afterAll, afterEach } from 'vitest';
import { createApi } from '@/services/api';
import { DeviceCache } from '@/services/cache/deviceCache';
import { selectExchanges } from '@/store/chat/exchanges';
import { loadMessages } from '@/store/chat/threadThunks';
import { createStore } from '@/store/createStore';
import { closeAccount } from '@/store/session/accountLifecycle';
import { launch, signIn } from '@/store/session/sessionThunks';
import { sync } from '@/store/sync/syncThunks';
import { openSqlite } from './sqlite.ts';

export const stack = await startStack();
const running = new Set<Device>();

afterEach(() => {
  running.forEach((device) => device.switchOff());
  stack.reset();
});
afterAll(stack.close);

const forgetfulStorage = {
  getItem: async () => null,
  setItem: async () => undefined,
  removeItem: async () => undefined,
};

/** The app's real store and services, without its screens, talking to the real server. */
export class Device {
  disk = openSqlite();
  fileCopies: string[] = [];
  timeZone = 'UTC';
  storage = forgetfulStorage;
  foregroundListeners = new Set<() => void>();
  backgroundListeners = new Set<() => void>();
  connectionListeners = new Set<(connected: boolean) => void>();
  /** Stands between the store and the API. */
  link = (api) => api;
  store;

  async switchOn() {
    const services = {
      api: (credentials) => this.link(createApi({ apiUrl: stack.url, fetch, credentials })),
      openCache: () => DeviceCache.open(this.disk),
      newId: randomUUID,
      timeZone: () => this.timeZone,
      deleteFileCopies: () => {
        this.fileCopies = [];
      },
      afterDrawing: (work) => work(),
      onConnectionChange: (listener) => {
        this.connectionListeners.add(listener);
        return () => this.connectionListeners.delete(listener);
      },
      onForeground: (listener) => {
        this.foregroundListeners.add(listener);
        return () => this.foregroundListeners.delete(listener);
      },
      onBackground: (listener) => {
        this.backgroundListeners.add(listener);
        return () => this.backgroundListeners.delete(listener);
      },
    };
    this.store = createStore(services, this.storage).store;
    running.add(this);
    await this.run(launch());
    return this;
  }

  switchOff() {
    this.run((dispatch, _, { account }) => account && dispatch(closeAccount(account, null)));
    running.delete(this);
  }

  restart() {
    this.switchOff();
    return this.switchOn();
  }

  async signIn(account) {
    await this.run(signIn(account));
    await this.run(sync());
  }

  async chat(bot) {
    await this.run(loadMessages(bot.id));
    return this.select(selectExchanges, bot.id);
  }

  get account() {
    return this.run((_dispatch, _getState, { account }) => account);
  }

  run = (thunk) => this.store.dispatch(thunk);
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
