import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS} from '@postnook/domain/shared/time';
import {expect, test} from 'vitest';
import {alertStaff} from './alertStaff';

const ALERT = {code: 'request_opened', parameters: {requestType: 'hold', name: 'Ana', carrier: null}, itemId: 'item'};

async function setUpSingleStaffMailroom() {
  const mailroom = await createTestMailroom();
  await mailroom.setDocument(`staffUsers/${mailroom.admin.id}`, {active: false});
  return mailroom;
}

test('alerts only the active staff', async () => {
  const {dependencies, orgId, push, staff} = await setUpSingleStaffMailroom();

  await alertStaff(dependencies, orgId, ALERT);

  expect(push.messages).toEqual([{staffId: staff.id, title: 'request_opened', body: ALERT.parameters, itemId: 'item'}]);
});

test('an unreachable gateway is logged and retried', async () => {
  const {dependencies, orgId, push, logs} = await setUpSingleStaffMailroom();
  push.failNextSends(1);

  await alertStaff(dependencies, orgId, ALERT);

  expect(push.messages).toHaveLength(1);
  expect(logs).toEqual([expect.stringContaining('Push gateway is unreachable')]);
});

test('a gateway that stays unreachable is retried only once, without failing the caller', async () => {
  const {dependencies, orgId, push, logs} = await setUpSingleStaffMailroom();
  push.failNextSends(2);

  await alertStaff(dependencies, orgId, ALERT);

  expect(push.messages).toEqual([]);
  expect(logs).toHaveLength(2);
});

test("the production gateway stores an alert for each staff member's bell", async () => {
  const {production, orgId, staff, listDocuments} = await setUpSingleStaffMailroom();

  await alertStaff(production, orgId, ALERT);

  expect(await listDocuments('staffAlerts')).toMatchObject([{staffId: staff.id, ...ALERT}]);
});

test('a stored alert expires after 90 days', async () => {
  const {production, orgId, listDocuments} = await setUpSingleStaffMailroom();

  await alertStaff(production, orgId, ALERT);

  const [{createdAt, deleteAt}] = await listDocuments('staffAlerts');
  expect((deleteAt.toMillis() - createdAt) / DAY_MS).toBe(90);
});
