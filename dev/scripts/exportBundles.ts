import {readFile, readdir} from 'node:fs/promises';
import path from 'node:path';
import {PROJECT_ID} from '../config';
import {PLACEHOLDER_APP_SETTINGS} from '../release/settings';
import {SEED_LOGINS} from '../seed/logins';
import {SetupError} from './lib/prerequisites';
import {runCommand, runScript} from './lib/processes';

const OUTPUT_DIRECTORY = path.resolve('mobile/dist');
const MAX_BYTECODE_BYTES = 11_000_000;
const DEV_ONLY_STRINGS = [
  PROJECT_ID,
  SEED_LOGINS.admin.email,
  SEED_LOGINS.admin.password,
  'FakeLocalAlerts',
  'FakeMediaStore',
  'FakeBiometrics',
];

// Hermes's compiler ships no build for Linux on Arm.
const IS_HERMES_MISSING = process.platform === 'linux' && process.arch === 'arm64';

/** Runs in `mobile/` for every entry, because Metro shares its cache only within one project. */
function runExpo(...parameters: string[]): Promise<void> {
  return runCommand(['expo', ...parameters], {cwd: 'mobile', env: PLACEHOLDER_APP_SETTINGS});
}

/** Returns the production bundle as Hermes bytecode. */
async function exportIosBundle(): Promise<Buffer> {
  // A release build also writes source maps, which moves Hermes's debug information out of the bundle.
  const options = ['--source-maps', ...(IS_HERMES_MISSING ? ['--no-bytecode'] : [])];
  await runExpo('export', '--platform', 'ios', '--output-dir', OUTPUT_DIRECTORY, ...options);
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js/ios');
  const fileNames = (await readdir(directory)).filter(name => !name.endsWith('.map'));
  return Buffer.concat(await Promise.all(fileNames.map(name => readFile(path.join(directory, name)))));
}

/** Returns the JavaScript that Gradle would pass to Hermes. */
async function exportAndroidBundle(entryPath: string, fileName: string): Promise<Buffer> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileName);
  const options = ['--entry-file', path.resolve(entryPath), '--bundle-output', bundlePath];
  await runExpo('export:embed', '--platform', 'android', '--dev', 'false', '--minify', 'false', ...options);
  return readFile(bundlePath);
}

function checkProductionBundle(platform: string, bundle: Buffer): void {
  if (!bundle.includes('sentry-dbid-')) throw new SetupError(`The ${platform} bundle has no Sentry debug id.`);
  const devString = DEV_ONLY_STRINGS.find(text => bundle.includes(text));
  if (devString) throw new SetupError(`The ${platform} bundle contains "${devString}", which belongs to dev/.`);
}

runScript(async () => {
  const iosBundle = await exportIosBundle();
  console.log(`Production bundle for iOS: ${(iosBundle.length / 1e6).toFixed(2)} MB`);
  if (iosBundle.length > MAX_BYTECODE_BYTES)
    throw new SetupError(`The iOS bundle exceeds ${MAX_BYTECODE_BYTES} bytes.`);
  checkProductionBundle('iOS', iosBundle);

  checkProductionBundle('Android', await exportAndroidBundle('mobile/index.ts', 'android.js'));
  // The dev entry adds only platform-neutral stand-ins to the app, so one bundle shows that it resolves.
  await exportAndroidBundle('dev/phone/index.ts', 'android-dev.js');
});
