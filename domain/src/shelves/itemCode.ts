import {maxBy} from 'es-toolkit/array';
import {z} from 'zod';
import type {Item} from '../items/item';
import {getPackageNumberToken, getTrackingToken, joinWords} from '../items/searchTokens';
import {getOpenPackageNumber} from '../packageNumbers/packageNumber';
import {getBarcodeNumber} from '../tracking/barcodePayloads';
import {findTrackingNumbers} from '../tracking/findTrackingNumbers';

/** What identifies a package in the hand: its barcode, or the number that is written on it. */
export const itemCodeSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('trackingNumber'), value: z.string()}),
  z.object({kind: z.literal('packageNumber'), value: z.number()}),
]);

export type ItemCode = z.infer<typeof itemCodeSchema>;

export function isSameCode(first: ItemCode, second: ItemCode): boolean {
  return first.value === second.value;
}

export function matchesCode(item: Item, {kind, value}: ItemCode): boolean {
  if (kind === 'packageNumber') return getOpenPackageNumber(item) === value;
  return item.trackingNumber !== null && joinWords(item.trackingNumber) === joinWords(value);
}

/** Returns a search token that every item with `code` has. */
export function getCodeToken({kind, value}: ItemCode): string {
  return kind === 'packageNumber' ? getPackageNumberToken(value) : getTrackingToken(joinWords(value));
}

/**
 * Returns the tracking number in a barcode's `payload`, or `null` for a label's other barcodes. A number in no known
 * format counts only when one of `shelfItems` has it.
 */
export function readBarcodeCode(payload: string, shelfItems: Item[]): ItemCode | null {
  const identified = findTrackingNumbers(payload);
  const shelfTrackingNumbers = new Set(shelfItems.map(item => item.trackingNumber));
  const candidates = [...identified.map(({trackingNumber}) => trackingNumber), getBarcodeNumber(payload), payload];
  const value =
    candidates.map(candidate => candidate.toUpperCase()).find(candidate => shelfTrackingNumbers.has(candidate)) ??
    maxBy(identified, ({specificity}) => specificity)?.trackingNumber;
  return value ? {kind: 'trackingNumber', value} : null;
}
