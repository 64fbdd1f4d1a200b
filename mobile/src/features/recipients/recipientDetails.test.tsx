import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {screen, waitFor} from '@testing-library/react-native';

async function openNewRecipientForm(mailroom, name) {
  await launchApp(mailroom, mailroom.admin);
  await press(/^Settings/);
  await press(/^Recipients/);
  await press('Add recipient');
  await fillIn('Full name', name);
}

async function scanLabel(mailroom, fields) {
  await launchApp(mailroom, mailroom.admin);
  await mailroom.enqueueExtractions(
    Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, {value, confidence: 0.98}])),
  );
  await press('Scan packages');
  await press('Take photo');
  await press('Done');
}

test('saves a recipient without an e-mail address, with the details behind the disclosure', async () => {
  const mailroom = await createMailroom();
  await openNewRecipientForm(mailroom, 'Margaret Olsen');

  await press(/^More details/);
  await fillIn('Preferred name', 'Peggy');
  await fillIn('Phone', '555 010 0123');
  await fillIn('Others in the household', 'Tom Olsen, Ida Olsen\nLena Vega');
  await press('Save');

  await screen.findByRole('button', {name: /^Peggy Olsen/});
  expect(await mailroom.listDocuments('recipients')).toMatchObject([
    {email: null, phone: '555 010 0123', householdNames: ['Tom Olsen', 'Ida Olsen', 'Lena Vega']},
  ]);
});

test('a second person on a known address joins the household', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Piet Costa', email: 'costa@example.com'});
  await openNewRecipientForm(mailroom, 'Marta Costa');
  await fillIn('E-mail', 'costa@example.com');
  await press('Save');

  await press('Add to their household');

  await screen.findByText('Marta Costa added to Piet Costa’s household');
  expect(await mailroom.listDocuments('recipients')).toMatchObject([
    {name: 'Piet Costa', householdNames: ['Marta Costa']},
  ]);
});

test('names the recipient who already has the ID', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Leo Park', externalId: 'S1'});
  await openNewRecipientForm(mailroom, 'Ana Ruiz');

  await press(/^More details/);
  await fillIn('ID', 'S1');
  await press('Save');

  expect(await screen.findByText('Leo Park already has this ID.')).toBeOnTheScreen();
});

test("the picker proposes the label's name in normal case, and assigns the package although a namesake exists", async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Ana Ruiz', unit: '9D'});
  await scanLabel(mailroom, {recipientNameRaw: 'ANA RUIZ', unitRaw: '4B'});
  await press(/^Find someone/);
  await press('Add a new recipient');

  await press('Save');

  await waitFor(async () =>
    expect(await mailroom.listDocuments('items')).toMatchObject([{status: 'awaiting_notification'}]),
  );
  const [{recipientId}] = await mailroom.listDocuments('items');
  const recipients = await mailroom.listDocuments('recipients');
  expect(recipients.find(({id}) => id === recipientId)).toMatchObject({name: 'Ana Ruiz', unit: '4B'});
});

test('Review shows the member of the household and the desk note', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({
    name: 'Piet Costa',
    householdNames: ['Marta Costa'],
    deskNote: 'Carry heavy parcels up',
  });

  await scanLabel(mailroom, {recipientNameRaw: 'MARTA COSTA'});

  expect(await screen.findByRole('button', {name: /^Marta Costa.*Awaiting notification/})).toBeOnTheScreen();
  expect(screen.getByText('Desk note')).toBeOnTheScreen();
});

test('suggestions show the e-mail address of namesakes', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({unit: '4B', email: 'ana@example.com'});
  await mailroom.addRecipient({unit: '4B', email: 'aruiz@example.com'});

  await scanLabel(mailroom, {recipientNameRaw: 'Ana Ruiz'});

  expect(await screen.findByText(/aruiz@example\.com/)).toBeOnTheScreen();
});

test("Remember makes the chosen member their business's mail contact", async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Ana Ruiz', businessName: 'Lumen Labs'});
  await mailroom.addRecipient({name: 'Leo Park', businessName: 'Lumen Labs'});
  await scanLabel(mailroom, {businessNameRaw: 'LUMEN LABS'});
  await press('Choose Leo Park');

  await press('Remember “Lumen Labs” as Leo Park');

  await screen.findByText('Labels with this name will now match');
  expect(await mailroom.listDocuments('recipients')).toContainEqual(
    expect.objectContaining({name: 'Leo Park', isMailContact: true}),
  );
});
