/** What the phone's system holds, and what the app has asked of it. */
export const system = {
  /** The app has no end of its own. Once the phone is off, no timer or answer reaches it. */
  isOn: true,
  insets: { top: 59, bottom: 34, left: 0, right: 0 },
  window: { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 },
  link: null,
  lastTap: null,
  allowsNotifications: false,
  reminders: new Map(),
  hideSplash: jest.fn(),
  pickFiles: jest.fn(),
  shareFile: jest.fn(),
  speak: jest.fn(),
  vibrate: jest.fn(),
};
