import {createMailroom, fillIn, launchApp, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {captureSignature, createPickupMailroom, openPickup, scanQrCode} from '@postnook/dev/app/testing/pickupSteps';
import {parsePickupCode, requestPickupCode} from '@postnook/dev/testing/pickupCodes';
import {DAY_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {act, screen} from '@testing-library/react-native';

const WRONG_CODE = '000000';

async function enterWrongCodesElsewhere(mailroom, {id}) {
  const request = {recipientId: id, collectorId: id, code: WRONG_CODE};
  for (let index = 0; index < 5; index++) await mailroom.callAs(mailroom.admin.id, 'verifyPickupCode', request);
}

describe('proofs', () => {
  test('acceptance check 6: the designated person collects both items with a photo proof', async () => {
    const {mailroom, leo, getStatusByCarrier} = await createPickupMailroom();
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');

    await press('Leo Park, Designated pickup person', 'radio');
    await press('Photo', 'tab');
    await press('Open camera');
    await press('Take photo');
    await press('Hand over 2 packages');

    await screen.findByText('2 packages picked up');
    expect(await getStatusByCarrier()).toEqual({UPS: 'picked_up', FedEx: 'picked_up'});
    expect(await mailroom.listDocuments('pickupProofs')).toMatchObject([
      {collectedById: leo.id, method: 'photo', evidenceKey: expect.any(String)},
    ]);
  });

  test('a signature is uploaded again after a failed upload, without signing again', async () => {
    const {mailroom} = await createPickupMailroom();
    const {services} = await launchApp(mailroom);
    await openPickup('Ana Ruiz');
    await captureSignature();
    services.mediaStore.shouldFail = () => true;
    await press('Hand over 2 packages');
    await screen.findByText(/^That did not work/);

    services.mediaStore.shouldFail = () => false;
    await press('Hand over 2 packages');

    await screen.findByText('2 packages picked up');
    expect(await mailroom.listDocuments('pickupProofs')).toMatchObject([{method: 'signature'}]);
  });

  test("one collector's signature is no proof for another", async () => {
    const {mailroom} = await createPickupMailroom();
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');
    await captureSignature();

    await press(/^Leo Park/, 'radio');

    expect(screen.getByText('Hand the phone to Leo Park to sign')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add a proof to confirm'})).toBeDisabled();
  });

  test('a signature is no proof for an item that is ticked after it', async () => {
    const {mailroom} = await createPickupMailroom();
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');
    await press(/^FedEx/, 'checkbox');
    await captureSignature();

    await press(/^FedEx/, 'checkbox');

    expect(screen.getByRole('button', {name: 'Add a proof to confirm'})).toBeDisabled();
  });

  test('going back asks before discarding a signature', async () => {
    const {mailroom} = await createPickupMailroom();
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');
    await captureSignature();

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('another kind of QR code is refused', async () => {
    await launchApp(await createMailroom());
    await press('Pickup');

    await scanQrCode('https://example.com/menu');

    expect(screen.getByText('That is not a Postnook pickup code')).toBeOnTheScreen();
  });

  test('a pickup cannot be confirmed offline', async () => {
    const {mailroom} = await createPickupMailroom();
    const device = await launchApp(mailroom);
    await openPickup('Ana Ruiz');
    await press('Attest', 'tab');

    await act(() => device.setOnline(false));

    expect(screen.getByRole('button', {name: /^I know /})).toBeDisabled();
  });
});

describe('codes', () => {
  test('acceptance check 7: five wrong codes lock entry for 10 minutes', async () => {
    const {mailroom} = await createPickupMailroom();
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');

    for (const remainingText of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await fillIn('Pickup code', WRONG_CODE);
      await screen.findByText(`Wrong code. ${remainingText} left.`);
    }
    await fillIn('Pickup code', WRONG_CODE);

    expect(await screen.findByRole('timer')).toHaveTextContent(/^(10:00|9:\d\d)$/);
    expect(screen.queryByLabelText('Pickup code')).not.toBeOnTheScreen();
  });

  test("another phone's lock shows with its remaining time after a restart", async () => {
    const {mailroom, ana} = await createPickupMailroom();
    const device = await launchApp(mailroom);
    await openPickup('Ana Ruiz');
    await screen.findByLabelText('Pickup code');
    await enterWrongCodesElsewhere(mailroom, ana);
    await mailroom.advanceServerClock(4 * MINUTE_MS);

    startApp(device);
    await openPickup('Ana Ruiz');

    expect(await screen.findByRole('timer')).toHaveTextContent(/^5:\d\d$/);
  });

  test('an expired code is replaced by a new one', async () => {
    const {mailroom, ana} = await createPickupMailroom();
    const expiredCode = await requestPickupCode(mailroom, ana.id);
    await mailroom.advanceServerClock(DAY_MS);
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');
    await fillIn('Pickup code', expiredCode);
    await screen.findByText('This code has expired.');

    await press('Send a new code');
    await screen.findByText('Sending Ana Ruiz a new code');
    await fillIn('Pickup code', parsePickupCode((await mailroom.getEmails()).at(-1)));

    expect(await screen.findByText('Code accepted')).toBeOnTheScreen();
  });
});
