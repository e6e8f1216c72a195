// A stand-in for the calls that the app makes to expo-notifications, after the library's docs.
const listeners = new Set<(response) => void>();
let lastResponse = null;

const newPhone = () => ({ grants: true, timesAsked: 0, channels: new Set(), scheduled: new Map() });

export const phone = {
  ...newPhone(),
  reset: () => Object.assign(phone, newPhone()),
  tap() {
    const [request] = phone.scheduled.values();
    const response = { notification: { request } };
    lastResponse = response;
    listeners.forEach((listener) => listener(response));
  },
};

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily' };

export async function requestPermissionsAsync() {
  phone.timesAsked += 1;
  return { granted: phone.grants && phone.channels.size > 0 };
}

export async function scheduleNotificationAsync({ identifier = crypto.randomUUID(), ...request }) {
  phone.scheduled.set(identifier, { identifier, ...request });
  return identifier;
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const setNotificationChannelAsync = async (id) => phone.channels.add(id);
export const cancelScheduledNotificationAsync = async (id) => phone.scheduled.delete(id);
export const dismissNotificationAsync = async () => undefined;
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);
