import type { Api, Credentials } from './api';
import type { DeviceCache } from './cache/deviceCache';

type Unsubscribe = () => void;

/** All that the store needs from the network and the device. */
export interface Services {
  api: (credentials?: Credentials) => Api;
  /** `onWaiting` is called if another browser tab has the database, until that tab closes. */
  openCache: (onWaiting: () => void) => Promise<DeviceCache>;
  newId: () => string;
  timeZone: () => string;
  onConnectionChange: (listener: (connected: boolean) => void) => Unsubscribe;
  onForeground: (listener: () => void) => Unsubscribe;
}
