import {randomUUID} from 'node:crypto';
import {readFixture} from '@postnook/dev/testing/fixtures';
import {drawLetterPage} from '@postnook/dev/testing/letterPage';
import {buildActionRequest, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import {DAY_MS, HOUR_MS} from '@postnook/domain/shared/time';
import {createPageUrl, type PageTarget} from '@postnook/functions/shared/pageLinks';
import type {Route} from 'playwright-core';
import {press, takePhoto, waitForText} from '../support/actions';
import {showToCamera} from '../support/camera';
import type {Scenario} from '../support/scenario';

const captureMailServices: Scenario = async ({
  backend,
  createMailroom,
  openApp,
  openDocument,
  capture,
  captureDocument,
}) => {
  const mailroom = await createMailroom();
  const {orgId, admin} = mailroom;
  const recipient = await mailroom.addRecipient({name: 'Leo Park', unit: '2A', email: 'leo.park@example.com'});
  const recipientId = recipient.id;

  async function addRequest(fields: Pick<ActionRequest, 'type'> & Partial<ActionRequest>) {
    const id = randomUUID();
    const {id: itemId} = await mailroom.addItem({
      status: 'awaiting_pickup',
      recipientId,
      openRequestId: id,
      carrier: 'FedEx',
      trackingNumber: '277137250437',
      location: 'C1',
      photoKey: await mailroom.addPhoto('006.jpg'),
    });
    const createdAt = Date.now() - HOUR_MS;
    const request = buildActionRequest({id, orgId, recipientId, itemId, createdAt, ...fields});
    await mailroom.setDocument(`actionRequests/${id}`, request);
    return request;
  }

  const scanRequest = await addRequest({type: 'snap_send'});
  await addRequest({type: 'forward', forwardAddress: '18 Linden Row\nPortland OR 97205'});
  const page = await openApp(admin);
  await press(page, /^Requests/, 'tab');

  await press(page, 'Complete Snap and send for Leo Park');
  for (const pageNumber of [1, 2, 3]) {
    await waitForText(page, `Page ${pageNumber}`);
    await showToCamera(page, await drawLetterPage(pageNumber));
    if (pageNumber === 3) await capture(page, 'scan-camera');
    await takePhoto(page);
  }
  await waitForText(page, 'Page 4');
  await press(page, 'Done');
  await capture(page, 'scan-pages');
  await page.reload();
  await press(page, /^Requests/, 'tab');
  await press(page, 'Complete Snap and send for Leo Park');
  await waitForText(page, 'Your pages from earlier');
  await capture(page, 'scan-restored');
  await press(page, 'Enlarge page 2');
  await capture(page, 'scan-page-enlarged');
  await press(page, 'Back');

  const uploads: Route[] = [];
  await page.route('**/putScanPage', route => void uploads.push(route));
  await press(page, 'Send 3 pages');
  await capture(page, 'scan-uploading');
  await Promise.all(uploads.map(route => route.abort()));
  await waitForText(page, 'Not sent yet');
  await capture(page, 'scan-failed');
  await press(page, 'Back');
  await capture(page, 'scan-discard');
  await press(page, 'Keep them');
  const resolution = {action: 'decline', reason: 'We can’t open this package.'};
  await mailroom.callAs(mailroom.staff.id, 'resolveRequest', {requestId: scanRequest.id, resolution});
  await waitForText(page, 'has already answered');
  await capture(page, 'scan-answered');
  await press(page, 'Back to Requests');

  await press(page, 'Complete Forward for Leo Park');
  await press(page, 'Scan the new label');
  await capture(page, 'forward-scanner');
  await showToCamera(page, await readFixture('labels/013.jpg'));
  await waitForText(page, 'Has it been forwarded?');
  await capture(page, 'forward-tracking');
  await press(page, 'Mark as forwarded');
  await waitForText(page, 'Package forwarded');

  await press(page, 'Packages', 'tab');
  await press(page, /^Status/);
  await press(page, 'Any status');
  await press(page, /^Leo Park.*Forwarded/);
  await waitForText(page, 'New tracking number');
  await capture(page, 'forward-package', 'New tracking number');
  await press(page, 'E-mail record');
  await capture(page, 'record-confirm');
  await press(page, 'Cancel');
  await press(page, 'Back');

  for (const type of ['hold', 'discard'])
    await mailroom.callAs(admin.id, 'setServiceOffered', {type, isOffered: false});
  await press(page, 'Home', 'tab');
  await press(page, 'Settings');
  await press(page, /^Mail services/);
  await capture(page, 'mail-services');
  await page.close();

  const document = await openDocument();
  async function captureLink(name: string, target: PageTarget) {
    await document.goto(await createPageUrl(backend.getServer().dependencies, recipient, target));
    await captureDocument(document, `pages-${name}`);
  }
  await captureLink('not-offered', {page: 'request', itemId: scanRequest.itemId, recipientVersion: 0, type: 'discard'});
  await captureLink('items-two-services', {page: 'items'});
  await mailroom.setDocument(`recipients/${recipientId}`, {awayUntil: Date.now() + 9 * DAY_MS});
  await captureLink('away-without-hold', {page: 'away'});
};

export default captureMailServices;
