import {directionSchema} from '@postnook/domain/items/item';
import {ATTENTION_FILTERS, getItemCriteria} from '@postnook/domain/items/itemFilter';
import {itemStatusSchema} from '@postnook/domain/items/status';
import {FIRST_MAILROOM_ID} from '@postnook/domain/mailrooms/mailroom';
import {canFilterByShelf} from '@postnook/domain/shelves/shelfFilter';
import {watchAlerts} from '@app/repositories/alerts';
import {watchBatchItems, watchOpenBatches} from '@app/repositories/batches';
import {watchItemsByTrackingNumber} from '@app/repositories/duplicates';
import {watchEmailGroup, watchFailedEmails} from '@app/repositories/emails';
import {watchExpectedItems, watchExpectedPickups} from '@app/repositories/expectedPickups';
import {watchItemCopies, watchNewestEvent} from '@app/repositories/item';
import {watchItemEvents} from '@app/repositories/itemHistory';
import {createSearchIndex, watchItemList, watchItemsByToken} from '@app/repositories/itemLists';
import {watchConnectionProbe} from '@app/repositories/membership';
import {watchNewestDrafts} from '@app/repositories/outbound';
import {watchCollectableItems} from '@app/repositories/pickup';
import {watchInPersonItems} from '@app/repositories/readyItems';
import {fetchClosedRecipientItems, watchOpenRecipientItems} from '@app/repositories/recipientItems';
import {countUnresolvedRequests, watchUnresolvedRequests} from '@app/repositories/requests';
import {fetchChangedRecipients, watchChangedRecipients} from '@app/repositories/roster';
import {watchStaffUsers} from '@app/repositories/staff';
import type {LiveSource, Scope} from '@app/firebase/documents';
import {watchShelfChecks, watchShelfItems} from '@app/repositories/shelves';
import {watchTransfers} from '@app/repositories/transfers';
import type {RecordedClient} from '../testing/recordedBackend';
import {waitForValue} from '../testing/waitForValue';

const FILTER_CONTEXT = {now: Date.UTC(2026, 2, 10), staleDays: 7, timeZone: 'UTC'};
const DATE_RANGE = {startDate: '2026-03-01', endDate: '2026-03-09'};

/** Returns the criteria of every filter that the Packages list offers. */
function listItemCriteria(mailroomId: string | null) {
  return (['open', 'closed', 'all', ...itemStatusSchema.options, ...ATTENTION_FILTERS] as const).flatMap(status =>
    [null, ...directionSchema.options].flatMap(direction =>
      [null, DATE_RANGE].flatMap(dateRange =>
        (canFilterByShelf(status) ? [null, {name: 'A1'}] : [null]).map(shelf =>
          getItemCriteria({status, direction, dateRange, shelf}, {...FILTER_CONTEXT, mailroomId}),
        ),
      ),
    ),
  );
}

/** Returns the lists that a phone limits to its mailroom when there are several. */
function listMailroomSources(organisationScope: Scope, mailroomId: string | null): LiveSource<unknown>[] {
  const scope = {...organisationScope, mailroomId};
  return [
    watchOpenBatches(scope),
    watchNewestDrafts(scope, 1),
    watchInPersonItems(scope, 1),
    watchUnresolvedRequests(scope),
    watchShelfItems(scope, 'A1'),
    ...listItemCriteria(mailroomId).map(criteria => watchItemList(organisationScope, criteria).source),
  ];
}

/** Sends every query of the app's repositories. `client` is an admin's. */
export async function runAppWorkload({scope, staffUser}: RecordedClient): Promise<void> {
  const sources: LiveSource<unknown>[] = [
    watchAlerts(scope, staffUser.id, {createdAfter: 0, maxCount: 1}),
    watchBatchItems(scope, 'batch'),
    watchItemsByTrackingNumber(scope, ['TBA1', 'TBA2']),
    watchConnectionProbe(scope),
    watchEmailGroup(scope, 'group', 1),
    ...[null, 'main'].flatMap(mailroomId => [
      watchExpectedPickups(scope, 0, {mailroomId, maxCount: 1}),
      watchExpectedItems(scope, 'recipient', {mailroomId, maxCount: 1}),
    ]),
    watchFailedEmails(scope, 1),
    watchTransfers(scope, FIRST_MAILROOM_ID, 'incoming', 1),
    watchTransfers(scope, FIRST_MAILROOM_ID, 'outgoing', 1),
    watchNewestEvent(scope),
    watchItemsByToken(scope, ['token']),
    watchShelfChecks(scope, FIRST_MAILROOM_ID),
    watchItemCopies(scope, 'item'),
    watchItemEvents(scope, 'item'),
    watchCollectableItems(scope, 'recipient'),
    watchOpenRecipientItems(scope, 'recipient'),
    watchChangedRecipients(scope, 0),
    watchStaffUsers(scope, true, 1),
    ...[null, FIRST_MAILROOM_ID].flatMap(mailroomId => listMailroomSources(scope, mailroomId)),
  ];
  await Promise.all(sources.map(source => waitForValue(source)));

  await createSearchIndex(scope).findItems(['token'], null, 1);
  await createSearchIndex(scope).countItems(['token'], 1);
  await fetchClosedRecipientItems(scope, 'recipient', null);
  await countUnresolvedRequests(scope);
  await fetchChangedRecipients(scope, 0);
}
