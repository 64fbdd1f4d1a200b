import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vitest/config';

const EMULATOR_TEST_PATTERN = '**/*.emulator.test.{ts,tsx}';
const EMULATOR_SETUP_FILES = ['dev/testing/setUpEmulatorTests.ts'];
/** This test runs alone: the emulator can corrupt its gRPC listeners' stream while another test writes. */
const INDEX_TEST_PATH = 'dev/indexes/indexes.emulator.test.ts';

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
        test: {name: 'indexes', include: [INDEX_TEST_PATH], setupFiles: EMULATOR_SETUP_FILES},
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: [EMULATOR_TEST_PATTERN],
          exclude: ['**/node_modules/**', INDEX_TEST_PATH],
          setupFiles: EMULATOR_SETUP_FILES,
        },
      },
      {extends: true, test: {name: 'e2e', include: ['e2e/**/*.test.ts'], testTimeout: 720_000}},
    ],
  },
});
