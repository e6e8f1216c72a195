// Stands in for native code, with a library's own mock where that does enough.
import 'react-native-gesture-handler/jestSetup';
import { AppState, Dimensions, NativeModules } from 'react-native';
import { createFetchModule } from './network';
import { system } from './system';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// Reanimated runs on a thread of its own, and only the sheet's sliding needs it.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('@gorhom/bottom-sheet', () => ({ handleComponent, children }) => {
  const { createElement, Fragment } = require('react');
  return createElement(Fragment, null, createElement(handleComponent), children);
});
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('react-native-safe-area-context', () => {
  const { insets, window } = require('./system').system;
  const mock = require('react-native-safe-area-context/jest/mock').default;
  return { ...mock, initialWindowMetrics: { insets, frame: window } };
});
jest.mock('react-native/Libraries/Modal/Modal', () => require('./Modal'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => require('./system').system.link,
  clearInitialURL: () => void (require('./system').system.link = null),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => {
    const sqlite = await require('sql.js')();
    return require('../../support/sqlConnection').connectionTo(new sqlite.Database());
  },
}));
jest.mock('react-native-view-shot', () => ({
  async captureRef() {
    const { File, Paths } = require('expo-file-system');
    const picture = new File(Paths.cache, 'capture.png');
    picture.write('the captured picture');
    return process.env.EXPO_OS === 'ios' ? new URL(picture.uri).pathname : picture.uri;
  },
  releaseCapture: jest.fn(),
}));

AppState.currentState = 'active';
Dimensions.set({ window: system.window, screen: system.window });

for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${picker}Picker`] = {};
}

const permission = async () => ({ granted: system.allowsNotifications });

Object.assign(expo.modules, {
  ExpoFetchModule: createFetchModule(expo),
  ExpoDocumentPicker: { getDocumentAsync: system.pickFiles },
  ExpoHaptics: { notificationAsync: system.vibrate },
  ExpoSharing: { shareAsync: system.shareFile },
  ExpoSpeech: { speak: system.speak, stop: jest.fn() },
  ExpoSplashScreen: { preventAutoHideAsync: jest.fn(), hide: system.hideSplash },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      void system.reminders.set(identifier, { identifier, content, trigger }),
    cancelScheduledNotificationAsync: async (identifier) =>
      void system.reminders.delete(identifier),
  },
  ExpoNotificationsEmitter: {
    removeListeners: jest.fn(),
    getLastNotificationResponse: () => system.lastTap,
    clearLastNotificationResponse: () => void (system.lastTap = null),
  },
});
