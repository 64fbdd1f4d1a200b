import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';
import {cp, mkdtemp, readFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {extractItemCallable} from '@postnook/domain/intake/callables';
import {putMediaCallable} from '@postnook/domain/media/callables';
import {notifyAllCallable} from '@postnook/domain/notifications/callables';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import pWaitFor from 'p-wait-for';
import {z} from 'zod';
import {callFunction} from '@app/firebase/callables';
import {createFirebaseClient} from '@app/firebase/client';
import {EMULATOR_FIREBASE_OPTIONS, connectToEmulators} from '../app/emulatorClient';
import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '../config';
import {DEPLOYMENT_SETTINGS, EMULATOR_ENVIRONMENT, getFunctionUrl, getLocalSettings} from '../functions/environment';
import {createLocalDependencies} from '../functions/localDependencies';
import {createFixtures, readFixture} from '../testing/fixtures';
import {getLinkUrls, openPage} from '../testing/pageClient';
import {TEST_PASSWORD} from '../testing/password';
import {runCommand, runScript} from './lib/processes';
import {startEmulators, startInbox, writeLocalSettings} from './lib/services';

const inboxSchema = z.array(z.object({html: z.string(), to: z.array(z.object({address: z.string()}))}));

const manifestSchema = z.object({
  requiredAPIs: z.array(z.object({api: z.string()})),
  params: z.array(z.object({name: z.string()})),
  endpoints: z.record(z.string(), z.object({secretEnvironmentVariables: z.array(z.object({key: z.string()}))})),
});

/** Builds the deployable directory, and installs a copy where it cannot load the workspace's node_modules. */
async function installBuild(): Promise<string> {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'postnook-deployment-'));
  process.on('exit', () => rmSync(projectDirectory, {recursive: true, force: true}));
  const functionsDirectory = path.join(projectDirectory, 'functions');

  await runCommand(['npm', 'run', 'build:functions']);
  // A developer's .env files configure a real project.
  await cp('functions/dist', functionsDirectory, {
    recursive: true,
    filter: source => !path.basename(source).startsWith('.env'),
  });
  await runCommand(['npm', 'ci', '--no-audit', '--no-fund'], {cwd: functionsDirectory});
  return functionsDirectory;
}

/** Reads the functions' manifest as the Firebase CLI does: with the SDK's own command, and without any setting. */
async function checkDeclaredSettings(functionsDirectory: string): Promise<void> {
  const manifestPath = path.join(functionsDirectory, '..', 'manifest.json');
  await runCommand([path.join(functionsDirectory, 'node_modules/.bin/firebase-functions')], {
    cwd: functionsDirectory,
    env: {...EMULATOR_ENVIRONMENT, FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath},
  });
  const {params, endpoints, requiredAPIs} = manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8')));
  for (const {secretEnvironmentVariables} of Object.values(endpoints)) {
    const declaredNames = [...params.map(({name}) => name), ...secretEnvironmentVariables.map(({key}) => key)];
    assert.deepEqual(declaredNames.sort(), Object.keys({...DEPLOYMENT_SETTINGS, ...getLocalSettings()}).sort());
  }
  assert.ok(requiredAPIs.some(({api}) => api === 'iamcredentials.googleapis.com'));
  console.log('Passed: the manifest makes the Firebase CLI require each setting and enable the signing API');
}

/** Loads the module as an instance does, and sends it no request. */
function checkStartUp(functionsDirectory: string): void {
  for (const name of Object.keys(getLocalSettings())) {
    for (const value of [undefined, 'invalid']) {
      const {status, stderr} = spawnSync(process.execPath, ['.'], {
        cwd: functionsDirectory,
        env: {...EMULATOR_ENVIRONMENT, ...getLocalSettings(), FUNCTION_TARGET: 'api', [name]: value},
        encoding: 'utf8',
      });
      assert.equal(status, 1);
      assert.match(stderr, new RegExp(`Missing or invalid configuration: ${name} `));
    }
  }
  console.log('Passed: each missing or invalid setting stops start-up with its name');
}

async function fetchInbox() {
  return inboxSchema.parse(await (await fetch(`http://${LOOPBACK_HOST}:${PORTS.inbox}/api/email`)).json());
}

async function checkDelivery(): Promise<void> {
  const fixtures = createFixtures(createLocalDependencies(), randomUUID());
  const {staff} = await fixtures.addMailroom();
  const recipient = await fixtures.addRecipient({name: 'Susan Klocko', unit: '18K'});
  const client = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, inMemoryPersistence);
  connectToEmulators(client, LOOPBACK_HOST);
  await signInWithEmailAndPassword(client.auth, staff.email, TEST_PASSWORD);

  const itemId = randomUUID();
  const base64 = (await readFixture('labels/001.jpg')).toString('base64');
  await callFunction(client.functions, putMediaCallable, {key: itemId, base64, mime: 'image/jpeg'});
  await callFunction(client.functions, extractItemCallable, {
    itemId,
    direction: 'inbound',
    batchId: null,
    location: null,
    takenBy: staff.id,
    takenAt: Date.now(),
  });
  const item = await fixtures.getItem(itemId);
  assert.equal(item?.trackingNumber, 'TBA310568030814');
  assert.equal(item.recipientId, recipient.id);
  console.log('Passed: a photo is uploaded, read and matched');

  await callFunction(client.functions, notifyAllCallable, {scope: 'ready'});
  await pWaitFor(async () => (await fetchInbox()).length > 0, {interval: 250, timeout: MINUTE_MS});
  const [email] = await fetchInbox();
  assert.ok(email, 'The inbox is empty');
  assert.deepEqual(email.to, [{address: recipient.email}]);
  console.log('Passed: the Firestore trigger sends the recipient an e-mail');

  const [holdUrl] = getLinkUrls(email.html, 'Hold');
  assert.ok(holdUrl, 'The e-mail has no Hold link');
  await (await openPage(holdUrl)).submitForm('Ask to hold it');
  assert.equal((await fixtures.listDocuments('actionRequests'))[0]?.type, 'hold');
  console.log("Passed: the e-mail's Hold link opens a page that makes a request");
}

/** Runs the operator's commands in the order of docs/deployment.md. */
async function checkOperatorCommands(): Promise<void> {
  const runOperatorCommand = (script: string, ...options: string[]) =>
    runCommand(['npm', 'run', '--silent', script, '--', '--project', PROJECT_ID, ...options], {
      env: EMULATOR_ENVIRONMENT,
    });
  const runDeploymentCheck = () => runOperatorCommand('deployment:check', '--functions-url', getFunctionUrl(''));

  await assert.rejects(runDeploymentCheck, /deployment:check .* failed/);
  await runOperatorCommand('data:migrate');
  await runDeploymentCheck();
  console.log('Passed: deployment:check fails before data:migrate, and passes after it');
}

runScript(async () => {
  const functionsDirectory = await installBuild();
  await checkDeclaredSettings(functionsDirectory);
  checkStartUp(functionsDirectory);
  await writeLocalSettings(functionsDirectory);
  await Promise.all([startEmulators({functionsDirectory}), startInbox()]);
  await checkOperatorCommands();
  await checkDelivery();
});
