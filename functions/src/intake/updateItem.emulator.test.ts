import {randomUUID} from 'node:crypto';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {addItem as addItemHandler} from './addItem';
import {updateItem} from './updateItem';

test('changes only the fields in the request', async () => {
  const {call, addItem, getItem} = await createTestMailroom();
  const item = await addItem({carrier: 'UPS', notes: 'Dented', trackingNumber: 'TBA1'});

  await call(updateItem, {itemId: item.id, details: {notes: ' ', location: 'A1'}});

  expect(await getItem(item.id)).toMatchObject({carrier: 'UPS', trackingNumber: 'TBA1', notes: null, location: 'A1'});
});

test('stores a typed tracking number without spaces and in capitals', async () => {
  const {call, addItem, getItem} = await createTestMailroom();
  const item = await addItem();

  await call(updateItem, {itemId: item.id, details: {trackingNumber: '1z 999 aa1'}});

  expect((await getItem(item.id)).trackingNumber).toBe('1Z999AA1');
});

test('a confirmed field is no longer highlighted', async () => {
  const {call, addItem, getItem} = await createTestMailroom();
  const item = await addItem({carrier: 'UPS', retailer: 'Etsy', fieldConfidence: {carrier: 0.4, retailer: 0.5}});

  await call(updateItem, {itemId: item.id, details: {carrier: 'UPS'}});

  expect((await getItem(item.id)).fieldConfidence).toEqual({retailer: 0.5});
});

test('a new recipient of a notified item has to be notified again', async () => {
  const {call, addItem, addRecipient, getItem} = await createTestMailroom();
  const [ana, leo] = await Promise.all([addRecipient(), addRecipient({name: 'Leo Park'})]);
  const item = await addItem({status: 'awaiting_pickup', recipientId: ana.id, notifiedAt: 1});

  await call(updateItem, {itemId: item.id, recipientId: leo.id});

  expect(await getItem(item.id)).toMatchObject({
    status: 'awaiting_notification',
    recipientId: leo.id,
    notifiedAt: null,
  });
});

test('a repeated request writes no second event', async () => {
  const {call, addItem, addRecipient, listDocuments} = await createTestMailroom();
  const request = {itemId: (await addItem()).id, recipientId: (await addRecipient()).id, details: {notes: 'Heavy'}};
  await call(updateItem, request);

  await call(updateItem, request);

  expect((await listDocuments('itemEvents')).map(event => event.kind).sort()).toEqual(['edited', 'set_recipient']);
});

test('refuses an archived recipient', async () => {
  const {call, addItem, addRecipient} = await createTestMailroom();
  const request = {itemId: (await addItem()).id, recipientId: (await addRecipient({archived: true})).id};

  await expect(call(updateItem, request)).rejects.toMatchObject({code: 'recipient_archived'});
});

test('refuses a closed item', async () => {
  const {call, addItem} = await createTestMailroom();
  const item = await addItem({status: 'picked_up'});

  await expect(call(updateItem, {itemId: item.id, details: {notes: 'Late'}})).rejects.toMatchObject({
    code: 'item_closed',
  });
});

test('a saved alias matches the other open labels with that spelling', async () => {
  const {call, addItem, addRecipient, getItem} = await createTestMailroom();
  const ana = await addRecipient({name: 'Ana Ruiz'});
  const label = {recipientNameRaw: 'Nita Delgado', extractionStatus: 'done'};
  const [first, second] = await Promise.all([addItem(label), addItem(label)]);

  await call(updateItem, {itemId: first.id, recipientId: ana.id, saveAlias: true});

  expect((await getItem(second.id)).recipientId).toBe(ana.id);
});

test('an initial is never saved as an alias', async () => {
  const {call, addItem, addRecipient, listDocuments} = await createTestMailroom();
  const ana = await addRecipient({name: 'Ana Ruiz'});
  const item = await addItem({recipientNameRaw: 'A. Ruiz'});

  await call(updateItem, {itemId: item.id, recipientId: ana.id, saveAlias: true});

  expect(await listDocuments('recipients')).toMatchObject([{aliases: []}]);
});

test('an item added by hand twice with one id exists once, without a photo', async () => {
  const {call, addRecipient, listDocuments} = await createTestMailroom();
  const request = {
    itemId: randomUUID(),
    batchId: null,
    details: {carrier: 'Courier'},
    recipientId: (await addRecipient()).id,
  };

  await call(addItemHandler, request);
  await call(addItemHandler, request);

  expect(await listDocuments('items')).toMatchObject([
    {status: 'awaiting_notification', photoKey: null, carrier: 'Courier'},
  ]);
});

test("another recipient's own name is not saved as an alias", async () => {
  const {call, addItem, addRecipient} = await createTestMailroom();
  const [leo] = await Promise.all([addRecipient({name: 'Leo Park'}), addRecipient({name: 'Ana Ruiz'})]);
  const item = await addItem({recipientNameRaw: 'Ana Ruiz'});

  expect(await call(updateItem, {itemId: item.id, recipientId: leo.id, saveAlias: true})).toEqual({
    isAliasSaved: false,
  });
});

test.each([
  ['name', {}, {recipientNameRaw: 'Ana Ruiz'}],
  ['unit', {recipientNameRaw: 'A. Ruiz'}, {unitRaw: '4B'}],
])('a typed %s is matched like a read one', async (_fieldName, label, details) => {
  const {call, addItem, addRecipient, getItem} = await createTestMailroom();
  const [item, ana] = await Promise.all([addItem(label), addRecipient({name: 'Ana Ruiz', unit: '4B'})]);

  await call(updateItem, {itemId: item.id, details});

  expect(await getItem(item.id)).toMatchObject({status: 'awaiting_notification', recipientId: ana.id});
});

test('sets a match that has not been notified back to unmatched', async () => {
  const {call, addItem, addRecipient, getItem} = await createTestMailroom();
  const item = await addItem({status: 'awaiting_notification', recipientId: (await addRecipient()).id});

  await call(updateItem, {itemId: item.id, clearRecipient: true});

  expect(await getItem(item.id)).toMatchObject({
    status: 'unmatched',
    recipientId: null,
    matchDoubt: 'cleared_by_staff',
  });
});

test.each([{status: 'awaiting_pickup'}, {status: 'awaiting_notification', pendingEmailId: 'email'}])(
  'refuses to clear the recipient of an item with %j',
  async fields => {
    const {call, addItem, addRecipient} = await createTestMailroom();
    const item = await addItem({...fields, recipientId: (await addRecipient()).id});

    await expect(call(updateItem, {itemId: item.id, clearRecipient: true})).rejects.toMatchObject({
      code: 'status_conflict',
    });
  },
);

test('a name added by hand is matched like a read one', async () => {
  const {call, addRecipient, listDocuments} = await createTestMailroom();
  const ana = await addRecipient({name: 'Ana Ruiz'});

  await call(addItemHandler, {
    itemId: randomUUID(),
    batchId: null,
    details: {recipientNameRaw: 'ana ruiz'},
    recipientId: null,
  });

  expect(await listDocuments('items')).toMatchObject([{recipientId: ana.id}]);
});

test('adding by hand saves an alias', async () => {
  const {call, addRecipient, listDocuments} = await createTestMailroom();
  const request = {itemId: randomUUID(), batchId: null, details: {recipientNameRaw: 'Nita Delgado'}, saveAlias: true};

  await call(addItemHandler, {...request, recipientId: (await addRecipient()).id});

  expect(await listDocuments('recipients')).toMatchObject([{aliases: ['Nita Delgado']}]);
});
