import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureRecipientWarning: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const {orgId} = mailroom;
  const {id: recipientId} = await mailroom.addRecipient();
  await mailroom.addRecipient({name: 'Leo Park'});
  const id = `request-${orgId}`;
  const item = await mailroom.addItem({status: 'awaiting_pickup', recipientId, carrier: 'UPS', openRequestId: id});
  const request = buildActionRequest({id, orgId, itemId: item.id, recipientId, type: 'hold', createdAt: Date.now()});
  await mailroom.setDocument(`actionRequests/${id}`, request);

  const page = await openApp(mailroom.staff);
  await press(page, 'Packages', 'tab');
  await press(page, /^Ana Ruiz/);
  await press(page, 'More');
  await press(page, 'Change recipient');
  await fillIn(page, 'Name, unit or business', 'leo');
  await press(page, /^Leo Park/);
  await waitForText(page, 'Give this package to Leo Park?');
  await capture(page, 'detail-confirm-recipient');
};

export default captureRecipientWarning;
