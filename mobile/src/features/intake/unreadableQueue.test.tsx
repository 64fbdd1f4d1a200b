import {createMailroom, prepareDevice, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {screen, waitFor} from '@testing-library/react-native';
import {readFile} from 'node:fs/promises';

/** Launches a phone with one photo, whose queue is cut off in the entry of the organisation `orgId`. */
async function launchWithTruncatedQueue(mailroom, orgId) {
  const device = await prepareDevice(mailroom);
  const {storage, captureFiles, createId} = device.services;
  const id = createId();
  await captureFiles.writeFile(id, await readFile('dev/fixtures/a-ruiz-4b.jpg'));
  await storage.setItem('captureQueue', `{"version":1,"captures":[{"id":"${id}","orgId":"${orgId}","dire`);
  startApp(device);
  return {id, captureFiles};
}

test('an unreadable queue is announced at launch', async () => {
  const mailroom = await createMailroom();

  await launchWithTruncatedQueue(mailroom, mailroom.orgId);

  expect(await screen.findByText('Some waiting photos lost their details')).toBeOnTheScreen();
});

test('Retry uploads a photo of an unreadable queue', async () => {
  const mailroom = await createMailroom();
  await mailroom.enqueueExtractions({});
  const {id} = await launchWithTruncatedQueue(mailroom, mailroom.orgId);
  await press('1 photo could not be uploaded');
  await screen.findByText(/^Its shelf and batch were lost/);

  await press('Retry');

  await waitFor(async () => expect(await mailroom.listDocuments('items')).toMatchObject([{id, photoKey: id}]));
});

test("a photo of another organisation's unreadable queue stays on the phone, and is not listed", async () => {
  const {id, captureFiles} = await launchWithTruncatedQueue(await createMailroom(), 'other-organisation');

  await screen.findByText('Needs attention');

  expect(screen.queryByText('1 photo could not be uploaded')).not.toBeOnTheScreen();
  expect([...captureFiles.files.keys()]).toEqual([id]);
});
