import type {ExpoConfig} from 'expo/config';
import {version} from './package.json';

const NAVY = '#0F172A';
const APP_ID = 'app.postnook.mailroom';
const CAMERA_PERMISSION =
  'Postnook uses the camera to read parcel labels, scan pickup codes and record proof of pickup.';
/** Holds notifee's native library, which Gradle otherwise fails to find. The path is relative to android/app. */
const NOTIFEE_MAVEN_REPOSITORY = '../../../node_modules/@notifee/react-native/android/libs';
/** notifee and Expo's template declare these, and the app uses none. Google Play asks for a justification of some. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'Postnook',
  slug: 'postnook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {bundleIdentifier: APP_ID, buildNumber: '1', config: {usesNonExemptEncryption: false}},
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    // Saved lists and queued photos hold names and addresses, so they stay out of cloud backups.
    allowBackup: false,
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['expo-camera', {cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false}],
    [
      'expo-image-picker',
      {
        photosPermission: 'Postnook opens your photos so that you can add a parcel label or your logo.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', {faceIDPermission: 'Postnook uses Face ID to unlock the app.'}],
    ['expo-splash-screen', {image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY}],
    [
      'expo-build-properties',
      {
        // Built with Xcode 27, an app without the scene life cycle crashes at launch. SDK 58 enables it by default.
        ios: {enableSceneSupport: true},
        android: {extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY]},
      },
    ],
    './plugins/withNotificationIcon',
    './plugins/withoutDocumentsBackup',
    'expo-secure-store',
    'expo-font',
    'expo-image',
    '@sentry/react-native/expo',
  ],
};

export default config;
