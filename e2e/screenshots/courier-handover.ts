import {seedOutboundItems} from '@postnook/dev/seed/outboundItems';
import {drawSignature, fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureCourierHandover: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const senders = await Promise.all(
    ['Ana Ruiz', 'Leo Park', 'Zoe Franklin'].map(name => mailroom.addRecipient({name})),
  );
  for (const {id} of await seedOutboundItems(mailroom, senders, Date.now())) {
    await mailroom.setDocument(`items/${id}`, {photoKey: await mailroom.addPhoto('014.jpg')});
  }
  await mailroom.addItem({direction: 'outbound', recipientNameRaw: 'Chewy Returns'});
  const page = await openApp(mailroom.staff);

  await press(page, 'Outbound');
  await press(page, 'Waiting (4)');
  await waitForText(page, 'From Ana Ruiz');
  await capture(page, 'courier-waiting');
  await press(page, 'Hand over to UPS');
  await waitForText(page, 'Add a proof to confirm');
  await capture(page, 'courier-handover');

  await mailroom.addItem({
    direction: 'outbound',
    carrier: 'UPS',
    recipientId: senders[0]?.id,
    recipientNameRaw: 'Etsy',
  });
  await waitForText(page, 'Just added to this list');
  await capture(page, 'courier-handover-changed');
  await fillIn(page, 'Driver’s name (optional)', 'Dan Whitlock');
  await press(page, 'Get signature');
  await drawSignature(page);
  await press(page, 'Done');
  await capture(page, 'courier-handover-signed', 'Sign again');
  await press(page, 'Hand over 2 packages');
  await waitForText(page, '2 packages sent');
  await capture(page, 'courier-handover-done');

  await press(page, /^Northfield/);
  await waitForText(page, 'Signed at the desk');
  await capture(page, 'courier-proof', 'Signed at the desk');
};

export default captureCourierHandover;
