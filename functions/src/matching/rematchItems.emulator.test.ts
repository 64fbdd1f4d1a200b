import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {rematchItems} from './rematchItems';

const READ_LABEL = {recipientNameRaw: 'Ana Ruiz', extractionStatus: 'done'};
const buildSpan = (text, evidence) => ({
  text,
  confidence: 0.98,
  alternatives: [],
  kind: 'person',
  blockIndex: 0,
  units: [],
  evidence: ['destinationAddress', ...evidence],
});
const TWO_NAME_LABEL = {
  recipientNameRaw: 'Red Oak',
  nameSpans: [buildSpan('Red Oak', []), buildSpan('Ana Ruiz', ['laterName'])],
};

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

test('matches by the stored spans, and the name follows the mention', async () => {
  const {addItem, addRecipient, dependencies, getItem, orgId} = await createTestMailroom();
  const [item, ana] = await Promise.all([addItem(TWO_NAME_LABEL), addRecipient({businessName: 'Red Oak'})]);

  await rematchItems(dependencies, orgId);

  expect(await getItem(item.id)).toMatchObject({
    recipientId: ana.id,
    recipientNameRaw: 'Ana Ruiz',
    businessNameRaw: 'Red Oak',
  });
});

test('keeps the doubt that the stored spans give', async () => {
  const {addItem, addRecipient, dependencies, getItem, orgId} = await createTestMailroom();
  const [item] = await Promise.all([addItem(TWO_NAME_LABEL), addRecipient()]);

  await rematchItems(dependencies, orgId);

  expect(await getItem(item.id)).toMatchObject({status: 'unmatched', matchDoubt: 'other_addressee'});
});

test('does not repeat a match that staff undid', async () => {
  const {addItem, addRecipient, dependencies, orgId} = await createTestMailroom();
  await Promise.all([addItem({...READ_LABEL, matchDoubt: 'cleared_by_staff'}), addRecipient()]);

  expect(await rematchItems(dependencies, orgId)).toBe(0);
});

test("does not match to a changed recipient's namesake", async () => {
  const {addItem, addRecipient, dependencies, orgId} = await createTestMailroom();
  const [recipient] = await Promise.all([addRecipient(), addRecipient(), addItem(READ_LABEL)]);

  expect(await rematchItems(dependencies, orgId, recipient)).toBe(0);
});
