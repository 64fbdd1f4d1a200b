import type {Item} from '@postnook/domain/items/item';
import {isItemInMailroom} from '@postnook/domain/mailrooms/mailroomGroups';
import {
  buildCollector,
  canCollectForBusiness,
  isSameBusiness,
  listCollectors,
  type Collector,
} from '@postnook/domain/pickups/eligibility';
import {
  createPickupSelection,
  getSelectedItems,
  listRows,
  reducePickupSelection,
} from '@postnook/domain/pickups/pickupSelection';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {partition} from 'es-toolkit/array';
import {useEffect, useMemo, useReducer} from 'react';
import {queryKeys} from '@app/hooks/queryKeys';
import {useMailroomFilter} from '@app/hooks/useCurrentMailroom';
import {useRoster} from '@app/hooks/useRoster';
import {useServerQuery} from '@app/hooks/useServerQuery';
import {fetchCollectableItems} from '@app/repositories/pickup';
import type {PickupParams} from '../routes';

const NO_ITEMS: Item[] = [];

/** The people who may collect for `recipient`, and the colleagues whose items one of them may also collect. */
function usePickupPeople(recipient: Recipient) {
  const {recipientsById} = useRoster();
  return useMemo(() => {
    const roster = [...recipientsById.values()];
    const collectors = listCollectors(recipient, roster);
    // Comparing every business name is slow on a large roster, and only a business pickup needs the result.
    const colleagues = collectors.some(candidate => canCollectForBusiness(candidate, recipient))
      ? roster.filter(person => person.id !== recipient.id && isSameBusiness(person, recipient))
      : [];
    return {
      collectors,
      colleagues,
      /** A person who may no longer collect stays the collector until staff choose another. */
      getCollector: (personId: string, householdName: string | null) =>
        collectors.find(collector => collector.person.id === personId && collector.householdName === householdName) ?? {
          ...buildCollector(recipientsById.get(personId) ?? recipient, []),
          householdName,
          role: null,
        },
    };
  }, [recipient, recipientsById]);
}

/** Splits `items` into those that this mailroom can hand over, and the rest. */
function useLocalItems(items: Item[]): [localItems: Item[], remoteItems: Item[]] {
  const mailroomId = useMailroomFilter();
  return useMemo(() => partition(items, item => isItemInMailroom(item, mailroomId)), [items, mailroomId]);
}

/** Feeds the live data into a `PickupSelection`. While `isSubmitting`, updates wait: they may be this pickup's own. */
export function usePickupSelection(
  recipient: Recipient,
  recipientItems: Item[],
  params: PickupParams,
  isSubmitting: boolean,
) {
  const {collectors, colleagues, getCollector} = usePickupPeople(recipient);
  const [ownItems, remoteOwnItems] = useLocalItems(recipientItems);
  const offersBusiness = (collector: Collector) => colleagues.length > 0 && canCollectForBusiness(collector, recipient);

  const [selection, dispatch] = useReducer(reducePickupSelection, params, ({collectorId, householdName, itemId}) =>
    createPickupSelection({
      collectorId: collectorId ?? recipient.id,
      isBusinessPickup: collectorId !== undefined && offersBusiness(getCollector(collectorId, null)),
      householdNames: collectorId === undefined ? recipient.householdNames : [],
      householdName,
      ownItems,
      itemId,
    }),
  );
  const {isBusinessPickup} = selection;
  const collector = getCollector(selection.collectorId, selection.householdName);
  const isBusinessOffered = offersBusiness(collector);

  const colleagueIds = colleagues.map(colleague => colleague.id);
  const colleagueItemsQuery = useServerQuery(
    queryKeys.pickups.itemsByRecipients(colleagueIds),
    scope => fetchCollectableItems(scope, colleagueIds),
    {enabled: isBusinessOffered, gcTime: 0, meta: {isPersisted: false}},
  );
  const allColleagueItems = isBusinessOffered ? colleagueItemsQuery.data : NO_ITEMS;
  const [localColleagueItems, remoteColleagueItems] = useLocalItems(allColleagueItems ?? NO_ITEMS);
  const colleagueItems = allColleagueItems && localColleagueItems;

  useEffect(() => {
    if (isSubmitting) return;
    dispatch({type: 'receive_own_items', items: ownItems});
    if (isBusinessPickup && colleagueItems) dispatch({type: 'receive_colleague_items', items: colleagueItems});
  }, [ownItems, colleagueItems, isBusinessPickup, isSubmitting]);

  const rows = listRows(selection);
  const selectedItems = getSelectedItems(selection);
  return {
    dispatch,
    collectors,
    collector,
    isBusinessOffered,
    isBusinessPickup,
    isWaitingForColleagues: isBusinessPickup && selection.colleagueRows === null,
    colleagueItemsQuery,
    colleagueItems,
    remoteItems: isBusinessPickup ? [...remoteOwnItems, ...remoteColleagueItems] : remoteOwnItems,
    rows,
    collectableCount: rows.filter(row => row.isCollectable).length,
    selectedItems,
    /** The recipient, and each colleague who has a selected item. */
    addressees: [recipient, ...colleagues.filter(({id}) => selectedItems.some(item => item.recipientId === id))],
  };
}

export type PickupSelection = ReturnType<typeof usePickupSelection>;
