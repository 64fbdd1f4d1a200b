import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vitest/config';

const EMULATOR_TEST_PATTERN = '**/*.emulator.test.{ts,tsx}';
const EMULATOR_SETUP_FILES = ['dev/testing/setUpEmulatorTests.ts'];
/**
 * Other test files share their worker's modules, so a file that calls `vi.mock` belongs here. These run one at a time:
 * the emulator can corrupt the index test's gRPC streams while another test writes.
 */
const ISOLATED_TEST_PATHS = [
  'dev/indexes/indexes.emulator.test.ts',
  'functions/src/shared/collection.emulator.test.ts',
];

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
          isolate: false,
          include: ['{domain,functions,dev,bench}/**/*.test.{ts,tsx}'],
          exclude: ['**/node_modules/**', 'dev/app/**', EMULATOR_TEST_PATTERN],
        },
      },
      {
        extends: true,
        test: {
          name: 'isolated',
          include: ISOLATED_TEST_PATHS,
          fileParallelism: false,
          sequence: {groupOrder: 1},
          setupFiles: EMULATOR_SETUP_FILES,
        },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          isolate: false,
          include: [EMULATOR_TEST_PATTERN],
          exclude: ['**/node_modules/**', ...ISOLATED_TEST_PATHS],
          setupFiles: EMULATOR_SETUP_FILES,
        },
      },
      {extends: true, test: {name: 'e2e', include: ['e2e/**/*.test.ts'], testTimeout: 720_000}},
    ],
  },
});
