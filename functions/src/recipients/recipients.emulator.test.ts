import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addRecipient} from './addRecipient';
import {archiveRecipients} from './archiveRecipients';
import {recipientsFeature} from './index';
import {restoreRecipient} from './restoreRecipient';
import {updateRecipient} from './updateRecipient';

function buildAddRequest() {
  return {
    recipientId: randomUUID(),
    fields: {name: 'Ana Ruiz', email: 'Ana@Example.com', unit: '4B', businessName: ''},
  };
}

test.each(recipientsFeature.callables.map(handler => [handler.contract.name, handler]))(
  '%s refuses a staff member who is not an admin',
  async (_name, handler) => {
    const {call} = await createTestMailroom();

    await expect(call(handler, {})).rejects.toMatchObject({code: 'permission_denied'});
  },
);

test('adds one recipient when the call is repeated', async () => {
  const {admin, call, listDocuments} = await createTestMailroom();
  const request = buildAddRequest();
  await call(addRecipient, request, admin);

  await call(addRecipient, request, admin);

  expect(await listDocuments('recipients')).toMatchObject([
    {name: 'Ana Ruiz', email: 'ana@example.com', unit: '4B', businessName: null, archived: false},
  ]);
});

test("refuses to add an archived recipient's e-mail address", async () => {
  const mailroom = await createTestMailroom();
  await mailroom.addRecipient({name: 'Leo Park', email: 'ana@example.com', archived: true});

  await expect(mailroom.call(addRecipient, buildAddRequest(), mailroom.admin)).rejects.toMatchObject({
    code: 'email_in_use',
    parameters: {name: 'Leo Park'},
  });
});

test('adds one recipient when two calls at once give the same e-mail address', async () => {
  const {admin, call, listDocuments} = await createTestMailroom();

  const results = await Promise.allSettled([1, 2].map(() => call(addRecipient, buildAddRequest(), admin)));

  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['email_in_use']);
  expect(await listDocuments('recipients')).toHaveLength(1);
});

test('a corrected e-mail address gets one new code for the waiting items', async () => {
  const mailroom = await createTestMailroom();
  const {id} = await mailroom.addRecipient();
  await mailroom.addItem({status: 'awaiting_pickup', recipientId: id});
  const request = {recipientId: id, fields: {email: 'corrected@example.com'}};
  await mailroom.call(updateRecipient, request, mailroom.admin);

  await mailroom.call(updateRecipient, request, mailroom.admin);

  expect(mailroom.inbox.emails).toMatchObject([{address: 'corrected@example.com', subject: 'Your new pickup code'}]);
});

test('a corrected e-mail address gets nothing when no item is waiting', async () => {
  const mailroom = await createTestMailroom();
  const {id} = await mailroom.addRecipient();

  await mailroom.call(updateRecipient, {recipientId: id, fields: {email: 'corrected@example.com'}}, mailroom.admin);

  expect(mailroom.inbox.emails).toEqual([]);
});

test('refuses an initial as an alias', async () => {
  const mailroom = await createTestMailroom();
  const {id} = await mailroom.addRecipient();

  const update = mailroom.call(updateRecipient, {recipientId: id, fields: {aliases: ['A. Ruiz']}}, mailroom.admin);

  await expect(update).rejects.toMatchObject({code: 'invalid_request'});
});

test('updates only the given fields', async () => {
  const mailroom = await createTestMailroom();
  const {id} = await mailroom.addRecipient({unit: '4B', businessName: 'Lumen Labs', aliases: ['Anita Ruiz']});

  await mailroom.call(updateRecipient, {recipientId: id, fields: {unit: '9D'}}, mailroom.admin);

  expect(await mailroom.listDocuments('recipients')).toMatchObject([
    {unit: '9D', businessName: 'Lumen Labs', aliases: ['Anita Ruiz']},
  ]);
});

test("refuses to update to another recipient's e-mail address", async () => {
  const mailroom = await createTestMailroom();
  const [ana, leo] = await Promise.all([mailroom.addRecipient(), mailroom.addRecipient({name: 'Leo Park'})]);

  const update = mailroom.call(updateRecipient, {recipientId: ana.id, fields: {email: leo.email}}, mailroom.admin);

  await expect(update).rejects.toMatchObject({code: 'email_in_use'});
});

test.each([
  ['the recipient', 'invalid_request', async (_mailroom, recipient) => recipient],
  ['an archived person', 'recipient_archived', mailroom => mailroom.addRecipient({archived: true})],
  ["another organisation's recipient", 'not_found', async () => (await createTestMailroom()).addRecipient()],
])('refuses %s as the pickup person', async (_description, code, createPerson) => {
  const mailroom = await createTestMailroom();
  const recipient = await mailroom.addRecipient();
  const fields = {designatedPickupId: (await createPerson(mailroom, recipient)).id};

  const update = mailroom.call(updateRecipient, {recipientId: recipient.id, fields}, mailroom.admin);

  await expect(update).rejects.toMatchObject({code});
});

test('archives a recipient with a fresh updatedAt', async () => {
  const mailroom = await createTestMailroom();
  const {id} = await mailroom.addRecipient({updatedAt: 1});

  await mailroom.call(archiveRecipients, {recipientIds: [id]}, mailroom.admin);

  const [recipient] = await mailroom.listDocuments('recipients');
  expect(recipient.archived).toBe(true);
  expect(recipient.updatedAt).toBeGreaterThan(1);
});

test('restores an archived recipient', async () => {
  const mailroom = await createTestMailroom();
  const {id} = await mailroom.addRecipient({archived: true});

  await mailroom.call(restoreRecipient, {recipientId: id}, mailroom.admin);

  expect(await mailroom.listDocuments('recipients')).toMatchObject([{archived: false}]);
});

test.each([
  ['addRecipient', addRecipient, recipientId => ({...buildAddRequest(), recipientId})],
  ['updateRecipient', updateRecipient, recipientId => ({recipientId, fields: {unit: '9D'}})],
  ['archiveRecipients', archiveRecipients, recipientId => ({recipientIds: [recipientId]})],
  ['restoreRecipient', restoreRecipient, recipientId => ({recipientId})],
])("%s refuses another organisation's recipient", async (_name, handler, buildRequest) => {
  const [{admin, call}, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  const {id} = await otherMailroom.addRecipient();

  await expect(call(handler, buildRequest(id), admin)).rejects.toMatchObject({code: 'not_found'});
});

test('adding a recipient matches their unmatched item', async () => {
  const {addItem, admin, call} = await createTestMailroom();
  await addItem({recipientNameRaw: 'A. Ruiz', unitRaw: '4B', extractionStatus: 'done'});

  expect(await call(addRecipient, buildAddRequest(), admin)).toEqual({matchedCount: 1});
});

test('adding an alias matches the item that carries it', async () => {
  const mailroom = await createTestMailroom();
  const {id} = await mailroom.addRecipient({name: 'Xiaoyu Chen'});
  await mailroom.addItem({recipientNameRaw: 'GRACE CHEN', extractionStatus: 'done'});

  const request = {recipientId: id, fields: {aliases: ['Grace Chen']}};

  expect(await mailroom.call(updateRecipient, request, mailroom.admin)).toMatchObject({matchedCount: 1});
});
