// Makes Node's globals a phone's. Expo's own runtime is installed over them next, as on a phone.
import { Platform } from 'react-native';
import 'react-native/Libraries/Core/setUpNavigator';
import 'react-native/Libraries/Core/setUpXHR';
import { system } from './system';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: require('./network').networking,
}));

Object.assign(process.env, { EXPO_OS: Platform.OS });

for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (work, ms, ...args) => start(() => system.isOn && work(...args), ms).unref();
}

const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

/** What Node has, and neither Hermes 250829098 nor React Native nor Expo provides. */
const MISSING = [
  [globalThis, ['Atomics', 'BroadcastChannel', 'CompressionStream', 'DecompressionStream']],
  [globalThis, ['FinalizationRegistry', 'Iterator', 'MessageChannel', 'crypto']],
  [Intl, Object.getOwnPropertyNames(Intl).filter((name) => !HERMES_INTL.includes(name))],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
  [iterators, Object.getOwnPropertyNames(iterators)],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [ArrayBuffer.prototype, ['resize', 'transfer']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [RegExp, ['escape']],
];

for (const [owner, names] of MISSING) names.forEach((name) => Reflect.deleteProperty(owner, name));
