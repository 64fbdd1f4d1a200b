import path from 'node:path';
import {globSync} from 'tinyglobby';
// Loaded outside any `describe`, so that its hooks apply to every file of the shard.
import '../launchApp';

const SHARD_COUNT = 2;

/**
 * Registers every `SHARD_COUNT`th screen test file in the calling file. Jest gives each file a new copy of the app, which
 * takes longer to load and warm up than most files take to run.
 */
export function registerShard(shardIndex: number): void {
  const testPaths = globSync('mobile/src/features/**/*.test.tsx').sort();
  for (const testPath of testPaths.filter((_, index) => index % SHARD_COUNT === shardIndex)) {
    describe(testPath, () => void jest.requireActual(path.resolve(testPath)));
  }
}
