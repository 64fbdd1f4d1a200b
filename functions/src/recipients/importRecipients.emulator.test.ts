import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {finishImport} from './finishImport';
import {importRecipients} from './importRecipients';

function buildRow(fields = {}) {
  return {name: 'Ana Ruiz', email: 'ana@example.com', unit: null, businessName: null, ...fields};
}

test('adds nobody twice when an import is repeated', async () => {
  const {admin, call} = await createTestMailroom();
  const rows = [buildRow(), buildRow({email: 'leo@example.com'})];
  await call(importRecipients, {rows: rows.slice(0, 1)}, admin);

  expect(await call(importRecipients, {rows}, admin)).toEqual({addedCount: 1, updatedCount: 0});
});

test('stores a name with a character outside the Basic Multilingual Plane', async () => {
  const {admin, call, listDocuments} = await createTestMailroom();

  await call(importRecipients, {rows: [buildRow({name: '𠮷田 太郎'})]}, admin);

  expect(await listDocuments('recipients')).toMatchObject([{name: '𠮷田 太郎'}]);
});

test('rejects a name with a lone surrogate as an invalid request', async () => {
  const {admin, call} = await createTestMailroom();

  await expect(call(importRecipients, {rows: [buildRow({name: '\ud842田 太郎'})]}, admin)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('adds nobody twice when two imports overlap', async () => {
  const {admin, call, listDocuments} = await createTestMailroom();

  await Promise.all([1, 2].map(() => call(importRecipients, {rows: [buildRow()]}, admin)));

  expect(await listDocuments('recipients')).toHaveLength(1);
});

test('updates and restores by e-mail address, and keeps what the row lacks', async () => {
  const {addRecipient, admin, call, listDocuments} = await createTestMailroom();
  const keptFields = {email: 'ana@example.com', businessName: 'Lumen Labs', aliases: ['Anita Ruiz']};
  const {id} = await addRecipient({...keptFields, unit: '3A', archived: true});

  await call(importRecipients, {rows: [buildRow({unit: '4B'})]}, admin);

  expect(await listDocuments('recipients')).toMatchObject([{...keptFields, id, unit: '4B', archived: false}]);
});

test('finds existing recipients who are far apart in e-mail order', async () => {
  const {addRecipient, admin, call} = await createTestMailroom();
  await Promise.all([...'abcdefghij'].map(letter => addRecipient({email: `${letter}@example.com`})));
  const rows = ['j', 'a', 'ee', 'f'].map(prefix => buildRow({email: `${prefix}@example.com`, unit: '4B'}));

  expect(await call(importRecipients, {rows}, admin)).toEqual({addedCount: 1, updatedCount: 3});
});

test("leaves another organisation's recipient with the same address alone", async () => {
  const [{admin, call}, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  await otherMailroom.addRecipient({email: 'ana@example.com'});

  await call(importRecipients, {rows: [buildRow({unit: '4B'})]}, admin);

  expect(await otherMailroom.listDocuments('recipients')).toMatchObject([{unit: null}]);
});

test('refuses more than 500 rows in one call', async () => {
  const {admin, call} = await createTestMailroom();

  await expect(call(importRecipients, {rows: Array(501).fill(buildRow())}, admin)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('finishing an import matches the unmatched items', async () => {
  const {addItem, admin, call} = await createTestMailroom();
  await addItem({recipientNameRaw: 'Ana Ruiz', extractionStatus: 'done'});
  await call(importRecipients, {rows: [buildRow()]}, admin);

  expect(await call(finishImport, {}, admin)).toEqual({matchedCount: 1});
});
