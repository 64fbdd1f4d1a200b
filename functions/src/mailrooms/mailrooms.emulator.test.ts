import {FRONT_DESK, NORTH_HALL, TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {getHomeCounts} from '../analytics/getHomeCounts';
import {addItem} from '../intake/addItem';
import {extractItem} from '../intake/extractItem';
import {logItemAgain} from '../itemActions/logItemAgain';
import {closeMailroom, reopenMailroom} from './closeMailroom';
import {saveMailroom} from './saveMailroom';

const NORTH_HALL_CLOSED = {mailrooms: [FRONT_DESK, {...NORTH_HALL, isClosed: true}]};

async function createOrganisation(fields) {
  const mailroom = await createTestMailroom(fields);
  const listMailrooms = async () => (await mailroom.listDocuments('organisations'))[0].mailrooms;
  const listClosedIds = async () => (await listMailrooms()).filter(({isClosed}) => isClosed).map(({id}) => id);
  return {...mailroom, listMailrooms, listClosedIds};
}

test('a repeated request adds one mailroom', async () => {
  const {admin, call, addItem, listMailrooms} = await createOrganisation({mailrooms: [FRONT_DESK]});
  await addItem();
  const {id: mailroomId, name, directions, openingHours, shelves} = NORTH_HALL;
  const request = {mailroomId, changes: {name, directions, openingHours, addedShelves: shelves}};
  await call(saveMailroom, request, admin);

  await call(saveMailroom, request, admin);

  expect(await listMailrooms()).toEqual([FRONT_DESK, NORTH_HALL]);
});

test('two concurrent edits of one mailroom both hold', async () => {
  const {admin, call, listMailrooms} = await createOrganisation(TWO_MAILROOMS);

  await Promise.all([
    call(saveMailroom, {mailroomId: 'north', changes: {directions: '', addedShelves: ['N3']}}, admin),
    call(saveMailroom, {mailroomId: 'north', changes: {name: 'North desk', removedShelves: ['A1']}}, admin),
  ]);

  expect(await listMailrooms()).toEqual([
    FRONT_DESK,
    {...NORTH_HALL, name: 'North desk', directions: null, shelves: ['N1', 'N2', 'N3']},
  ]);
});

test('closes a mailroom whose own items are all closed', async () => {
  const {admin, call, addItem, listClosedIds} = await createOrganisation(TWO_MAILROOMS);
  await addItem({mailroomId: 'north', status: 'picked_up', closedAt: 1});
  await addItem({mailroomId: 'main'});

  await call(closeMailroom, {mailroomId: 'north'}, admin);

  expect(await listClosedIds()).toEqual(['north']);
});

test.each([{status: 'awaiting_pickup'}, {direction: 'outbound'}])(
  'refuses to close a mailroom with the open item %j',
  async fields => {
    const {admin, call, addItem} = await createOrganisation(TWO_MAILROOMS);
    await addItem({mailroomId: 'north', ...fields});

    await expect(call(closeMailroom, {mailroomId: 'north'}, admin)).rejects.toMatchObject({
      code: 'mailroom_not_empty',
      parameters: {count: 1},
    });
  },
);

test('refuses to close the last open mailroom', async () => {
  const {admin, call} = await createOrganisation(NORTH_HALL_CLOSED);

  await expect(call(closeMailroom, {mailroomId: 'main'}, admin)).rejects.toMatchObject({code: 'last_mailroom'});
});

test('reopens a closed mailroom', async () => {
  const {admin, call, listMailrooms} = await createOrganisation(NORTH_HALL_CLOSED);

  await call(reopenMailroom, {mailroomId: 'north'}, admin);

  expect(await listMailrooms()).toEqual([FRONT_DESK, NORTH_HALL]);
});

test('an item that is created between the first check and the closing keeps the mailroom open', async () => {
  const {admin, dependencies, orgId, addItem, listClosedIds} = await createOrganisation(TWO_MAILROOMS);
  const {database} = dependencies;
  const firestore = {
    runTransaction: async update =>
      addItem({mailroomId: 'north'}).then(() => database.firestore.runTransaction(update)),
  };
  const racingDependencies = {...dependencies, database: {...database, firestore}};

  const closing = closeMailroom.run(racingDependencies, {uid: admin.id, orgId}, {mailroomId: 'north'});

  await expect(closing).rejects.toMatchObject({code: 'mailroom_not_empty'});
  expect(await listClosedIds()).toEqual([]);
});

test('a photo from a mailroom that has since closed is logged there, and reopens it', async () => {
  const {staff, call, addPhoto, getItem, listClosedIds} = await createOrganisation(NORTH_HALL_CLOSED);
  const itemId = await addPhoto();
  const capture = {itemId, direction: 'inbound', batchId: null, takenBy: staff.id, takenAt: 1};

  await call(extractItem, {...capture, mailroomId: 'north', location: 'N1'});

  expect(await getItem(itemId)).toMatchObject({mailroomId: 'north', location: 'N1'});
  expect(await listClosedIds()).toEqual([]);
});

test('an item that reopens its mailroom alerts each staff member once', async () => {
  const {call, push} = await createOrganisation(NORTH_HALL_CLOSED);
  const request = {batchId: null, mailroomId: 'north', details: {}, recipientId: null};
  const itemId = randomUUID();

  await call(addItem, {...request, itemId});
  await call(addItem, {...request, itemId: randomUUID()});

  const alert = {title: 'mailroom_reopened', body: {mailroomName: 'North Hall'}, itemId};
  expect(push.messages).toMatchObject([alert, alert]);
});

test('a repeated Log again that reopens a mailroom alerts each staff member once', async () => {
  const {call, addItem, push} = await createOrganisation(NORTH_HALL_CLOSED);
  const {id: closedItemId} = await addItem({status: 'picked_up', closedAt: 1});
  const request = {itemId: randomUUID(), closedItemId, mailroomId: 'north'};

  await call(logItemAgain, request);
  await call(logItemAgain, request);

  const alert = {title: 'mailroom_reopened', body: {mailroomName: 'North Hall'}, itemId: request.itemId};
  expect(push.messages).toMatchObject([alert, alert]);
});

test('refuses an item for a mailroom that does not exist', async () => {
  const {call} = await createOrganisation(TWO_MAILROOMS);
  const request = {itemId: randomUUID(), batchId: null, mailroomId: 'east', details: {}, recipientId: null};

  await expect(call(addItem, request)).rejects.toMatchObject({code: 'not_found'});
});

test('a package that is logged again in another mailroom loses its shelf', async () => {
  const {call, addItem, getItem} = await createOrganisation(TWO_MAILROOMS);
  const closedItem = await addItem({location: 'A1', status: 'picked_up', closedAt: 1});

  const {itemId} = await call(logItemAgain, {itemId: randomUUID(), closedItemId: closedItem.id, mailroomId: 'north'});

  expect(await getItem(itemId)).toMatchObject({mailroomId: 'north', location: null});
});

test.each([
  ['north', 1],
  [null, 3],
])("Home's counts for mailroom %s cover %i items", async (mailroomId, expectedCount) => {
  const {call, addItem} = await createOrganisation(TWO_MAILROOMS);
  await Promise.all(['main', 'main', 'north'].map(id => addItem({mailroomId: id, status: 'awaiting_notification'})));

  expect(await call(getHomeCounts, {mailroomId})).toMatchObject({
    awaitingNotification: expectedCount,
    readyToNotify: expectedCount,
    receivedByDay: [0, 0, 0, 0, 0, 0, expectedCount],
  });
});
