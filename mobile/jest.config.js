const {transformIgnorePatterns} = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo/ios',
  rootDir: '..',
  roots: ['<rootDir>/mobile', '<rootDir>/dev/app'],
  testMatch: ['<rootDir>/{mobile,dev/app}/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/dev/app/testing/jest/environment.js',
  resolver: '<rootDir>/dev/app/testing/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/dev/app/testing/jest/nativeMocks.tsx', '<rootDir>/dev/app/testing/jest/setUp.ts'],
  moduleNameMapper: {
    '^@app/(.*)$': '<rootDir>/mobile/src/$1',
    '^lucide-react-native/icons/': '<rootDir>/dev/app/testing/jest/iconMock.ts',
  },
  // Looking a global up is slow inside Jest's sandbox, and React does it for each element.
  sandboxInjectedGlobals: ['Object', 'Array', 'Symbol', 'Math', 'Error'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      // Worklets are mocked, so their Babel plugin would only slow the transform.
      {
        presets: [['babel-preset-expo', {worklets: false, reanimated: false}]],
        caller: {name: 'metro', bundler: 'metro', platform: 'ios'},
      },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('.pnpm|', '.pnpm|@notifee|@shopify|@marceloterreiro|gifted-charts-core|standard-navigation|'),
  ),
  clearMocks: true,
  restoreMocks: true,
  testTimeout: 120_000,
  maxWorkers: 2,
};
