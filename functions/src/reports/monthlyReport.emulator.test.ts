import {randomUUID} from 'node:crypto';
import {NORTH_HALL, TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {readSheets} from '@postnook/dev/testing/readSheets';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {buildMonthlyReport} from '@postnook/domain/reports/monthlyReport';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {countBy, sumBy} from 'es-toolkit';
import {expect, test} from 'vitest';
import {exportItems} from '../analytics/exportItems';
import {getAnalytics} from '../analytics/getAnalytics';
import {updateItem} from '../intake/updateItem';
import {changeItems} from '../itemActions/changeItems';
import {logItemAgain} from '../itemActions/logItemAgain';
import {mergeRecipients} from '../merge/mergeRecipients';
import {resolveRequest} from '../requests/resolveRequest';
import {exportMonthlyReport} from './exportMonthlyReport';
import {getMonthlyCounts} from './getMonthlyCounts';

/** Midnight in New York. */
const MARCH_START = Date.parse('2026-03-01T05:00:00Z');
const APRIL_START = Date.parse('2026-04-01T04:00:00Z');

const buildCounts = counts => ({parcels: 0, letters: 0, scannedPages: 0, forwards: 0, ...counts});
const getRowCounts = row => ({
  parcels: row.Parcels,
  letters: row.Letters,
  scannedPages: row['Scanned pages'],
  forwards: row.Forwards,
});

/** The clock stands in March 2026. Ana and Ben work for one business. */
async function createReportMailroom() {
  const mailroom = await createTestMailroom(TWO_MAILROOMS);
  const {addItem, addPhoto, addRecipient, admin, call, clock, listDocuments, orgId, setDocument} = mailroom;
  clock.setTime(Date.parse('2026-03-15T12:00:00Z'));
  const ana = await addRecipient({name: 'Ana Ruiz', businessName: 'Lumen Labs', unit: '0412'});
  const ben = await addRecipient({name: 'Ben Okafor', businessName: 'Lumen Labs'});

  const addWaitingItem = (recipient, fields = {}) =>
    addItem({status: 'awaiting_pickup', recipientId: recipient.id, ...fields});
  const changeItem = ({id}, change) => call(changeItems, {changeId: randomUUID(), itemIds: [id], change});
  const forwardItem = item => changeItem(item, {action: 'forward', forwardAddress: '9 Elm St'});

  async function scanLetter(recipient, pageCount) {
    const id = randomUUID();
    const {id: itemId} = await addWaitingItem(recipient, {isLetter: true, openRequestId: id});
    const request = buildActionRequest({id, orgId, itemId, recipientId: recipient.id, type: 'snap_send', createdAt: 1});
    await setDocument(`actionRequests/${id}`, request);
    const resultPhotoKeys = await Promise.all(Array.from({length: pageCount}, () => addPhoto()));
    await call(resolveRequest, {requestId: id, resolution: {action: 'complete', resultPhotoKeys}});
  }

  /** Returns the report as the app's screen builds it. */
  async function getReport(month = '2026-03', mailroomId = null) {
    const {recipientCounts} = await call(getMonthlyCounts, {month, mailroomId}, admin);
    const recipients = await listDocuments('recipients');
    return buildMonthlyReport(recipientCounts, new Map(recipients.map(recipient => [recipient.id, recipient])));
  }

  async function getCountsByName(...parameters) {
    const {recipients} = await getReport(...parameters);
    return Object.fromEntries(recipients.map(({recipient, counts}) => [recipient?.name ?? 'No recipient', counts]));
  }

  return {...mailroom, ana, ben, addWaitingItem, changeItem, forwardItem, scanLetter, getReport, getCountsByName};
}

test('counts no removed or outbound item', async () => {
  const {addItem, ana, changeItem, getCountsByName} = await createReportMailroom();
  await addItem({recipientId: ana.id, direction: 'outbound', status: 'sent'});

  await changeItem(await addItem({recipientId: ana.id, status: 'awaiting_notification'}), {action: 'remove'});

  expect(await getCountsByName()).toEqual({});
});

test('counts a reassigned item for its new recipient, even after its month', async () => {
  const {addWaitingItem, ana, ben, call, clock, getCountsByName} = await createReportMailroom();
  const item = await addWaitingItem(ana);
  clock.setTime(APRIL_START);

  await call(updateItem, {itemId: item.id, recipientId: ben.id});

  expect(await getCountsByName()).toEqual({'Ben Okafor': buildCounts({parcels: 1})});
});

test('counts an item that staff mark as a letter once, as a letter', async () => {
  const {addWaitingItem, ana, call, getCountsByName} = await createReportMailroom();
  const item = await addWaitingItem(ana);

  await call(updateItem, {itemId: item.id, details: {isLetter: true}});

  expect(await getCountsByName()).toEqual({'Ana Ruiz': buildCounts({letters: 1})});
});

test("counts a merged record's items and scanned pages for the kept one", async () => {
  const {addWaitingItem, admin, ana, ben, call, forwardItem, getCountsByName, scanLetter} =
    await createReportMailroom();
  await forwardItem(await addWaitingItem(ben));
  await scanLetter(ben, 2);

  await call(mergeRecipients, {keptId: ana.id, mergedId: ben.id}, admin);

  expect(await getCountsByName()).toEqual({'Ana Ruiz': {parcels: 1, letters: 1, scannedPages: 2, forwards: 1}});
});

test('counts an arrival and its forward each in its own local month', async () => {
  const {addWaitingItem, ana, clock, forwardItem, getReport} = await createReportMailroom();
  const item = await addWaitingItem(ana, {receivedAt: APRIL_START - 1});
  clock.setTime(APRIL_START);

  await forwardItem(item);

  const reports = [await getReport('2026-03'), await getReport('2026-04')];
  expect(reports.map(report => report.totals)).toEqual([buildCounts({parcels: 1}), buildCounts({forwards: 1})]);
});

test.each([[['return_to_sender']], [['remove']], [['return_to_sender', 'remove']], [['remove', 'return_to_sender']]])(
  'counts one arrival for an item that is logged again after each of %j',
  async actions => {
    const {addItem, admin, ana, call, changeItem, getReport} = await createReportMailroom();
    let {id} = await addItem({recipientId: ana.id, status: 'awaiting_notification'});

    for (const action of actions) {
      await changeItem({id}, {action});
      ({itemId: id} = await call(logItemAgain, {itemId: randomUUID(), closedItemId: id}));
    }

    const {receivedCount} = await call(getAnalytics, {period: '2026-03', mailroomId: null}, admin);
    expect([(await getReport()).totals.parcels, receivedCount]).toEqual([1, 1]);
  },
);

test('counts the forward of an item that was logged again', async () => {
  const {addWaitingItem, ana, forwardItem, getReport} = await createReportMailroom();

  await forwardItem(await addWaitingItem(ana, {isRepeatArrival: true}));

  expect((await getReport()).totals).toEqual(buildCounts({forwards: 1}));
});

test('follows a change of time zone', async () => {
  const {addWaitingItem, ana, getReport, orgId, setDocument} = await createReportMailroom();
  await addWaitingItem(ana, {receivedAt: APRIL_START - 1});

  await setDocument(`organisations/${orgId}`, {timeZone: 'Europe/London'});

  expect((await getReport('2026-04')).totals.parcels).toBe(1);
});

test("exports one mailroom's counts, and names it", async () => {
  const {addWaitingItem, admin, ana, ben, call} = await createReportMailroom();
  await addWaitingItem(ana, {mailroomId: NORTH_HALL.id});
  await addWaitingItem(ben);

  const {file} = await call(exportMonthlyReport, {month: '2026-03', mailroomId: NORTH_HALL.id, format: 'xlsx'}, admin);

  expect(file.name).toBe('postnook-report-north-hall-2026-03.xlsx');
  expect(await readSheets(file)).toMatchObject({
    Recipients: [{Recipient: 'Ana Ruiz', Unit: '0412', Parcels: 1, Month: 'March 2026', Mailroom: 'North Hall'}],
    Businesses: [{Business: 'Lumen Labs', People: 1, Parcels: 1, Mailroom: 'North Hall'}],
  });
});

test('the report, its export, Analytics and the export of packages agree on a month', async () => {
  const mailroom = await createReportMailroom();
  const {addItem, addRecipient, addWaitingItem, admin, ana, ben, call, changeItem, forwardItem} = mailroom;
  const duplicate = await addRecipient({name: 'A. Ruiz'});
  for (const receivedAt of [MARCH_START, APRIL_START - 1, APRIL_START]) await addWaitingItem(ana, {receivedAt});
  await forwardItem(await addWaitingItem(ben, {receivedAt: MARCH_START - 1}));
  await changeItem(await addItem(), {action: 'remove'});
  await addItem({mailroomId: NORTH_HALL.id});
  await call(updateItem, {itemId: (await addWaitingItem(ana)).id, recipientId: ben.id});
  await mailroom.scanLetter(duplicate, 2);
  await call(mergeRecipients, {keptId: ana.id, mergedId: duplicate.id}, admin);

  const request = {month: '2026-03', period: '2026-03', mailroomId: null, format: 'xlsx'};
  const {Recipients, Businesses} = await readSheets((await call(exportMonthlyReport, request, admin)).file);
  const {Packages} = await readSheets((await call(exportItems, request, admin)).file);
  const {receivedCount} = await call(getAnalytics, request, admin);

  const expectedCounts = {
    'Ana Ruiz': buildCounts({parcels: 2, letters: 1, scannedPages: 2}),
    'Ben Okafor': buildCounts({parcels: 1, forwards: 1}),
    'No recipient': buildCounts({parcels: 1}),
  };
  expect(await mailroom.getCountsByName()).toEqual(expectedCounts);
  expect(Object.fromEntries(Recipients.map(row => [row.Recipient, getRowCounts(row)]))).toEqual(expectedCounts);
  expect([receivedCount, sumBy(Businesses, row => row.Parcels + row.Letters)]).toEqual([5, 5]);
  const receivedRows = Packages.filter(row => row.Received.toISOString().startsWith('2026-03'));
  expect(countBy(receivedRows, row => `${row.Recipient}, ${row.Type}`)).toEqual({
    'Ana Ruiz, Parcel': 2,
    'Ana Ruiz, Letter': 1,
    'Ben Okafor, Parcel': 1,
    'null, Parcel': 1,
  });
  expect(Packages.filter(row => row.Status === 'Forwarded')).toMatchObject([{Recipient: 'Ben Okafor'}]);
});
