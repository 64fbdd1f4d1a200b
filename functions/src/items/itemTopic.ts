import type {EmailFailure} from '@postnook/domain/emails/emailFailure';
import {isCollectionEmail} from '@postnook/domain/emails/emailKindName';
import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import {
  clearCollectionEmailFailure,
  clearEmailFailure,
  markNotificationUnconfirmed,
  releaseFromEmail,
  reserveForEmail,
  showEmailFailure,
} from '@postnook/domain/items/itemTransitions';
import type {Transaction} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import type {EmailOutcome, EmailTopic} from '../outbox/emailKind';
import type {OutboxEntry} from '../outbox/outboxEntry';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import {readAwayHolds} from './awayHolds';
import {writeItemChanges} from './itemWriter';

interface ItemTopicDefinition<Content> {
  findItemIds(dependencies: Dependencies, content: Content, orgId: string | null): string[] | Promise<string[]>;
  /** Whether the e-mail is still about `item`. It is checked before each attempt, and again when recording the result. */
  isItemCovered?(item: Item, content: Content, emailId: string): boolean;
  /** Returns the event that the delivered e-mail adds to the item's history. */
  getSentEventKind?(item: Item): ItemChange['kind'];
  /** Returns the fields and the parameters of that event. */
  getSentDetails?(content: Content): Pick<ItemChange, 'fields' | 'parameters'>;
  /** Receives the items that a possibly delivered e-mail ceased to cover while it was being sent. It may only write. */
  handleStaleItems?(dependencies: Dependencies, transaction: Transaction, content: Content, items: Item[]): void;
  /** Whether the e-mail holds its items' `pendingEmailId` until it is finished. */
  reservesItems?: boolean;
}

interface ItemUpdate {
  item: Item;
  changes?: ItemChange[];
}

/** A retry that fails adds nothing to the item's history unless the failure differs from the one that it shows. */
function isFailureShown({emailFailure: shown}: Item, {emailId, reason, willRetry}: EmailFailure): boolean {
  return shown?.emailId === emailId && shown.reason === reason && shown.willRetry === willRetry;
}

function getFailureUpdate(item: Item, failure: EmailFailure): ItemUpdate {
  if (isFailureShown(item, failure)) return {item};
  const {emailId, willRetry, serverReply} = failure;
  return {
    item: showEmailFailure(willRetry ? item : releaseFromEmail(item, emailId), failure),
    changes: [{kind: 'email_failed', actor: SYSTEM_ACTOR, parameters: {serverReply}}],
  };
}

/**
 * Returns the topic of a kind of e-mail that is about items, open or closed. Its documents come oldest first. An e-mail
 * that invites collection is drafted without the items that are missing at that attempt.
 */
export function defineItemTopic<Content>(definition: ItemTopicDefinition<Content>): EmailTopic<Content, Item> {
  const {findItemIds, isItemCovered = () => true, getSentEventKind, reservesItems = false} = definition;

  async function findItems(
    dependencies: Dependencies,
    transaction: Transaction,
    {orgId}: OutboxEntry,
    content: Content,
  ) {
    const {database} = dependencies;
    const references = (await findItemIds(dependencies, content, orgId)).map(itemId => database.items.doc(itemId));
    if (references.length === 0) return [];
    return getReadableDocuments(await transaction.getAll(...references)).filter(item => item.orgId === orgId);
  }

  function getUpdate(item: Item, entry: OutboxEntry, content: Content, outcome: EmailOutcome): ItemUpdate {
    const {id: emailId, actor} = entry;
    const isCovered = isItemCovered(item, content, emailId);
    const clearedItem = clearEmailFailure(item, emailId);

    if (outcome.status === 'unconfirmed') {
      const mayBeNotified = reservesItems && isCovered && outcome.documentIds.includes(item.id);
      return {item: mayBeNotified ? markNotificationUnconfirmed(item) : item};
    }
    if (outcome.status === 'requeued') {
      const needsReservation = reservesItems && item.emailFailure?.emailId === emailId && !item.pendingEmailId;
      return {item: needsReservation ? reserveForEmail(clearedItem, emailId) : clearedItem};
    }
    if (outcome.status === 'failed' && isCovered) return getFailureUpdate(item, outcome.failure);

    const releasedItem = releaseFromEmail(clearedItem, emailId);
    if (outcome.status !== 'sent' || !isCovered || !outcome.documentIds.includes(item.id)) return {item: releasedItem};
    return {
      item: isCollectionEmail(entry.content.kind) ? clearCollectionEmailFailure(releasedItem) : releasedItem,
      changes: getSentEventKind ? [{kind: getSentEventKind(item), actor, ...definition.getSentDetails?.(content)}] : [],
    };
  }

  return {
    async findDocuments(dependencies, entry, content) {
      const items = await dependencies.database.firestore.runTransaction(
        transaction => findItems(dependencies, transaction, entry, content),
        {readOnly: true},
      );
      return items
        .filter(item => isItemCovered(item, content, entry.id))
        .filter(item => !(item.isMissing && isCollectionEmail(entry.content.kind)))
        .sort((first, second) => first.receivedAt - second.receivedAt);
    },

    async recordOutcome(dependencies, transaction, entry, content, outcome) {
      let failedItemId: string | null = null;
      const storedItems = await findItems(dependencies, transaction, entry, content);
      const awayHolds = await readAwayHolds(dependencies, transaction, storedItems);
      for (const storedItem of storedItems) {
        const {item, changes = []} = getUpdate(storedItem, entry, content, outcome);
        if (changes.some(({kind}) => kind === 'notify')) changes.push(...(awayHolds.get(item.id) ?? []));
        if (changes.length > 0 || !isDeepStrictEqual(item, storedItem)) {
          writeItemChanges(dependencies, transaction, item, ...changes);
        }
        if (item.emailFailure?.emailId === entry.id) failedItemId ??= item.id;
      }
      if (outcome.status === 'sent' || outcome.status === 'unconfirmed') {
        const staleItems = storedItems.filter(
          item => outcome.documentIds.includes(item.id) && !isItemCovered(item, content, entry.id),
        );
        definition.handleStaleItems?.(dependencies, transaction, content, staleItems);
      }
      return failedItemId;
    },
  };
}
