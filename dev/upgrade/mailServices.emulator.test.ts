import {migrateDocument} from '@postnook/domain/migrations/parseDocument';
import {retryDueEmails} from '@postnook/functions/outbox/retryDueEmails';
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
