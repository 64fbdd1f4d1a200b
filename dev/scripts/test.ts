import {runCommand, runScript} from './lib/processes';
import {startEmulators} from './lib/services';

const SHARD_PATH_PATTERN = 'dev/app/testing/shards/';
const SCREEN_TEST_PATH_PATTERN = 'mobile/src/features/.*tsx$';

const runVitest = (project: string) => runCommand(['vitest', 'run', '--project', project]);
const runJest = (...options: string[]) => runCommand(['jest', '--config', 'mobile/jest.config.js', ...options]);

runScript(async () => {
  await Promise.all([runVitest('unit'), startEmulators()]);
  await runVitest('isolated');
  await Promise.all([
    runVitest('emulator'),
    // One process fills Jest's transform cache. Two would each transform the whole app.
    runJest('--runInBand', '--testPathIgnorePatterns', SHARD_PATH_PATTERN, SCREEN_TEST_PATH_PATTERN),
  ]);
  await runJest(SHARD_PATH_PATTERN);
});
