import type {Item} from '@postnook/domain/items/item';
import type {ItemStatus} from '@postnook/domain/items/status';
import type {PickupProof, ProofMethod} from '@postnook/domain/pickups/pickupProof';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {groupTrackingNumber} from '@postnook/domain/tracking/groupTrackingNumber';
import {formatInTimeZone} from 'date-fns-tz';
import Papa from 'papaparse';

interface ExportRow {
  item: Item;
  recipient?: Recipient;
  proof?: PickupProof;
}

/** Excel reads a file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
/** Papa Parse's default pattern does not match a value that spans several lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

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

function formatTime(time: number | null, timeZone: string): string | null {
  return time === null ? null : formatInTimeZone(time, timeZone, 'yyyy-MM-dd HH:mm');
}

/** Excel rounds a number to 15 digits and drops leading zeros. In groups of four it stays text. */
function formatTrackingNumber(trackingNumber: string | null): string | null {
  return trackingNumber && /^\d+$/.test(trackingNumber) ? groupTrackingNumber(trackingNumber) : trackingNumber;
}

type GetCell = (row: ExportRow, timeZone: string) => string | number | null | undefined;

const COLUMNS: Record<string, GetCell> = {
  Received: ({item}, timeZone) => formatTime(item.receivedAt, timeZone),
  Direction: ({item}) => (item.direction === 'inbound' ? 'Inbound' : 'Outbound'),
  Status: ({item}) => STATUS_LABELS[item.status],
  Recipient: ({recipient}) => recipient?.name,
  'E-mail': ({recipient}) => recipient?.email,
  Unit: ({recipient}) => recipient?.unit,
  Business: ({recipient}) => recipient?.businessName,
  'Name on label': ({item}) => item.recipientNameRaw,
  Carrier: ({item}) => item.carrier,
  'Tracking number': ({item}) => formatTrackingNumber(item.trackingNumber),
  Retailer: ({item}) => item.retailer,
  Sender: ({item}) => item.senderName,
  'Sender address': ({item}) => item.senderAddress,
  Shelf: ({item}) => item.location,
  Notified: ({item}, timeZone) => formatTime(item.notifiedAt, timeZone),
  Closed: ({item}, timeZone) => formatTime(item.closedAt, timeZone),
  'Closed by': ({item}) => item.closedByName,
  'Collected by': ({proof}) => proof?.collectedByName,
  Proof: ({proof}) => proof && PROOF_LABELS[proof.method],
  'Hours to pickup': ({item}) => item.pickupDurationMs && Number((item.pickupDurationMs / HOUR_MS).toFixed(1)),
  'Sent to': ({item}) => (item.status === 'sent' ? item.destinationAddress : item.forwardAddress),
  Notes: ({item}) => item.notes,
  'Time zone': (_row, timeZone) => timeZone,
  'Package ID': ({item}) => item.id,
  Building: ({recipient}) => recipient?.building,
  'Household member': ({item}) => item.householdName,
};

function formatLine(cells: ReturnType<GetCell>[]): string {
  return Papa.unparse([cells], {escapeFormulae: FORMULA_PATTERN}) + LINE_ENDING;
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + formatLine(Object.keys(COLUMNS));
}

export function formatCsvRows(rows: ExportRow[], timeZone: string): string {
  return rows.map(row => formatLine(Object.values(COLUMNS).map(getCell => getCell(row, timeZone)))).join('');
}
