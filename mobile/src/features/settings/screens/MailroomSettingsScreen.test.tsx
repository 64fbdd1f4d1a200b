import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {buildMailroom} from '@postnook/domain/mailrooms/mailroom';
import {fireEvent, screen} from '@testing-library/react-native';

async function openMailroomSettings(organisationFields = {}, items = []) {
  const mailroom = await createMailroom(organisationFields);
  await mailroom.addItemsInBatch(items);
  await launchApp(mailroom, mailroom.admin);
  await press('Settings');
  await press(/^Mailroom,/);
  return {
    updateOrganisation: mailroom.updateOrganisation,
    async getSavedOrganisation() {
      await screen.findByText('Mailroom settings saved');
      return (await mailroom.listDocuments('organisations'))[0];
    },
  };
}

test('saves a time zone that was found by its city', async () => {
  const {getSavedOrganisation} = await openMailroomSettings();

  await press(/^Time zone/);
  await fillIn('City, country or time zone', 'Mumbai');
  await press(/^Kolkata/);
  await press('Save');

  expect(await getSavedOrganisation()).toMatchObject({timeZone: 'Asia/Kolkata'});
});

test('saves added and removed shelves', async () => {
  const {getSavedOrganisation} = await openMailroomSettings({shelves: ['A1', 'A2']});

  await press('Remove shelf A1');
  await fillIn('Add shelves', 'B1, a2, Fridge,');
  await press('Add');
  await press('Save');

  expect(await getSavedOrganisation()).toMatchObject({mailrooms: [{shelves: ['A2', 'B1', 'Fridge']}]});
});

test('removing a shelf that holds packages says so', async () => {
  await openMailroomSettings({shelves: ['A1']}, [{location: 'A1'}]);

  await press('Remove shelf A1');

  await screen.findByText('Shelf A1 still holds 1 package');
  await press('Keep shelf A1');
  expect(await screen.findByRole('button', {name: 'Remove shelf A1'})).toBeOnTheScreen();
});

test('saves a shelf that was typed but not added', async () => {
  const {getSavedOrganisation} = await openMailroomSettings();

  await fillIn('Add shelves', 'Fridge');
  await press('Save');

  expect(await getSavedOrganisation()).toMatchObject({mailrooms: [{shelves: ['Fridge']}]});
});

test('explains a reminder period that is out of range', async () => {
  await openMailroomSettings();

  await fillIn('Days before a reminder', '0');
  await press('Save');

  expect(await screen.findByText('Enter a whole number from 1 to 90')).toBeOnTheScreen();
});

test('saves a shorter photo retention after a confirmation', async () => {
  const {getSavedOrganisation} = await openMailroomSettings();

  await press(/^Photos of closed packages/);
  await press('Delete after 90 days', 'radio');
  await press('Save');
  await press('Save and delete them');

  expect(await getSavedOrganisation()).toMatchObject({photoRetentionDays: 90});
});

test("saving keeps another admin's change to a different field", async () => {
  const {getSavedOrganisation, updateOrganisation} = await openMailroomSettings();
  await fillIn('Days before a reminder', '3');
  await updateOrganisation({name: 'Elm Court'});
  await screen.findByDisplayValue('Elm Court');

  await press('Save');

  expect(await getSavedOrganisation()).toMatchObject({name: 'Elm Court', staleDays: 3});
});

test('saving shelves keeps a shelf that another admin added', async () => {
  const {getSavedOrganisation, updateOrganisation} = await openMailroomSettings({shelves: ['A1', 'A2']});
  await press('Remove shelf A1');
  await fillIn('Add shelves', 'B1');
  await press('Add');
  await updateOrganisation({mailrooms: [buildMailroom({shelves: ['A1', 'A2', 'Fridge']})]});
  await screen.findByRole('button', {name: 'Remove shelf Fridge'});

  await press('Save');

  expect(await getSavedOrganisation()).toMatchObject({mailrooms: [{shelves: ['A2', 'Fridge', 'B1']}]});
});

test('switches package numbers off', async () => {
  const {getSavedOrganisation} = await openMailroomSettings();

  fireEvent(await screen.findByLabelText('Package numbers'), 'valueChange', false);
  await press('Save');

  expect(await getSavedOrganisation()).toMatchObject({hasPackageNumbers: false});
});
