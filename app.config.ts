import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const DASHBOARD_COLOR = '#0a0b14';
const APPLICATION_ID = 'app.batti.guide';
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Batti',
  slug: 'batti',
  scheme: 'batti',
  version: packageJson.version,
  description: packageJson.description,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: DASHBOARD_COLOR,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: DASHBOARD_COLOR },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: DASHBOARD_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Batti reads your location once to list the nearest workshops. It is never stored.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  extra: { placeSource: 'bundled', hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
};

export default config;
