import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {screen} from '@testing-library/react-native';

async function openBranding() {
  const mailroom = await createMailroom();
  const device = await launchApp(mailroom, mailroom.admin);
  await press('Settings');
  await press(/^Branding/);
  return {...mailroom, device};
}

test('the preview fills in an inserted placeholder before it is saved', async () => {
  await openBranding();

  await fillIn('Message', 'Welcome to ');
  await press('Insert Organisation');

  expect(await screen.findByText('Welcome to Harlow Commons')).toBeOnTheScreen();
});

test('an unknown placeholder is named beside the field', async () => {
  await openBranding();

  await fillIn('Message', 'Hi {nickname}');
  await press('Save');

  expect(await screen.findByText(/“\{nickname\}” is not a placeholder/)).toBeOnTheScreen();
});

test('saving stores the chosen colour', async () => {
  const {listDocuments} = await openBranding();

  await press('Teal', 'radio');
  await press('Save');

  await screen.findByText('Branding saved');
  expect(await listDocuments('organisations')).toMatchObject([{brandColor: '#0F766E'}]);
});

test('the test e-mail carries the edits that were not yet saved', async () => {
  const {admin, getEmails} = await openBranding();

  await fillIn('Message', 'Good news, {firstName}.');
  await press('Save and send me a test');

  await screen.findByText(/^Test sent/);
  expect(await getEmails()).toMatchObject([{address: admin.email, text: expect.stringContaining('Good news, Alex.')}]);
});

test('a test e-mail that the mail server refuses is reported', async () => {
  const {setSmtpReplyCode} = await openBranding();
  await setSmtpReplyCode(550);

  await press('Send me a test');

  expect(await screen.findByText('The test could not be sent')).toBeOnTheScreen();
});

test('a chosen image becomes the logo', async () => {
  const {device, listDocuments} = await openBranding();
  device.state.libraryPhotoUris = ['dev/fixtures/logo.png'];

  await press('Add logo');

  await screen.findByText('Logo saved');
  expect(await listDocuments('organisations')).toMatchObject([
    {logoUrl: expect.stringMatching(/^data:image\/png;base64,/)},
  ]);
});

test("saving keeps another admin's corrected reply-to address", async () => {
  const {updateOrganisation, listDocuments} = await openBranding();
  await fillIn('Sender name', 'Front Desk');
  await updateOrganisation({replyToEmail: 'corrected@harlow.example'});

  await press('Save');

  await screen.findByText('Branding saved');
  expect(await listDocuments('organisations')).toMatchObject([
    {senderName: 'Front Desk', replyToEmail: 'corrected@harlow.example'},
  ]);
});

test("a field that was saved with a test e-mail follows another admin's later change", async () => {
  const {updateOrganisation} = await openBranding();
  await fillIn('Sender name', 'Front Desk');
  await press('Save and send me a test');
  await screen.findByRole('button', {name: 'Send me a test', busy: false});

  await updateOrganisation({senderName: 'Concierge'});

  expect(await screen.findByDisplayValue('Concierge')).toBeOnTheScreen();
});
