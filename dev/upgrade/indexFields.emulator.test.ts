import {extractItem} from '@postnook/functions/intake/extractItem';
import {expect, test} from 'vitest';
import {openReleasedData} from './releasedData';

test('a new label matches a recipient whom the release stored', async () => {
  const {addBatch, addPhoto, call, extractor, getItem, recipientIds, staffIds, recordedAt} = await openReleasedData();
  const [itemId, batch] = await Promise.all([addPhoto(), addBatch()]);
  extractor.enqueue({recipientNameRaw: {value: 'Cai Lin', confidence: 1}, unitRaw: {value: '16D', confidence: 1}});

  const scan = {direction: 'inbound', location: null, takenBy: staffIds.member, takenAt: recordedAt};
  await call(extractItem, {...scan, itemId, batchId: batch.id});

  expect((await getItem(itemId)).recipientId).toBe(recipientIds.cai);
});
