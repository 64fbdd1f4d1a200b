import type {Item} from '@postnook/domain/items/item';
import {groupByMailroom, hasCollectionDetails, type MailroomGroup} from '@postnook/domain/mailrooms/mailroomGroups';
import {formatItemCount} from '@postnook/domain/notifications/template';
import type {Organisation} from '@postnook/domain/organisations/organisation';

/** Where and when to collect some items, as an e-mail or a page words it. */
export interface CollectionPoint {
  title: string;
  /** Which of the items it is for. `null` when it is for all of them. */
  itemCount: string | null;
  directions: string | null;
  openingHours: string | null;
  isInTransit: boolean;
}

export const IN_TRANSIT_ADVICE = 'Not ready to collect yet. We’ll e-mail you when it arrives.';

export function formatGroupTitle({mailroom, isInTransit}: MailroomGroup): string {
  return `${isInTransit ? 'On its way to' : 'Collect at'} ${mailroom.name}`;
}

export function getCollectionPoint(group: MailroomGroup): CollectionPoint {
  const {mailroom, isInTransit} = group;
  const {directions, openingHours} = mailroom;
  return {title: formatGroupTitle(group), itemCount: null, directions, openingHours, isInTransit};
}

/** Returns one point for each group of the open `items`, and none when there is nothing to tell. */
export function listCollectionPoints(organisation: Organisation, items: Item[]): CollectionPoint[] {
  const groups = groupByMailroom(organisation, items);
  return groups
    .filter(group => hasCollectionDetails(organisation, group.mailroom))
    .map(group => ({...getCollectionPoint(group), itemCount: groups.length > 1 ? formatItemCount(group.items) : null}));
}
