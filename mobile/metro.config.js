const {getSentryExpoConfig} = require('@sentry/react-native/metro');
const tsx = require('tsx/cjs/api');

const {parseAppConfig} = tsx.require('./src/config.ts', __filename);

// Every build loads this file, so a missing setting fails the build and not the app's launch.
const appConfig = parseAppConfig(process.env);

module.exports = {
  // Expo's default configuration, plus the debug id that ties a crash report to its source map.
  ...getSentryExpoConfig(__dirname),
  // Metro caches modules with the settings inlined, and would reuse them after a setting changes.
  cacheVersion: JSON.stringify(appConfig),
};
