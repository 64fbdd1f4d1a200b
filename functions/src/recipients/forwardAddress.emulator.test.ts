import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {archiveRecipients} from './archiveRecipients';
import {restoreRecipient} from './restoreRecipient';

async function createMovedOutRecipient() {
  const {addRecipient, getRecipient, call, admin} = await createTestMailroom();
  const {id} = await addRecipient();
  const archive = fields => call(archiveRecipients, {recipientIds: [id], ...fields}, admin);
  await archive({forwardAddress: '12 Elm Street'});
  return {
    archive,
    restore: () => call(restoreRecipient, {recipientId: id}, admin),
    getForwardAddress: async () => (await getRecipient(id)).forwardAddress,
  };
}

test.each([
  [{}, '12 Elm Street'],
  [{forwardAddress: '9 Oak Road'}, '9 Oak Road'],
  [{forwardAddress: ' '}, null],
])('archiving again with %j leaves the forwarding address %s', async (fields, expectedAddress) => {
  const {archive, getForwardAddress} = await createMovedOutRecipient();

  await archive(fields);

  expect(await getForwardAddress()).toBe(expectedAddress);
});

test('restoring removes the forwarding address', async () => {
  const {restore, getForwardAddress} = await createMovedOutRecipient();

  await restore();

  expect(await getForwardAddress()).toBeNull();
});
