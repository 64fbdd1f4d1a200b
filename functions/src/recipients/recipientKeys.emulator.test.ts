import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addRecipient} from './addRecipient';
import {updateRecipient} from './updateRecipient';

const addLeo = (mailroom, fields) =>
  mailroom.call(addRecipient, {recipientId: randomUUID(), fields: {name: 'Leo Park', ...fields}}, mailroom.admin);

test('several recipients can have no e-mail address', async () => {
  const mailroom = await createTestMailroom();
  await mailroom.addRecipient({email: null});

  await addLeo(mailroom, {email: ' '});

  expect(await mailroom.listDocuments('recipients')).toMatchObject([{email: null}, {email: null}]);
});

test("a new recipient cannot have another's externalId", async () => {
  const mailroom = await createTestMailroom();
  await mailroom.addRecipient({externalId: 'S1'});

  await expect(addLeo(mailroom, {externalId: 'S1'})).rejects.toMatchObject({code: 'external_id_in_use'});
});

test("an edit cannot take another's externalId", async () => {
  const mailroom = await createTestMailroom();
  const [{id: recipientId}] = await Promise.all([mailroom.addRecipient(), mailroom.addRecipient({externalId: 'S1'})]);

  const call = mailroom.call(updateRecipient, {recipientId, fields: {externalId: 'S1'}}, mailroom.admin);

  await expect(call).rejects.toMatchObject({code: 'external_id_in_use'});
});

test("a merged record's address and externalId can be used again", async () => {
  const mailroom = await createTestMailroom();
  const keys = {email: 'leo@example.com', externalId: 'S1'};
  await mailroom.addRecipient({...keys, archived: true, mergedIntoId: 'survivor'});

  await addLeo(mailroom, keys);

  expect(await mailroom.listDocuments('recipients')).toHaveLength(2);
});
