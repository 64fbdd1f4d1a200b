import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {expect, test} from 'vitest';
import {getHomeCounts} from '../analytics/getHomeCounts';
import {getSessionStatus} from './getSessionStatus';
import {copyRecentRevocationsJob, revokeEarlierSessions} from './revokeEarlierSessions';

/** Changes the staff member's password, and returns the identities of a sign-in before and after the change. */
async function changePassword({dependencies, staff, orgId}) {
  const {tokensValidAfterTime} = await dependencies.auth.updateUser(staff.id, {password: 'three blue parcels'});
  const laterIdentity = {uid: staff.id, orgId, auth_time: Date.parse(tokensValidAfterTime) / 1000};
  await revokeEarlierSessions.run(dependencies, laterIdentity, {});
  return {laterIdentity, earlierIdentity: {...laterIdentity, auth_time: laterIdentity.auth_time - 1}};
}

test('a callable rejects a sign-in from before the password change', async () => {
  const mailroom = await createTestMailroom();

  const {earlierIdentity} = await changePassword(mailroom);

  await expect(getHomeCounts.run(mailroom.dependencies, earlierIdentity, {})).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test.each([
  ['earlierIdentity', 'revoked'],
  ['laterIdentity', 'active'],
])('after a password change, %s has the status %s', async (identityName, status) => {
  const mailroom = await createTestMailroom();

  const identities = await changePassword(mailroom);

  expect(await getSessionStatus.run(mailroom.dependencies, identities[identityName], {})).toEqual({status});
});

test.each([
  [-1, 'revoked'],
  [0, 'active'],
])(
  'after a password change outside the app, the job makes a sign-in at %i seconds %s',
  async (offsetSeconds, status) => {
    const {dependencies, clock, staff, orgId} = await createTestMailroom();
    const account = await dependencies.auth.updateUser(staff.id, {password: 'three blue parcels'});
    const changedAt = Date.parse(account.tokensValidAfterTime);
    // The Auth emulator is shared, and this time leaves out the accounts that earlier tests created.
    clock.setTime(changedAt + HOUR_MS - 1);

    await copyRecentRevocationsJob.run(dependencies);

    const identity = {uid: staff.id, orgId, auth_time: changedAt / 1000 + offsetSeconds};
    expect(await getSessionStatus.run(dependencies, identity, {})).toEqual({status});
  },
);

test('a deactivated member without claims has the status deactivated', async () => {
  const {dependencies, addStaffUser} = await createTestMailroom();
  const {id} = await addStaffUser({active: false});

  expect(await getSessionStatus.run(dependencies, {uid: id}, {})).toEqual({status: 'deactivated'});
});

test('an account without a staff document has the status no_organisation', async () => {
  const {dependencies, orgId} = await createTestMailroom();

  expect(await getSessionStatus.run(dependencies, {uid: 'unknown', orgId}, {})).toEqual({status: 'no_organisation'});
});
