import {press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureDuplicates: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const {id: recipientId} = await mailroom.addRecipient({name: 'Susan Klocko', unit: '18K'});
  const {id: batchId} = await mailroom.addBatch({itemCount: 1});
  const fields = {
    status: 'awaiting_notification',
    recipientId,
    matchConfidence: 1,
    carrier: 'Amazon',
    trackingNumber: 'TBA310568030814',
  } as const;
  await mailroom.addItem({...fields, receivedAt: Date.now() - 1000});
  await mailroom.addItem({...fields, batchId, inReview: true});

  const page = await openApp(mailroom.staff);
  await press(page, /^Resume batch/);
  await waitForText(page, 'This tracking number is already here');
  await capture(page, 'duplicate-review');

  await press(page, 'Finish review');
  await waitForText(page, 'Keep or remove before notifying');
  await capture(page, 'duplicate-home', 'Needs attention');
};

export default captureDuplicates;
