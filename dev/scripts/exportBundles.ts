import {readFile, readdir} from 'node:fs/promises';
import path from 'node:path';
import {PROJECT_ID} from '../config';
import {PLACEHOLDER_APP_SETTINGS} from '../release/settings';
import {SEED_LOGINS} from '../seed/logins';
import {SetupError} from './lib/prerequisites';
import {runCommand, runScript} from './lib/processes';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 11_000_000;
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
const PRODUCTION_OPTIONS = [
  ...PLATFORMS.flatMap(platform => ['--platform', platform]),
  // A release build also writes source maps, which moves Hermes's debug information out of the bundle.
  '--source-maps',
  ...(IS_HERMES_MISSING ? ['--no-bytecode'] : []),
];
/** The dev entry adds only platform-neutral stand-ins to the app, so one plain bundle shows that it resolves. */
const DEV_OPTIONS = ['--platform', 'android', '--no-bytecode', '--no-minify'];

async function exportEntry(projectDirectory: string, options: string[]): Promise<string> {
  const outputDirectory = path.resolve(projectDirectory, 'dist');
  await runCommand(['expo', 'export', ...options, '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    env: PLACEHOLDER_APP_SETTINGS,
  });
  return outputDirectory;
}

async function checkProductionBundles(outputDirectory: string): Promise<void> {
  for (const platform of PLATFORMS) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const fileNames = (await readdir(directory)).filter(name => !name.endsWith('.map'));
    const bundle = Buffer.concat(await Promise.all(fileNames.map(name => readFile(path.join(directory, name)))));
    console.log(`Production bundle for ${platform}: ${(bundle.length / 1e6).toFixed(2)} MB`);
    if (bundle.length > MAX_BUNDLE_BYTES)
      throw new SetupError(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
    if (!bundle.includes('sentry-dbid-')) throw new SetupError(`The ${platform} bundle has no Sentry debug id.`);
    const devString = DEV_ONLY_STRINGS.find(text => bundle.includes(text));
    if (devString) throw new SetupError(`The ${platform} bundle contains "${devString}", which belongs to dev/.`);
  }
}

runScript(async () => {
  await checkProductionBundles(await exportEntry('mobile', PRODUCTION_OPTIONS));
  await exportEntry('dev/phone', DEV_OPTIONS);
});
