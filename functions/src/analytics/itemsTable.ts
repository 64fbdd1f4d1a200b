import type {Item} from '@postnook/domain/items/item';
import type {ItemStatus} from '@postnook/domain/items/status';
import {findMailroom} from '@postnook/domain/mailrooms/mailroom';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {PickupProof, ProofMethod} from '@postnook/domain/pickups/pickupProof';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {groupTrackingNumber} from '@postnook/domain/tracking/groupTrackingNumber';
import type {ExportFormat} from '@postnook/domain/analytics/exportFile';
import {createLocalTimeConverter} from './localTime';
import type {Columns} from './spreadsheet';

export interface ItemRow {
  item: Item;
  recipient?: Recipient;
  proof?: PickupProof;
}

const STATUS_LABELS: Record<ItemStatus, string> = {
  unmatched: 'Unmatched',
  awaiting_notification: 'Awaiting notification',
  awaiting_pickup: 'Awaiting pickup',
  held: 'Held',
  draft: 'Draft',
  picked_up: 'Picked up',
  forwarded: 'Forwarded',
  discarded: 'Discarded',
  returned: 'Returned',
  sent: 'Sent',
  voided: 'Removed',
};

const PROOF_LABELS: Record<ProofMethod, string> = {
  code: 'Code',
  photo: 'Photo',
  signature: 'Signature',
  attestation: 'Staff attestation',
};

/** Excel reads the digits of a CSV file as a number, which it rounds to 15 digits. In groups of four they stay text. */
function formatTrackingNumber(trackingNumber: string | null, format: ExportFormat): string | null {
  const needsGroups = format === 'csv' && trackingNumber !== null && /^\d+$/.test(trackingNumber);
  return needsGroups ? groupTrackingNumber(trackingNumber) : trackingNumber;
}

/** Append a new column, because users' own sheets refer to these by position. */
export function getItemColumns(organisation: Organisation, format: ExportFormat): Columns<ItemRow> {
  const convertToLocalTime = createLocalTimeConverter(organisation.timeZone);
  const getDateCell = (time: number | null) => (time === null ? null : convertToLocalTime(time));
  return {
    Received: ({item}) => getDateCell(item.receivedAt),
    Direction: ({item}) => (item.direction === 'inbound' ? 'Inbound' : 'Outbound'),
    Status: ({item}) => STATUS_LABELS[item.status],
    Recipient: ({recipient}) => recipient?.name,
    'E-mail': ({recipient}) => recipient?.email,
    Unit: ({recipient}) => recipient?.unit,
    Business: ({recipient}) => recipient?.businessName,
    'Name on label': ({item}) => item.recipientNameRaw,
    Carrier: ({item}) => item.carrier,
    'Tracking number': ({item}) => formatTrackingNumber(item.trackingNumber, format),
    Retailer: ({item}) => item.retailer,
    Sender: ({item}) => item.senderName,
    'Sender address': ({item}) => item.senderAddress,
    Shelf: ({item}) => item.location,
    Notified: ({item}) => getDateCell(item.notifiedAt),
    Closed: ({item}) => getDateCell(item.closedAt),
    'Closed by': ({item}) => item.closedByName,
    'Collected by': ({proof}) => proof?.collectedByName,
    Proof: ({proof}) => proof && PROOF_LABELS[proof.method],
    'Hours to pickup': ({item}) => item.pickupDurationMs && Number((item.pickupDurationMs / HOUR_MS).toFixed(1)),
    'Sent to': ({item}) => (item.status === 'sent' ? item.destinationAddress : item.forwardAddress),
    Notes: ({item}) => item.notes,
    'Time zone': () => organisation.timeZone,
    'Package ID': ({item}) => item.id,
    Building: ({recipient}) => recipient?.building,
    'Household member': ({item}) => item.householdName,
    Mailroom: ({item}) => findMailroom(organisation, item.mailroomId)?.name,
    Type: ({item}) => (item.isLetter ? 'Letter' : 'Parcel'),
    'Forward tracking number': ({item}) => formatTrackingNumber(item.forwardTrackingNumber, format),
    'Recipient ID': ({recipient}) => recipient?.externalId,
    'Already counted': ({item}) => (item.isRepeatArrival ? 'Yes' : null),
  };
}
