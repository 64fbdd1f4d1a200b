import type {Item} from '@postnook/domain/items/item';
import {hasSeveralMailrooms} from '@postnook/domain/mailrooms/mailroom';
import {
  enterCode,
  getCheckState,
  removeCode,
  setSeen,
  startCheck,
  type CheckDraft,
} from '@postnook/domain/shelves/checkDraft';
import type {ItemCode} from '@postnook/domain/shelves/itemCode';
import type {ShelfReference} from '@postnook/domain/shelves/shelfCheck';
import {resolveShelf} from '@postnook/domain/shelves/shelfNames';
import {partition, sortBy} from 'es-toolkit/array';
import {useState} from 'react';
import {useMembership} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {useNow} from '@app/hooks/useNow';
import {watchShelfItems} from '@app/repositories/shelves';
import {useCheckDrafts} from './useCheckDrafts';
import {useUnexpectedItems} from './useUnexpectedItems';

/**
 * The check of a shelf: this phone's draft against the shelf's live items. `check` is null until those have loaded. A
 * draft is stored at its first change, so that opening a shelf leaves no check in progress.
 */
export function useShelfCheck({mailroomId, shelf: openedShelf}: ShelfReference) {
  const {organisation} = useMembership();
  const now = useNow();
  const reference = {mailroomId, shelf: resolveShelf(organisation, mailroomId, openedShelf)};
  const mailroomFilter = hasSeveralMailrooms(organisation) ? mailroomId : null;
  const query = useLiveQuery(queryKeys.items.byShelf(mailroomFilter, reference.shelf), scope =>
    watchShelfItems({...scope, mailroomId: mailroomFilter}, reference.shelf),
  );

  const {findDraft, updateDraft} = useCheckDrafts();
  const storedDraft = findDraft(reference);
  const [emptyDraft, setEmptyDraft] = useState<CheckDraft | null>(null);
  if (!emptyDraft && query.data && !query.isAwaitingServer) {
    setEmptyDraft(startCheck({...reference, orgId: organisation.id}, query.data, now));
  }
  const draft = storedDraft ?? emptyDraft;
  const unexpectedItems = useUnexpectedItems(draft?.unexpectedCodes ?? [], reference);
  if (!draft || !query.data) return {reference, query, check: null};

  const items = sortBy(query.data, [item => item.packageNumber ?? Infinity, 'receivedAt']);
  const [notSeenItems, foundItems] = partition(items, item => getCheckState(draft, item) === 'not_seen');
  const changeDraft = (change: (current: CheckDraft) => CheckDraft) =>
    updateDraft(reference, current => change(current ?? draft));

  const check = {
    reference,
    draft,
    isStored: storedDraft !== undefined,
    items,
    notSeenItems,
    foundItems,
    unexpectedItems,
    setSeen: (item: Pick<Item, 'id'>, isSeen: boolean) => changeDraft(current => setSeen(current, item.id, isSeen)),
    enterCode: (code: ItemCode) => changeDraft(current => enterCode(current, items, code, Date.now())),
    removeCode: (code: ItemCode) => changeDraft(current => removeCode(current, code)),
    deleteDraft(): void {
      updateDraft(reference, () => undefined);
      setEmptyDraft(null);
    },
  };
  return {reference, query, check};
}

export type ActiveCheck = NonNullable<ReturnType<typeof useShelfCheck>['check']>;
