import {splitWords} from '../text/normalize';
import type {Item} from './item';

export const TOKEN_FIELDS = ['carrier', 'retailer', 'senderName', 'senderAddress', 'recipientNameRaw'] as const;
export const MAX_PREFIX_LENGTH = 12;

/** Returns the `field:prefix` index tokens of the words in the item's searchable fields. */
export function getSearchTokens(item: Item): string[] {
  const tokens = TOKEN_FIELDS.flatMap(field =>
    splitWords(item[field] ?? '').flatMap(word =>
      Array.from(
        {length: Math.min(word.length, MAX_PREFIX_LENGTH)},
        (_, index) => `${field}:${word.slice(0, index + 1)}`,
      ),
    ),
  );
  return [...new Set(tokens)];
}
