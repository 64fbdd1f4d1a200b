import {LOOPBACK_HOST} from '@postnook/dev/config';
import {getFunctionUrl} from '@postnook/dev/functions/environment';
import {createEmptyProject} from '@postnook/dev/testing/emptyProject';
import {startTestBackend} from '@postnook/dev/testing/testBackend';
import {DATA_VERSION} from '@postnook/domain/migrations/dataVersion';
import {getFirestore} from 'firebase-admin/firestore';
import {expect, onTestFinished, test} from 'vitest';
import {getDataVersionReference} from '../../src/shared/dataVersion';
import {createDatabase} from '../../src/shared/database';
import {runChecks} from './runChecks';

const SAMPLE_READING = {
  fields: {recipientNameRaw: {value: 'Sue Klocko'}, trackingNumber: {value: 'TBA310568030814'}},
};

/** Serves a migrated project of its own, whose label reader is a stand-in. */
async function setUpDeployment() {
  const backend = await startTestBackend();
  onTestFinished(backend.stop);
  const {dependencies, extractor, inbox} = backend.getServer();
  const firestore = getFirestore(createEmptyProject());
  dependencies.database = createDatabase(firestore);
  dependencies.labelExtractor = {extractLabel: async () => SAMPLE_READING};
  await getDataVersionReference(firestore).set({migratedVersion: DATA_VERSION, requiredVersion: DATA_VERSION});
  const functionsUrl = getFunctionUrl('', LOOPBACK_HOST, backend.port).slice(0, -1);

  async function listFailures(url = functionsUrl) {
    return (await runChecks(firestore, url)).filter(({problem}) => problem !== null);
  }

  return {dependencies, extractor, inbox, firestore, functionsUrl, listFailures};
}

function buildFailure(name, problemText, fixText) {
  return {name, problem: expect.stringContaining(problemText), fix: expect.stringContaining(fixText)};
}

test('a working deployment passes all seven checks with the real label reader', async () => {
  const {dependencies, extractor, firestore, functionsUrl} = await setUpDeployment();
  dependencies.labelExtractor = extractor;

  const results = await runChecks(firestore, functionsUrl);

  expect(results.map(({problem}) => problem)).toEqual(Array(7).fill(null));
});

test('the checks send no e-mail and leave no document', async () => {
  const {inbox, firestore, listFailures} = await setUpDeployment();

  await listFailures();

  expect(inbox.emails).toEqual([]);
  expect((await firestore.collection('deployment').get()).docs.map(({id}) => id)).toEqual(['dataVersion']);
});

test('unmigrated data fails with data:migrate as the fix', async () => {
  const {firestore, listFailures} = await setUpDeployment();
  await getDataVersionReference(firestore).delete();

  expect(await listFailures()).toEqual([buildFailure('Data version', 'The data is at version', 'data:migrate')]);
});

test('a wrong region fails with --region as the fix', async () => {
  const {functionsUrl, listFailures} = await setUpDeployment();

  const failures = await listFailures(functionsUrl.replace('us-central1', 'europe-west2'));

  expect(failures).toEqual([buildFailure('Functions', 'api answered 404', '--region')]);
});

test("functions that do not read the project's database fail with their roles as the fix", async () => {
  const {dependencies, listFailures} = await setUpDeployment();
  dependencies.database = createDatabase(getFirestore(createEmptyProject()));

  expect(await listFailures()).toEqual([buildFailure('Firestore access', 'answered 403', 'Cloud Datastore User')]);
});

test('a refused token signature fails with the IAM role as the fix', async () => {
  const {dependencies, listFailures} = await setUpDeployment();
  dependencies.auth = {createCustomToken: () => Promise.reject(new Error('iam.serviceAccounts.signBlob denied'))};

  expect(await listFailures()).toEqual([buildFailure('Token signing', 'signBlob', 'Service Account Token Creator')]);
});

test('an unreachable SMTP server fails with SMTP_URL as the fix', async () => {
  const {inbox, listFailures} = await setUpDeployment();
  await inbox.stop();

  expect(await listFailures()).toEqual([buildFailure('SMTP login', 'ECONNREFUSED', 'SMTP_URL')]);
});

test('a wrong pages URL fails with PAGES_URL as the fix', async () => {
  const {dependencies, functionsUrl, listFailures} = await setUpDeployment();
  dependencies.config.pagesUrl = `${functionsUrl}/page`;

  expect(await listFailures()).toEqual([buildFailure('Recipient pages', 'answered 404', 'PAGES_URL')]);
});

test.each([
  ['throws', () => Promise.reject(new Error('The model file is missing')), 'The model file is missing'],
  ['reads nothing', async () => ({fields: {}}), '"SUE KLOCKO" was not read'],
])('a label reader that %s fails with a new deployment as the fix', async (_description, extractLabel, problemText) => {
  const {dependencies, listFailures} = await setUpDeployment();
  dependencies.labelExtractor = {extractLabel};

  expect(await listFailures()).toEqual([buildFailure('Label reader', problemText, 'deploy again')]);
});
