import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vitest/config';

const EMULATOR_TEST_PATTERN = '**/*.emulator.test.{ts,tsx}';

export default defineConfig({
  resolve: {alias: {'@app': fileURLToPath(new URL('mobile/src', import.meta.url))}},
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    maxWorkers: 2,
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{domain,functions,dev,bench}/**/*.test.{ts,tsx}'],
          exclude: ['**/node_modules/**', EMULATOR_TEST_PATTERN],
        },
      },
      {
        extends: true,
        test: {name: 'emulator', include: [EMULATOR_TEST_PATTERN], setupFiles: ['dev/testing/setUpEmulatorTests.ts']},
      },
      {extends: true, test: {name: 'e2e', include: ['e2e/**/*.test.ts'], testTimeout: 720_000}},
    ],
  },
});
