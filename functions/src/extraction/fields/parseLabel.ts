import {labelFieldNameSchema, type LabelFields} from '@postnook/domain/labels/labelFields';
import type {LabelReading} from '@postnook/domain/labels/labelReading';
import type {LabelScan} from '../labelScan';
import {findAddressBlocks} from '../layout/addressBlocks';
import {assignRoles, type AddressRoles} from '../layout/assignRoles';
import {joinFragments} from '../layout/joinFragments';
import {getCenter, type TextLine} from '../layout/textLine';
import {hasReturnAddress} from '../patterns/carriers';
import {readAddresseeFields, UNCERTAIN_ADDRESSEE_CONFIDENCE} from './addresseeFields';
import {readSenderFields} from './senderFields';
import {readShipmentFields} from './shipmentFields';

/** Drops the fields without a value, and lowers the confidence of the others to `maxConfidence`. */
function limitConfidence(fields: LabelFields, maxConfidence = 1): LabelFields {
  const limitedFields: LabelFields = {};
  for (const fieldName of labelFieldNameSchema.options) {
    const field = fields[fieldName];
    if (!field?.value) continue;
    const confidence = Math.round(100 * Math.min(field.confidence, maxConfidence)) / 100;
    limitedFields[fieldName] = {value: field.value, confidence};
  }
  return limitedFields;
}

const joinReadLines = (lines: TextLine[]) => joinFragments(lines.filter(line => line.text));

function findAddresses({lines, barcodes, photoSize}: LabelScan): AddressRoles {
  const readLines = joinReadLines(lines);
  const expectsSender = hasReturnAddress(readShipmentFields(barcodes, readLines).carrier?.value);
  return assignRoles(findAddressBlocks(readLines), {lines, barcodes, photoSize, expectsSender});
}

export interface AddressLines {
  addresseeLines: TextLine[];
  senderLines: TextLine[];
  /** True when the lines read so far show the addressee so clearly that no unread line could name another. */
  isAddresseeSettled: boolean;
}

/** Tells the OCR stages which lines matter, from the lines of `scan` that have been read. */
export function locateAddresses(scan: LabelScan): AddressLines {
  const {addressee, sender, isAddresseeCertain} = findAddresses(scan);
  return {
    addresseeLines: addressee?.lines ?? [],
    senderLines: sender?.lines ?? [],
    isAddresseeSettled: isAddresseeCertain,
  };
}

/** Turns the text lines and the barcodes of a photo into fields. */
export function parseLabel(scan: LabelScan): LabelFields {
  const {addressee, sender, isAddresseeCertain} = findAddresses(scan);
  const [addresseeCenter] = addressee?.lines.map(getCenter) ?? [];
  const shipmentFields = readShipmentFields(scan.barcodes, joinReadLines(scan.lines), addresseeCenter);
  const carrierRetailer = shipmentFields.carrier?.value === 'Amazon' ? shipmentFields.carrier : undefined;
  return {
    ...limitConfidence(shipmentFields),
    ...limitConfidence(
      addressee ? readAddresseeFields(addressee) : {},
      isAddresseeCertain ? 1 : UNCERTAIN_ADDRESSEE_CONFIDENCE,
    ),
    ...limitConfidence(sender ? readSenderFields(sender) : {}),
    ...limitConfidence({retailer: carrierRetailer}),
  };
}

export function readLabel(scan: LabelScan): LabelReading {
  return {fields: parseLabel(scan)};
}
