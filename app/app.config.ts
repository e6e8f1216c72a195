import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APP_ID = 'app.lorefinch';
const VIOLET = '#6A4DFF';

// Expo's template and the libraries ask for these, for features that the app doesn't use.
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'Lorefinch',
  slug: 'lorefinch',
  scheme: 'lorefinch',
  version: '1.0.0',
  description: 'A study bot for every subject.',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // The device's database holds the session token and the user's chats.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    // React Navigation doesn't support it: Back would leave the app instead of the screen.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: VIOLET,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Both languages run left to right, whatever the phone's own does.
    ['expo-localization', { supportedLocales: ['en', 'pt'], supportsRTL: false }],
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

// expo-notifications asks for push, and the one reminder is local.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
