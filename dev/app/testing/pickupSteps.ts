import type {ItemStatus} from '@postnook/domain/items/status';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {createMailroom, fillIn, press} from './launchApp';

/** Ana has a UPS and a FedEx item awaiting pickup, and has designated Leo. */
export async function createPickupMailroom(anaFields: Partial<Recipient> = {}) {
  const mailroom = await createMailroom();
  const leo = await mailroom.addRecipient({name: 'Leo Park'});
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz', unit: '4B', designatedPickupId: leo.id, ...anaFields});
  const addItemFor = (recipient: Recipient, carrier: string, status: ItemStatus = 'awaiting_pickup') =>
    mailroom.addItem({recipientId: recipient.id, carrier, status});
  await addItemFor(ana, 'UPS');
  await addItemFor(ana, 'FedEx');

  async function getStatusByCarrier() {
    return Object.fromEntries((await mailroom.listDocuments('items')).map(item => [item.carrier, item.status]));
  }

  return {mailroom, ana, leo, addItemFor, getStatusByCarrier};
}

export async function openPickup(name: string): Promise<void> {
  await press('Pickup');
  await press('Find the person');
  await fillIn('Name, unit or business', name);
  await press(new RegExp(`^${name}`));
}

export async function scanQrCode(data: string): Promise<void> {
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', {data});
}

export async function attestAndConfirm(itemCount: number): Promise<void> {
  await press('Attest', 'tab');
  await screen.findByText(new RegExp(`^Hands over ${itemCount} package`));
  await press(/^I know /);
}

export async function captureSignature(): Promise<void> {
  await press('Signature', 'tab');
  await press('Get signature');
  await userEvent.press(screen.getByTestId('signature-pad'));
  await press('Done');
}
