import {addItemsInBatch} from '@postnook/dev/testing/addItemsInBatch';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {exportItems} from './exportItems';

const REQUEST = {firstDate: '2026-03-04', lastDate: '2026-03-10', cursor: null};
const RECEIVED_AT = Date.parse('2026-03-07T17:00:00Z');

const parseRows = csv => Papa.parse(csv, {header: true, skipEmptyLines: true}).data;

test('exports an item with its recipient and pickup, in local time', async () => {
  const {addItem, addPickupProof, addRecipient, admin, call} = await createTestMailroom();
  const recipient = await addRecipient({name: 'Zoë Núñez', unit: '4B'});
  const {id: pickupProofId} = await addPickupProof({method: 'code', collectedByName: 'Sam Lee'});
  await addItem({
    status: 'picked_up',
    recipientId: recipient.id,
    receivedAt: RECEIVED_AT,
    closedAt: Date.parse('2026-03-08T16:00:00Z'),
    pickupDurationMs: 82_800_000,
    pickupProofId,
  });

  const {csv} = await call(exportItems, REQUEST, admin);

  expect(parseRows(csv)).toMatchObject([
    {
      Received: '2026-03-07 12:00',
      Status: 'Picked up',
      Recipient: 'Zoë Núñez',
      Unit: '4B',
      Closed: '2026-03-08 12:00',
      'Collected by': 'Sam Lee',
      Proof: 'Code',
      'Hours to pickup': '23',
    },
  ]);
});

test('names the building, and the household member whom an item was for', async () => {
  const {addItem, addRecipient, admin, call} = await createTestMailroom();
  const {id: recipientId} = await addRecipient({name: 'Piet Costa', building: 'Baker Hall'});
  await addItem({recipientId, householdName: 'Marta Costa', receivedAt: RECEIVED_AT});

  const {csv} = await call(exportItems, REQUEST, admin);

  expect(parseRows(csv)).toMatchObject([
    {Recipient: 'Piet Costa', Building: 'Baker Hall', 'Household member': 'Marta Costa'},
  ]);
});

test('leaves out voided items, other dates and other organisations', async () => {
  const {addItem, admin, call} = await createTestMailroom();
  await addItem({receivedAt: RECEIVED_AT, notes: 'inbound'});
  await addItem({receivedAt: RECEIVED_AT + 1, direction: 'outbound', notes: 'outbound'});
  await addItem({receivedAt: RECEIVED_AT, status: 'voided'});
  await addItem({receivedAt: Date.parse('2026-03-04T04:59:00Z')});
  await addItem({receivedAt: Date.parse('2026-03-11T04:00:00Z')});
  await (await createTestMailroom()).addItem({receivedAt: RECEIVED_AT});

  const {csv} = await call(exportItems, REQUEST, admin);

  expect(parseRows(csv).map(row => row.Notes)).toEqual(['inbound', 'outbound']);
});

test('includes an earlier item only when it was picked up in the period', async () => {
  const {addItem, admin, call} = await createTestMailroom();
  await addItem({status: 'picked_up', receivedAt: 1, closedAt: RECEIVED_AT, notes: 'in the period'});
  await addItem({status: 'picked_up', receivedAt: 1, closedAt: 2});
  await addItem({status: 'awaiting_pickup', receivedAt: 1});

  const {csv} = await call(exportItems, REQUEST, admin);

  expect(parseRows(csv).map(row => row.Notes)).toEqual(['in the period']);
});

test('exports each item once when the earlier items fill more than a page', async () => {
  const {admin, call, dependencies, orgId} = await createTestMailroom();
  const earlierItem = {status: 'picked_up', receivedAt: 1, closedAt: RECEIVED_AT};
  await addItemsInBatch(dependencies, orgId, [
    ...Array(1001).fill(earlierItem),
    {...earlierItem, receivedAt: RECEIVED_AT},
  ]);

  const firstPage = await call(exportItems, REQUEST, admin);
  const secondPage = await call(exportItems, {...REQUEST, cursor: firstPage.nextCursor}, admin);

  const itemIds = parseRows(firstPage.csv + secondPage.csv).map(row => row['Package ID']);
  expect([itemIds.length, new Set(itemIds).size, secondPage.nextCursor]).toEqual([1002, 1002, null]);
});

test.each([
  [{status: 'awaiting_pickup'}, ''],
  [{status: 'forwarded', forwardAddress: '9 Elm St'}, '9 Elm St'],
  [{status: 'draft', direction: 'outbound'}, ''],
  [{status: 'sent', direction: 'outbound'}, '1 Label Rd'],
])('"Sent to" of %j is "%s"', async (fields, expectedAddress) => {
  const {addItem, admin, call} = await createTestMailroom();
  await addItem({receivedAt: RECEIVED_AT, destinationAddress: '1 Label Rd', ...fields});

  const {csv} = await call(exportItems, REQUEST, admin);

  expect(parseRows(csv)).toMatchObject([{'Sent to': expectedAddress}]);
});

test('exports each item once when a page ends among items with the same time', async () => {
  const {admin, call, dependencies, orgId} = await createTestMailroom();
  await addItemsInBatch(dependencies, orgId, Array(1002).fill({receivedAt: RECEIVED_AT}));

  const firstPage = await call(exportItems, REQUEST, admin);
  const secondPage = await call(exportItems, {...REQUEST, cursor: firstPage.nextCursor}, admin);

  const itemIds = parseRows(firstPage.csv + secondPage.csv).map(row => row['Package ID']);
  expect([itemIds.length, new Set(itemIds).size, secondPage.nextCursor]).toEqual([1002, 1002, null]);
});

test.each([
  ['91 days', '2026-01-01', '2026-04-01'],
  ['dates in reverse order', '2026-03-10', '2026-03-09'],
  ['a date that does not exist', '2026-02-30', '2026-03-09'],
])('refuses %s', async (_description, firstDate, lastDate) => {
  const {admin, call} = await createTestMailroom();

  await expect(call(exportItems, {firstDate, lastDate, cursor: null}, admin)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('refuses a staff member who is not an admin', async () => {
  const {call, staff} = await createTestMailroom();

  await expect(call(exportItems, REQUEST, staff)).rejects.toMatchObject({code: 'permission_denied'});
});
