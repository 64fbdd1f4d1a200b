import {createUniqueEmail, isPasswordAccepted} from '@postnook/dev/testing/accounts';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {grantSupport} from '../auth/grantSupport';
import {inviteStaff} from './inviteStaff';
import {resendInvitation} from './resendInvitation';
import {withdrawInvitation} from './withdrawInvitation';

function inviteMember({call, admin}, fields = {}) {
  const defaults = {emailId: randomUUID(), displayName: 'Sam Okafor', email: createUniqueEmail(), role: 'staff'};
  return call(inviteStaff, {...defaults, ...fields}, admin);
}

function resendTo({call, admin}, staffId) {
  return call(resendInvitation, {emailId: randomUUID(), staffId}, admin);
}

test("adds the invitee to the caller's organisation as not yet joined", async () => {
  const mailroom = await createTestMailroom();

  const {staffId} = await inviteMember(mailroom);

  expect(await mailroom.listDocuments('staffUsers')).toContainEqual(
    expect.objectContaining({id: staffId, displayName: 'Sam Okafor', role: 'staff', active: true, joinedAt: null}),
  );
  const {customClaims} = await mailroom.dependencies.auth.getUser(staffId);
  expect(customClaims).toEqual({orgId: mailroom.orgId, role: 'staff'});
});

test('sends one invitation when the request is repeated', async () => {
  const mailroom = await createTestMailroom();
  const fields = {emailId: randomUUID(), email: createUniqueEmail()};

  await inviteMember(mailroom, fields);
  await inviteMember(mailroom, fields);

  expect(mailroom.inbox.getEmailsTo(fields.email)).toHaveLength(1);
});

test('reports an invitation that SMTP refuses', async () => {
  const mailroom = await createTestMailroom();
  mailroom.inbox.setReplyPolicy(() => 550);

  await expect(inviteMember(mailroom)).resolves.toMatchObject({delivery: 'failed'});
});

test('replaces the password of someone who registered the address first', async () => {
  const mailroom = await createTestMailroom();
  const email = createUniqueEmail();
  await mailroom.dependencies.auth.createUser({email, password: TEST_PASSWORD});

  await inviteMember(mailroom, {email});

  expect(await isPasswordAccepted(email, TEST_PASSWORD)).toBe(false);
});

test.each([
  ['active', {}],
  ['invited', {joinedAt: null}],
  ['deactivated', {active: false}],
])("leaves another organisation's %s member untouched", async (_description, fields) => {
  const [mailroom, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  const member = await otherMailroom.addStaffUser(fields);

  await expect(inviteMember(mailroom, {email: member.email})).rejects.toMatchObject({code: 'account_in_use'});

  expect(await otherMailroom.listDocuments('staffUsers')).toContainEqual(member);
  expect(await isPasswordAccepted(member.email, TEST_PASSWORD)).toBe(true);
});

test('refuses a support account', async () => {
  const mailroom = await createTestMailroom();
  const email = createUniqueEmail();
  await grantSupport(mailroom.dependencies, email);

  await expect(inviteMember(mailroom, {email})).rejects.toMatchObject({code: 'account_in_use'});
});

test('refuses a member who has already joined', async () => {
  const mailroom = await createTestMailroom();

  await expect(inviteMember(mailroom, {email: mailroom.staff.email})).rejects.toMatchObject({code: 'email_in_use'});
});

test('gives an address to one of two organisations that invite it at the same time', async () => {
  const mailrooms = await Promise.all([createTestMailroom(), createTestMailroom()]);
  const email = createUniqueEmail();

  const results = await Promise.allSettled(mailrooms.map(mailroom => inviteMember(mailroom, {email})));

  const acceptedOrgIds = mailrooms.filter((_, index) => results[index].status === 'fulfilled').map(({orgId}) => orgId);
  const {customClaims} = await mailrooms[0].dependencies.auth.getUserByEmail(email);
  expect(acceptedOrgIds).toEqual([customClaims.orgId]);
});

test('resends a pending invitation', async () => {
  const mailroom = await createTestMailroom();
  const email = createUniqueEmail();
  const {staffId} = await inviteMember(mailroom, {email});

  await resendTo(mailroom, staffId);

  expect(mailroom.inbox.getEmailsTo(email)).toHaveLength(2);
});

test('a delivered invitation clears the failure of the earlier one', async () => {
  const mailroom = await createTestMailroom();
  mailroom.inbox.setReplyPolicy(() => 550);
  const {staffId} = await inviteMember(mailroom);
  mailroom.inbox.setReplyPolicy(() => 250);

  await resendTo(mailroom, staffId);

  expect(await mailroom.listDocuments('outbox')).toMatchObject([{needsAttention: false}, {needsAttention: false}]);
});

test('withdrawing an invitation clears its failure', async () => {
  const mailroom = await createTestMailroom();
  mailroom.inbox.setReplyPolicy(() => 550);
  const {staffId} = await inviteMember(mailroom);

  await mailroom.call(withdrawInvitation, {staffId}, mailroom.admin);

  expect(await mailroom.listDocuments('outbox')).toMatchObject([{status: 'cancelled', needsAttention: false}]);
});

test('does not resend to a member who has joined', async () => {
  const mailroom = await createTestMailroom();

  await expect(resendTo(mailroom, mailroom.staff.id)).rejects.toMatchObject({code: 'invitation_accepted'});
});

test('refuses a sixth invitation to one person within an hour', async () => {
  const mailroom = await createTestMailroom();
  const {staffId} = await inviteMember(mailroom);
  for (let index = 0; index < 4; index++) await resendTo(mailroom, staffId);

  await expect(resendTo(mailroom, staffId)).rejects.toMatchObject({code: 'rate_limited'});
});

test('inviting a pending address again corrects its name and role', async () => {
  const mailroom = await createTestMailroom();
  const email = createUniqueEmail();
  await inviteMember(mailroom, {email, displayName: 'Sam Okafr'});

  await inviteMember(mailroom, {email, displayName: 'Sam Okafor', role: 'admin'});

  expect(await mailroom.listDocuments('staffUsers')).toContainEqual(
    expect.objectContaining({email, displayName: 'Sam Okafor', role: 'admin'}),
  );
});

test('a withdrawn invitee loses their claims', async () => {
  const mailroom = await createTestMailroom();
  const {staffId} = await inviteMember(mailroom);

  await mailroom.call(withdrawInvitation, {staffId}, mailroom.admin);

  expect((await mailroom.dependencies.auth.getUser(staffId)).customClaims?.orgId).toBeUndefined();
});

test('another organisation can invite the address of a withdrawn invitation', async () => {
  const [mailroom, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  const email = createUniqueEmail();
  const {staffId} = await inviteMember(mailroom, {email});

  await mailroom.call(withdrawInvitation, {staffId}, mailroom.admin);

  await expect(inviteMember(otherMailroom, {email})).resolves.toMatchObject({staffId});
});

test('does not withdraw a member who has joined', async () => {
  const {call, admin, staff} = await createTestMailroom();

  await expect(call(withdrawInvitation, {staffId: staff.id}, admin)).rejects.toMatchObject({
    code: 'invitation_accepted',
  });
});

test('withdrawing an id without a staff document leaves its account untouched', async () => {
  const {call, admin, dependencies} = await createTestMailroom();
  const email = createUniqueEmail();
  await grantSupport(dependencies, email);
  const {uid} = await dependencies.auth.getUserByEmail(email);

  await call(withdrawInvitation, {staffId: uid}, admin);

  expect((await dependencies.auth.getUser(uid)).customClaims).toEqual({support: true});
});
