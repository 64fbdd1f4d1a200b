import {runCommand, runScript} from './lib/processes';
import {startEmulators} from './lib/services';

const SHARD_PATH_PATTERN = 'dev/app/testing/shards/';
const SCREEN_TEST_PATH_PATTERN = 'mobile/src/features/.*tsx$';

const runVitest = (project: string) => runCommand(['vitest', 'run', '--project', project]);
const runJest = (...options: string[]) => runCommand(['jest', '--config', 'mobile/jest.config.js', ...options]);

async function runAppTests(): Promise<void> {
  // One process fills Jest's transform cache first. Two would each transform the whole app.
  await runJest('--runInBand', '--testPathIgnorePatterns', SHARD_PATH_PATTERN, SCREEN_TEST_PATH_PATTERN);
  await runJest(SHARD_PATH_PATTERN);
}

runScript(async () => {
  await Promise.all([runVitest('unit'), startEmulators().then(() => runVitest('isolated'))]);
  await Promise.all([runVitest('emulator'), runAppTests()]);
});
