import Constants from 'expo-constants';

/** The computer that served this bundle, under the name by which this device reached it. */
const bundleHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const apiUrl = `http://${bundleHost}:${String(process.env.EXPO_PUBLIC_DEV_API_PORT)}`;
