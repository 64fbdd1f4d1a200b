import type {Item} from '../items/item';
import type {Organisation} from '../organisations/organisation';
import {hasSeveralMailrooms, type Mailroom} from './mailroom';

type LocatedItem = Pick<Item, 'mailroomId' | 'transfer'>;

/** The items that wait in one mailroom, or those that are in transit to it. */
export interface MailroomGroup<Grouped extends LocatedItem = Item> {
  mailroom: Mailroom;
  isInTransit: boolean;
  items: Grouped[];
}

/** Whether staff in `mailroomId` can hand `item` over. A `null` `mailroomId` stands for the only open mailroom. */
export function isItemInMailroom(item: LocatedItem, mailroomId: string | null): boolean {
  return item.transfer === null && (mailroomId === null || item.mailroomId === mailroomId);
}

/** Returns the groups in the order of the organisation's mailrooms, with those in transit last. */
export function groupByMailroom<Grouped extends LocatedItem>(
  {mailrooms}: Pick<Organisation, 'mailrooms'>,
  items: Grouped[],
): MailroomGroup<Grouped>[] {
  return [false, true]
    .flatMap(isInTransit =>
      mailrooms.map(mailroom => ({
        mailroom,
        isInTransit,
        items: items.filter(item => item.mailroomId === mailroom.id && (item.transfer !== null) === isInTransit),
      })),
    )
    .filter(group => group.items.length > 0);
}

/** An only mailroom that has no directions and no opening hours has nothing to tell a recipient. */
export function hasCollectionDetails(
  organisation: Pick<Organisation, 'mailrooms'>,
  {directions, openingHours}: Mailroom,
): boolean {
  return hasSeveralMailrooms(organisation) || directions !== null || openingHours !== null;
}
