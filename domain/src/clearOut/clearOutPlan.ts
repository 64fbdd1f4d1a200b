import {intersection} from 'es-toolkit/array';
import {MAX_CHANGE_ITEM_COUNT} from '../items/callables';
import {chunkByRecipient} from '../items/groupByRecipient';
import type {Item} from '../items/item';
import type {ItemCriteria} from '../items/itemFilter';
import {OPEN_INBOUND_STATUSES} from '../items/status';
import type {Recipient} from '../recipients/recipient';
import type {ChunkResult, ConfirmedItem} from './callables';
import {exclusionReasonSchema, getExclusionReason, type ClearOutStep, type ExclusionReason} from './exclusion';

export interface Exclusion {
  item: Item;
  reason: ExclusionReason;
}

/** What a step does to a list of items. Each item is in `items` or in `exclusions`. */
export interface ClearOutPlan {
  step: ClearOutStep;
  items: Item[];
  exclusions: Exclusion[];
}

function splitItems(step: ClearOutStep, items: Item[], getReason: (item: Item) => ExclusionReason | null) {
  const plan: ClearOutPlan = {step, items: [], exclusions: []};
  for (const item of items) {
    const reason = getReason(item);
    if (reason) plan.exclusions.push({item, reason});
    else plan.items.push(item);
  }
  return plan;
}

export function planClearOut(
  step: ClearOutStep,
  items: Item[],
  recipientsById: ReadonlyMap<string, Recipient>,
  now: number,
): ClearOutPlan {
  return splitItems(step, items, item =>
    getExclusionReason(item, recipientsById.get(item.recipientId ?? ''), step, now),
  );
}

/** Returns the items of each call. A recipient's items share a call, so that they share an e-mail. */
export function chunkPlan({items}: ClearOutPlan, maxSize = MAX_CHANGE_ITEM_COUNT): ConfirmedItem[][] {
  const itemsById = new Map(items.map(({id, mailroomId, location}) => [id, {id, mailroomId, location}]));
  const addressedItems = items.map(({id, recipientId}) => ({id, recipientId: recipientId ?? id}));
  return chunkByRecipient(addressedItems, maxSize).map(itemIds => itemIds.flatMap(id => itemsById.get(id) ?? []));
}

/** Returns `plan` as the server applied it: the items that it left out join the exclusions. */
export function applyChunkResults(plan: ClearOutPlan, results: ChunkResult[]): ClearOutPlan {
  const reasonsById = new Map(
    results.flatMap(({exclusions}) => exclusions.map(({itemId, reason}) => [itemId, reason])),
  );
  const {items, exclusions} = splitItems(plan.step, plan.items, item => reasonsById.get(item.id) ?? null);
  return {...plan, items, exclusions: [...exclusions, ...plan.exclusions]};
}

export function countRecipients(items: Item[]): number {
  return new Set(items.flatMap(item => item.recipientId ?? [])).size;
}

export function groupExclusions({exclusions}: ClearOutPlan): {reason: ExclusionReason; items: Item[]}[] {
  return exclusionReasonSchema.options
    .map(reason => ({reason, items: exclusions.filter(entry => entry.reason === reason).map(({item}) => item)}))
    .filter(({items}) => items.length > 0);
}

/** Narrows a Packages filter to its open inbound items. Returns `null` when it can hold none. */
export function getClearOutCriteria(criteria: ItemCriteria): ItemCriteria | null {
  const statuses = intersection(criteria.statuses, OPEN_INBOUND_STATUSES);
  return statuses.length > 0 && criteria.direction !== 'outbound' ? {...criteria, statuses} : null;
}
