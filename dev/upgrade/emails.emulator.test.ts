import {resolveEmailFailure} from '@postnook/functions/notifications/resolveEmailFailure';
import {expect, test} from 'vitest';
import {UPGRADE_STAGES, openReleasedData} from './releasedData';

test.each(UPGRADE_STAGES)('%s: Resend delivers a refused e-mail', async stage => {
  const {call, inbox, listDocuments, recipientIds} = await openReleasedData(stage);
  const items = await listDocuments('items');
  const item = items.find(({recipientId, emailFailure}) => recipientId === recipientIds.dee && emailFailure);

  await call(resolveEmailFailure, {emailId: item.emailFailure.emailId, itemId: item.id, action: 'resend'});

  expect(inbox.emails).toMatchObject([{subject: 'You have 1 package waiting'}]);
});

test('an alert keeps its sentences', async () => {
  const {listDocuments} = await openReleasedData('migrated');

  expect(await listDocuments('staffAlerts')).toContainEqual(
    expect.objectContaining({code: 'text', parameters: {title: 'New request: Hold', body: 'Cai Lin · Package'}}),
  );
});

test('an outbound confirmation lists its item', async () => {
  const {listDocuments} = await openReleasedData('migrated');
  const sentItem = (await listDocuments('items')).find(item => item.status === 'sent');

  const contents = (await listDocuments('outbox')).map(entry => entry.content);

  expect(contents).toContainEqual({kind: 'outbound_sent', itemIds: [sentItem.id]});
});
