import {migrateDocument} from '@postnook/domain/migrations/parseDocument';
import {migrateData} from '@postnook/functions/migrations/migrateData';
import {pick} from 'es-toolkit';
import {expect, test} from 'vitest';
import {UPGRADE_STAGES, openReleasedData, readReleasedDocuments} from './releasedData';

/** The fields that a migration replaces or rebuilds. Each has a test of its new form. */
const REPLACED_FIELD_NAMES = {
  organisations: ['shelves'],
  items: ['duplicateOfItemId', 'searchTokens'],
  recipients: ['matchKeys'],
  actionRequests: ['resultPhotoKey'],
  itemEvents: ['detail'],
  staffAlerts: ['title', 'body'],
};

async function readReleasedCollection(name) {
  const documents = await readReleasedDocuments();
  return documents.filter(({path}) => path.startsWith(`${name}/`));
}

test.each(UPGRADE_STAGES)('%s: every shared document is readable, and keeps its fields', async stage => {
  const {firestore, ...collections} = (await openReleasedData(stage)).dependencies.database;

  for (const [name, collection] of Object.entries(collections)) {
    const {docs} = await collection.get();
    const documentsByPath = Object.fromEntries(docs.map(snapshot => [snapshot.ref.path, snapshot.data()]));
    for (const {path, fields} of await readReleasedCollection(name)) {
      const replacedNames = ['deleteAt', ...(REPLACED_FIELD_NAMES[name] ?? [])];
      const keptNames = Object.keys(fields).filter(fieldName => !replacedNames.includes(fieldName));
      expect(documentsByPath[path], path).toMatchObject(pick(fields, keptNames));
    }
  }
});

test('each migration leaves a migrated document as it is', async () => {
  for (const {path, fields} of await readReleasedDocuments()) {
    const [collection] = path.split('/');
    const migrated = migrateDocument(collection, fields);
    expect(migrateDocument(collection, migrated), path).toEqual(migrated);
  }
});

test('a second run of the migration finds nothing to change or to report', async () => {
  const {firestore} = (await openReleasedData('migrated')).dependencies.database;

  const totals = await migrateData(firestore, {isDryRun: false, reportProgress: () => {}});

  expect(totals).toEqual({changedCount: 0, unreadableCount: 0});
});

test('an event stores its English detail as parameters', async () => {
  const {listDocuments, itemIds} = await openReleasedData('migrated');

  const events = (await listDocuments('itemEvents')).filter(event => event.itemId === itemIds.held);

  expect(events.map(event => event.parameters)).toEqual(
    expect.arrayContaining([{personName: 'Fay Wu'}, {holdDate: '2027-01-17'}, {location: 'B2'}]),
  );
});
