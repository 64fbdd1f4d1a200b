import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {updateItem} from '../intake/updateItem';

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
