import {createEmptyProject} from '@postnook/dev/testing/emptyProject';
import {buildItem} from '@postnook/domain/items/item';
import {DATA_VERSION} from '@postnook/domain/migrations/dataVersion';
import {buildRecipient} from '@postnook/domain/recipients/recipient';
import {getFirestore} from 'firebase-admin/firestore';
import {expect, test} from 'vitest';
import {readDataVersion} from '../shared/dataVersion';
import {migrateData} from './migrateData';

const OLD_EVENT = {kind: 'moved', detail: 'B2'};

function buildStaleItem(id) {
  const item = buildItem({id, orgId: 'harlow', direction: 'inbound', createdBy: 'jo', receivedAt: 1, carrier: 'UPS'});
  return {...item, searchTokens: ['stale']};
}

async function createProject(documentsByPath) {
  const firestore = getFirestore(createEmptyProject());
  const batch = firestore.batch();
  for (const [path, document] of Object.entries(documentsByPath)) batch.set(firestore.doc(path), document);
  await batch.commit();
  const messages = [];
  return {
    firestore,
    messages,
    migrate: (options = {}) =>
      migrateData(firestore, {isDryRun: false, reportProgress: message => messages.push(message), ...options}),
    readDocument: async path => (await firestore.doc(path).get()).data(),
  };
}

test('rewrites a document of an earlier version, and records the new version', async () => {
  const {firestore, migrate, readDocument} = await createProject({'itemEvents/a': OLD_EVENT});

  await migrate();

  expect(await readDocument('itemEvents/a')).toMatchObject({parameters: {location: 'B2'}});
  expect(await readDataVersion(firestore)).toEqual({migratedVersion: DATA_VERSION, requiredVersion: DATA_VERSION});
});

test('rebuilds searchTokens and matchKeys when no migration is pending', async () => {
  const recipient = buildRecipient({id: 'a', orgId: 'harlow', name: 'Ana Ruiz', email: 'a@example.com', updatedAt: 1});
  const {migrate, readDocument} = await createProject({
    'deployment/dataVersion': {migratedVersion: DATA_VERSION, requiredVersion: DATA_VERSION},
    'items/a': buildStaleItem('a'),
    'recipients/a': {...recipient, matchKeys: []},
  });

  await migrate();

  expect((await readDocument('items/a')).searchTokens).toContain('c:ups');
  expect((await readDocument('recipients/a')).matchKeys).not.toEqual([]);
});

test('a second run changes nothing', async () => {
  const {migrate} = await createProject({'itemEvents/a': OLD_EVENT, 'items/a': buildStaleItem('a')});
  await migrate();

  expect(await migrate()).toEqual({changedCount: 0, unreadableCount: 0});
});

test('a dry run counts the changes and writes nothing', async () => {
  const {firestore, migrate, readDocument} = await createProject({'itemEvents/a': OLD_EVENT});

  expect(await migrate({isDryRun: true})).toEqual({changedCount: 1, unreadableCount: 0});
  expect(await readDocument('itemEvents/a')).toEqual(OLD_EVENT);
  expect((await firestore.collection('deployment').get()).size).toBe(0);
});

test('an interrupted run keeps the version, and the next resumes after its finished pages', async () => {
  const ids = Array.from({length: 230}, (_, index) => `item-${index}`);
  const {firestore, messages, migrate} = await createProject(
    Object.fromEntries(ids.map(id => [`items/${id}`, buildStaleItem(id)])),
  );
  function interruptAtSecondPage(message) {
    if (message.startsWith('items: 200 read')) throw new Error('Interrupted');
  }
  await expect(migrate({reportProgress: interruptAtSecondPage})).rejects.toThrow('Interrupted');
  expect((await readDataVersion(firestore)).migratedVersion).toBe(1);

  await migrate();

  expect(messages).toContain('items: 130 read, 30 changed');
});

test('reports an unreadable document, leaves it as it is and migrates the rest', async () => {
  const unreadableItem = {...buildStaleItem('a'), status: 'lost'};
  const {messages, migrate, readDocument} = await createProject({
    'items/a': unreadableItem,
    'items/b': buildStaleItem('b'),
  });

  expect(await migrate()).toEqual({changedCount: 1, unreadableCount: 1});
  expect(messages).toContainEqual(expect.stringContaining('Document items/a is unreadable: status:'));
  expect(await readDocument('items/a')).toEqual(unreadableItem);
});

test('rejects a project that a later release has migrated', async () => {
  const {migrate} = await createProject({'deployment/dataVersion': {migratedVersion: 999, requiredVersion: 999}});

  await expect(migrate()).rejects.toThrow('The project has data version 999');
});
