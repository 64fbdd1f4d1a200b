import {randomUUID} from 'node:crypto';
import {buildActionRequest, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {DAY_MS, HOUR_MS} from '@postnook/domain/shared/time';
import {press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureRequests: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const now = Date.now();

  async function addRequest(
    recipientFields: Partial<Recipient>,
    itemFields: Partial<Item>,
    requestFields: Pick<ActionRequest, 'type'> & Partial<ActionRequest>,
  ) {
    const id = randomUUID();
    const {id: recipientId, orgId} = await mailroom.addRecipient(recipientFields);
    const item = await mailroom.addItem({status: 'awaiting_pickup', recipientId, openRequestId: id, ...itemFields});
    const request = buildActionRequest({
      id,
      orgId,
      recipientId,
      itemId: item.id,
      createdAt: now - 2 * HOUR_MS,
      ...requestFields,
    });
    await mailroom.setDocument(`actionRequests/${id}`, request);
  }

  const emptyPage = await openApp(mailroom.staff);
  await press(emptyPage, /^Requests/, 'tab');
  await waitForText(emptyPage, 'No open requests');
  await capture(emptyPage, 'requests-empty');
  await emptyPage.close();

  await addRequest(
    {name: 'Ana Ruiz', unit: '4B'},
    {
      carrier: 'UPS',
      retailer: 'Amazon',
      trackingNumber: '1Z999AA10123450707',
      location: 'B2',
      photoKey: await mailroom.addPhoto(),
    },
    {type: 'hold', holdUntil: now + 9 * DAY_MS},
  );
  await addRequest(
    {name: 'Maximiliana Featherstonehaugh-Cholmondeley', unit: '1807'},
    {
      carrier: 'Canada Post',
      senderName: 'Northern Lights Outfitters',
      status: 'held',
      location: 'Back room',
      photoKey: await mailroom.addPhoto('002.jpg'),
    },
    {type: 'forward', forwardAddress: '415 Alder Street West, Flat 12\nToronto ON M5V 2T6'},
  );
  await addRequest(
    {name: 'Leo Park', unit: '2A'},
    {carrier: 'USPS', location: 'C1', photoKey: await mailroom.addPhoto('006.jpg')},
    {type: 'snap_send', status: 'accepted', createdAt: now - DAY_MS},
  );
  await addRequest({name: 'Mia Chen'}, {}, {type: 'discard'});

  const page = await openApp(mailroom.staff);
  await press(page, /^Requests/, 'tab');
  await waitForText(page, 'Ana Ruiz');
  await capture(page, 'requests-list');

  await press(page, 'Decline Hold for Ana Ruiz');
  await press(page, 'Decline request');
  await capture(page, 'requests-decline');
  await press(page, 'We have no room to hold it.');
  await press(page, 'Decline request');
  await waitForText(page, 'Request declined');

  await press(page, /^Complete Forward/);
  await capture(page, 'requests-forward');
  await press(page, 'Mark as forwarded');
  await waitForText(page, 'Package forwarded');

  await press(page, 'Complete Discard for Mia Chen');
  await capture(page, 'requests-discard');
  await press(page, 'Cancel');

  await page.close();

  await addRequest(
    {name: 'Conor O’Keefe', unit: '1F'},
    {carrier: 'DHL'},
    {type: 'hold', holdUntil: now - DAY_MS, createdAt: now - 4 * DAY_MS},
  );
  const offlinePage = await openApp(mailroom.staff);
  await offlinePage.getByRole('tab', {name: 'Requests, 3 open'}).waitFor();
  await offlinePage.context().setOffline(true);
  await press(offlinePage, /^Requests/, 'tab');
  await waitForText(offlinePage, 'This could not be loaded');
  await capture(offlinePage, 'requests-error');

  await offlinePage.context().setOffline(false);
  await waitForText(offlinePage, 'DHL');
  await offlinePage.context().setOffline(true);
  await waitForText(offlinePage, /^Offline/);
  await capture(offlinePage, 'requests-offline');
};

export default captureRequests;
