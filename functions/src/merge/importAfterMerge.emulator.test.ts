import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {findAbsentRecipients} from '@postnook/domain/rosterImport/absentRecipients';
import {listImportedRows} from '@postnook/domain/rosterImport/importedRows';
import {planImport} from '@postnook/domain/rosterImport/importPlan';
import {buildRow} from '@postnook/domain/rosterImport/testRows';
import {expect, test} from 'vitest';
import {importRecipients} from '../recipients/importRecipients';
import {parseRoster} from '../recipients/roster/parseRoster';
import {mergeRecipients} from './mergeRecipients';

const MERGED_FIELDS = {name: 'Ana Torres', email: 'torres@example.com', externalId: 'S1'};

/** Merges two records, and returns a roster whose only row has the merged record's name, address and id. */
async function createMergedMailroom(keptFields) {
  const mailroom = await createTestMailroom();
  const kept = await mailroom.addRecipient(keptFields);
  const merged = await mailroom.addRecipient(MERGED_FIELDS);
  await mailroom.call(mergeRecipients, {keptId: kept.id, mergedId: merged.id}, mailroom.admin);
  const roster = {rows: [buildRow({...MERGED_FIELDS, unit: '9D'})], skippedRows: [], otherSheetRows: []};
  return {...mailroom, kept, roster, recipients: await mailroom.listDocuments('recipients')};
}

test.each([
  [{email: 'ana@example.com', externalId: 'S2'}, 'ana@example.com'],
  [{email: 'ana@example.com'}, 'ana@example.com'],
  [{email: null}, 'torres@example.com'],
])("the merged record's row updates the kept record %o", async (keptFields, expectedEmail) => {
  const {admin, call, getRecipient, kept, recipients, roster} = await createMergedMailroom(keptFields);
  const rows = listImportedRows(planImport(roster, recipients), 'import');

  expect(await call(importRecipients, {rows}, admin)).toEqual({addedCount: 0, updatedCount: 1, rejectedIndexes: []});
  expect(await getRecipient(kept.id)).toMatchObject({name: 'Ana Ruiz', email: expectedEmail, unit: '9D'});
});

test('the kept record is not absent from a file that lists the merged one', async () => {
  const {recipients, roster} = await createMergedMailroom({email: 'ana@example.com', externalId: 'S2'});

  expect(findAbsentRecipients(roster, recipients)).toEqual({departed: [], unlisted: []});
});

test.each([
  ['with ids', 'Name,Email,Student ID,Unit\nAna Ruiz,ana@example.com,S2,4B\nAna Torres,torres@example.com,S1,9D'],
  ['without ids', 'Name,Email,Unit\nAna Ruiz,ana@example.com,4B\nAna Torres,torres@example.com,9D'],
])('importing the same file %s again changes nothing after its two rows were merged', async (_name, csv) => {
  const {admin, call, listDocuments, orgId} = await createTestMailroom();
  const roster = await parseRoster(Buffer.from(csv), {mapping: null});
  await call(importRecipients, {rows: listImportedRows(planImport(roster, []), orgId)}, admin);
  await call(mergeRecipients, {keptId: `${orgId}-2`, mergedId: `${orgId}-3`}, admin);
  const recipients = await listDocuments('recipients');

  expect(listImportedRows(planImport(roster, recipients), 'second')).toEqual([]);
  expect(findAbsentRecipients(roster, recipients)).toEqual({departed: [], unlisted: []});
});
