import {STEADY_DURATION_MS} from '@postnook/domain/intake/autoCapture';
import {fireEvent, screen} from '@testing-library/react-native';
import {press} from './launchApp';
import type {RemoteMailroom} from './remoteMailroom';

export function buildLabel(name: string, fields: Record<string, string> = {}) {
  const entries = Object.entries({recipientNameRaw: name, ...fields});
  return Object.fromEntries(entries.map(([fieldName, value]) => [fieldName, {value, confidence: 0.98}]));
}

/** Photographs one label for each extraction, and leaves the camera open. */
export async function scanLabels(
  mailroom: RemoteMailroom,
  ...extractions: Parameters<RemoteMailroom['enqueueExtractions']>
): Promise<void> {
  await mailroom.enqueueExtractions(...extractions);
  await press('Scan packages');
  for (let count = 1; count <= extractions.length; count++) {
    await press('Take photo');
    await screen.findByLabelText(`${count} of 50 photos`);
  }
}

/** Holds a label with the barcodes `payloads` in front of the camera, for as long as Auto needs. */
export async function holdBarcodes(...payloads: string[]): Promise<void> {
  const camera = await screen.findByTestId('camera');
  const now = Date.now();
  for (const at of [now - STEADY_DURATION_MS, now]) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(at);
    for (const data of payloads) fireEvent(camera, 'barcodeScanned', {data});
    clock.mockRestore();
  }
}
