import {randomUUID} from 'node:crypto';
import {runRetryJob} from '@postnook/dev/testing/emails';
import {parsePickupCode} from '@postnook/dev/testing/pickupCodes';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS, HOUR_MS} from '@postnook/domain/shared/time';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {changeItems} from '../itemActions/changeItems';
import {notifyAll} from '../notifications/notifyAll';
import {updateRecipient} from '../recipients/updateRecipient';
import {recordPickup} from './recordPickup';
import {verifyPickupCode} from './verifyPickupCode';

async function addRecipientSteps(mailroom) {
  const {call, inbox, admin} = mailroom;
  const {id: recipientId} = await mailroom.addRecipient();
  const partyIds = {recipientId, collectorId: recipientId};
  return {
    async announceItem() {
      const {id: itemId} = await mailroom.addItem({status: 'awaiting_notification', recipientId});
      await call(notifyAll, {scope: 'items', itemIds: [itemId]});
      return {itemId, code: parsePickupCode(inbox.emails.at(-1))};
    },
    pickUp: (itemIds, proof: object = {method: 'attestation'}) =>
      call(recordPickup, {...partyIds, proofId: randomUUID(), itemIds, proof}),
    changeAddress: () => call(updateRecipient, {recipientId, fields: {email: `${randomUUID()}@example.com`}}, admin),
    verifyCode: async code => (await call(verifyPickupCode, {...partyIds, code})).result,
  };
}

async function setUpRecipient() {
  const mailroom = await createTestMailroom();
  return {...mailroom, ...(await addRecipientSteps(mailroom))};
}

test('a code does not release an item that arrives after all of its own were collected', async () => {
  const {announceItem, pickUp} = await setUpRecipient();
  const first = await announceItem();
  const second = await announceItem();
  await pickUp([first.itemId, second.itemId], {method: 'code', code: second.code});
  const third = await announceItem();

  await expect(pickUp([third.itemId], {method: 'code', code: first.code})).rejects.toMatchObject({
    code: 'pickup_code_expired',
  });
});

test('a code lasts while an item of an earlier e-mail waits', async () => {
  const {announceItem, pickUp, verifyCode} = await setUpRecipient();
  await announceItem();
  const second = await announceItem();

  await pickUp([second.itemId]);

  expect(await verifyCode(second.code)).toBe('accepted');
});

test('a code ends when its item goes to another recipient', async () => {
  const {announceItem, verifyCode, addRecipient, setDocument} = await setUpRecipient();
  const {itemId, code} = await announceItem();

  await setDocument(`items/${itemId}`, {recipientId: (await addRecipient()).id});

  expect(await verifyCode(code)).toBe('expired');
});

test('attempts whose replies are lost share one code', async () => {
  const mailroom = await setUpRecipient();
  mailroom.inbox.setReplyPolicy(() => 'lost');
  const {code} = await mailroom.announceItem();

  await runRetryJob(mailroom);
  await runRetryJob(mailroom);

  expect(mailroom.inbox.emails.map(parsePickupCode)).toEqual([code, code, code]);
  expect(await mailroom.listDocuments('pickupCodes')).toHaveLength(1);
});

test('a refused retry leaves the code of an attempt whose reply was lost', async () => {
  const mailroom = await setUpRecipient();
  mailroom.inbox.setReplyPolicy(() => 'lost');
  const {code} = await mailroom.announceItem();
  mailroom.inbox.setReplyPolicy(() => 451);

  await runRetryJob(mailroom);

  expect(await mailroom.verifyCode(code)).toBe('accepted');
});

test('a retry after the code has expired carries a new one', async () => {
  const mailroom = await setUpRecipient();
  mailroom.inbox.setReplyPolicy(() => 'lost');
  const {code} = await mailroom.announceItem();

  await runRetryJob(mailroom, DAY_MS);

  expect(await mailroom.verifyCode(code)).toBe('expired');
  expect(await mailroom.verifyCode(parsePickupCode(mailroom.inbox.emails[1]))).toBe('accepted');
});

const STEP_NAMES = ['announce', 'announce', 'attest', 'useCode', 'return', 'advance', 'changeAddress'];
const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...STEP_NAMES), fc.nat(5)), {minLength: 6, maxLength: 9});

test('a code is accepted exactly while it is unspent, recent, at the current address and has an open item', async () => {
  const mailroom = await createTestMailroom();
  const {clock, call} = mailroom;
  clock.setTime(Date.now());

  async function checkSteps(steps) {
    const {announceItem, pickUp, changeAddress, verifyCode} = await addRecipientSteps(mailroom);
    const openItemIds = new Set<string>();
    const codes = [];
    const isLive = ({isEnded, expiresAt, itemIds}) =>
      !isEnded && clock.getTime() < expiresAt && itemIds.some(id => openItemIds.has(id));

    for (const [stepName, index] of steps) {
      const itemId = [...openItemIds][index % openItemIds.size];
      const liveCode = codes.filter(isLive).at(-1);
      if (stepName === 'announce' || !itemId) {
        const {itemId: newItemId, code} = await announceItem();
        codes.push({code, itemIds: [...openItemIds.add(newItemId)], expiresAt: clock.getTime() + DAY_MS});
      } else if (stepName === 'advance') {
        clock.advance((index + 1) * 6 * HOUR_MS);
      } else if (stepName === 'changeAddress') {
        await changeAddress();
        for (const code of codes) code.isEnded = true;
      } else {
        if (stepName === 'return') {
          await call(changeItems, {changeId: randomUUID(), itemIds: [itemId], change: {action: 'return_to_sender'}});
        } else if (stepName === 'useCode' && liveCode) {
          await pickUp([itemId], {method: 'code', code: liveCode.code});
          liveCode.isEnded = true;
        } else {
          await pickUp([itemId]);
        }
        openItemIds.delete(itemId);
      }
      for (const code of codes) expect((await verifyCode(code.code)) === 'accepted').toBe(isLive(code));
    }
  }

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), {seed: 13, numRuns: 6, endOnFailure: true});
});
