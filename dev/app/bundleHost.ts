import Constants from 'expo-constants';

/** The computer that served this bundle, under the name by which this device reached it. */
export const bundleHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
