import {DEFAULT_ITEM_FILTER, type ItemFilter} from '@postnook/domain/items/itemFilter';
import type {Mailroom} from '@postnook/domain/mailrooms/mailroom';
import {countShelfItemsCallable} from '@postnook/domain/shelves/callables';
import {queryKeys} from '@app/hooks/queryKeys';
import {useCallableQuery} from '@app/hooks/useServerQuery';

interface ShelfCountsOptions {
  /** Its shelf is ignored. */
  filter?: ItemFilter;
  /** The counts are fetched again each time this turns true. */
  enabled?: boolean;
}

/** `shelves` follows the mailroom's live list, and a shelf's `count` is undefined until it has been fetched. */
export function useShelfCountsQuery(mailroom: Mailroom, options: ShelfCountsOptions = {}) {
  const {filter: {shelf, ...filter} = DEFAULT_ITEM_FILTER, enabled = true} = options;
  const request = {mailroomId: mailroom.id, filter};
  const query = useCallableQuery(queryKeys.shelves.count(request), countShelfItemsCallable, request, {
    enabled,
    staleTime: 0,
  });

  const counts = query.data?.counts ?? [];
  const getCount = (name: string | null) => counts.find(entry => entry.name === name)?.count;
  const unlistedNames = counts.flatMap(({name, count}) =>
    name === null || count === 0 || mailroom.shelves.includes(name) ? [] : name,
  );
  return {...query, shelves: [...mailroom.shelves, ...unlistedNames], getCount};
}
