import {createMailroom, fillIn, launchApp, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {attestAndConfirm, createPickupMailroom, openPickup, scanQrCode} from '@postnook/dev/app/testing/pickupSteps';
import {requestPickupCode} from '@postnook/dev/testing/pickupCodes';
import {formatQrPayload} from '@postnook/domain/pickups/qrPayload';
import {DAY_MS} from '@postnook/domain/shared/time';
import {screen, userEvent} from '@testing-library/react-native';

const SCANNER_HINT = 'Point at the QR code in their e-mail';

/** Returns a function that counts the taps made since this call. */
function startCountingTaps() {
  const pressSpy = jest.spyOn(userEvent, 'press');
  return () => pressSpy.mock.calls.length;
}

async function addWaitingPerson(mailroom, name, itemFields = {}) {
  const {id: recipientId} = await mailroom.addRecipient({name});
  await mailroom.addItem({recipientId, status: 'awaiting_pickup', ...itemFields});
  return {recipientId, qrText: formatQrPayload({recipientId, code: await requestPickupCode(mailroom, recipientId)})};
}

async function collectByQrCode({qrText}, name) {
  await scanQrCode(qrText);
  await press('Hand over 1 package');
  await screen.findByText(`Collected by ${name} · Code accepted`);
  await screen.findByText(SCANNER_HINT);
}

describe('by QR code', () => {
  test('each further pickup takes one tap', async () => {
    const mailroom = await createMailroom();
    const ana = await addWaitingPerson(mailroom, 'Ana Ruiz');
    const ben = await addWaitingPerson(mailroom, 'Ben Okafor');
    await launchApp(mailroom);
    await press('Pickup');
    await collectByQrCode(ana, 'Ana Ruiz');
    const getTapCount = startCountingTaps();

    await collectByQrCode(ben, 'Ben Okafor');

    expect(getTapCount()).toBe(1);
    expect(await mailroom.listDocuments('pickupProofs')).toMatchObject([{method: 'code'}, {method: 'code'}]);
  });

  test('the scanner keeps the number and shelf of the last pickup in view', async () => {
    const mailroom = await createMailroom();
    const ana = await addWaitingPerson(mailroom, 'Ana Ruiz', {packageNumber: 402, location: 'B2'});
    await launchApp(mailroom);
    await press('Pickup');

    await collectByQrCode(ana, 'Ana Ruiz');

    expect(screen.getByLabelText('Number 402 · Shelf B2')).toBeOnTheScreen();
  });

  test('the scanner ignores the used code while it is still in view', async () => {
    const mailroom = await createMailroom();
    const ana = await addWaitingPerson(mailroom, 'Ana Ruiz');
    await launchApp(mailroom);
    await press('Pickup');
    await collectByQrCode(ana, 'Ana Ruiz');

    await scanQrCode(ana.qrText);

    expect(screen.getByText(SCANNER_HINT)).toBeOnTheScreen();
  });

  test('an expired code brings up the other proofs', async () => {
    const mailroom = await createMailroom();
    const ana = await addWaitingPerson(mailroom, 'Ana Ruiz');
    await mailroom.advanceServerClock(DAY_MS);
    await launchApp(mailroom);
    await press('Pickup');

    await scanQrCode(ana.qrText);

    expect(await screen.findByRole('tab', {name: 'Signature'})).toBeOnTheScreen();
  });
});

describe('by name', () => {
  async function launchAfterAttestation() {
    const mailroom = await createMailroom();
    await addWaitingPerson(mailroom, 'Ana Ruiz');
    const ben = await addWaitingPerson(mailroom, 'Ben Okafor');
    await addWaitingPerson(mailroom, 'Cai Lin');
    const device = await launchApp(mailroom);
    await openPickup('Ana Ruiz');
    await attestAndConfirm(1);
    await screen.findByText('1 package picked up');
    startApp(device);
    return {mailroom, ben};
  }

  test('a pickup takes four taps besides typing, with the proof method that the phone remembers', async () => {
    const {mailroom} = await launchAfterAttestation();
    const getTapCount = startCountingTaps();

    await openPickup('Cai Lin');
    await press('I know Cai Lin, or have checked their ID');
    await screen.findByText('Collected by Cai Lin · Attested by you');
    await screen.findByText(SCANNER_HINT);

    expect(getTapCount()).toBe(4);
    expect(await mailroom.listDocuments('pickupProofs')).toHaveLength(2);
  });

  test('a pickup by QR code does not replace the remembered method', async () => {
    const {ben} = await launchAfterAttestation();
    await press('Pickup');
    await collectByQrCode(ben, 'Ben Okafor');

    await press('Find the person');
    await fillIn('Name, unit or business', 'Cai');
    await press(/^Cai Lin/);

    expect(await screen.findByRole('button', {name: /^I know Cai Lin/})).toBeOnTheScreen();
  });

  test('"Who is collecting?" is hidden when only the recipient may', async () => {
    const mailroom = await createMailroom();
    await addWaitingPerson(mailroom, 'Ana Ruiz');
    await launchApp(mailroom);

    await openPickup('Ana Ruiz');

    await screen.findByRole('tab', {name: 'Attest'});
    expect(screen.queryByText('Who is collecting?')).not.toBeOnTheScreen();
  });

  test('the result stays open for a collector who also collects for someone else', async () => {
    const {mailroom, leo, addItemFor} = await createPickupMailroom();
    await addItemFor(leo, 'DHL');
    await launchApp(mailroom);
    await openPickup('Leo Park');

    await attestAndConfirm(1);

    await screen.findByRole('button', {name: 'Next pickup'});
    expect(screen.getByText('Leo also collects for')).toBeOnTheScreen();
  });

  test('Find the person lists someone with packages first, even from beyond the first 20 matches', async () => {
    const mailroom = await createMailroom();
    await Promise.all([...'ABCDEFGHIJKLMNOPQRSTUV'].map(initial => mailroom.addRecipient({name: `Fran ${initial}ll`})));
    const {id: recipientId} = await mailroom.addRecipient({name: 'Zoe Franklin', unit: '4B'});
    await mailroom.addItem({recipientId, status: 'awaiting_pickup', location: 'B2'});
    await mailroom.addItem({recipientId, status: 'held', location: 'A1'});
    await mailroom.addItem({recipientId, status: 'picked_up', location: 'C3'});
    await launchApp(mailroom);
    await press('Pickup');
    await press('Find the person');

    await fillIn('Name, unit or business', 'fran');

    await screen.findByText('2 packages · A1, B2');
    expect(screen.getAllByRole('button', {name: /Fran/})[0]).toHaveAccessibleName(/^Zoe Franklin/);
  });
});
