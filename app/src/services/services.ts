import type { Api, Credentials } from './api';
import type { BillingService } from './billing';
import type { DeviceCache } from './cache/deviceCache';

type Unsubscribe = () => void;

/** All that the store needs from the network and the device. */
export interface Services {
  api: (credentials?: Credentials) => Api;
  /** Without one nothing is sold, and the server's operator grants the paid plan. */
  billing?: BillingService;
  /** `onWaiting` is called if another browser tab has the database, until that tab closes. */
  openCache: (onWaiting: () => void) => Promise<DeviceCache>;
  /** Deletes the app's copies of the files that were picked, shared or exported. */
  deleteFileCopies: () => void;
  newId: () => string;
  timeZone: () => string;
  afterDrawing: (work: () => void) => void;
  onConnectionChange: (listener: (connected: boolean) => void) => Unsubscribe;
  onForeground: (listener: () => void) => Unsubscribe;
  /** In a browser, this is also the last call before the page closes or reloads. */
  onBackground: (listener: () => void) => Unsubscribe;
}
