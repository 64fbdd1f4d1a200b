import type {Callable, CallableRequest} from '@postnook/domain/shared/callable';
import {migrateData} from '@postnook/functions/migrations/migrateData';
import type {CallableHandler} from '@postnook/functions/shared/handler';
import {Timestamp} from 'firebase-admin/firestore';
import {onTestFinished} from 'vitest';
import manifest from '../fixtures/release-1.0.0/manifest.json';
import {createEmptyProject} from '../testing/emptyProject';
import {createFixtures, readFixture} from '../testing/fixtures';
import {openPage, startPagesServer} from '../testing/pageClient';
import {startTestServer} from '../testing/testServer';

/** The functions serve the data both before and after `npm run data:migrate`, so each behaviour is tested in both. */
export const UPGRADE_STAGES = ['deployed', 'migrated'] as const;

function decodeValue(_name: string, value: {$time?: number; $bytes?: string} | null): unknown {
  if (value?.$time) return Timestamp.fromMillis(value.$time);
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

export async function readReleasedDocuments(): Promise<{path: string; fields: Record<string, unknown>}[]> {
  const lines = String(await readFixture('release-1.0.0/firestore.jsonl'))
    .trim()
    .split('\n');
  return lines.map(line => JSON.parse(line, decodeValue));
}

/**
 * Loads what release 1.0.0 stored into a project of its own, and serves it with the current code, at the time of the
 * recording. The manifest names its items, people and e-mails.
 */
export async function openReleasedData(stage: (typeof UPGRADE_STAGES)[number] = 'migrated') {
  const server = await startTestServer({}, createEmptyProject());
  onTestFinished(server.stop);
  const {dependencies} = server;
  const {firestore} = dependencies.database;
  const {orgId, staffIds} = manifest;
  server.clock.setTime(manifest.recordedAt);
  onTestFinished((await startPagesServer(server)).stop);

  const batch = firestore.batch();
  for (const {path, fields} of await readReleasedDocuments()) batch.set(firestore.doc(path), fields);
  await Promise.all([batch.commit(), dependencies.auth.importUsers(manifest.accounts)]);
  if (stage === 'migrated') await migrateData(firestore, {isDryRun: false, reportProgress: () => {}});

  return {
    ...server,
    ...createFixtures(dependencies, orgId),
    ...manifest,
    call: <Contract extends Callable>(handler: CallableHandler<Contract>, request: CallableRequest<Contract>) =>
      handler.run(dependencies, {uid: staffIds.admin, orgId}, request).finally(server.waitForDeliveries),
    /** Opens one of the `links` of a recorded e-mail. */
    openLink: (link: string) => openPage(dependencies.config.pagesUrl + link),
  };
}
