import type {Recipient} from '../recipients/recipient';
import type {Item} from './item';
import {isActionAllowed, isClosedStatus, type ItemAction} from './status';

/** What staff can do to an item: a status action, or one of the commands that leave the status as it is. */
export type ItemCommand = Exclude<ItemAction, 'clear_recipient'> | 'resend' | 'move' | 'log_again';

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
  'forward',
  'return_to_sender',
  'discard',
  'remove',
];

export function isCommandAllowed({status, emailFailure}: Item, command: ItemCommand): boolean {
  switch (command) {
    case 'resend':
      // After a failure, Resend repeats the failed e-mail instead.
      return (status === 'awaiting_pickup' || status === 'held') && !emailFailure;
    case 'move':
      return !isClosedStatus(status);
    case 'log_again':
      return isClosedStatus(status);
    default:
      return isActionAllowed(status, command);
  }
}

/** A recipient without an e-mail address can only be told in person. */
export function getItemCommands(item: Item, recipient?: Pick<Recipient, 'email'>): ItemCommand[] {
  const commands = COMMANDS.filter(command => isCommandAllowed(item, command));
  return recipient?.email === null
    ? commands.filter(command => command !== 'notify' && command !== 'resend')
    : commands;
}
