import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {PLACEHOLDER_APP_SETTINGS} from './settings';

async function loadCacheVersion(settings) {
  const {stdout} = await promisify(execFile)('node', ['--print', "require('./metro.config').cacheVersion"], {
    cwd: 'mobile',
    env: {...process.env, ...PLACEHOLDER_APP_SETTINGS, ...settings},
  });
  return stdout;
}

test('a missing setting fails the build with its name', async () => {
  await expect(loadCacheVersion({EXPO_PUBLIC_FIREBASE_APP_ID: undefined})).rejects.toThrow(
    'Missing or invalid configuration: EXPO_PUBLIC_FIREBASE_APP_ID',
  );
});

test("Metro's cache key includes the settings", async () => {
  expect(await loadCacheVersion({EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-other'})).toContain('demo-other');
});
