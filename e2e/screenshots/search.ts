import {readFixture} from '@postnook/dev/testing/fixtures';
import {DAY_MS, HOUR_MS} from '@postnook/domain/shared/time';
import {fillIn, press, waitForText} from '../support/actions';
import {showToCamera} from '../support/camera';
import {holdFirestoreRequests} from '../support/network';
import type {Scenario} from '../support/scenario';

const captureSearch: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const {id: recipientId} = await mailroom.addRecipient({name: "Conor O'Keefe", unit: '1F'});
  await mailroom.addRecipient({name: 'Conor Walsh', unit: '22', businessName: 'Lumen Labs'});
  await mailroom.addItem({
    recipientId,
    status: 'awaiting_pickup',
    carrier: 'UPS',
    packageNumber: 418,
    location: 'B2',
    photoKey: await mailroom.addPhoto('013.jpg'),
    receivedAt: Date.now() - HOUR_MS,
  });
  await mailroom.addItem({recipientId, status: 'picked_up', carrier: 'FedEx', receivedAt: Date.now() - 40 * DAY_MS});
  await mailroom.addItem({recipientNameRaw: 'Mia Chen', unitRaw: '2', carrier: 'DHL', receivedAt: Date.now() - DAY_MS});
  await mailroom.addItem({
    recipientNameRaw: 'Ann Featherstonehaugh',
    senderAddress: '2 Ridge Ave',
    packageNumber: 7,
    location: 'Refrigerator',
  });
  const page = await openApp(mailroom.staff);
  await press(page, 'Packages', 'tab');
  await waitForText(page, "Conor O'Keefe");

  const placeholder = 'Name, unit or tracking number';
  await press(page, 'Search');
  await capture(page, 'search-start');
  await fillIn(page, placeholder, 'conor');
  await waitForText(page, 'Include removed packages');
  await capture(page, 'search-results');
  await fillIn(page, placeholder, 'Unit 2');
  await waitForText(page, 'Sender address: 2 Ridge Ave');
  await capture(page, 'search-unit');
  await fillIn(page, placeholder, '418');
  await waitForText(page, 'Number 418');
  await capture(page, 'search-package-number');
  await fillIn(page, placeholder, '784');
  await waitForText(page, 'No packages match “784”');
  await capture(page, 'search-short-tracking-number');
  await fillIn(page, placeholder, 'zebra');
  await waitForText(page, 'No packages match “zebra”');
  await capture(page, 'search-no-results');
  // The camera's default picture is a label, whose barcode would end the scan at once.
  await showToCamera(page, await readFixture('logo.png'));
  await press(page, 'Scan a barcode');
  await waitForText(page, 'Point at the tracking barcode');
  await capture(page, 'search-scanner');
  await press(page, 'Type it instead');

  const releaseRequests = await holdFirestoreRequests(page);
  await fillIn(page, placeholder, 'fedex');
  await capture(page, 'search-loading');
  await waitForText(page, 'The server is taking too long');
  await capture(page, 'search-timeout');
  await releaseRequests();

  await page.context().setOffline(true);
  await fillIn(page, placeholder, 'ups');
  await waitForText(page, 'Go online to search all history.');
  await capture(page, 'search-offline');
  await press(page, 'Back');
  await capture(page, 'packages-offline');
};

export default captureSearch;
