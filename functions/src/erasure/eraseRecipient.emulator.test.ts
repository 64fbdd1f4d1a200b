import {openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {markDataMigrated} from '@postnook/dev/testing/markDataMigrated';
import {PERSONAL_TEXT_PATTERN, createPersonMailroom} from '@postnook/dev/testing/personMailroom';
import {searchDatabase} from '@postnook/dev/testing/searchDatabase';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {getAnalytics} from '../analytics/getAnalytics';
import {updateItem} from '../intake/updateItem';
import {changeItems} from '../itemActions/changeItems';
import {recordCourierHandover} from '../itemActions/recordCourierHandover';
import {addRecipient} from '../recipients/addRecipient';
import {restoreRecipient} from '../recipients/restoreRecipient';
import {getMonthlyCounts} from '../reports/getMonthlyCounts';
import {continueErasure, resumeErasures} from './continueErasure';
import {eraseRecipient} from './eraseRecipient';
import {LOOKUP_PAGE_SIZE} from './erasureSteps';
import {startErasure} from './startErasure';

async function erasePerson({call, admin, dependencies}, {id: recipientId, name}, confirmedName = name) {
  await markDataMigrated(dependencies);
  await call(eraseRecipient, {recipientId, confirmedName}, admin);
  await continueErasure(dependencies, recipientId, Infinity);
}

function readCounts({call, admin}) {
  return Promise.all([
    call(getAnalytics, {period: 7, mailroomId: null}, admin),
    call(getMonthlyCounts, {month: '2027-01', mailroomId: null}, admin),
  ]);
}

test('leaves no trace of the person in any collection, and keeps the counts and what is another’s', async () => {
  const mailroom = await createPersonMailroom();
  const {zelda, leo, photoKeys, leoPhotoKey, leoItemId} = mailroom;
  const {firestore} = mailroom.dependencies.database;
  const pattern = new RegExp([PERSONAL_TEXT_PATTERN.source, ...photoKeys].join('|'), 'i');
  const collectionNames = new Set((await searchDatabase(firestore, pattern)).map(match => match.split('/')[0]));
  const counts = await readCounts(mailroom);

  await erasePerson(mailroom, zelda);

  expect([...collectionNames].sort()).toEqual([
    'actionRequests',
    'itemEvents',
    'items',
    'media',
    'outbox',
    'pickupProofs',
    'recipients',
    'staffAlerts',
  ]);
  expect(await searchDatabase(firestore, pattern)).toEqual([]);
  expect(await searchDatabase(firestore, new RegExp(zelda.id))).not.toContainEqual(
    expect.stringMatching(/^(outbox|pickupCodes|erasures)/),
  );
  expect(await readCounts(mailroom)).toEqual(counts);
  expect(await mailroom.getRecipient(leo.id)).toMatchObject({
    name: 'Leo Park',
    designatedPickupId: null,
    deskNote: 'Ask [erased] first',
  });
  expect(await mailroom.getItem(leoItemId)).toMatchObject({
    recipientNameRaw: 'LEO PARK',
    photoKey: leoPhotoKey,
    notes: '[erased] rang',
  });
});

test('erases a guest alone, and keeps their host', async () => {
  const mailroom = await createPersonMailroom();
  const {zelda, guestId, ownItemId} = mailroom;

  await erasePerson(mailroom, {id: guestId, name: 'Yolanda Vega'});

  expect(await searchDatabase(mailroom.dependencies.database.firestore, /yolanda/i)).toEqual([]);
  expect(await mailroom.getRecipient(zelda.id)).toMatchObject({name: 'Zelda Quartz', erasedAt: null});
  expect(await mailroom.getItem(ownItemId)).toMatchObject({notes: 'Smells of wisteria', isErased: false});
});

describe('a member of a household', () => {
  function eraseMember({call, admin}, {id: householdId}, confirmedName, recipientId = randomUUID()) {
    return call(eraseRecipient, {recipientId, householdId, confirmedName}, admin);
  }

  test('is erased alone, with their items', async () => {
    const mailroom = await createPersonMailroom();
    const {zelda, dependencies} = mailroom;
    await markDataMigrated(dependencies);
    const counts = await readCounts(mailroom);
    const waitingItem = {recipientId: zelda.id, status: 'held', recipientNameRaw: 'ZELDA QUARTZ', receivedAt: 1};
    const {id: waitingItemId} = await mailroom.addItem(waitingItem);

    await eraseMember(mailroom, zelda, 'xerxes quartz');

    expect(await searchDatabase(dependencies.database.firestore, /xerxes|1Z9QQ|Smells of/i)).toEqual([]);
    expect(await mailroom.getRecipient(zelda.id)).toMatchObject({name: 'Zelda Quartz', erasedAt: null});
    expect(await mailroom.getItem(waitingItemId)).toMatchObject(waitingItem);
    expect(await mailroom.getItem(mailroom.leoItemId)).toMatchObject({notes: 'Zelda Quartz rang'});
    expect((await readCounts(mailroom))[1]).toEqual(counts[1]);
  });

  test('is not erased while their item waits', async () => {
    const mailroom = await createTestMailroom();
    const ana = await mailroom.addRecipient({householdNames: ['Marta Ruiz']});
    await mailroom.addItem({recipientId: ana.id, householdName: 'Marta Ruiz', status: 'held'});

    await expect(eraseMember(mailroom, ana, 'Marta Ruiz')).rejects.toMatchObject({code: 'items_open'});
  });

  test('does not replace the record whose id the request has', async () => {
    const mailroom = await createTestMailroom();
    const ana = await mailroom.addRecipient({householdNames: ['Marta Ruiz']});

    await expect(eraseMember(mailroom, ana, 'Marta Ruiz', ana.id)).rejects.toMatchObject({code: 'invalid_request'});
  });
});

describe('refusals', () => {
  test.each([
    ['an item that waits', ({id}) => ({recipientId: id, status: 'held'})],
    ['an outbound item', ({id}) => ({recipientId: id, direction: 'outbound'})],
    ['an unmatched item with their name', () => ({recipientNameRaw: 'RUIZ, ANA'})],
  ])('refuses while %s is open', async (_name, buildFields) => {
    const mailroom = await createTestMailroom();
    const ana = await mailroom.addRecipient();
    await mailroom.addItem(buildFields(ana));

    await expect(erasePerson(mailroom, ana)).rejects.toMatchObject({code: 'items_open'});
    expect(await mailroom.getRecipient(ana.id)).toMatchObject({name: 'Ana Ruiz', erasedAt: null});
  });

  test.each(['Ana', ''])('refuses the confirmation "%s"', async confirmedName => {
    const mailroom = await createTestMailroom();

    await expect(erasePerson(mailroom, await mailroom.addRecipient(), confirmedName)).rejects.toMatchObject({
      code: 'name_mismatch',
    });
  });
});

describe('other people', () => {
  test.each(['Ana Ruiz', 'Ana Ruiz-Torres'])('leaves the item of another recipient named %s', async name => {
    const mailroom = await createTestMailroom();
    const ana = await mailroom.addRecipient();
    const namesake = await mailroom.addRecipient({name});
    const fields = {recipientId: namesake.id, status: 'returned', recipientNameRaw: name, notes: `${name} rang`};
    const item = await mailroom.addItem(fields);

    await erasePerson(mailroom, ana);

    expect(await mailroom.getItem(item.id)).toMatchObject(fields);
  });

  test.each([
    ['a sender with the one-word name of a housemate', {senderName: 'CHASE', retailer: 'Chase'}],
    ['a phone number that its own recipient shares', {notes: 'Call 555 0100 first'}],
  ])('leaves %s on an item', async (_name, fields) => {
    const mailroom = await createTestMailroom();
    const ana = await mailroom.addRecipient({householdNames: ['Chase'], phone: '555 0100'});
    const leo = await mailroom.addRecipient({name: 'Leo Park', phone: '555 0100'});
    const item = await mailroom.addItem({...fields, recipientId: leo.id, status: 'returned'});

    await erasePerson(mailroom, ana);

    expect(await mailroom.getItem(item.id)).toMatchObject(fields);
  });

  test('leaves the label of an unmatched item that was forwarded to a namesake', async () => {
    const mailroom = await createTestMailroom();
    const [ana, namesake] = [await mailroom.addRecipient(), await mailroom.addRecipient({archived: true})];
    const suggestions = [{recipientId: namesake.id, score: 1}];
    const item = await mailroom.addItem({status: 'forwarded', recipientNameRaw: 'ANA RUIZ', suggestions});

    await erasePerson(mailroom, ana);

    expect(await mailroom.getItem(item.id)).toMatchObject({recipientNameRaw: 'ANA RUIZ'});
  });

  test('does not take the name of the courier who collected their parcel for theirs', async () => {
    const mailroom = await createTestMailroom();
    const {addItem, addPhoto, call} = mailroom;
    const [ana, leo] = [await mailroom.addRecipient(), await mailroom.addRecipient({name: 'Leo Park'})];
    const parcel = await addItem({direction: 'outbound'});
    await call(updateItem, {itemId: parcel.id, recipientId: ana.id});
    const proof = {method: 'signature', evidenceKey: await addPhoto()};
    await call(recordCourierHandover, {proofId: randomUUID(), itemIds: [parcel.id], courierName: 'Royal Mail', proof});
    const item = await addItem({recipientId: leo.id, status: 'returned', notes: 'Royal Mail left it outside'});

    await erasePerson(mailroom, ana);

    expect(await mailroom.getItem(item.id)).toMatchObject({notes: 'Royal Mail left it outside'});
  });

  test('keeps a delayed e-mail to a namesake, and its alerts', async () => {
    const mailroom = await createTestMailroom();
    const {dependencies, inbox, call, listDocuments} = mailroom;
    dependencies.pushGateway = mailroom.production.pushGateway;
    const [ana, namesake] = [await mailroom.addRecipient(), await mailroom.addRecipient()];
    const {id} = await mailroom.addItem({direction: 'outbound', recipientId: namesake.id});
    inbox.setReplyPolicy(() => 451);
    await call(changeItems, {changeId: id, itemIds: [id], change: {action: 'mark_sent'}});

    await erasePerson(mailroom, ana);

    expect(await listDocuments('outbox')).toMatchObject([{status: 'pending', failure: {willRetry: true}}]);
    expect(await listDocuments('staffAlerts')).toHaveLength(2);
  });

  test('keeps a shared proof until the last of its items is erased', async () => {
    const mailroom = await createTestMailroom();
    const senders = [await mailroom.addRecipient(), await mailroom.addRecipient({name: 'Leo Park'})];
    const [pickupProofId, evidenceKey] = [mailroom.orgId, await mailroom.addPhoto()];
    const items = await Promise.all(
      senders.map(({id}) => mailroom.addItem({recipientId: id, status: 'sent', pickupProofId})),
    );
    await mailroom.addPickupProof({
      id: pickupProofId,
      collectedById: null,
      evidenceKey,
      itemIds: items.map(({id}) => id),
    });

    await erasePerson(mailroom, senders[0]);
    expect(await mailroom.listDocuments('pickupProofs')).toMatchObject([{evidenceKey}]);

    await erasePerson(mailroom, senders[1]);
    expect(await mailroom.listDocuments('pickupProofs')).toMatchObject([{evidenceKey: null}]);
  });

  test('an unmatched item keeps its label, and no longer suggests the person', async () => {
    const mailroom = await createTestMailroom();
    const ana = await mailroom.addRecipient();
    const item = await mailroom.addItem({
      recipientNameRaw: 'Ana Rees',
      suggestions: [{recipientId: ana.id, score: 0.6}],
    });

    await erasePerson(mailroom, ana);

    expect(await mailroom.getItem(item.id)).toMatchObject({recipientNameRaw: 'Ana Rees', suggestions: []});
  });
});

test('a removed item does not leave its batch’s count a second time', async () => {
  const mailroom = await createTestMailroom();
  const ana = await mailroom.addRecipient();
  const {id: batchId} = await mailroom.addBatch({itemCount: 3});
  await mailroom.addItem({recipientId: ana.id, status: 'voided', batchId});

  await erasePerson(mailroom, ana);

  expect(await mailroom.listDocuments('batches')).toMatchObject([{itemCount: 3}]);
});

test('the scheduled job finishes an erasure that its phone abandoned', async () => {
  const mailroom = await createTestMailroom();
  const {dependencies, orgId, clock} = mailroom;
  const {id: recipientId, name} = await mailroom.addRecipient();
  await Promise.all(
    range(LOOKUP_PAGE_SIZE + 1).map(() => mailroom.addItem({recipientId, status: 'returned', notes: 'Fragile'})),
  );
  await startErasure(dependencies, orgId, {recipientId, confirmedName: name});
  expect(await continueErasure(dependencies, recipientId, 0)).toMatchObject({isComplete: false});

  clock.advance(15 * MINUTE_MS);
  await resumeErasures(dependencies);

  expect(await searchDatabase(dependencies.database.firestore, /Fragile|Ana Ruiz/)).toEqual([]);
  expect(await mailroom.getRecipient(recipientId)).toMatchObject({isErasurePending: false});
});

describe('afterwards', () => {
  async function createErasedMailroom() {
    const mailroom = await createPagesMailroom({status: 'returned'});
    const url = await mailroom.createRecipientUrl('items');
    await erasePerson(mailroom, mailroom.recipient);
    return {...mailroom, url, recipientId: mailroom.recipient.id};
  }

  test('a repeated call reports completion without the name', async () => {
    const {call, admin, recipientId} = await createErasedMailroom();

    expect(await call(eraseRecipient, {recipientId, confirmedName: ''}, admin)).toEqual({
      isComplete: true,
      completedPercent: 100,
    });
  });

  test('a link in an old e-mail has ended', async () => {
    const {url} = await createErasedMailroom();

    expect((await openPage(url)).html).toContain('This link no longer works');
  });

  test('the record cannot be restored, or filled again by a late retry of its creation', async () => {
    const {call, admin, recipientId} = await createErasedMailroom();
    const fields = {name: 'Ana Ruiz', email: 'ana@example.com', unit: null, businessName: null};

    await expect(call(restoreRecipient, {recipientId}, admin)).rejects.toMatchObject({code: 'not_found'});
    await expect(call(addRecipient, {recipientId, fields}, admin)).rejects.toMatchObject({code: 'not_found'});
  });
});
