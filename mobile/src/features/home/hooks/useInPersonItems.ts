import type {Item} from '@postnook/domain/items/item';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveMailroomQuery} from '@app/hooks/useMailroomQuery';
import {watchInPersonItems} from '@app/repositories/readyItems';
import {HOME_READ_LIMITS} from '../readLimits';

const MAX_EXPANDED_ITEM_COUNT = 200;

/** The first of the `totalCount` items to tell in person, or all of them. A recipient's items are never split. */
export function useInPersonItems(totalCount: number, isExpanded: boolean): Item[] {
  const maxCount = isExpanded ? MAX_EXPANDED_ITEM_COUNT : HOME_READ_LIMITS.inPersonItems;
  const {data: items = []} = useLiveMailroomQuery(queryKeys.items.inPerson(maxCount), scope =>
    watchInPersonItems(scope, maxCount),
  );
  const isTruncated = items.length === maxCount && totalCount > maxCount;
  return isTruncated ? items.filter(item => item.recipientId !== items.at(-1)?.recipientId) : items;
}
