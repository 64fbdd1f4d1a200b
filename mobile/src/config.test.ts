import {parseAppConfig} from './config';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://provider.example/privacy',
};

test.each(Object.keys(ENVIRONMENT))('a missing %s stops start-up with its name', name => {
  expect(() => parseAppConfig({...ENVIRONMENT, [name]: undefined})).toThrow(name);
});

test('an empty Sentry DSN counts as none', () => {
  expect(parseAppConfig({...ENVIRONMENT, EXPO_PUBLIC_SENTRY_DSN: ''}).sentryDsn).toBeUndefined();
});
