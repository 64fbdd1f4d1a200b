import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {updateItem} from '../intake/updateItem';
import {updateRecipient} from './updateRecipient';

async function createBusiness(leoFields = {}) {
  const mailroom = await createTestMailroom();
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz', businessName: 'Lumen Labs'});
  const leo = await mailroom.addRecipient({name: 'Leo Park', businessName: 'Lumen Labs, Inc.', ...leoFields});
  const addBusinessItem = () => mailroom.addItem({businessNameRaw: 'LUMEN LABS'});
  const listContactNames = async () =>
    (await mailroom.listDocuments('recipients')).filter(({isMailContact}) => isMailContact).map(({name}) => name);
  return {mailroom, ana, leo, addBusinessItem, listContactNames};
}

test("Remember makes the chosen member the mail contact, and matches the business's other items", async () => {
  const {mailroom, ana, addBusinessItem} = await createBusiness();
  const [item, otherItem] = await Promise.all([addBusinessItem(), addBusinessItem()]);

  const response = await mailroom.call(updateItem, {itemId: item.id, recipientId: ana.id, saveAlias: true});

  expect(response).toEqual({isAliasSaved: true});
  expect(await mailroom.getItem(otherItem.id)).toMatchObject({recipientId: ana.id});
});

test('Remember does not replace a mail contact', async () => {
  const {mailroom, ana, addBusinessItem, listContactNames} = await createBusiness({isMailContact: true});
  const item = await addBusinessItem();

  await mailroom.call(updateItem, {itemId: item.id, recipientId: ana.id, saveAlias: true});

  expect(await listContactNames()).toEqual(['Leo Park']);
});

test('a new mail contact replaces the earlier one', async () => {
  const {mailroom, ana, listContactNames} = await createBusiness({isMailContact: true});

  await mailroom.call(updateRecipient, {recipientId: ana.id, fields: {isMailContact: true}}, mailroom.admin);

  expect(await listContactNames()).toEqual(['Ana Ruiz']);
});

test("a new mail contact gets the business's unmatched items", async () => {
  const {mailroom, ana, addBusinessItem} = await createBusiness();
  await addBusinessItem();

  const response = await mailroom.call(
    updateRecipient,
    {recipientId: ana.id, fields: {isMailContact: true}},
    mailroom.admin,
  );

  expect(response.matchedCount).toBe(1);
});

test('a mail contact who moves to another business loses the role', async () => {
  const {mailroom, leo, listContactNames} = await createBusiness({isMailContact: true});

  await mailroom.call(updateRecipient, {recipientId: leo.id, fields: {businessName: 'Sable'}}, mailroom.admin);

  expect(await listContactNames()).toEqual([]);
});
