import {createMailroom, fillIn, launchApp, prepareDevice, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {screen, waitFor} from '@testing-library/react-native';

async function createAnaMailroom(status = 'returned') {
  const mailroom = await createMailroom();
  // While the server's clock stands still, one call finishes an erasure.
  await mailroom.setServerTime(Date.now());
  const ana = await mailroom.addRecipient({email: 'ana.ruiz@example.com'});
  const photoKey = await mailroom.addPhoto();
  const item = await mailroom.addItem({recipientId: ana.id, status, photoKey, recipientNameRaw: 'ANA RUIZ'});
  return {mailroom, ana, item, photoKey};
}

async function openMenuAction(mailroom, name) {
  const device = await launchApp(mailroom, mailroom.admin);
  await press(/^Settings/);
  await press(/^Recipients/);
  await press(/^Ana Ruiz/);
  await press('More options');
  await press(name);
  return device;
}

function readDeviceText({services: {storage, cacheFiles, imageFiles}}) {
  const files = [...cacheFiles.files, ...imageFiles.files].map(
    ([name, bytes]) => name + Buffer.from(bytes).toString('latin1'),
  );
  return [...storage.values.values(), ...files].join();
}

test('an admin shares one file with the person’s details and photos', async () => {
  const {mailroom} = await createAnaMailroom();
  const device = await openMenuAction(mailroom, /^Export their data/);

  await press('Export and share');

  await waitFor(() => expect(device.state.sharedHtmlFiles).toHaveLength(1));
  const [{fileName, html}] = device.state.sharedHtmlFiles;
  expect(fileName).toBe('postnook-ana-ruiz.html');
  expect(html).toMatch(/^<!doctype html>.*ana\.ruiz@example\.com.*data:image\/jpeg;base64,.*<\/html>$/s);
});

test('erasing is not offered while a package is open', async () => {
  const {mailroom} = await createAnaMailroom('awaiting_pickup');

  await openMenuAction(mailroom, /^Erase this person/);

  expect(await screen.findByText(/^Hand over, forward or return everything first/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Erase for good'})).not.toBeOnTheScreen();
});

test('erasing asks for the name, and a lost response does not undo or hide it', async () => {
  const {mailroom, ana} = await createAnaMailroom();
  await openMenuAction(mailroom, /^Erase this person/);
  await fillIn('Type Ana Ruiz to confirm', 'Ana');
  await press('Erase for good');
  expect(await screen.findByText('That is not their name.')).toBeOnTheScreen();

  await fillIn('Type Ana Ruiz to confirm', 'ana ruiz');
  loseNextResponse('eraseRecipient');
  await press('Erase for good');

  expect(await screen.findByText(/^Erased on/)).toBeOnTheScreen();
  expect(await mailroom.getRecipient(ana.id)).toMatchObject({name: 'Erased person', isErasurePending: false});
});

test('a colleague’s phone that was closed deletes its copies at the next launch', async () => {
  const {mailroom, ana, item, photoKey} = await createAnaMailroom('awaiting_pickup');
  const device = await launchApp(mailroom);
  await press('Packages', 'tab');
  await press(/Ana Ruiz/);
  await waitFor(() => expect(readDeviceText(device)).toMatch(new RegExp(`ANA RUIZ.*${photoKey}`, 's')));
  startApp(await prepareDevice(mailroom, null));
  const change = {action: 'return_to_sender'};
  await mailroom.callAs(mailroom.admin.id, 'changeItems', {changeId: item.id, itemIds: [item.id], change});
  await mailroom.callAs(mailroom.admin.id, 'eraseRecipient', {recipientId: ana.id, confirmedName: ana.name});

  startApp(device);

  await waitFor(() => {
    expect(readDeviceText(device)).not.toMatch(new RegExp(`ruiz|${photoKey}`, 'i'));
    // An offline launch needs the organisation, so it must have been saved again.
    expect(readDeviceText(device)).toContain('Harlow Commons');
  });
});
