import {MAX_HOLD_DAYS, changeItemsCallable, type StaffChange} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import {assertSenderChosen, type ItemChange} from '@postnook/domain/items/itemChange';
import {buildCompletionChange, buildForwardChange, completeRequestByChange} from '@postnook/domain/requests/resolution';
import {emptyResponseSchema} from '@postnook/domain/shared/callable';
import {AppError} from '@postnook/domain/shared/errors';
import {DAY_MS, getCalendarDate} from '@postnook/domain/shared/time';
import type {Transaction} from 'firebase-admin/firestore';
import {readAwayHolds} from '../items/awayHolds';
import {readItems, writeItemChanges} from '../items/itemWriter';
import {writeRequest} from '../requests/requestWriter';
import type {StaffCaller} from '../shared/caller';
import {getOrganisation} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {runChangeOnce} from './appliedChanges';
import {enqueueSentEmails} from './outboundSentEmail';
import {enqueueOutcomeEmails, type ItemVersions} from './outcomeEmails';

async function getHoldDate({database, getTime}: Dependencies, orgId: string, holdUntil: number): Promise<string> {
  if (holdUntil <= getTime() || holdUntil > getTime() + (MAX_HOLD_DAYS + 1) * DAY_MS) {
    throw new AppError('invalid_request', `holdUntil ${holdUntil} is not within the next ${MAX_HOLD_DAYS} days`, {
      problem: `Choose a date within the next ${MAX_HOLD_DAYS} days`,
    });
  }
  const {timeZone} = await getOrganisation(database, orgId);
  return getCalendarDate(holdUntil, timeZone);
}

async function buildItemChange(
  dependencies: Dependencies,
  actor: StaffCaller,
  change: StaffChange,
): Promise<ItemChange> {
  switch (change.action) {
    case 'hold': {
      const {holdUntil} = change;
      const holdDate = holdUntil === null ? null : await getHoldDate(dependencies, actor.orgId, holdUntil);
      return {kind: 'hold', actor, fields: {holdUntil}, parameters: {holdDate}};
    }
    case 'forward':
      return buildForwardChange(change, actor);
    case 'move':
    case 'found': {
      const {location} = change;
      return {kind: change.action === 'move' ? 'moved' : 'found', actor, fields: {location}, parameters: {location}};
    }
    default:
      return {kind: change.action, actor};
  }
}

async function readOpenRequests({database}: Dependencies, transaction: Transaction, items: Item[]) {
  const references = items.flatMap(({openRequestId}) =>
    openRequestId ? database.actionRequests.doc(openRequestId) : [],
  );
  if (references.length === 0) return [];
  return (await transaction.getAll(...references)).flatMap(snapshot => snapshot.data() ?? []);
}

export const changeItems = defineHandler(changeItemsCallable, async (dependencies, caller, request) => {
  const {getTime} = dependencies;
  const {orgId} = caller;
  const {changeId, itemIds, change} = request;
  const itemChange = await buildItemChange(dependencies, caller, change);

  return runChangeOnce(dependencies, {orgId, changeId}, emptyResponseSchema, async transaction => {
    const items = await readItems(dependencies, transaction, orgId, itemIds);
    if (change.action === 'mark_sent') items.forEach(assertSenderChosen);
    const openRequests = await readOpenRequests(dependencies, transaction, items);
    const awayHolds = await readAwayHolds(dependencies, transaction, change.action === 'tell_in_person' ? items : []);

    const unrequestedChanges: ItemVersions[] = [];
    for (const item of items) {
      const openRequest = openRequests.find(({id}) => id === item.openRequestId);
      const completedRequest = openRequest && completeRequestByChange(openRequest, change, caller, getTime());
      if (completedRequest) {
        writeItemChanges(dependencies, transaction, item, buildCompletionChange(completedRequest, caller), itemChange);
        writeRequest(dependencies, transaction, completedRequest);
      } else {
        const after = writeItemChanges(dependencies, transaction, item, itemChange, ...(awayHolds.get(item.id) ?? []));
        unrequestedChanges.push({before: item, after});
      }
    }
    if (change.action === 'mark_sent') enqueueSentEmails(dependencies, transaction, orgId, items);
    enqueueOutcomeEmails(dependencies, transaction, unrequestedChanges);
    return {};
  });
});
