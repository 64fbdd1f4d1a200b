import type {LabelField, LabelFields} from '@postnook/domain/labels/labelFields';
import type {AddressBlock} from '../layout/addressBlocks';
import {countDigits} from '../patterns/addressLines';
import {parseNameLine, repairPersonName} from '../patterns/names';
import {findRetailer, inferRetailer} from '../patterns/retailers';
import {formatAddress, splitAddress} from './addressParts';

const KNOWN_RETAILER_CONFIDENCE = 0.95;
const INFERRED_RETAILER_CONFIDENCE = 0.6;

function readRetailer(names: string[]): LabelField | undefined {
  const known = names.map(findRetailer).find(Boolean);
  if (known) return {value: known, confidence: KNOWN_RETAILER_CONFIDENCE};
  const inferred = names.map(inferRetailer).find(Boolean);
  return inferred ? {value: inferred, confidence: INFERRED_RETAILER_CONFIDENCE} : undefined;
}

/** Returns the fields that describe the return address in `block`. */
export function readSenderFields(block: AddressBlock): LabelFields {
  const {nameLines, postalLines} = splitAddress(block.lines);
  const names = nameLines
    .flatMap(line => parseNameLine(line.text).map(name => ({...name, confidence: line.confidence})))
    .filter(({kind}) => kind !== 'department');
  const sender = names.find(({name}) => findRetailer(name)) ?? names[0];
  const isPerson = sender?.kind === 'person' && !findRetailer(sender.name) && countDigits(sender.name) < 2;

  return {
    senderName: sender && {
      value: isPerson ? repairPersonName(sender.name) : sender.name,
      confidence: sender.confidence,
    },
    senderAddress: formatAddress(postalLines),
    retailer: readRetailer(names.map(({name}) => name)),
  };
}
