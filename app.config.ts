import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.bugle.command';
const BRAND_RED = '#C81E1E';

const config: ExpoConfig = {
  name: 'Bugle',
  slug: 'bugle',
  scheme: 'bugle',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // iPadOS ignores an orientation lock in an app that allows Split View.
    requireFullScreen: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // The share sheet's Save Image action runs in the app's process and needs this text.
      NSPhotoLibraryAddUsageDescription: 'Bugle saves the scene photos you choose to your library.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_RED },
    // A restored backup would clone this device's id and queue onto another device.
    allowBackup: false,
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-router',
    './plugins/with-alert-assets',
    './plugins/with-android-manifest',
    'expo-font',
    'expo-asset',
    'expo-image',
    'expo-sharing',
    'expo-screen-orientation',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_RED },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Bugle uses your location to place incidents, center the map and stamp photos.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Bugle uses the camera to add scene photos to the incident.',
        photosPermission: 'Bugle adds the photos you choose to the incident.',
        microphonePermission: false,
      },
    ],
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
  ],
};

export default config;
