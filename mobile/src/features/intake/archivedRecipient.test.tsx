import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {screen} from '@testing-library/react-native';

test('a package whose recipient has been archived needs attention in Review', async () => {
  const mailroom = await createMailroom();
  const {id: recipientId} = await mailroom.addRecipient({archived: true});
  const {id: batchId} = await mailroom.addBatch({open: true, itemCount: 1});
  await mailroom.addItem({batchId, recipientId, status: 'awaiting_notification', matchConfidence: 1, inReview: true});
  await launchApp(mailroom);

  await press(/^Resume batch/);

  expect(await screen.findByText('This person has moved out')).toBeOnTheScreen();
  expect(screen.queryByText('100%')).not.toBeOnTheScreen();
});
