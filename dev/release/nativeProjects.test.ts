import {execFile} from 'node:child_process';
import {access, cp, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {beforeAll, expect, test} from 'vitest';

/** Prebuild edits package.json, so it runs on a copy, which lies under the repository to find its node_modules. */
const PROJECT_DIRECTORY = '.cache/prebuild';

function readProjectFile(filePath) {
  return readFile(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

beforeAll(async () => {
  await rm(PROJECT_DIRECTORY, {recursive: true, force: true});
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    await cp(path.join('mobile', name), path.join(PROJECT_DIRECTORY, name), {recursive: true});
  }
  const templatePath = path.resolve('node_modules/expo/template.tgz');
  await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install', '--template', templatePath], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });
});

test('the iOS app uses the scene life cycle', async () => {
  expect(await readProjectFile('ios/Postnook/Info.plist')).toContain('EXExpoAppSceneDelegate');
  expect(await readProjectFile('ios/Postnook/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('the iOS app excludes its document directory from backups', async () => {
  expect(await readProjectFile('ios/Postnook/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});

test('the iOS app explains the permissions that it uses, and no others', async () => {
  const plist = await readProjectFile('ios/Postnook/Info.plist');

  expect(plist.match(/NS\w+(?=UsageDescription)/g)).toEqual(['NSCamera', 'NSFaceID', 'NSPhotoLibrary']);
  expect(plist).not.toContain('Allow $(PRODUCT_NAME)');
});

test.each([
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
])('the Android manifest removes %s', async permission => {
  expect(await readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    `android.permission.${permission}" tools:node="remove"`,
  );
});

test('the Android app has the status-bar icon', async () => {
  expect(await readProjectFile('android/app/src/main/res/drawable/ic_notification.xml')).toContain('<vector');
});

test("Gradle's extra repository holds notifee's library", async () => {
  const [, json] = (await readProjectFile('android/gradle.properties')).match(/android.extraMavenRepos=(.*)/);
  const libraryPath = path.join('mobile/android/app', JSON.parse(json)[0].url, 'app/notifee/core');

  await expect(access(libraryPath)).resolves.toBeUndefined();
});

test("both builds run Sentry's upload of source maps", async () => {
  expect(await readProjectFile('android/app/build.gradle')).toContain('sentry.gradle');
  expect(await readProjectFile('ios/Postnook.xcodeproj/project.pbxproj')).toContain('sentry-xcode.sh');
});
