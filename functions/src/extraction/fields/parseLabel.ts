import {labelFieldNameSchema, type LabelField, type LabelFields} from '@postnook/domain/labels/labelFields';
import type {LabelReading} from '@postnook/domain/labels/labelReading';
import {createFieldSpans, type NameSpan} from '@postnook/domain/labels/nameSpan';
import {MIN_ADDRESSEE_MARGIN, weighEvidence} from '@postnook/domain/matching/roleWeights';
import {maxBy, round, without} from 'es-toolkit';
import type {LabelScan} from '../labelScan';
import {joinFragments} from '../layout/joinFragments';
import {getCenter, type TextLine} from '../layout/textLine';
import {hasReturnAddress} from '../patterns/carriers';
import {formatAddress, splitAddress} from './addressParts';
import {findParties, listWeighedBlocks, type WeighedBlock} from './weighedBlocks';
import {readSenderFields} from './senderFields';
import {readShipmentFields} from './shipmentFields';

/** Each span costs a query, and is stored with its item. */
const MAX_SPAN_COUNT = 12;
/** A span this light is in another role for certain, and is not even suggested. */
const MIN_SPAN_WEIGHT = -9;
/** Nor is one that is this much lighter than the addressee. */
const MAX_WEIGHT_GAP = 10;

const roundConfidence = <Field extends Pick<LabelField, 'confidence'>>(field: Field): Field => ({
  ...field,
  confidence: round(field.confidence, 2),
});

function removeEmptyFields(fields: LabelFields): LabelFields {
  return Object.fromEntries(
    labelFieldNameSchema.options.flatMap(name => (fields[name]?.value ? [[name, roundConfidence(fields[name])]] : [])),
  );
}

const joinReadLines = (lines: TextLine[]) => joinFragments(lines.filter(line => line.text));
/** Returns the weight that `span` has if the roster has its name. */
const weighSpan = ({evidence}: NameSpan) => weighEvidence(without(evidence, 'ordinaryWords'));

function weighBlocks(scan: LabelScan): WeighedBlock[] {
  const readLines = joinReadLines(scan.lines);
  const expectsSender = hasReturnAddress(readShipmentFields(scan.barcodes, readLines).carrier?.value);
  return listWeighedBlocks(readLines, {...scan, expectsSender});
}

export interface AddressLines {
  addresseeLines: TextLine[];
  senderLines: TextLine[];
  /** True when the lines read so far show the addressee so clearly that no unread line could name another. */
  isAddresseeSettled: boolean;
}

/** Tells the OCR stages which lines matter, from the lines of `scan` that have been read. */
export function locateAddresses(scan: LabelScan): AddressLines {
  const {addressee, sender} = findParties(weighBlocks(scan));
  return {
    addresseeLines: addressee?.lines ?? [],
    senderLines: sender?.lines ?? [],
    isAddresseeSettled: Boolean(
      addressee?.evidence.includes('destinationAddress') && addressee.spans.some(({kind}) => kind === 'person'),
    ),
  };
}

function readAddresseeFields({spans, units, lines, addressPartCount, role}: WeighedBlock): LabelFields {
  const findField = (kind: NameSpan['kind']) => {
    const span = maxBy(
      spans.filter(other => other.kind === kind),
      ({evidence}) => weighEvidence(evidence),
    );
    return span && {value: span.text, confidence: span.confidence};
  };
  return {
    recipientNameRaw: findField('person'),
    businessNameRaw: findField('organisation'),
    unitRaw: units[0],
    destinationAddress: addressPartCount > 0 || role ? formatAddress(splitAddress(lines).postalLines) : undefined,
  };
}

/** Returns the spans that could be the addressee or compete with one, the strongest first. */
function selectSpans(blocks: WeighedBlock[], addressee: WeighedBlock | undefined): NameSpan[] {
  const spans = blocks.flatMap(block => block.spans);
  const personWeights = spans.filter(({kind}) => kind === 'person').map(weighSpan);
  const minWeight = Math.max(MIN_SPAN_WEIGHT, Math.max(...personWeights) - MAX_WEIGHT_GAP);
  // People come first, so that the limit never drops a competing addressee and keeps a weaker mention.
  const rankSpan = (span: NameSpan) => weighSpan(span) + (span.kind === 'person' ? MIN_ADDRESSEE_MARGIN + 2 : 0);
  const unitSpans = addressee?.spans.length === 0 ? createFieldSpans({unitRaw: addressee.units[0]}) : [];
  return [
    ...spans.filter(span => weighSpan(span) >= minWeight && (span.kind !== 'other' || span.text.length > 4)),
    ...unitSpans,
  ]
    .sort((first, second) => rankSpan(second) - rankSpan(first))
    .slice(0, MAX_SPAN_COUNT)
    .map(span => ({...roundConfidence(span), units: span.units.map(roundConfidence)}));
}

/** Turns the text lines and the barcodes of a photo into fields, and the spans to look up in the roster. */
export function readLabel(scan: LabelScan): LabelReading {
  const blocks = weighBlocks(scan);
  const {addressee, sender} = findParties(blocks);
  const [addresseeCenter] = addressee?.lines.map(getCenter) ?? [];
  const shipmentFields = readShipmentFields(scan.barcodes, joinReadLines(scan.lines), addresseeCenter);
  const fields = removeEmptyFields({
    ...shipmentFields,
    ...(addressee && readAddresseeFields(addressee)),
    ...(sender && readSenderFields(sender)),
    ...(shipmentFields.carrier?.value === 'Amazon' && {retailer: shipmentFields.carrier}),
  });
  return {fields, nameSpans: selectSpans(blocks, addressee)};
}

export function parseLabel(scan: LabelScan): LabelFields {
  return readLabel(scan).fields;
}
