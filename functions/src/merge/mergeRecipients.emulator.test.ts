import {addDelivery} from '@postnook/dev/testing/emails';
import {openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS} from '@postnook/domain/shared/time';
import {expect, test} from 'vitest';
import {matchItem} from '../matching/matchItem';
import {restoreRecipient} from '../recipients/restoreRecipient';
import {mergeRecipients} from './mergeRecipients';
import {HISTORY_PAGE_SIZE, MAX_HISTORY_PAGE_COUNT, resumeMerges} from './moveHistory';

async function createDuplicates(keptFields = {}, mergedFields = {}) {
  const mailroom = await createTestMailroom();
  const kept = await mailroom.addRecipient({email: 'ana@example.com', ...keptFields});
  const merged = await mailroom.addRecipient({name: 'Ana Torres', email: 'torres@example.com', ...mergedFields});
  const merge = (keptId = kept.id, mergedId = merged.id) =>
    mailroom.call(mergeRecipients, {keptId, mergedId}, mailroom.admin);
  return {...mailroom, kept, merged, merge};
}

test('moves open and closed items, with their search tokens', async () => {
  const {kept, merged, merge, addItem, listDocuments} = await createDuplicates();
  await addItem({recipientId: merged.id, status: 'awaiting_notification'});
  await addItem({recipientId: merged.id, status: 'picked_up'});

  expect(await merge()).toEqual({isComplete: true});

  const moved = {recipientId: kept.id, searchTokens: [`p:${kept.id}`]};
  expect(await listDocuments('items')).toMatchObject([moved, moved]);
});

test('a waiting item stays waiting, and the kept address gets a new code', async () => {
  const {merged, merge, addItem, getItem, inbox} = await createDuplicates();
  const item = await addItem({recipientId: merged.id, status: 'awaiting_pickup'});

  await merge();

  expect((await getItem(item.id)).status).toBe('awaiting_pickup');
  expect(inbox.emails).toMatchObject([{address: 'ana@example.com', subject: 'Your new pickup code'}]);
});

test('a repeat changes nothing', async () => {
  const {merged, merge, addItem, listDocuments, inbox, clock} = await createDuplicates();
  await addItem({recipientId: merged.id, status: 'awaiting_pickup'});
  await merge();
  const recipients = await listDocuments('recipients');
  clock.advance(1000);

  await merge();

  expect(await listDocuments('recipients')).toEqual(recipients);
  expect(inbox.emails).toHaveLength(1);
});

test('the job finishes a history that one call cannot move', async () => {
  const {kept, merged, merge, addItem, listDocuments, dependencies, organisation} = await createDuplicates();
  const itemCount = HISTORY_PAGE_SIZE * MAX_HISTORY_PAGE_COUNT + 1;
  await Promise.all(Array.from({length: itemCount}, () => addItem({recipientId: merged.id, status: 'picked_up'})));
  expect(await merge()).toEqual({isComplete: false});

  await resumeMerges(dependencies, organisation);

  expect(new Set((await listDocuments('items')).map(item => item.recipientId))).toEqual(new Set([kept.id]));
});

test('a label with the merged name matches the kept record', async () => {
  const {kept, merge, addItem, dependencies} = await createDuplicates();
  await merge();

  const match = await matchItem(dependencies, await addItem({recipientNameRaw: 'Ana Torres'}));

  expect(match.recipientId).toBe(kept.id);
});

test('an unmatched label that both records fitted gets its recipient', async () => {
  const {kept, merge, addItem, getItem} = await createDuplicates({}, {name: 'Ana Ruiz'});
  const item = await addItem({recipientNameRaw: 'Ana Ruiz', matchDoubt: 'namesakes'});

  await merge();

  expect(await getItem(item.id)).toMatchObject({status: 'awaiting_notification', recipientId: kept.id});
});

test('someone who designated the merged record now designates the kept one', async () => {
  const {kept, merged, merge, addRecipient, getRecipient} = await createDuplicates();
  const leo = await addRecipient({name: 'Leo Park', designatedPickupId: merged.id});

  await merge();

  expect((await getRecipient(leo.id)).designatedPickupId).toBe(kept.id);
});

test('a second merge points the first merged record at the final one', async () => {
  const {kept, merged, merge, addRecipient, getRecipient} = await createDuplicates();
  const final = await addRecipient();
  await merge();

  await merge(final.id, kept.id);

  expect((await getRecipient(merged.id)).mergedIntoId).toBe(final.id);
});

test('of two opposite merges, one is rejected', async () => {
  const {kept, merged, merge} = await createDuplicates();

  const results = await Promise.allSettled([merge(), merge(merged.id, kept.id)]);

  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('holds the moved items of someone who is away', async () => {
  const awayUntil = Date.now() + 5 * DAY_MS;
  const mailroom = await createDuplicates({awayUntil});
  const {recipient, item} = await addDelivery(mailroom, {status: 'awaiting_pickup'});

  await mailroom.merge(mailroom.kept.id, recipient.id);

  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'held', holdUntil: awayUntil});
});

test('a merged record cannot be restored', async () => {
  const {merged, merge, call, admin} = await createDuplicates();
  await merge();

  await expect(call(restoreRecipient, {recipientId: merged.id}, admin)).rejects.toMatchObject({code: 'not_found'});
});

test('an open request moves with its item, and the links of the merged record end', async () => {
  const {recipient, createRequestUrl, addRecipient, call, admin, listDocuments} = await createPagesMailroom();
  const url = await createRequestUrl('hold');
  await (await openPage(url)).submitForm('Ask to hold it');
  const kept = await addRecipient();

  await call(mergeRecipients, {keptId: kept.id, mergedId: recipient.id}, admin);

  expect(await listDocuments('actionRequests')).toMatchObject([{status: 'open', recipientId: kept.id}]);
  expect((await openPage(url)).status).toBe(410);
});
