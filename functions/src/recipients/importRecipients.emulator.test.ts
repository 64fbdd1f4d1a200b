import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {countOpenItems} from './countOpenItems';
import {finishImport} from './finishImport';
import {importRecipients} from './importRecipients';

function buildRow(fields = {}) {
  return {name: 'Ana Ruiz', email: 'ana@example.com', unit: null, businessName: null, ...fields};
}

test('adds nobody twice when an import is repeated', async () => {
  const {admin, call} = await createTestMailroom();
  const rows = [buildRow(), buildRow({email: 'leo@example.com'})];
  await call(importRecipients, {rows: rows.slice(0, 1)}, admin);

  expect(await call(importRecipients, {rows}, admin)).toEqual({addedCount: 1, updatedCount: 0, rejectedIndexes: []});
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

  expect(await call(importRecipients, {rows}, admin)).toEqual({addedCount: 1, updatedCount: 3, rejectedIndexes: []});
});

test('finds the owners of more external ids than an `in` filter takes', async () => {
  const {addRecipient, admin, call} = await createTestMailroom();
  await Promise.all(['S10', 'S25', 'S25X', 'S40'].map(externalId => addRecipient({externalId, email: null})));
  const rows = range(10, 41).map(number => buildRow({externalId: `S${number}`, email: `${number}@example.com`}));

  expect(await call(importRecipients, {rows}, admin)).toEqual({addedCount: 28, updatedCount: 3, rejectedIndexes: []});
});

test("leaves another organisation's recipient with the same address alone", async () => {
  const [{admin, call}, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  await otherMailroom.addRecipient({email: 'ana@example.com'});

  await call(importRecipients, {rows: [buildRow({unit: '4B'})]}, admin);

  expect(await otherMailroom.listDocuments('recipients')).toMatchObject([{unit: null}]);
});

test('adds a person without an address once when the call is repeated', async () => {
  const {admin, call, listDocuments} = await createTestMailroom();
  const rows = [buildRow({recipientId: randomUUID(), email: null, phone: '555 0101'})];

  await call(importRecipients, {rows}, admin);
  await call(importRecipients, {rows}, admin);

  expect(await listDocuments('recipients')).toMatchObject([{email: null, phone: '555 0101'}]);
});

test('changes the addresses of people found by external id, and mails a new code for a waiting package', async () => {
  const {addItem, addRecipient, admin, call, inbox} = await createTestMailroom();
  const [ana] = await Promise.all(['7', '8'].map(externalId => addRecipient({externalId})));
  await addItem({recipientId: ana.id, status: 'awaiting_pickup'});
  const email = `${randomUUID()}@example.com`;

  const response = await call(
    importRecipients,
    {rows: [buildRow({externalId: '7', email}), buildRow({externalId: '8'})]},
    admin,
  );

  expect(response).toMatchObject({addedCount: 0, updatedCount: 2});
  expect(inbox.getEmailsTo(email)).toHaveLength(1);
});

test('adds a second name on a known address to the household', async () => {
  const {addRecipient, admin, call, listDocuments} = await createTestMailroom();
  await addRecipient({name: 'Piet Costa', email: 'ana@example.com'});

  await call(importRecipients, {rows: [buildRow({name: 'Marta Costa'})]}, admin);

  expect(await listDocuments('recipients')).toMatchObject([{name: 'Piet Costa', householdNames: ['Marta Costa']}]);
});

test('rejects a row whose new address another recipient has, and saves the others', async () => {
  const {addRecipient, admin, call} = await createTestMailroom();
  const [ana, leo] = await Promise.all([addRecipient(), addRecipient({name: 'Leo Park'})]);
  const rows = [buildRow({name: 'Ivy Chen'}), buildRow({recipientId: ana.id, email: leo.email})];

  expect(await call(importRecipients, {rows}, admin)).toEqual({addedCount: 1, updatedCount: 0, rejectedIndexes: [1]});
});

test('finds the current owner of an address that merged records also have', async () => {
  const {addRecipient, admin, call} = await createTestMailroom();
  const {id, email} = await addRecipient({id: `z${randomUUID()}`});
  await Promise.all([1, 2, 3].map(() => addRecipient({email, archived: true, mergedIntoId: id})));

  expect(await call(importRecipients, {rows: [buildRow({email, unit: '9D'})]}, admin)).toMatchObject({updatedCount: 1});
});

test("refuses the id of another organisation's recipient", async () => {
  const [{admin, call}, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  const {id} = await otherMailroom.addRecipient();

  await expect(call(importRecipients, {rows: [buildRow({recipientId: id})]}, admin)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('counts the open items of each recipient', async () => {
  const {addItem, addRecipient, admin, call} = await createTestMailroom();
  const {id} = await addRecipient();
  await Promise.all(
    ['awaiting_pickup', 'awaiting_pickup', 'picked_up'].map(status => addItem({recipientId: id, status})),
  );

  expect(await call(countOpenItems, {}, admin)).toEqual({itemCountsByRecipientId: {[id]: 2}});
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
