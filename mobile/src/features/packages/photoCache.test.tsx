import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {act, screen, waitFor} from '@testing-library/react-native';

async function launchWithPhoto() {
  const mailroom = await createMailroom();
  const recipient = await mailroom.addRecipient({name: 'Ana Ruiz'});
  const photoKey = await mailroom.addPhoto();
  await mailroom.addItem({recipientId: recipient.id, status: 'awaiting_pickup', photoKey});
  const device = await launchApp(mailroom);
  const {files} = device.services.imageFiles;
  await press('Packages', 'tab');
  await waitFor(() => expect(files.has(`${photoKey}_thumbnail`)).toBe(true));
  return {mailroom, device, files, photoKey};
}

test('a photo that retention has deleted leaves the phone, and the shown ones are downloaded again', async () => {
  const {mailroom, files, photoKey} = await launchWithPhoto();
  files.set('expired-photo', new Uint8Array(1));

  await mailroom.setDocument(`organisations/${mailroom.organisation.id}`, {photosDeletedUntil: 1});

  await waitFor(() => expect([...files.keys()]).toEqual([`${photoKey}_thumbnail`]));
});

test('offline, a photo that was not downloaded says that the phone is offline', async () => {
  const {device} = await launchWithPhoto();
  await act(() => device.setOnline(false));

  await press(/^Ana Ruiz/);
  await press('Open the photo of the label');

  expect(await screen.findByText('You are offline. Try again when you have a connection.')).toBeOnTheScreen();
});
