import type {Recipient} from '../recipients/recipient';
import type {Item} from './item';
import {isActionAllowed, isClosedStatus, type ItemAction} from './status';

/** What staff can do to an item: a status action, or one of the commands that leave the status as it is. */
export type ItemCommand =
  Exclude<ItemAction, 'clear_recipient'> | 'resend' | 'move' | 'transfer' | 'log_again' | 'send_record';

/** In the order of Item detail's buttons: the first command that an item allows is its main one. */
const COMMANDS: ItemCommand[] = [
  'set_recipient',
  'notify',
  'pick_up',
  'mark_sent',
  'log_again',
  'tell_in_person',
  'release',
  'resend',
  'hold',
  'move',
  'change_recipient',
  'send_record',
  'transfer',
  'forward',
  'return_to_sender',
  'discard',
  'remove',
];

const EMAIL_COMMANDS: ItemCommand[] = ['notify', 'resend', 'send_record'];

/** These invite the recipient to collect the package. */
const ANNOUNCEMENT_COMMANDS: ItemCommand[] = ['notify', 'tell_in_person', 'resend'];

/** These need the package to be in its mailroom. */
const SHELVED_ITEM_COMMANDS: ItemCommand[] = [...ANNOUNCEMENT_COMMANDS, 'pick_up', 'move', 'transfer'];

export function isCommandAllowed(item: Item, command: ItemCommand): boolean {
  const {status, direction, emailFailure, transfer, isMissing} = item;
  if (transfer && SHELVED_ITEM_COMMANDS.includes(command)) return false;
  if (isMissing && ANNOUNCEMENT_COMMANDS.includes(command)) return false;
  switch (command) {
    case 'resend':
      // After a failure, Resend repeats the failed e-mail instead.
      return (status === 'awaiting_pickup' || status === 'held') && !emailFailure;
    case 'move':
      return !isClosedStatus(status);
    case 'transfer':
      return direction === 'inbound' && !isClosedStatus(status);
    case 'log_again':
      return isClosedStatus(status);
    case 'send_record':
      return direction === 'inbound' && item.recipientId !== null && status !== 'voided';
    default:
      return isActionAllowed(status, command);
  }
}

type Addressee = Pick<Recipient, 'email' | 'archived'>;

function isCommandOffered({status}: Item, command: ItemCommand, recipient: Addressee | undefined): boolean {
  // A recipient without an e-mail address can only be told in person.
  if (EMAIL_COMMANDS.includes(command)) return recipient?.email !== null;
  // Someone who is still here is told first, and then asks for it.
  if (command === 'forward' && status === 'awaiting_notification') return recipient?.archived === true;
  return true;
}

export function getItemCommands(item: Item, recipient?: Addressee, hasSeveralMailrooms = false): ItemCommand[] {
  const commands = hasSeveralMailrooms ? COMMANDS : COMMANDS.filter(command => command !== 'transfer');
  return commands.filter(command => isCommandAllowed(item, command) && isCommandOffered(item, command, recipient));
}
