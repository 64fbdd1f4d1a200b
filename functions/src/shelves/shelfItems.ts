import {hasSeveralMailrooms} from '@postnook/domain/mailrooms/mailroom';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {ShelfReference} from '@postnook/domain/shelves/shelfCheck';
import type {Database} from '../shared/database';
import {buildQuery} from '../shared/query';

/** The items that one transaction of a rename or a check writes. */
export const ITEMS_PER_TRANSACTION = 25;

/** With one open mailroom there is no mailroom filter, as in the app's lists. */
export function buildMailroomItemsQuery(database: Database, organisation: Organisation, mailroomId: string) {
  return buildQuery(database.items, organisation.id, hasSeveralMailrooms(organisation) ? mailroomId : null);
}

export function buildShelfItemsQuery(database: Database, organisation: Organisation, reference: ShelfReference) {
  return buildMailroomItemsQuery(database, organisation, reference.mailroomId)
    .where('closedAt', '==', null)
    .where('location', '==', reference.shelf);
}
