import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {screen, waitFor} from '@testing-library/react-native';

async function openPhotoViewer(photoFraming) {
  const mailroom = await createMailroom();
  await mailroom.addItem({recipientNameRaw: 'Sue Klocko', photoKey: await mailroom.addPhoto(), photoFraming});
  await launchApp(mailroom);
  await press('Packages', 'tab');
  await press(/^Sue Klocko/);
  await press('Open the photo of the label');
  return screen.findByLabelText('Photo');
}

test('opening the camera starts the label reader', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom);

  await press('Scan packages');

  await waitFor(async () => expect(await mailroom.getWarmUpCount()).toBe(1));
});

test('the viewer turns a sideways photo upright', async () => {
  const focus = {left: 0.2, top: 0.3, width: 0.5, height: 0.2};

  const photo = await openPhotoViewer({rotationDegrees: 90, aspectRatio: 4 / 3, focus});

  expect(photo).toHaveStyle({transform: [{rotate: '90deg'}]});
});

test('the viewer shows a photo with no framing as it was taken', async () => {
  expect(await openPhotoViewer(null)).toHaveStyle({transform: [{rotate: '0deg'}]});
});
