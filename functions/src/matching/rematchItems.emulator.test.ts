import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {rematchItems} from './rematchItems';

const READ_LABEL = {recipientNameRaw: 'Ana Ruiz', extractionStatus: 'done'};
const TYPED_LABEL = {recipientNameRaw: 'Ana Ruiz', extractionStatus: 'manual', receivedAt: 2000};

test('sets the recipient and records the event as the system', async () => {
  const {addItem, addRecipient, dependencies, getItem, listDocuments, orgId} = await createTestMailroom();
  const [item, recipient] = await Promise.all([addItem(READ_LABEL), addRecipient()]);

  await rematchItems(dependencies, orgId);

  expect(await getItem(item.id)).toMatchObject({status: 'awaiting_notification', recipientId: recipient.id});
  expect(await listDocuments('itemEvents')).toMatchObject([
    {kind: 'set_recipient', actorId: 'system', parameters: {personName: 'Ana Ruiz'}},
  ]);
});

test('refreshes the suggestions of an item that stays unmatched', async () => {
  const {addItem, addRecipient, dependencies, getItem, orgId} = await createTestMailroom();
  const [item, recipient] = await Promise.all([addItem({...READ_LABEL, recipientNameRaw: 'A. Ruiz'}), addRecipient()]);

  await rematchItems(dependencies, orgId, recipient);

  expect(await getItem(item.id)).toMatchObject({
    status: 'unmatched',
    suggestions: [{recipientId: recipient.id, score: 0.8}],
  });
});

test('keeps the recipient that staff chose', async () => {
  const {addItem, addRecipient, dependencies, getItem, orgId} = await createTestMailroom();
  const item = await addItem({...READ_LABEL, status: 'awaiting_notification', recipientId: 'leo'});
  await addRecipient();

  await rematchItems(dependencies, orgId);

  expect((await getItem(item.id)).recipientId).toBe('leo');
});

test('matches a typed name to a recipient who was added later', async () => {
  const {addItem, addRecipient, dependencies, orgId} = await createTestMailroom();
  await Promise.all([addItem(TYPED_LABEL), addRecipient({updatedAt: 3000})]);

  expect(await rematchItems(dependencies, orgId)).toBe(1);
});

test('does not match a typed name to a recipient whom staff could have chosen', async () => {
  const {addItem, addRecipient, dependencies, orgId} = await createTestMailroom();
  await Promise.all([addItem(TYPED_LABEL), addRecipient({updatedAt: 1000})]);

  expect(await rematchItems(dependencies, orgId)).toBe(0);
});

test("does not match to a changed recipient's namesake", async () => {
  const {addItem, addRecipient, dependencies, orgId} = await createTestMailroom();
  const [recipient] = await Promise.all([addRecipient(), addRecipient(), addItem(READ_LABEL)]);

  expect(await rematchItems(dependencies, orgId, recipient)).toBe(0);
});
