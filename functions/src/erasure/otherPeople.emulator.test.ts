import {erasePerson} from '@postnook/dev/testing/erasure';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {updateItem} from '../intake/updateItem';
import {changeItems} from '../itemActions/changeItems';
import {recordCourierHandover} from '../itemActions/recordCourierHandover';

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
