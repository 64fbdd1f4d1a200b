import {copyFile, mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {SECRET_NAMES} from '@postnook/functions/shared/config';
import {bundleFunctions} from '../../../functions/scripts/bundle';
import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '../../config';
import {DEPLOYMENT_SETTINGS, getLocalSettings} from '../../functions/environment';
import {isListening, requireEmulatorTools, requireFreePorts} from './prerequisites';
import {startService} from './processes';

/** The Firebase CLI's project directory. It lies under the repository, so the functions find its node_modules. */
const EMULATOR_DIRECTORY = '.cache/emulators';

const FUNCTIONS_EMULATOR_ENVIRONMENT = {
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // Firestore gets few requests in such a run, so Java's optimising compiler would use more CPU time than it saves.
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1',
};

export const EMULATOR_PORTS = [PORTS.auth, PORTS.firestore, PORTS.firestoreWebSocket, PORTS.hub, PORTS.logging];

/** Writes the functions' settings where the Functions emulator reads them. */
export async function writeLocalSettings(functionsDirectory: string, publicHost: string = LOOPBACK_HOST) {
  const settings = Object.entries({...DEPLOYMENT_SETTINGS, ...getLocalSettings(publicHost)});
  for (const [fileName, isSecret] of [
    ['.secret.local', true],
    ['.env.local', false],
  ] as const) {
    const lines = settings
      .filter(([name]) => SECRET_NAMES.includes(name) === isSecret)
      .map(entry => `${entry.join('=')}\n`);
    await writeFile(path.join(functionsDirectory, fileName), lines.join(''));
  }
}

/** Bundles the functions' dev entry point, and returns its directory. */
export async function buildDevFunctions(publicHost?: string): Promise<string> {
  const directory = path.join(EMULATOR_DIRECTORY, 'functions');
  await bundleFunctions('dev/functions/index.ts', directory, {
    engines: {node: '22'},
    dependencies: {'firebase-admin': '*', 'firebase-functions': '*'},
  });
  await writeLocalSettings(directory, publicHost);
  return directory;
}

interface EmulatorOptions {
  /** Also starts the Functions emulator, on the built functions in this directory. */
  functionsDirectory?: string;
  bindHost?: string;
}

export async function startEmulators({functionsDirectory, bindHost = LOOPBACK_HOST}: EmulatorOptions = {}) {
  requireEmulatorTools();
  await requireFreePorts(functionsDirectory ? [...EMULATOR_PORTS, PORTS.functions] : EMULATOR_PORTS);

  const projectDirectory = functionsDirectory ? path.dirname(functionsDirectory) : EMULATOR_DIRECTORY;
  const config = {
    firestore: {rules: 'firestore.rules'},
    functions: functionsDirectory && {source: path.basename(functionsDirectory)},
    emulators: {
      auth: {host: bindHost, port: PORTS.auth},
      firestore: {host: bindHost, port: PORTS.firestore, websocketPort: PORTS.firestoreWebSocket},
      functions: {host: bindHost, port: PORTS.functions},
      hub: {host: LOOPBACK_HOST, port: PORTS.hub},
      logging: {host: LOOPBACK_HOST, port: PORTS.logging},
      ui: {enabled: false},
      singleProjectMode: false,
    },
  };
  await mkdir(projectDirectory, {recursive: true});
  await copyFile('firestore.rules', path.join(projectDirectory, 'firestore.rules'));
  await writeFile(path.join(projectDirectory, 'firebase.json'), JSON.stringify(config, null, 2));

  await startService({
    name: 'emulators',
    command: [
      'firebase',
      'emulators:start',
      '--project',
      PROJECT_ID,
      '--only',
      `auth,firestore${functionsDirectory ? ',functions' : ''}`,
    ],
    cwd: projectDirectory,
    env: functionsDirectory ? FUNCTIONS_EMULATOR_ENVIRONMENT : {},
    isReady: async logPath => (await readFile(logPath, 'utf8')).includes('All emulators ready'),
  });
}

export async function clearFirestore(): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(url, {method: 'DELETE'});
  if (!response.ok) throw new Error(`Clearing the Firestore emulator failed with status ${response.status}`);
}

export async function startInbox(): Promise<void> {
  await requireFreePorts([PORTS.smtp, PORTS.inbox]);
  await startService({
    name: 'inbox',
    command: [
      'maildev',
      '--ip',
      LOOPBACK_HOST,
      '--smtp',
      `${PORTS.smtp}`,
      '--web-ip',
      LOOPBACK_HOST,
      '--web',
      `${PORTS.inbox}`,
    ],
    isReady: () => isListening(PORTS.inbox),
  });
}

/** Starts Expo for the browser preview or for Expo Go. With `lanHost`, other devices can reach it. */
export async function startExpo(entryName: 'preview' | 'phone', lanHost?: string): Promise<void> {
  const port = PORTS[entryName];
  await requireFreePorts([port]);
  await startService({
    name: entryName,
    command: ['expo', 'start', '--port', `${port}`, lanHost ? '--lan' : '--localhost'],
    cwd: path.join('dev', entryName),
    env: {
      BROWSER: 'none',
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost ?? LOOPBACK_HOST,
      // Expo binds to "localhost", which would otherwise resolve to ::1 on some systems.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    isReady: () => isListening(port),
  });
}
