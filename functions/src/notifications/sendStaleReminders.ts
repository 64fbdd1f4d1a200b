import {groupByRecipient} from '@postnook/domain/items/groupByRecipient';
import type {Item} from '@postnook/domain/items/item';
import {markReminded} from '@postnook/domain/items/itemTransitions';
import {MAX_NOTIFY_ITEM_COUNT} from '@postnook/domain/notifications/callables';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import {DAY_MS} from '@postnook/domain/shared/time';
import {formatInTimeZone} from 'date-fns-tz';
import {randomUUID} from 'node:crypto';
import pMap from 'p-map';
import {readItems, writeItemChanges} from '../items/itemWriter';
import {enqueueEmail} from '../outbox/enqueueEmail';
import type {Dependencies} from '../shared/dependencies';
import {readPages} from '../shared/paging';
import {buildQuery} from '../shared/query';
import {reminderEmail} from './reminderEmail';

const DAYTIME_START_HOUR = 9;
const DAYTIME_END_HOUR = 18;
const PAGE_SIZE = 200;
const TRANSACTION_CONCURRENCY = 10;

function isDaytime(time: number, timeZone: string): boolean {
  const hour = Number(formatInTimeZone(time, timeZone, 'H'));
  return hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR;
}

/** A reminder waits while the recipient has only just been told, a request is open, or the item is not at hand. */
function needsReminder(item: Item, now: number): boolean {
  const {status, remindedAt, notifiedAt, openRequestId, transfer, isMissing} = item;
  const isAtHand = !transfer && !isMissing;
  const isRecentlyNotified = notifiedAt !== null && notifiedAt > now - DAY_MS;
  return status === 'awaiting_pickup' && remindedAt === null && !isRecentlyNotified && !openRequestId && isAtHand;
}

async function findStaleItems({database}: Dependencies, {id: orgId, staleDays}: Organisation, now: number) {
  const query = buildQuery(database.items, orgId)
    .where('status', '==', 'awaiting_pickup')
    .where('remindedAt', '==', null)
    .where('receivedAt', '<', now - staleDays * DAY_MS)
    .orderBy('receivedAt');
  const staleItems: Pick<Item, 'id' | 'recipientId'>[] = [];
  for await (const page of readPages(query, PAGE_SIZE)) {
    staleItems.push(...page.filter(item => needsReminder(item, now)).map(({id, recipientId}) => ({id, recipientId})));
  }
  return staleItems;
}

/** Sets `remindedAt` in the transaction that enqueues the e-mail, so that no other run reminds of the same items. */
function enqueueReminder(dependencies: Dependencies, orgId: string, recipientId: string, staleItemIds: string[]) {
  const {database, getTime} = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const now = getTime();
    const items = await readItems(dependencies, transaction, orgId, staleItemIds.slice(0, MAX_NOTIFY_ITEM_COUNT));
    const dueItems = items.filter(item => item.recipientId === recipientId && needsReminder(item, now));
    if (dueItems.length === 0) return;

    for (const item of dueItems) writeItemChanges(dependencies, transaction, markReminded(item, now));
    const content = reminderEmail.buildContent({recipientId, itemIds: dueItems.map(item => item.id)});
    enqueueEmail(dependencies, transaction, {id: `reminder-${randomUUID()}`, orgId, content});
  });
}

/** Enqueues for each recipient one reminder for their stale items that have had none, in the organisation's daytime. */
export async function sendStaleReminders(dependencies: Dependencies, organisation: Organisation): Promise<void> {
  const now = dependencies.getTime();
  if (!isDaytime(now, organisation.timeZone)) return;

  await pMap(
    groupByRecipient(await findStaleItems(dependencies, organisation, now)),
    ([recipientId, items]) =>
      enqueueReminder(
        dependencies,
        organisation.id,
        recipientId,
        items.map(item => item.id),
      ),
    {concurrency: TRANSACTION_CONCURRENCY},
  );
}
