import type {Item} from './item';
import {getItemCursor, mergeItems, type ItemCursor} from './itemOrder';

/** Loading a page also reads the previous one again, so it costs twice this. */
export const ITEM_PAGE_SIZE = 20;

/** The items after `after`: up to and including `through`, or else the next ITEM_PAGE_SIZE. */
export interface PageRange {
  after?: ItemCursor;
  through?: ItemCursor;
}

export interface ItemList {
  items: Item[];
  hasMore: boolean;
}

interface ItemPager {
  loadMore(): void;
  stop(): void;
}

/**
 * Keeps a newest-first list live, with one listener for each page. Only the last page has a size limit. The others end
 * at a fixed cursor, so an item that enters or leaves one page neither shifts the next nor opens a gap before it.
 */
export function startItemPager(
  watchPage: (range: PageRange, onItems: (items: Item[]) => void) => () => void,
  onList: (list: ItemList) => void,
): ItemPager {
  const pageEnds: ItemCursor[] = [];
  const pages: Item[][] = [];
  const unsubscribers: (() => void)[] = [];

  function watchPageAt(index: number): void {
    unsubscribers[index]?.();
    unsubscribers[index] = watchPage({after: pageEnds[index - 1], through: pageEnds[index]}, items => {
      pages[index] = items;
      const lastPage = pages[pageEnds.length];
      onList({items: mergeItems(pages.flat()), hasMore: !lastPage || lastPage.length === ITEM_PAGE_SIZE});
    });
  }

  watchPageAt(0);
  return {
    loadMore() {
      const lastIndex = pageEnds.length;
      const lastItem = pages[lastIndex]?.[ITEM_PAGE_SIZE - 1];
      if (!lastItem) return;
      pageEnds.push(getItemCursor(lastItem));
      watchPageAt(lastIndex);
      watchPageAt(lastIndex + 1);
    },
    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      pages.length = 0;
    },
  };
}
