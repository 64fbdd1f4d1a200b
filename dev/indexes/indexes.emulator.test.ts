import {randomUUID} from 'node:crypto';
import {Query} from 'firebase-admin/firestore';
import {beforeAll, expect, test, vi} from 'vitest';
import {createFixtures} from '../testing/fixtures';
import {startRecordedBackend} from '../testing/recordedBackend';
import {runAppWorkload} from './appWorkload';
import {formatShape, hasIndex, isServedByCompositeIndex, readIndexFile} from './indexRules';
import {listUnexecutedClauses, trackCallers} from './queryClauses';
import {listCollectionsWithField, listQueryShapes} from './recordedShapes';
import {runServerWorkload} from './serverWorkload';

// The emulator does not enforce indexes, so these tests check the queries that it receives.

vi.mock('firebase/firestore', async importOriginal => {
  const sdk = await importOriginal();
  const {trackCallers} = await import('./queryClauses');
  return {...sdk, where: trackCallers(sdk.where), orderBy: trackCallers(sdk.orderBy)};
});

const indexFile = readIndexFile();
let messages;

beforeAll(async () => {
  for (const name of ['where', 'orderBy', 'aggregate']) Query.prototype[name] = trackCallers(Query.prototype[name]);
  const backend = await startRecordedBackend();
  const fixtures = createFixtures(backend.server.dependencies, randomUUID());
  const {organisation, admin} = await fixtures.addMailroom();
  const client = await backend.connectClient(admin);

  await runAppWorkload(client);
  await runServerWorkload({server: backend.server, fixtures, organisation, client});

  messages = backend.recorder.takeMessages();
  await client.disconnect();
  await backend.stop();
});

test('appWorkload.ts and serverWorkload.ts run every query clause in the source', () => {
  expect(listUnexecutedClauses()).toEqual([]);
});

test('every query has an index', () => {
  const unindexedShapes = listQueryShapes(messages).filter(shape => !hasIndex(shape, indexFile));

  expect([...new Set(unindexedShapes.map(formatShape))]).toEqual([]);
});

test('every composite index serves a query', () => {
  const shapes = listQueryShapes(messages);

  expect(indexFile.indexes.filter(index => !shapes.some(shape => isServedByCompositeIndex(shape, index)))).toEqual([]);
});

test('the collections with a TTL policy are those whose documents have deleteAt', () => {
  const policies = indexFile.fieldOverrides.filter(({ttl, fieldPath}) => ttl && fieldPath === 'deleteAt');

  expect(policies.map(policy => policy.collectionGroup).sort()).toEqual(listCollectionsWithField(messages, 'deleteAt'));
});
