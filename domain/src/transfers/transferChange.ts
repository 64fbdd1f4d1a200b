import type {FinalNotice, Item} from '../items/item';
import {assertItemOpen, assertNotInTransit, type ItemChange} from '../items/itemChange';
import type {Actor} from '../items/itemEvent';
import {isActionAllowed} from '../items/status';
import {getMailroom} from '../mailrooms/mailroom';
import type {Organisation} from '../organisations/organisation';
import {AppError} from '../shared/errors';
import {resolveShelf} from '../shelves/shelfNames';
import type {TransferStep} from './callables';

interface TransferContext {
  organisation: Pick<Organisation, 'mailrooms' | 'shelfRenames'>;
  actor: Actor;
  now: number;
}

type Move = Pick<ItemChange, 'kind'> & Pick<Item, 'mailroomId' | 'location' | 'transfer'>;

function getSendMove(item: Item, toMailroomId: string, sentAt: number): Move | null {
  if (item.mailroomId === toMailroomId) return null;
  assertNotInTransit(item);
  const transfer = {fromMailroomId: item.mailroomId, fromLocation: item.location, toMailroomId, sentAt};
  return {kind: 'transfer_sent', mailroomId: toMailroomId, location: null, transfer};
}

function getMove(item: Item, step: TransferStep, now: number): Move | null {
  const {id, mailroomId, transfer} = item;
  switch (step.action) {
    case 'send':
      return getSendMove(item, step.mailroomId, now);
    case 'receive':
      if (!transfer && mailroomId === step.mailroomId) return null;
      return {kind: 'transfer_received', mailroomId: step.mailroomId, location: step.location ?? null, transfer: null};
    case 'undo':
      if (!transfer) throw new AppError('status_conflict', `Item ${id} is not in transit`);
      return {
        kind: 'transfer_undone',
        mailroomId: transfer.fromMailroomId,
        location: transfer.fromLocation,
        transfer: null,
      };
  }
}

/** A notice ends when its date passes in transit, because the recipient could not collect on the last day. */
function getFinalNotice({finalNotice, transfer}: Item, now: number): FinalNotice | null {
  if (!finalNotice || !transfer) return finalNotice;
  return transfer.sentAt <= finalNotice.collectBy && finalNotice.collectBy < now ? null : finalNotice;
}

/** Returns the change that `step` makes to `item`, or `null` when a colleague has already done the same. */
export function getTransferChange(
  item: Item,
  step: TransferStep,
  {organisation, actor, now}: TransferContext,
): ItemChange | null {
  assertItemOpen(item);
  if (item.direction !== 'inbound')
    throw new AppError('status_conflict', `Outbound item ${item.id} cannot be transferred`);
  const move = getMove(item, step, now);
  if (!move) return null;

  const {kind, mailroomId, transfer} = move;
  const {id, name, isClosed} = getMailroom(organisation, mailroomId);
  if (isClosed) throw new AppError('mailroom_closed', `Mailroom ${id} is closed`, {name});
  const location = resolveShelf(organisation, mailroomId, move.location);
  // `inReview` ends because the item's batch stays in the mailroom that scanned it.
  const fields = {mailroomId, location, transfer, finalNotice: getFinalNotice(item, now), inReview: false};
  return {kind, actor, fields, parameters: {mailroomName: name, location}};
}

/** Whether the item now waits in another mailroom than the one that its recipient last heard of. */
export function hasItemArrived(before: Item, after: Item): boolean {
  return after.transfer === null && after.mailroomId !== (before.transfer?.fromMailroomId ?? before.mailroomId);
}

/** Whether `copy` is a second photo of the label of `original`, taken in the mailroom to which that was sent. */
export function isArrivalScan(copy: Item, original: Item): boolean {
  return (
    original.transfer?.toMailroomId === copy.mailroomId &&
    copy.transfer === null &&
    isActionAllowed(copy.status, 'remove')
  );
}
