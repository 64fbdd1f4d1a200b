import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {matchItem} from './matchItem';

test('matches an inbound item by its name and unit', async () => {
  const {addItem, addRecipient, dependencies} = await createTestMailroom();
  const recipient = await addRecipient({name: 'Ana Ruiz', unit: '4B'});
  const item = await addItem({recipientNameRaw: 'A. Ruiz', unitRaw: '4B'});

  expect(await matchItem(dependencies, item)).toMatchObject({recipientId: recipient.id, score: 0.9, suggestions: []});
});

test("does not match another organisation's recipient", async () => {
  const [mailroom, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  await otherMailroom.addRecipient({name: 'Ana Ruiz'});
  const item = await mailroom.addItem({recipientNameRaw: 'Ana Ruiz'});

  expect(await matchItem(mailroom.dependencies, item)).toMatchObject({recipientId: null, score: 0, suggestions: []});
});

test("does not match an inbound item's sender", async () => {
  const {addItem, addRecipient, dependencies} = await createTestMailroom();
  await addRecipient({name: 'Ana Ruiz'});
  const item = await addItem({senderName: 'Ana Ruiz'});

  expect(await matchItem(dependencies, item)).toMatchObject({recipientId: null, score: 0, suggestions: []});
});

test("only suggests an outbound item's sender", async () => {
  const {addItem, addRecipient, dependencies} = await createTestMailroom();
  const recipient = await addRecipient({name: 'Ana Ruiz'});
  const item = await addItem({direction: 'outbound', senderName: 'Ana Ruiz'});

  expect(await matchItem(dependencies, item)).toMatchObject({
    recipientId: null,
    suggestions: [{recipientId: recipient.id, score: 1}],
  });
});
