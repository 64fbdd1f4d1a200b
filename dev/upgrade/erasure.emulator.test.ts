import {eraseRecipient} from '@postnook/functions/erasure/eraseRecipient';
import {changeItems} from '@postnook/functions/itemActions/changeItems';
import {expect, test} from 'vitest';
import {searchDatabase} from '../testing/searchDatabase';
import {UPGRADE_STAGES, openReleasedData} from './releasedData';

const PERSONAL_TEXT_PATTERN = /\b(Cai|Lin|Ben|Okafor)\b|Elm Road/i;

test.each(UPGRADE_STAGES)('%s: erasing two people leaves no trace of them', async stage => {
  const {call, recipientIds, listDocuments, dependencies} = await openReleasedData(stage);
  const {firestore} = dependencies.database;
  const erasedIds = [recipientIds.cai, recipientIds.ben];
  const items = await listDocuments('items');
  for (const {id, direction} of items.filter(item => item.closedAt === null)) {
    const action = direction === 'inbound' ? 'return_to_sender' : 'remove';
    await call(changeItems, {changeId: id, itemIds: [id], change: {action}});
  }
  const proofs = await listDocuments('pickupProofs');
  const requests = await listDocuments('actionRequests');
  const mediaKeys = [
    ...items.filter(item => erasedIds.includes(item.recipientId)).map(item => item.photoKey),
    ...proofs.map(proof => proof.evidenceKey),
    ...requests.map(request => request.resultPhotoKey),
  ].filter(Boolean);

  await call(eraseRecipient, {recipientId: recipientIds.ben, confirmedName: 'Ben Okafor'});
  await call(eraseRecipient, {recipientId: recipientIds.cai, confirmedName: 'Cai Lin'});

  expect(await searchDatabase(firestore, PERSONAL_TEXT_PATTERN)).toEqual([]);
  const remainingKeys = (await firestore.collection('media').listDocuments()).map(({id}) => id);
  expect(remainingKeys.filter(id => mediaKeys.some(key => id.startsWith(key)))).toEqual([]);
});
