import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {fireEvent, screen} from '@testing-library/react-native';

async function pickRoster(mailroom, lines, fields = {}) {
  const device = await launchApp(mailroom, mailroom.admin);
  const bytes = new TextEncoder().encode(lines.join('\n'));
  device.state.pickedDocument = {name: 'people.csv', byteCount: bytes.length, readBytes: async () => bytes, ...fields};
  await press(/^Settings/);
  await press(/^Recipients/);
  await press('Import a file');
  await press('Choose a file');
}

async function listRecipients(mailroom) {
  const recipients = await mailroom.listDocuments('recipients');
  return recipients.sort((left, right) => left.name.localeCompare(right.name));
}

test('previews an update and a skipped row without saving them', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({email: 'ana@example.com', unit: '3A'});
  await pickRoster(mailroom, ['Name,Email,Unit', 'Ana Ruiz,ana@example.com,4B', 'VACANT,,5A']);

  await press('Preview import');

  expect(await screen.findByText('Unit: 3A → 4B')).toBeOnTheScreen();
  await press('Skipped: 1', 'tab');
  expect(await screen.findByText(/Row 3.*Not a person/s)).toBeOnTheScreen();
  expect(await listRecipients(mailroom)).toMatchObject([{unit: '3A'}]);
});

test('imports with a column that the admin chose, and keeps absent people', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Leo Park'});
  await pickRoster(mailroom, ['Name,Email,Pigeonhole', 'Ana Ruiz,ana@example.com,4B']);

  await press('Unit, Not imported');
  await press(/Pigeonhole/, 'radio');
  await press('Preview import');
  await press('Import 1 person');

  await screen.findByText('Import complete');
  expect(await listRecipients(mailroom)).toMatchObject([
    {name: 'Ana Ruiz', unit: '4B'},
    {name: 'Leo Park', archived: false},
  ]);
});

test('repeating an import whose rows are already saved matches the unmatched packages', async () => {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({email: 'ana@example.com'});
  const item = await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', extractionStatus: 'done'});
  await pickRoster(mailroom, ['Name,Email', 'Ana Ruiz,ana@example.com']);

  await press('Preview import');
  await press('Match waiting packages');

  await screen.findByText('Import complete');
  expect(await mailroom.getItem(item.id)).toMatchObject({recipientId: ana.id});
});

test('archives absent people when the admin chooses to', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Leo Park'});
  await pickRoster(mailroom, ['Name,Email', 'Ana Ruiz,ana@example.com']);
  await press('Preview import');

  fireEvent(await screen.findByLabelText('Archive 1 person who is not in this file'), 'valueChange', true);
  await press('Import 1 person');
  await press('Import and archive');

  await screen.findByText('Import complete');
  expect(await listRecipients(mailroom)).toMatchObject([{archived: false}, {name: 'Leo Park', archived: true}]);
});

test('adds a ticked person without an address, and leaves out an unticked one', async () => {
  const mailroom = await createMailroom();
  await pickRoster(mailroom, ['Name,Email,Phone', 'Ana Ruiz,ana@example.com,', 'Edith Vane,,555 0101', 'Otto Lind,,']);
  await press('Preview import');

  await press(/^Ana Ruiz/, 'checkbox');
  await press('Skipped: 2', 'tab');
  await press(/^Edith Vane/, 'checkbox');
  await press('Import 1 person');

  await screen.findByText('Import complete');
  expect(await listRecipients(mailroom)).toMatchObject([{name: 'Edith Vane', email: null, phone: '555 0101'}]);
});

test('names who has packages waiting before archiving those who have left', async () => {
  const mailroom = await createMailroom();
  const otto = await mailroom.addRecipient({name: 'Otto Lind', email: 'otto@example.com', unit: null});
  await mailroom.addItem({recipientId: otto.id, status: 'awaiting_pickup'});
  await pickRoster(mailroom, ['Name,Email,Status', 'Otto Lind,otto@example.com,Past']);
  await press('Preview import');

  fireEvent(await screen.findByLabelText('Archive 1 person who has left'), 'valueChange', true);
  await press('Archive 1 person');

  expect(await screen.findByText('Otto Lind · 1 package')).toBeOnTheScreen();
});

test('counts the people of a batch whose response was lost', async () => {
  const mailroom = await createMailroom();
  await pickRoster(mailroom, ['Name,Email', 'Ana Ruiz,ana@example.com', 'Leo Park,leo@example.com']);
  await press('Preview import');
  loseNextResponse('importRecipients');

  await press('Import 2 people');
  await press('Continue import');

  expect(await screen.findByLabelText('Added: 2')).toBeOnTheScreen();
  expect(await listRecipients(mailroom)).toHaveLength(2);
});

test('names the unused columns, and shows the accented names of a guessed encoding first', async () => {
  const bytes = Buffer.from('Name,Email,Rent\nAna Ruiz,ana@example.com,900\nJosé Núñez,jose@example.com,950', 'latin1');
  await pickRoster(await createMailroom(), [], {readBytes: async () => bytes});

  await press('Preview import');

  expect(await screen.findByText('Check the accented names')).toBeOnTheScreen();
  expect(screen.getByText('Columns not used: Rent')).toBeOnTheScreen();
  expect((await screen.findAllByRole('checkbox'))[0]).toHaveAccessibleName(/^José Núñez/);
});

test('refuses a file over 10 MB and says what to do', async () => {
  await pickRoster(await createMailroom(), [], {byteCount: 11_000_000});

  expect(await screen.findByText(/larger than 10 MB.*split it/)).toBeOnTheScreen();
});
