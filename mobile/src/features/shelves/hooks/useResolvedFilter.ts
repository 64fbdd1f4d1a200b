import type {ItemFilter} from '@postnook/domain/items/itemFilter';
import {resolveShelf} from '@postnook/domain/shelves/shelfNames';
import {useMembership} from '@app/hooks/contexts';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';

/** Returns `filter` with its shelf's current name, so that a list stays on a shelf that is renamed. */
export function useResolvedFilter(filter: ItemFilter): ItemFilter {
  const {organisation} = useMembership();
  const {id: mailroomId} = useCurrentMailroom();
  return {...filter, shelf: filter.shelf && {name: resolveShelf(organisation, mailroomId, filter.shelf.name)}};
}
