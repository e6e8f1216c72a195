import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';
import { afterDrawing } from './afterDrawing';
import { createApi } from './api';
import { openDeviceCache } from './cache/openDeviceCache';
import { deleteFileCopies } from './fileCopies';
import type { Services } from './services';

export interface DeviceOptions extends Pick<Services, 'billing'> {
  apiUrl: string;
}

function onAppState(isActive: boolean, listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === isActive) listener();
  });
  return () => subscription.remove();
}

export function createDeviceServices({ apiUrl, billing }: DeviceOptions): Services {
  // Left alone, netinfo would poll a third party's address. A sync tells if the server is in reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    api: (credentials) => createApi({ apiUrl, fetch, credentials }),
    billing,
    openCache: openDeviceCache,
    deleteFileCopies,
    newId: randomUUID,
    timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    afterDrawing,
    onConnectionChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForeground: (listener) => onAppState(true, listener),
    onBackground: (listener) => onAppState(false, listener),
  };
}
