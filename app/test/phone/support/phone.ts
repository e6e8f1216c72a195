// A phone in a user's hand. Each test file has one of its own, with an empty disk.
import { format } from 'node:util';
import { createAccount } from '@lorefinch/dev-server/client';
import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { createElement } from 'react';
import { system } from './system';
import { layOut, nativeViews } from './views';

const PATIENCE_MS = 120_000;

const errors = [];
jest.spyOn(console, 'error').mockImplementation((...parts) => errors.push(format(...parts)));

afterEach(() => expect(errors).toEqual([]));
afterAll(() => void (system.isOn = false));

export const newAccount = (options) => createAccount(process.env.EXPO_PUBLIC_API_URL, options);

/** Starts the app from its production entry. */
export async function launch() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  // The server and the database answer in their own time, and React draws as it would on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const [, rootComponent] = register.mock.lastCall;
  await renderAsync(createElement(rootComponent()));
}

function withWordsOnScreen(error) {
  const words = inReach()
    .queryAllByText(/\w/)
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
  return new Error(`The screen says: ${words.join(' | ')}\n${error.stack}`);
}

/** Tries `check` until it passes, or until the app logs an error. */
export async function eventually(check) {
  const outcome = await waitFor(() => errors.length > 0 || layOut().then(check), {
    timeout: PATIENCE_MS,
    onTimeout: withWordsOnScreen,
  });
  expect(errors).toEqual([]);
  return outcome;
}

export const topDialog = () => nativeViews(({ type }) => type === 'Modal').at(-1);

/** Queries for what a finger can reach: the dialog on top, or else the screen. */
const inReach = () => within(topDialog() ?? screen.UNSAFE_root);

/** Waits for an element, and uses it in the same moment, before anything can replace it. */
const first = (query, wanted, options, action) =>
  eventually(async () => {
    // A `getBy` that fails prints the whole tree, which is too slow for each try.
    const [found] = inReach()[query](wanted, options);
    if (!found) throw new Error(`Found no ${wanted} ${options.name ?? ''}`);
    await action?.(found);
    return found;
  });

export const see = (text) => first('queryAllByText', text, {});

export const find = (role, name, action) =>
  first('queryAllByRole', role, { name, disabled: false, busy: false }, action);

export const field = (label, action) => first('queryAllByLabelText', label, {}, action);

export const tap = (name, role = 'button') =>
  find(role, name, (control) => fireEventAsync.press(control));

export const type = (label, text) =>
  field(label, (input) => fireEventAsync.changeText(input, text));

export async function signIn({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
}

export async function signOut() {
  await tap('Settings', 'tab');
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
  await field('E-mail');
}

/** Android's Back button, which goes to the dialog on top if there is one. iOS has a button on screen. */
export async function goBack() {
  if (Platform.OS === 'ios') return tap(/^(Back|Close)$/);
  const dialog = topDialog();
  if (dialog) await fireEventAsync(dialog, 'requestClose');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function openLink(url) {
  system.link = url;
  const { calls, results } = Linking.addEventListener.mock;
  const listening = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => listening.forEach(([, listener]) => listener({ url })));
}

export async function tapReminder() {
  const [request] = system.reminders.values();
  system.lastTap = { notification: { request } };
  await act(async () =>
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', system.lastTap),
  );
}
