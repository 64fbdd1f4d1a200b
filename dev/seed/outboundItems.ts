import type {Recipient} from '@postnook/domain/recipients/recipient';
import {HOUR_MS} from '@postnook/domain/shared/time';
import type {Fixtures} from '../testing/fixtures';

const PARCELS = [
  {carrier: 'UPS', trackingNumber: '1Z999AA10123456784', recipientNameRaw: 'Northfield Outfitters Returns'},
  {carrier: 'UPS', trackingNumber: '1Z999AA10123450707', recipientNameRaw: 'Wayfair Returns'},
  {carrier: 'FedEx', trackingNumber: '277137250437', recipientNameRaw: 'Marta Ruiz'},
];

/** Adds the packages that the first of `senders` have left for a courier. */
export function seedOutboundItems({addItem}: Pick<Fixtures, 'addItem'>, senders: Recipient[], now: number) {
  return Promise.all(
    PARCELS.map((parcel, index) =>
      addItem({
        ...parcel,
        direction: 'outbound',
        recipientId: senders[index]?.id ?? null,
        location: 'C2',
        receivedAt: now - (index + 1) * HOUR_MS,
      }),
    ),
  );
}
