import {createMailroom, fillIn, launchApp, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {AppError} from '@postnook/domain/shared/errors';
import {screen, waitFor} from '@testing-library/react-native';

const PHOTO_PATH = 'dev/fixtures/a-ruiz-4b.jpg';

async function chooseRecipient(buttonName, name) {
  await press(buttonName);
  await fillIn('Name, unit or business', name);
  await press(new RegExp(`^${name}`));
}

test('Add by hand applies the recipient that was chosen after a lost response', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Kwame Mensah'});
  const conor = await mailroom.addRecipient({name: 'Conor Walsh'});
  await launchApp(mailroom);
  await press('Scan packages');
  await press('Add by hand');
  await chooseRecipient(/^Choose recipient/, 'Kwame');
  loseNextResponse('addItem');
  await press('Save');
  await screen.findByRole('button', {name: 'Save', disabled: false, busy: false});

  await chooseRecipient(/^Kwame Mensah/, 'Conor');
  await press('Save');

  await screen.findByLabelText('1 of 50 photos');
  expect(await mailroom.listDocuments('items')).toMatchObject([{recipientId: conor.id}]);
});

/** Saves a package for the typed name Kwame Mensah, which matches automatically, and loses the response. */
async function addByNameWithLostResponse() {
  const mailroom = await createMailroom();
  const kwame = await mailroom.addRecipient({name: 'Kwame Mensah'});
  await launchApp(mailroom);
  await press('Scan packages');
  await press('Add by hand');
  await fillIn('Name on label', 'Kwame Mensah');
  loseNextResponse('addItem');
  await press('Save');
  await screen.findByRole('button', {name: 'Save', disabled: false, busy: false});
  return {mailroom, kwame};
}

test('repeating Add by hand after a lost response keeps its automatic match', async () => {
  const {mailroom, kwame} = await addByNameWithLostResponse();

  await press('Save');

  await screen.findByLabelText('1 of 50 photos');
  expect(await mailroom.listDocuments('items')).toMatchObject([{recipientId: kwame.id}]);
});

test('Add by hand clears the automatic match of a name that was replaced after a lost response', async () => {
  const {mailroom} = await addByNameWithLostResponse();

  await fillIn('Name on label', 'Conor Walsh');
  await press('Save');

  await screen.findByLabelText('1 of 50 photos');
  expect(await mailroom.listDocuments('items')).toMatchObject([{recipientNameRaw: 'Conor Walsh', recipientId: null}]);
});

/** Uploads one photo, and takes a second whose upload fails until the returned spy is restored. */
async function scanWithFailingUpload() {
  const mailroom = await createMailroom();
  await mailroom.enqueueExtractions({}, {});
  const {services} = await launchApp(mailroom);
  await press('Scan packages');
  await press('Take photo');
  await screen.findByLabelText('Photo 1: Unreadable');
  const putSpy = jest.spyOn(services.mediaStore, 'put').mockRejectedValue(new AppError('unknown', 'Server error'));
  await press('Take photo');
  await waitFor(() => expect(putSpy).toHaveBeenCalled());
  return {mailroom, putSpy};
}

test('an upload that keeps failing says so, and can be retried at once', async () => {
  const {mailroom, putSpy} = await scanWithFailingUpload();
  await press('Done');
  await screen.findByText('Not uploaded yet');
  putSpy.mockRestore();

  await press('Retry');

  await waitFor(async () => expect(await mailroom.listDocuments('items')).toHaveLength(2));
});

test('Home counts a photo whose upload is failing in its batch', async () => {
  await scanWithFailingUpload();

  await press('Close');

  expect(await screen.findByRole('button', {name: /^Resume batch of 2 packages, Jo Marsh/})).toBeOnTheScreen();
});

test('the connection banner counts a photo whose upload keeps failing', async () => {
  await scanWithFailingUpload();

  await press('Close');

  expect(await screen.findByRole('button', {name: '1 photo could not be uploaded'})).toBeOnTheScreen();
});

test('a library import continues after a restart', async () => {
  const mailroom = await createMailroom();
  await mailroom.enqueueExtractions({}, {}, {});
  const device = await launchApp(mailroom);
  device.state.libraryPhotoUris = [PHOTO_PATH, PHOTO_PATH, PHOTO_PATH];
  const {shrinkPhoto} = device.services.photos;
  const shrinkSpy = jest.spyOn(device.services.photos, 'shrinkPhoto');
  shrinkSpy.mockImplementationOnce(shrinkPhoto).mockReturnValueOnce(new Promise(() => {}));
  await press('Scan packages');
  await press('Add from photo library');
  await waitFor(() => expect(shrinkSpy).toHaveBeenCalledTimes(2));

  startApp(device);

  await waitFor(async () => expect(await mailroom.listDocuments('items')).toHaveLength(3));
});

test('Home lists each of 12 unfinished batches', async () => {
  const mailroom = await createMailroom();
  await Promise.all(Array.from({length: 12}, () => mailroom.addBatch({itemCount: 1})));

  await launchApp(mailroom);

  expect(await screen.findAllByRole('button', {name: /^Resume batch/})).toHaveLength(12);
});
