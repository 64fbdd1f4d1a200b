import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {addItem} from '../intake/addItem';
import {updateItem} from '../intake/updateItem';

const PIET = {name: 'Piet Costa', householdNames: ['Marta Costa']};

test("an automatic match stores the household member's name", async () => {
  const mailroom = await createTestMailroom();
  const piet = await mailroom.addRecipient(PIET);
  const itemId = crypto.randomUUID();

  await mailroom.call(addItem, {itemId, batchId: null, recipientId: null, details: {recipientNameRaw: 'MARTA COSTA'}});

  expect(await mailroom.getItem(itemId)).toMatchObject({recipientId: piet.id, householdName: 'Marta Costa'});
});

test("a recipient that staff choose takes the household member from the label's name", async () => {
  const mailroom = await createTestMailroom();
  const piet = await mailroom.addRecipient(PIET);
  const item = await mailroom.addItem({recipientNameRaw: 'M. Costa'});

  await mailroom.call(updateItem, {itemId: item.id, recipientId: piet.id});

  expect(await mailroom.getItem(item.id)).toMatchObject({householdName: 'Marta Costa'});
});

test('a change of recipient clears the household member', async () => {
  const mailroom = await createTestMailroom();
  const [piet, ana] = await Promise.all([mailroom.addRecipient(PIET), mailroom.addRecipient()]);
  const item = await mailroom.addItem({
    status: 'awaiting_notification',
    recipientId: piet.id,
    householdName: 'Marta Costa',
  });

  await mailroom.call(updateItem, {itemId: item.id, recipientId: ana.id});

  expect(await mailroom.getItem(item.id)).toMatchObject({recipientId: ana.id, householdName: null});
});

test("a corrected label name changes the household's member", async () => {
  const mailroom = await createTestMailroom();
  const piet = await mailroom.addRecipient(PIET);
  const item = await mailroom.addItem({status: 'awaiting_notification', recipientId: piet.id});

  await mailroom.call(updateItem, {itemId: item.id, details: {recipientNameRaw: 'Marta Costa'}});

  expect(await mailroom.getItem(item.id)).toMatchObject({householdName: 'Marta Costa'});
});
