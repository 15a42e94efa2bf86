import type { ExpoConfig } from 'expo/config';

const NAME = 'Arts Events';
const CREAM = '#F7F0E2';
const ORANGE = '#C86A2E';

const appId = process.env.APP_ID ?? 'org.artsevents.app';
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: NAME,
  slug: 'arts-events',
  version: '0.1.0',
  scheme: 'artsevents',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS has one Info.plist for debug and release, so the variant decides.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: appId,
    // A restored backup would give a second phone this one's installation id and write queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ORANGE,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: {
    name: NAME,
    description: "What's on in Washington DC, Northern Virginia and suburban Maryland",
    lang: 'en',
    output: 'single',
    favicon: './assets/favicon.png',
  },
  experiments: { baseUrl: '/app' },
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    'expo-router',
    'expo-background-task',
    [
      'expo-build-properties',
      {
        // Android's debug manifest turns cleartext back on, for a server on the local network.
        android: { usesCleartextTraffic: false },
        // Without the scene life cycle, an app built with Xcode 27 does not launch on iOS 27.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: CREAM,
        dark: { image: './assets/splash.png', backgroundColor: '#1C1C1C' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Shows events within walking distance of you. Your position is never sent to our server.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Adds the events you choose to your calendar, checks that they are still there, and removes them when you ask. Your other entries are never read.',
        remindersPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ORANGE }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default config;
