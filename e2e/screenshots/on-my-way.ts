import {getLinkUrls} from '@postnook/dev/testing/pageClient';
import {HOUR_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const BUTTON_LABEL = 'I’m on my way';

const captureOnMyWay: Scenario = async ({backend, createMailroom, openApp, openDocument, capture, captureDocument}) => {
  const mailroom = await createMailroom({brandColor: '#14634F'});
  const {orgId, staff} = mailroom;

  async function addPerson(name: string, unit: string, locations: string[], firstNumber: number | null) {
    const {id: recipientId} = await mailroom.addRecipient({name, unit});
    const items = locations.map((location, index) => {
      const packageNumber = firstNumber && firstNumber + index;
      return mailroom.addItem({status: 'awaiting_pickup', recipientId, location, packageNumber, carrier: 'UPS'});
    });
    return {recipientId, items: await Promise.all(items)};
  }

  async function expectPerson({recipientId: id}: {recipientId: string}, elapsedMinutes: number) {
    const createdAt = Date.now() - elapsedMinutes * MINUTE_MS;
    await mailroom.setDocument(`expectedPickups/${id}`, {id, orgId, createdAt, expiresAt: createdAt + HOUR_MS});
  }

  const {recipientId, items} = await addPerson('Ana Ruiz', '4B', ['B2', 'A1'], 402);
  await mailroom.callAs(staff.id, 'sendPickupCode', {emailId: 'first', recipientId});
  const [url = ''] = getLinkUrls(backend.getServer().inbox.emails.at(-1)?.html || '', BUTTON_LABEL);
  const linkPage = await openDocument();
  await linkPage.goto(url);
  await captureDocument(linkPage, 'pages-on-my-way');
  await press(linkPage, BUTTON_LABEL);
  await waitForText(linkPage, 'The desk is expecting you');
  await captureDocument(linkPage, 'pages-on-my-way-code');

  await expectPerson(await addPerson('Leo Park', '2C', ['C1'], 391), 3);
  const page = await openApp(staff);
  await waitForText(page, '391');
  await capture(page, 'home-on-their-way', 'On their way');

  await expectPerson(await addPerson('Dee Moss', '9', ['A2'], 12), 40);
  await expectPerson(await addPerson('Bartholomew Featherstonehaugh', '12A', Array(8).fill('A3'), 410), 12);
  await expectPerson(await addPerson('Cai Lin', '7', ['Back room', 'Back room'], null), 8);
  await waitForText(page, 'Show everyone');
  await capture(page, 'home-on-their-way-many', 'On their way');

  for (const {id} of items) await mailroom.setDocument(`items/${id}`, {status: 'picked_up'});
  await mailroom.addItem({status: 'awaiting_pickup', recipientId});
  await linkPage.goto(url);
  await captureDocument(linkPage, 'pages-on-my-way-ended');
};

export default captureOnMyWay;
