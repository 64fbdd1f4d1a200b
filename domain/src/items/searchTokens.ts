import {getOpenPackageNumber} from '../packageNumbers/packageNumber';
import {splitWords} from '../text/normalize';
import {getUnitWords} from '../text/searchWords';
import type {Item} from './item';
import {isClosedStatus} from './status';

/** The fields that are indexed by word prefix, with the code that stands for each in a token. */
const FIELD_CODES = {
  carrier: 'c',
  retailer: 'r',
  senderName: 's',
  senderAddress: 'a',
  recipientNameRaw: 'n',
  businessNameRaw: 'b',
  unitRaw: 'u',
  location: 'l',
} as const;

export type TokenField = keyof typeof FIELD_CODES;
export const TOKEN_FIELDS = Object.keys(FIELD_CODES) as TokenField[];

/** A longer search term is looked up by this many characters, and compared in full on the phone. */
const MAX_INDEXED_LENGTH = 8;
export const MIN_TRACKING_SUFFIX_LENGTH = 4;
export const TRACKING_FIELDS = ['trackingNumber', 'forwardTrackingNumber'] as const;

/** Returns `text` normalized and without separators: "1Z 999-AA1" is "1z999aa1". */
export function joinWords(text: string): string {
  return splitWords(text).join('');
}

export function getFieldWords(item: Item, field: TokenField): string[] {
  if (field === 'location') return isClosedStatus(item.status) ? [] : getUnitWords(item.location);
  return field === 'unitRaw' ? getUnitWords(item.unitRaw) : splitWords(item[field] ?? '');
}

/** Counts code points, since half of a surrogate pair is not a valid Firestore string. */
function getPrefix(word: string, length: number): string {
  return [...word].slice(0, length).join('');
}

function getSuffix(word: string, length: number): string {
  return [...word].slice(-length).join('');
}

export function getPrefixToken(field: TokenField, prefix: string): string {
  return `${FIELD_CODES[field]}:${getPrefix(prefix, MAX_INDEXED_LENGTH)}`;
}

/** Tracking numbers are indexed by their ending, because one shipper's numbers all begin alike. */
export function getTrackingToken(suffix: string): string {
  return `t:${getSuffix(suffix, MAX_INDEXED_LENGTH)}`;
}

/** Finds the items of a recipient, inbound and outbound, whatever name their labels carry. */
export function getRecipientToken(recipientId: string): string {
  return `p:${recipientId}`;
}

export function getOutboundSenderToken(recipientId: string): string {
  return `o:${recipientId}`;
}

/** Only an open item has this token. */
export function getPackageNumberToken(packageNumber: number): string {
  return `#:${packageNumber}`;
}

const PREFIX_LENGTHS = Array.from({length: MAX_INDEXED_LENGTH}, (_, index) => index + 1);
const SUFFIX_LENGTHS = PREFIX_LENGTHS.filter(length => length >= MIN_TRACKING_SUFFIX_LENGTH);

/** Returns the index tokens that are stored with `item`. */
export function getSearchTokens(item: Item): string[] {
  const tokens = TOKEN_FIELDS.flatMap(field =>
    getFieldWords(item, field).flatMap(word =>
      PREFIX_LENGTHS.map(length => getPrefixToken(field, getPrefix(word, length))),
    ),
  );
  for (const trackingNumber of TRACKING_FIELDS.map(field => joinWords(item[field] ?? '')).filter(Boolean)) {
    tokens.push(...SUFFIX_LENGTHS.map(length => getTrackingToken(getSuffix(trackingNumber, length))));
  }
  if (item.recipientId) tokens.push(getRecipientToken(item.recipientId));
  if (item.recipientId && item.direction === 'outbound') tokens.push(getOutboundSenderToken(item.recipientId));
  const packageNumber = getOpenPackageNumber(item);
  if (packageNumber !== null) tokens.push(getPackageNumberToken(packageNumber));
  return [...new Set(tokens)];
}
