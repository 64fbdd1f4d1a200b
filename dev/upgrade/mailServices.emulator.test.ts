import {migrateDocument} from '@postnook/domain/migrations/parseDocument';
import {retryDueEmails} from '@postnook/functions/outbox/retryDueEmails';
import {sendItemRecord} from '@postnook/functions/records/sendItemRecord';
import {setServiceOffered} from '@postnook/functions/requests/setServiceOffered';
import {expect, test} from 'vitest';
import {UPGRADE_STAGES, openReleasedData} from './releasedData';

test.each(UPGRADE_STAGES)('%s: a pending answer to Snap and send mails its photo as a PDF', async stage => {
  const {dependencies, inbox, listDocuments, setDocument} = await openReleasedData(stage);
  const {id} = (await listDocuments('actionRequests')).find(({type}) => type === 'snap_send');
  await setDocument(`outbox/request-${id}`, {status: 'pending', dueAt: 1, leaseEndsAt: 0});

  await retryDueEmails(dependencies);

  const {text, attachments} = inbox.emails.find(({subject}) => subject === 'Here is the scan you asked for');
  expect(text).toContain('PDF has 1 page.');
  expect(attachments).toContainEqual(expect.objectContaining({contentType: 'application/pdf'}));
});

test.each([
  [{status: 'completed', resultPhotoKey: 'photo'}, ['photo'], 1],
  [{status: 'completed', resultPhotoKey: null}, [], 1],
  [{status: 'open', resultPhotoKey: null}, [], 0],
])('a Snap and send request with %j gets the pages %j and the page count %d', (fields, resultPhotoKeys, pageCount) => {
  const request = migrateDocument('actionRequests', {type: 'snap_send', ...fields});

  expect(request).toMatchObject({resultPhotoKeys, pageCount});
});

test.each(UPGRADE_STAGES)('%s: switching one service off leaves the other three on', async stage => {
  const {call, listDocuments} = await openReleasedData(stage);

  await call(setServiceOffered, {type: 'forward', isOffered: false});

  expect(await listDocuments('organisations')).toMatchObject([{offeredServices: ['hold', 'snap_send', 'discard']}]);
});

test.each(UPGRADE_STAGES)('%s: a collected package’s record can be mailed', async stage => {
  const {call, inbox, listDocuments} = await openReleasedData(stage);
  const {id: itemId, recipientId} = (await listDocuments('items')).find(({status}) => status === 'picked_up');

  await call(sendItemRecord, {emailId: 'record', itemId, recipientId});

  expect(inbox.emails).toMatchObject([{text: expect.stringMatching(/Collected by.*Arrived.*Handed over/s)}]);
});
