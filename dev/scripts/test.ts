import {runCommand, runScript} from './lib/processes';
import {startEmulators} from './lib/services';

const SHARD_PATH_PATTERN = '/dev/app/testing/shards/';
const SCREEN_TEST_PATH_PATTERN = '/mobile/src/features/.*tsx$';

const runVitest = (project: string) => runCommand(['vitest', 'run', '--project', project]);
const runJest = (pathPattern: string, ...options: string[]) =>
  runCommand(['jest', '--config', 'mobile/jest.config.js', pathPattern, ...options]);

/** Rejects only after every run has ended, so that a failure leaves no other runner's workers behind. */
async function waitForRuns(...runs: Promise<void>[]): Promise<void> {
  await Promise.allSettled(runs);
  await Promise.all(runs);
}

runScript(async () => {
  await waitForRuns(
    runVitest('unit'),
    startEmulators().then(() => runVitest('isolated')),
  );
  await waitForRuns(
    runVitest('emulator'),
    // One process fills the transform cache for both shards. --testPathIgnorePatterns would change the cache's keys.
    runJest(`^(?!.*(${SHARD_PATH_PATTERN}|${SCREEN_TEST_PATH_PATTERN}))`, '--runInBand'),
  );
  await runJest(SHARD_PATH_PATTERN);
});
