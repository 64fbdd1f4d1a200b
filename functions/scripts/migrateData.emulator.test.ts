import {spawnSync} from 'node:child_process';
import {createEmptyProject} from '@postnook/dev/testing/emptyProject';
import {readReleasedDocuments} from '@postnook/dev/upgrade/releasedData';
import {DATA_VERSION} from '@postnook/domain/migrations/dataVersion';
import {getFirestore} from 'firebase-admin/firestore';
import {expect, test} from 'vitest';
import {readDataVersion} from '../src/shared/dataVersion';

function runMigration(...options) {
  return spawnSync('npm', ['run', '--silent', 'data:migrate', '--', ...options], {encoding: 'utf8'});
}

async function createProject(documents) {
  const app = createEmptyProject();
  const firestore = getFirestore(app);
  const batch = firestore.batch();
  for (const {path, fields} of documents) batch.set(firestore.doc(path), fields);
  await batch.commit();
  return {firestore, projectId: app.options.projectId};
}

test('migrates the documents of release 1.0.0, as many as --dry-run reported', async () => {
  const {firestore, projectId} = await createProject(await readReleasedDocuments());
  const dryRun = runMigration('--project', projectId, '--dry-run');
  const [, changedCount] = dryRun.stdout.match(/Dry run: ([1-9]\d*) documents to change/);

  const {status, stdout} = runMigration('--project', projectId);

  expect(status).toBe(0);
  expect(stdout).toContain(`Done: ${changedCount} documents changed.`);
  expect((await readDataVersion(firestore)).migratedVersion).toBe(DATA_VERSION);
});

test('exits with 1 and names the document when one is unreadable', async () => {
  const {projectId} = await createProject([{path: 'items/a', fields: {status: 'lost'}}]);

  const {status, stdout} = runMigration('--project', projectId);

  expect(status).toBe(1);
  expect(stdout).toContain('Document items/a is unreadable');
});
