import {
  createMailroom,
  launchApp,
  prepareDevice,
  press,
  startApp,
  testCamera,
} from '@postnook/dev/app/testing/launchApp';
import {signInDevice} from '@postnook/dev/app/signInDevice';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {screen, waitFor} from '@testing-library/react-native';
import {disableNetwork, enableNetwork} from 'firebase/firestore';

const LABEL = {recipientNameRaw: {value: 'Ana Ruiz', confidence: 0.98}};
const SHORT_READ_TIMEOUT_MS = 1500;

async function waitUntilCacheHolds(device, text) {
  await waitFor(() => expect(device.services.storage.values.get('queryCache')).toContain(text));
}

/** Leaves Firestore's new requests unanswered. Returns the function that sends them. */
function holdFirestoreRequests() {
  const sendRequest = fetch;
  const heldRequests = [];
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, options) => {
    if (request.url?.includes('Firestore/Listen')) await new Promise(release => heldRequests.push(release));
    return sendRequest(request, options);
  });
  return () => {
    fetchSpy.mockRestore();
    heldRequests.forEach(release => release());
  };
}

async function captureTwoPhotosOffline() {
  const mailroom = await createMailroom();
  await mailroom.enqueueExtractions(LABEL, LABEL);
  const device = await launchApp(mailroom);
  await waitUntilCacheHolds(device, 'homeCounts');
  await press('Scan packages');
  await device.setOnline(false);
  await press('Take photo');
  await press('Take photo');
  await screen.findByText('2 waiting');
  return {mailroom, device};
}

async function signOutKeepingCaptures() {
  await press('Close');
  await press('Settings', 'tab');
  await press('Sign out');
  await press(/^Sign out anyway/);
  await screen.findByLabelText('Work e-mail');
}

test('acceptance check 9: two photos taken offline wait, then upload on reconnect', async () => {
  const {mailroom, device} = await captureTwoPhotosOffline();

  await device.setOnline(true);

  await waitFor(() => expect(device.services.captureFiles.files.size).toBe(0));
  expect(await mailroom.listDocuments('items')).toHaveLength(2);
  await press('Close');
  expect(screen.queryByText(/\d waiting$/)).not.toBeOnTheScreen();
});

test('waiting photos upload after the app was killed', async () => {
  const {mailroom, device} = await captureTwoPhotosOffline();
  startApp(device);
  await screen.findByText('2 waiting');

  await device.setOnline(true);

  await waitFor(async () => expect(await mailroom.listDocuments('items')).toHaveLength(2));
});

test("a colleague's sign-in uploads the waiting photos, credited to whoever took them", async () => {
  const {mailroom, device} = await captureTwoPhotosOffline();
  await signOutKeepingCaptures();
  await device.setOnline(true);

  await signInDevice(device.services, mailroom.admin.email, TEST_PASSWORD);
  startApp(device);

  const createdBy = mailroom.staff.id;
  await waitFor(async () => expect(await mailroom.listDocuments('items')).toMatchObject([{createdBy}, {createdBy}]));
});

test("another organisation's user neither sees nor uploads the waiting photos", async () => {
  const {device} = await captureTwoPhotosOffline();
  await signOutKeepingCaptures();
  await device.setOnline(true);
  const otherMailroom = await createMailroom({name: 'Newtown Works'});

  await signInDevice(device.services, otherMailroom.staff.email, TEST_PASSWORD);
  startApp(device);

  await screen.findByRole('button', {name: 'Awaiting pickup: 0'});
  expect(screen.queryByText(/\d waiting$/)).not.toBeOnTheScreen();
  expect([device.services.mediaStore.files.size, device.services.captureFiles.files.size]).toEqual([0, 2]);
});

test('sign-out deletes the saved lists, photos and roster', async () => {
  const {device} = await captureTwoPhotosOffline();
  await device.services.imageFiles.writeFile('photo', new Uint8Array(1));

  await signOutKeepingCaptures();

  await waitFor(() => expect(device.services.cacheFiles.files.size).toBe(0));
  expect(device.services.imageFiles.files.size).toBe(0);
  expect([...device.services.storage.values.keys()]).not.toContain('queryCache');
});

test('a refused photo can be seen and discarded', async () => {
  await launchApp(await createMailroom());
  testCamera.photoUri = 'dev/fixtures/labels/recipients.csv';
  await press('Scan packages');
  await press('Take photo');
  await press('Close');
  await press('1 photo could not be uploaded');
  await screen.findByText('That file is not a photo. Use a JPEG or PNG image.');

  await press('Discard');
  await press('Discard photo');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

test('a failed upload stays in the queue and goes through later', async () => {
  const mailroom = await createMailroom();
  await mailroom.enqueueExtractions(LABEL);
  const device = await launchApp(mailroom);
  device.services.mediaStore.shouldFail = jest.fn().mockReturnValueOnce(true);

  await press('Scan packages');
  await press('Take photo');

  expect(await screen.findByRole('button', {name: 'Photo 1: Choose'})).toBeOnTheScreen();
});

test('a full disk is reported at the shutter', async () => {
  const device = await launchApp(await createMailroom());
  device.services.captureFiles.isFull = true;

  await press('Scan packages');
  await press('Take photo');

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
});

test('offline, the app starts into its saved counts, says their age and disables Notify all', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({status: 'awaiting_notification', recipientId: (await mailroom.addRecipient()).id});
  const device = await launchApp(mailroom);
  await waitUntilCacheHolds(device, 'homeCounts');
  await device.setOnline(false);

  startApp(device);

  expect(await screen.findByRole('button', {name: 'Awaiting notification: 1'})).toBeOnTheScreen();
  expect(screen.getByText('Offline · last synced just now')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Notify all'})).toBeDisabled();
});

test('a connection that is up but hangs gets the saved data and a banner', async () => {
  const device = await launchApp(await createMailroom());
  await waitUntilCacheHolds(device, 'homeCounts');
  await disableNetwork(device.services.firebase.firestore);
  device.services.readTimeoutMs = SHORT_READ_TIMEOUT_MS;

  startApp(device);

  expect(await screen.findByText(/^Not responding · last synced/)).toBeOnTheScreen();
  expect(screen.getByText('Harlow Commons')).toBeOnTheScreen();
});

test('a connection that hangs after the launch keeps its banner', async () => {
  const device = await prepareDevice(await createMailroom());
  device.services.readTimeoutMs = SHORT_READ_TIMEOUT_MS;
  startApp(device);
  await screen.findByRole('button', {name: 'Awaiting pickup: 0'});
  const releaseRequests = holdFirestoreRequests();

  try {
    await press('Packages', 'tab');
    await screen.findByText('This could not be loaded');
    await press('Home', 'tab');

    expect(screen.getByText(/^Not responding/)).toBeOnTheScreen();
  } finally {
    releaseRequests();
  }
});

test('the banner goes when a hanging connection answers again', async () => {
  const device = await launchApp(await createMailroom());
  await waitUntilCacheHolds(device, 'homeCounts');
  await disableNetwork(device.services.firebase.firestore);
  device.services.readTimeoutMs = SHORT_READ_TIMEOUT_MS;
  startApp(device);
  await screen.findByText(/^Not responding/);

  await enableNetwork(device.services.firebase.firestore);

  await waitFor(() => expect(screen.queryByText(/^Not responding/)).not.toBeOnTheScreen());
});
