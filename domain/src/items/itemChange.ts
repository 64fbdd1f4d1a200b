import {AppError} from '../shared/errors';
import type {Item} from './item';
import type {Actor, EventParameters, ItemEventKind} from './itemEvent';
import {clearCollectionEmailFailure, markSeen} from './itemTransitions';
import {ITEM_ACTIONS, getTargetStatus, isActionAllowed, isClosedStatus, type ItemAction} from './status';

/** They change only with an action, or through a function of itemTransitions.ts. */
type NotificationField = 'pendingEmailId' | 'isNotificationUnconfirmed' | 'emailFailure' | 'notifiedAt' | 'remindedAt';

/** One entry of an item's history, and the fields that change with it. */
export interface ItemChange {
  kind: ItemEventKind;
  actor: Actor;
  fields?: Partial<
    Omit<Item, 'id' | 'orgId' | 'direction' | 'status' | 'closedAt' | 'packageNumber' | NotificationField>
  >;
  parameters?: EventParameters;
}

function isItemAction(kind: ItemEventKind): kind is ItemAction {
  return ITEM_ACTIONS.some(action => action === kind);
}

export function assertItemOpen(item: Item): void {
  if (isClosedStatus(item.status)) {
    throw new AppError('item_closed', `Item ${item.id} is closed with status ${item.status}`, {
      status: item.status,
      name: item.closedByName ?? '',
    });
  }
}

export function assertNotInTransit({id, mailroomId, transfer}: Item): void {
  if (transfer) throw new AppError('item_in_transit', `Item ${id} is in transit to mailroom ${mailroomId}`);
}

/** The sender of an outbound item is e-mailed when it is marked sent. */
export function assertSenderChosen(item: Item): void {
  assertItemOpen(item);
  if (item.direction === 'outbound' && !item.recipientId) {
    throw new AppError('recipient_required', `Outbound item ${item.id} has no recipientId to be marked sent for`);
  }
}

function getActionFields(item: Item, action: ItemAction, now: number): Partial<Item> {
  switch (action) {
    case 'set_recipient':
    case 'change_recipient':
    case 'clear_recipient':
      return {
        recipientVersion: item.recipientVersion + 1,
        householdName: null,
        isInPerson: false,
        suggestions: [],
        matchDoubt: null,
        notifiedAt: null,
        remindedAt: null,
        finalNotice: null,
        holdUntil: null,
        pendingEmailId: null,
        isNotificationUnconfirmed: false,
        emailFailure: null,
        openRequestId: null,
      };
    case 'notify':
    case 'tell_in_person':
      return {
        ...clearCollectionEmailFailure(item),
        notifiedAt: now,
        pendingEmailId: null,
        inReview: false,
        nameSpans: [],
      };
    case 'hold':
      return {finalNotice: null};
    case 'release':
      return {holdUntil: null};
    case 'pick_up':
      return {pickupDurationMs: now - item.receivedAt};
    default:
      return {};
  }
}

function getClosingFields(item: Item, actor: Actor, now: number): Partial<Item> {
  return {
    closedAt: now,
    closedByName: actor.name,
    transfer: null,
    holdUntil: null,
    pendingEmailId: null,
    emailFailure: clearCollectionEmailFailure(item).emailFailure,
    openRequestId: null,
    inReview: false,
    isMissing: false,
  };
}

/** A move does not end `isMissing`, because a whole list can be moved without each item being in hand. */
function applyFields(item: Item, {kind, fields}: ItemChange): Item {
  const changedItem = {...item, ...fields};
  if (changedItem.location !== null) assertNotInTransit(changedItem);
  if (kind === 'missing') return {...changedItem, isMissing: true};
  if (kind === 'found') return markSeen({...changedItem, isMissing: false});
  const isMoved = changedItem.location !== item.location || changedItem.mailroomId !== item.mailroomId;
  return isMoved && kind !== 'shelf_renamed' ? markSeen(changedItem) : changedItem;
}

/** Returns `item` after `change`. Throws when the item is closed, or when its status does not allow the action. */
export function applyItemChange(item: Item, change: ItemChange, now: number): Item {
  const {kind, actor, fields} = change;
  // A receipt, an answer or a record is sent after its item has closed.
  if (kind !== 'email_failed' && kind !== 'record_sent') assertItemOpen(item);
  if (kind === 'pick_up' || kind === 'found') assertNotInTransit(item);
  if (!isItemAction(kind)) return applyFields(item, change);

  if (!isActionAllowed(item.status, kind)) {
    throw new AppError('status_conflict', `Action ${kind} is not allowed for item ${item.id} in status ${item.status}`);
  }
  const status = getTargetStatus(kind);
  const closingFields = isClosedStatus(status) ? getClosingFields(item, actor, now) : {};
  return {...item, ...getActionFields(item, kind, now), ...fields, ...closingFields, status};
}
