import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';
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
  // Left alone, netinfo would check reachability against a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    api: (credentials) => createApi({ apiUrl, fetch, credentials }),
    billing,
    openCache: openDeviceCache,
    deleteFileCopies,
    newId: randomUUID,
    timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    onConnectionChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForeground: (listener) => onAppState(true, listener),
    onBackground: (listener) => onAppState(false, listener),
  };
}
