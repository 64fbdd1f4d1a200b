import type {Item} from '@postnook/domain/items/item';
import {
  buildCollector,
  canCollectForBusiness,
  isSameBusiness,
  isSelectedByDefault,
  listCollectors,
} from '@postnook/domain/pickups/eligibility';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useMemo, useState} from 'react';
import {queryKeys} from '@app/hooks/queryKeys';
import {useRoster} from '@app/hooks/useRoster';
import {useServerQuery} from '@app/hooks/useServerQuery';
import {fetchCollectableItems} from '@app/repositories/pickup';

function sortNewestFirst(items: Item[]): Item[] {
  return [...items].sort((first, second) => second.receivedAt - first.receivedAt);
}

/** Holds who is collecting for `recipient`, and which items. `ownItems` are the recipient's collectable items. */
export function usePickupSelection(recipient: Recipient, ownItems: Item[], initialCollectorId: string | undefined) {
  const {recipientsById} = useRoster();
  const {collectors, colleagues} = useMemo(() => {
    const roster = [...recipientsById.values()];
    const allowedCollectors = listCollectors(recipient, roster);
    // Comparing every business name is slow on a large roster, and only a business pickup needs the result.
    const hasBusinessCollector = allowedCollectors.some(candidate => canCollectForBusiness(candidate, recipient));
    return {
      collectors: allowedCollectors,
      colleagues: hasBusinessCollector
        ? roster.filter(person => person.id !== recipient.id && isSameBusiness(person, recipient))
        : [],
    };
  }, [recipient, recipientsById]);

  const [collectorId, setCollectorId] = useState(initialCollectorId ?? recipient.id);
  const [isBusinessChosen, setIsBusinessChosen] = useState(initialCollectorId !== undefined);
  const [selectionOverrides, setSelectionOverrides] = useState<Record<string, boolean>>({});

  const collector =
    collectors.find(({person}) => person.id === collectorId) ?? collectors[0] ?? buildCollector(recipient, []);
  const isBusinessOffered = colleagues.length > 0 && canCollectForBusiness(collector, recipient);
  const isBusinessPickup = isBusinessOffered && isBusinessChosen;

  const colleagueIds = colleagues.map(colleague => colleague.id);
  const colleagueItemsQuery = useServerQuery(
    queryKeys.pickups.colleagueItems(colleagueIds),
    scope => fetchCollectableItems(scope, colleagueIds),
    {
      enabled: isBusinessOffered,
      gcTime: 0,
      meta: {isPersisted: false},
    },
  );

  const colleagueItems = isBusinessPickup ? (colleagueItemsQuery.data ?? []) : [];
  const items = [...sortNewestFirst(ownItems), ...sortNewestFirst(colleagueItems)];
  const isSelected = (item: Item) => selectionOverrides[item.id] ?? isSelectedByDefault(item, collector.person.id);
  const selectedItems = items.filter(isSelected);

  return {
    collectors,
    collector,
    setCollectorId,
    isBusinessOffered,
    isBusinessPickup,
    setIsBusinessChosen,
    colleagueItemsQuery,
    items,
    selectedItems,
    /** The recipient, and each colleague who has a selected item. */
    addressees: [recipient, ...colleagues.filter(({id}) => selectedItems.some(item => item.recipientId === id))],
    toggleItem: (item: Item) => setSelectionOverrides({...selectionOverrides, [item.id]: !isSelected(item)}),
  };
}

export type PickupSelection = ReturnType<typeof usePickupSelection>;
