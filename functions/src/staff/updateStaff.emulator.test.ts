import {isPasswordAccepted} from '@postnook/dev/testing/accounts';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {updateStaff} from './updateStaff';

test('changes the role in the document and in the claims', async () => {
  const {call, admin, staff, orgId, dependencies, listDocuments} = await createTestMailroom();

  await call(updateStaff, {staffId: staff.id, role: 'admin'}, admin);

  expect(await listDocuments('staffUsers')).toContainEqual({...staff, role: 'admin'});
  expect((await dependencies.auth.getUser(staff.id)).customClaims).toEqual({orgId, role: 'admin'});
});

test("refuses a deactivated admin's next call with their old token", async () => {
  const {call, admin, staff, addStaffUser} = await createTestMailroom();
  const secondAdmin = await addStaffUser({role: 'admin'});

  await call(updateStaff, {staffId: secondAdmin.id, active: false}, admin);

  const result = call(updateStaff, {staffId: staff.id, role: 'admin'}, secondAdmin);
  await expect(result).rejects.toMatchObject({code: 'permission_denied'});
});

test('removes the claims of a deactivated member', async () => {
  const {call, admin, staff, dependencies} = await createTestMailroom();

  await call(updateStaff, {staffId: staff.id, active: false}, admin);

  expect((await dependencies.auth.getUser(staff.id)).customClaims).toEqual({});
});

test('gives a reactivated member their claims back and keeps their password', async () => {
  const {call, admin, staff, orgId, dependencies} = await createTestMailroom();
  await call(updateStaff, {staffId: staff.id, active: false}, admin);

  await call(updateStaff, {staffId: staff.id, active: true}, admin);

  expect((await dependencies.auth.getUser(staff.id)).customClaims).toEqual({orgId, role: 'staff'});
  expect(await isPasswordAccepted(staff.email, TEST_PASSWORD)).toBe(true);
});

test('replaces the password of an invitee whose invitation stopped before that step', async () => {
  const {call, admin, addStaffUser} = await createTestMailroom();
  const invitee = await addStaffUser({joinedAt: null});

  await call(updateStaff, {staffId: invitee.id, role: 'admin'}, admin);

  expect(await isPasswordAccepted(invitee.email, TEST_PASSWORD)).toBe(false);
});

test.each([{role: 'staff'}, {active: false}])('refuses %o for the last admin', async fields => {
  const {call, admin} = await createTestMailroom();

  await expect(call(updateStaff, {staffId: admin.id, ...fields}, admin)).rejects.toMatchObject({code: 'last_admin'});
});

test.each([{joinedAt: null}, {active: false}])('does not count an admin with %o as a successor', async fields => {
  const {call, admin, addStaffUser} = await createTestMailroom();
  await addStaffUser({role: 'admin', ...fields});

  const result = call(updateStaff, {staffId: admin.id, role: 'staff'}, admin);

  await expect(result).rejects.toMatchObject({code: 'last_admin'});
});

test('keeps one admin when three admins step down at the same time', async () => {
  const {call, admin, addStaffUser, listDocuments} = await createTestMailroom();
  const admins = [admin, await addStaffUser({role: 'admin'}), await addStaffUser({role: 'admin'})];

  await Promise.allSettled(admins.map(caller => call(updateStaff, {staffId: caller.id, role: 'staff'}, caller)));

  expect((await listDocuments('staffUsers')).filter(({role}) => role === 'admin')).toHaveLength(1);
});

test('keeps one admin when two admins deactivate each other at the same time', async () => {
  const {call, admin, addStaffUser, listDocuments} = await createTestMailroom();
  const secondAdmin = await addStaffUser({role: 'admin'});

  await Promise.allSettled([
    call(updateStaff, {staffId: secondAdmin.id, active: false}, admin),
    call(updateStaff, {staffId: admin.id, active: false}, secondAdmin),
  ]);

  expect((await listDocuments('staffUsers')).filter(({role, active}) => role === 'admin' && active)).toHaveLength(1);
});

test("does not find another organisation's member", async () => {
  const [{call, admin}, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);

  const result = call(updateStaff, {staffId: otherMailroom.staff.id, active: false}, admin);

  await expect(result).rejects.toMatchObject({code: 'not_found'});
});
