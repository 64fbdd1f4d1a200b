import type {Recipient} from '../recipients/recipient';
import type {Item} from './item';
import {isActionAllowed, isClosedStatus, type ItemAction} from './status';

/** What staff can do to an item: a status action, or one of the commands that leave the status as it is. */
export type ItemCommand = Exclude<ItemAction, 'clear_recipient'> | 'resend' | 'move' | 'log_again' | 'send_record';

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
  'forward',
  'return_to_sender',
  'discard',
  'remove',
];

const EMAIL_COMMANDS: ItemCommand[] = ['notify', 'resend', 'send_record'];

export function isCommandAllowed(item: Item, command: ItemCommand): boolean {
  const {status, emailFailure} = item;
  switch (command) {
    case 'resend':
      // After a failure, Resend repeats the failed e-mail instead.
      return (status === 'awaiting_pickup' || status === 'held') && !emailFailure;
    case 'move':
      return !isClosedStatus(status);
    case 'log_again':
      return isClosedStatus(status);
    case 'send_record':
      return item.direction === 'inbound' && item.recipientId !== null && status !== 'voided';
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

export function getItemCommands(item: Item, recipient?: Addressee): ItemCommand[] {
  return COMMANDS.filter(command => isCommandAllowed(item, command) && isCommandOffered(item, command, recipient));
}
