import type {Item} from '@postnook/domain/items/item';
import {findCertainTrackingNumbers} from '@postnook/domain/tracking/findTrackingNumbers';
import {DetailsPanel} from './elements';

type Forwarding = Pick<Item, 'forwardAddress' | 'forwardTrackingNumber'>;

/** Where a forwarded item went, and how to track it. It renders nothing without an address. */
export function ForwardingDetails({forwarding: {forwardAddress, forwardTrackingNumber}}: {forwarding: Forwarding}) {
  if (!forwardAddress) return null;
  // The item's own carrier is the one that delivered it.
  const carrier = forwardTrackingNumber && findCertainTrackingNumbers(forwardTrackingNumber)[0]?.carrier;
  return (
    <DetailsPanel
      details={[
        ['Forwarded to', forwardAddress],
        [carrier ? `New tracking number (${carrier})` : 'New tracking number', forwardTrackingNumber],
      ]}
    />
  );
}
