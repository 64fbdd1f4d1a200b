import {erasePerson, readCounts} from '@postnook/dev/testing/erasure';
import {markDataMigrated} from '@postnook/dev/testing/markDataMigrated';
import {createPersonMailroom} from '@postnook/dev/testing/personMailroom';
import {searchDatabase} from '@postnook/dev/testing/searchDatabase';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {recordPickup} from '../pickups/recordPickup';
import {eraseRecipient} from './eraseRecipient';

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
    const {monthlyCounts} = await readCounts(mailroom);
    const waitingItem = {recipientId: zelda.id, status: 'held', recipientNameRaw: 'ZELDA QUARTZ', receivedAt: 1};
    const {id: waitingItemId} = await mailroom.addItem(waitingItem);

    await eraseMember(mailroom, zelda, 'xerxes quartz');

    expect(await searchDatabase(dependencies.database.firestore, /xerxes|1Z9QQ|Smells of/i)).toEqual([]);
    expect(await mailroom.getRecipient(zelda.id)).toMatchObject({name: 'Zelda Quartz', erasedAt: null});
    expect(await mailroom.getItem(waitingItemId)).toMatchObject(waitingItem);
    expect(await mailroom.getItem(mailroom.leoItemId)).toMatchObject({notes: 'Zelda Quartz rang'});
    expect((await readCounts(mailroom)).monthlyCounts).toEqual(monthlyCounts);
  });

  test('loses the proofs that they gave, and leaves those of their recipient', async () => {
    const mailroom = await createTestMailroom();
    const {addItem, addPhoto, call, dependencies} = mailroom;
    const ana = await mailroom.addRecipient({householdNames: ['Marta Ruiz']});
    const [martaKey, anaKey] = [await addPhoto(), await addPhoto()];
    async function collectItem(householdName, evidenceKey) {
      const {id} = await addItem({recipientId: ana.id, status: 'awaiting_pickup'});
      const parties = {recipientId: ana.id, collectorId: ana.id, householdName};
      await call(recordPickup, {...parties, proofId: id, itemIds: [id], proof: {method: 'signature', evidenceKey}});
    }
    await collectItem('Marta Ruiz', martaKey);
    await collectItem(null, anaKey);

    await eraseMember(mailroom, ana, 'Marta Ruiz');

    expect(await searchDatabase(dependencies.database.firestore, new RegExp(`marta|${martaKey}`, 'i'))).toEqual([]);
    expect(await mailroom.listDocuments('pickupProofs')).toContainEqual(
      expect.objectContaining({collectedByName: 'Ana Ruiz', evidenceKey: anaKey}),
    );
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
