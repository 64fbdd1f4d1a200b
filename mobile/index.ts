import {parseAppConfig} from '@app/config';
import {createDeviceServices} from '@app/device/createDeviceServices';
import {createNotifeeAlerts} from '@app/device/notifeeAlerts';
import {registerApp} from '@app/registerApp';

// Expo inlines each `process.env.EXPO_PUBLIC_…` expression at build time, so each one is written out.
const config = parseAppConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

registerApp({...createDeviceServices(config), localAlerts: createNotifeeAlerts()});
