import {randomUUID} from 'node:crypto';
import {verifySignInCode} from '@postnook/functions/auth/verifySignInCode';
import {getPickupCodeLock} from '@postnook/functions/pickups/getPickupCodeLock';
import {recordPickup} from '@postnook/functions/pickups/recordPickup';
import {describe, expect, test} from 'vitest';
import {runRetryJob} from '../testing/emails';
import {UPGRADE_STAGES, openReleasedData} from './releasedData';

describe.each(UPGRADE_STAGES)('%s', stage => {
  test('a mailed pickup code releases its package', async () => {
    const {call, getItem, emails, itemIds, recipientIds} = await openReleasedData(stage);

    await call(recordPickup, {
      recipientId: recipientIds.ana,
      collectorId: recipientIds.ana,
      proofId: randomUUID(),
      itemIds: [itemIds.awaitingPickup],
      proof: {method: 'code', code: emails.arrival.code},
    });

    expect((await getItem(itemIds.awaitingPickup)).status).toBe('picked_up');
  });

  test('a wrong pickup code still counts towards the lock', async () => {
    const {call, recipientIds} = await openReleasedData(stage);

    const lock = await call(getPickupCodeLock, {recipientId: recipientIds.fay, collectorId: recipientIds.fay});

    expect(lock.remainingAttemptCount).toBe(4);
  });

  test('a mailed sign-in code signs in', async () => {
    const {call, emails} = await openReleasedData(stage);

    const response = await call(verifySignInCode, {email: emails.signInCode.address, code: emails.signInCode.code});

    expect(response.customToken).toEqual(expect.any(String));
  });

  test('each link of an arrival e-mail opens its form', async () => {
    const {openLink, emails} = await openReleasedData(stage);

    const pages = await Promise.all(Object.values(emails.arrival.links).map(openLink));

    expect(pages.map(page => page.document.forms.length > 0)).toEqual([true, true, true, true, true, true]);
  });

  test('a mailed Hold link opens a request', async () => {
    const {openLink, getItem, emails, itemIds} = await openReleasedData(stage);

    await (await openLink(emails.arrival.links.Hold)).submitForm('Ask to hold it');

    expect((await getItem(itemIds.awaitingPickup)).openRequestId).not.toBeNull();
  });

  test('a mailed confirmation link names the pickup person', async () => {
    const {openLink, emails} = await openReleasedData(stage);
    const formPage = await openLink(emails.pickupPersonConfirmation.links['Review and confirm']);

    const page = await formPage.submitForm('Confirm pickup person');

    expect(page.heading).toBe('Ben Okafor can collect for you');
  });

  test('a pending e-mail is sent, and notifies its package', async () => {
    const released = await openReleasedData(stage);

    await runRetryJob(released);

    expect(released.inbox.getEmailsTo('eli@example.com')).toHaveLength(1);
    expect((await released.getItem(released.itemIds.emailPending)).status).toBe('awaiting_pickup');
  });
});
