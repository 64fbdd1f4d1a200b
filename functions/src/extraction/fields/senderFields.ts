import type {LabelField, LabelFields} from '@postnook/domain/labels/labelFields';
import type {TextBlock} from '../layout/addressBlocks';
import {splitAtCaptions} from '../patterns/captions';
import {splitAtCommonWords, splitNames} from '../patterns/names';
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
export function readSenderFields(block: TextBlock): LabelFields {
  const {nameLines, postalLines} = splitAddress(block.lines);
  const names = nameLines.flatMap(({text, confidence}) =>
    splitAtCaptions(text)
      .flatMap(part => (findRetailer(part.text) ? part.text : splitNames(part.text)))
      .filter(name => splitAtCommonWords(name).length > 0)
      .map(value => ({value, confidence})),
  );
  return {
    senderName: names.find(({value}) => findRetailer(value)) ?? names[0],
    senderAddress: formatAddress(postalLines),
    retailer: readRetailer(names.map(({value}) => value)),
  };
}
