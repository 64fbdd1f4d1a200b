import type {Item} from '@postnook/domain/items/item';
import type {CheckDraft} from '@postnook/domain/shelves/checkDraft';
import {getCodeToken} from '@postnook/domain/shelves/itemCode';
import type {ShelfReference} from '@postnook/domain/shelves/shelfCheck';
import {findUnexpectedItem, type UnexpectedItem} from '@postnook/domain/shelves/unexpectedItems';
import {uniq} from 'es-toolkit/array';
import {useState} from 'react';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchItemsByToken} from '@app/repositories/itemLists';

/** What the record says about each of `unexpectedCodes`, live. */
export function useUnexpectedItems(unexpectedCodes: CheckDraft['unexpectedCodes'], reference: ShelfReference) {
  const tokens = uniq(unexpectedCodes.map(({code}) => getCodeToken(code))).sort();
  const {data: items} = useLiveQuery(queryKeys.items.byToken(tokens), scope => watchItemsByToken(scope, tokens), {
    enabled: tokens.length > 0,
  });

  // The previous result stays until the next arrives, so that only a new code shows as pending.
  const [result, setResult] = useState<{tokens: string[]; items: Item[]}>({tokens: [], items: []});
  if (items && items !== result.items) setResult({tokens, items});

  return unexpectedCodes.flatMap((entry): UnexpectedItem | [] =>
    result.tokens.includes(getCodeToken(entry.code))
      ? (findUnexpectedItem(entry, result.items, reference) ?? [])
      : {code: entry.code, reason: 'pending', item: null},
  );
}
