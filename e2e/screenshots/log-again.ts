import {randomUUID} from 'node:crypto';
import {FRONT_DESK, NORTH_HALL} from '@postnook/dev/testing/mailrooms';
import {press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

/** The package is logged again in a mailroom that has closed, and cannot get its old number back. */
const captureLogAgain: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom({mailrooms: [FRONT_DESK, {...NORTH_HALL, isClosed: true}]});
  const {id: recipientId} = await mailroom.addRecipient({unit: '4B'});
  const {id: closedItemId} = await mailroom.addItem({
    status: 'picked_up',
    closedAt: Date.now(),
    recipientId,
    carrier: 'UPS',
    packageNumber: 46,
    photoKey: await mailroom.addPhoto(),
  });
  const request = {itemId: randomUUID(), closedItemId, mailroomId: NORTH_HALL.id};
  await mailroom.callAs(mailroom.admin.id, 'logItemAgain', request);
  const page = await openApp(mailroom.staff);

  await press(page, /^Alerts/);
  // The preview shows the notification as a toast, which covers the list until it hides.
  await page.locator('[aria-hidden=true]', {hasText: 'A package was logged there'}).waitFor({state: 'attached'});
  await capture(page, 'alerts-mailroom-reopened');
  await press(page, /North Hall is open again/);
  await waitForText(page, /^Write \d+ on the box/);
  await capture(page, 'item-new-number');
};

export default captureLogAgain;
