import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.lorefinch';
const VIOLET = '#6A4DFF';

const config: ExpoConfig = {
  name: 'Lorefinch',
  slug: 'lorefinch',
  scheme: 'lorefinch',
  version: '0.1.0',
  description: 'A study bot for every subject.',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // The device's database holds the session token and the user's chats.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: VIOLET },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'pt'] }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: VIOLET }],
    [
      'expo-splash-screen',
      // The system draws this before the chosen theme can be read, so one colour serves both.
      { image: './assets/adaptive-icon.png', imageWidth: 200, backgroundColor: VIOLET },
    ],
  ],
  // The server has its API at the root, and the web build under this path.
  experiments: { baseUrl: '/app' },
};

export default config;
