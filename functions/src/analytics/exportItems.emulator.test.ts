import {addItemsInBatch} from '@postnook/dev/testing/addItemsInBatch';
import {NORTH_HALL, TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {readSheets} from '@postnook/dev/testing/readSheets';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {createExportItems, exportItems} from './exportItems';

const RECEIVED_AT = Date.parse('2026-03-07T17:00:00Z');

/** The default period is 4 to 10 March. */
async function createExportMailroom(organisationFields = {}) {
  const mailroom = await createTestMailroom(organisationFields);
  mailroom.clock.setTime(Date.parse('2026-03-10T16:00:00Z'));

  async function exportFile(request = {}, handler = exportItems) {
    const {file} = await mailroom.call(
      handler,
      {period: 7, mailroomId: null, format: 'xlsx', ...request},
      mailroom.admin,
    );
    return file;
  }

  const exportRows = async (...parameters) => (await readSheets(await exportFile(...parameters))).Packages;
  return {...mailroom, exportFile, exportRows};
}

test('exports an item with its recipient and pickup, as text, numbers and local dates', async () => {
  const {addItem, addPickupProof, addRecipient, exportRows} = await createExportMailroom();
  const recipient = await addRecipient({name: 'Zoë Núñez', unit: '3-12', externalId: '0012345'});
  const {id: pickupProofId} = await addPickupProof({method: 'code', collectedByName: 'Sam Lee'});
  await addItem({
    status: 'picked_up',
    recipientId: recipient.id,
    trackingNumber: '9400111899223197428490',
    receivedAt: RECEIVED_AT,
    closedAt: Date.parse('2026-03-08T16:00:00Z'),
    pickupDurationMs: 82_800_000,
    pickupProofId,
  });

  expect(await exportRows()).toMatchObject([
    {
      Received: new Date('2026-03-07T12:00:00Z'),
      Status: 'Picked up',
      Recipient: 'Zoë Núñez',
      Unit: '3-12',
      'Recipient ID': '0012345',
      'Tracking number': '9400111899223197428490',
      Closed: new Date('2026-03-08T12:00:00Z'),
      'Collected by': 'Sam Lee',
      Proof: 'Code',
      'Hours to pickup': 23,
    },
  ]);
});

test.each([
  ['9400111899223197428490', '94 0011 1899 2231 9742 8490'],
  ['1Z999AA10123456784', '1Z999AA10123456784'],
])('a CSV file has local times, and %s as %s', async (trackingNumber, expectedText) => {
  const {addItem, exportFile} = await createExportMailroom();
  await addItem({receivedAt: RECEIVED_AT, trackingNumber});

  const {name, base64} = await exportFile({format: 'csv'});

  const {data} = Papa.parse(String(Buffer.from(base64, 'base64')), {header: true, skipEmptyLines: true});
  expect(name).toBe('postnook-packages-2026-03-04-to-2026-03-10.csv');
  expect(data).toMatchObject([{Received: '2026-03-07 12:00', 'Tracking number': expectedText}]);
});

test('names the building, and the household member whom an item was for', async () => {
  const {addItem, addRecipient, exportRows} = await createExportMailroom();
  const {id: recipientId} = await addRecipient({name: 'Piet Costa', building: 'Baker Hall'});
  await addItem({recipientId, householdName: 'Marta Costa', receivedAt: RECEIVED_AT});

  expect(await exportRows()).toMatchObject([
    {Recipient: 'Piet Costa', Building: 'Baker Hall', 'Household member': 'Marta Costa'},
  ]);
});

test('leaves out voided items, other dates and other organisations', async () => {
  const {addItem, exportRows} = await createExportMailroom();
  await addItem({receivedAt: RECEIVED_AT, notes: 'inbound'});
  await addItem({receivedAt: RECEIVED_AT + 1, direction: 'outbound', notes: 'outbound'});
  await addItem({receivedAt: RECEIVED_AT, status: 'voided'});
  await addItem({receivedAt: Date.parse('2026-03-04T04:59:00Z')});
  await addItem({receivedAt: Date.parse('2026-03-11T04:00:00Z')});
  await (await createTestMailroom()).addItem({receivedAt: RECEIVED_AT});

  expect((await exportRows()).map(row => row.Notes)).toEqual(['inbound', 'outbound']);
});

test('includes an earlier item only when it was picked up or forwarded in the period', async () => {
  const {addItem, exportRows} = await createExportMailroom();
  await addItem({status: 'picked_up', receivedAt: 1, closedAt: RECEIVED_AT, notes: 'picked up'});
  await addItem({status: 'forwarded', receivedAt: 1, closedAt: RECEIVED_AT + 1, notes: 'forwarded'});
  await addItem({status: 'picked_up', receivedAt: 1, closedAt: 2});
  await addItem({status: 'awaiting_pickup', receivedAt: 1});

  expect((await exportRows()).map(row => row.Notes)).toEqual(['picked up', 'forwarded']);
});

test("exports one mailroom's month, and names both", async () => {
  const {addItem, exportFile} = await createExportMailroom(TWO_MAILROOMS);
  await addItem({receivedAt: RECEIVED_AT});
  await addItem({receivedAt: RECEIVED_AT, mailroomId: NORTH_HALL.id});

  const file = await exportFile({period: '2026-03', mailroomId: NORTH_HALL.id});

  expect(file.name).toBe('postnook-packages-north-hall-2026-03.xlsx');
  expect((await readSheets(file)).Packages).toMatchObject([{Mailroom: 'North Hall'}]);
});

test('exports each item once when pages end among items with the same times', async () => {
  const {dependencies, orgId, exportRows} = await createExportMailroom();
  const earlierItem = {status: 'picked_up', receivedAt: 1, closedAt: RECEIVED_AT};
  await addItemsInBatch(dependencies, orgId, [
    ...Array(5).fill(earlierItem),
    ...Array(4).fill({receivedAt: RECEIVED_AT}),
  ]);

  const itemIds = (await exportRows({}, createExportItems({pageSize: 2}))).map(row => row['Package ID']);

  expect([itemIds.length, new Set(itemIds).size]).toEqual([9, 9]);
});

test.each([
  [{status: 'awaiting_pickup'}, null],
  [{status: 'forwarded', forwardAddress: '9 Elm St'}, '9 Elm St'],
  [{status: 'draft', direction: 'outbound'}, null],
  [{status: 'sent', direction: 'outbound'}, '1 Label Rd'],
])('"Sent to" of %j is %j', async (fields, expectedAddress) => {
  const {addItem, exportRows} = await createExportMailroom();
  await addItem({receivedAt: RECEIVED_AT, destinationAddress: '1 Label Rd', ...fields});

  expect(await exportRows()).toMatchObject([{'Sent to': expectedAddress}]);
});

test('returns no file for a period without items', async () => {
  const {exportFile} = await createExportMailroom();

  expect(await exportFile()).toBeNull();
});

test('rejects a workbook with more items than the limit', async () => {
  const {dependencies, orgId, exportFile} = await createExportMailroom();
  await addItemsInBatch(dependencies, orgId, Array(3).fill({receivedAt: RECEIVED_AT}));

  await expect(exportFile({}, createExportItems({maxWorkbookRowCount: 2}))).rejects.toMatchObject({
    code: 'export_too_large',
  });
});

test('the parts of a CSV file past that limit make one file, even across midnight', async () => {
  const {dependencies, orgId, call, admin, clock} = await createExportMailroom();
  await addItemsInBatch(dependencies, orgId, [
    ...Array(2).fill({status: 'voided', receivedAt: Date.parse('2026-03-04T12:00:00Z')}),
    ...Array(3).fill({receivedAt: Date.parse('2026-03-04T13:00:00Z')}),
  ]);
  const handler = createExportItems({maxWorkbookRowCount: 2, pageSize: 2});

  let text = '';
  let cursor = null;
  do {
    const {file, nextCursor} = await call(handler, {period: 7, mailroomId: null, format: 'csv', cursor}, admin);
    text += Buffer.from(file?.base64 ?? '', 'base64');
    cursor = nextCursor;
    clock.setTime(Date.parse('2026-03-11T04:00:00Z'));
  } while (cursor);

  const {data} = Papa.parse(text, {header: true, skipEmptyLines: true});
  expect(data.map(row => row.Received)).toEqual(Array(3).fill('2026-03-04 08:00'));
});

test("rejects a cursor on another organisation's item", async () => {
  const {exportFile} = await createExportMailroom();
  const {id: lastItemId} = await (await createTestMailroom()).addItem();
  const cursor = {startedAt: RECEIVED_AT, lastItemId, completedCount: 1, totalCount: 2, hasHeader: true};

  await expect(exportFile({format: 'csv', cursor})).rejects.toMatchObject({code: 'not_found'});
});

test.each([
  [{period: 91}, 'invalid_request'],
  [{period: '2026-13'}, 'invalid_request'],
  [{mailroomId: 'unknown'}, 'not_found'],
])('rejects %j with %s', async (request, code) => {
  const {exportFile} = await createExportMailroom();

  await expect(exportFile(request)).rejects.toMatchObject({code});
});
