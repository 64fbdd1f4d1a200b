import {z} from 'zod';

export const OPEN_INBOUND_STATUSES = ['unmatched', 'awaiting_notification', 'awaiting_pickup', 'held'] as const;
export const OPEN_STATUSES = [...OPEN_INBOUND_STATUSES, 'draft'] as const;
export const CLOSED_STATUSES = ['picked_up', 'forwarded', 'discarded', 'returned', 'sent', 'voided'] as const;

export const itemStatusSchema = z.enum([...OPEN_STATUSES, ...CLOSED_STATUSES]);
export type ItemStatus = z.infer<typeof itemStatusSchema>;

interface Transition {
  from: readonly ItemStatus[];
  to: ItemStatus;
}

/** Every status change. The server's checks and the app's buttons both come from this table. */
const TRANSITIONS = {
  set_recipient: {from: ['unmatched'], to: 'awaiting_notification'},
  change_recipient: {from: ['awaiting_notification', 'awaiting_pickup', 'held'], to: 'awaiting_notification'},
  clear_recipient: {from: ['awaiting_notification'], to: 'unmatched'},
  notify: {from: ['awaiting_notification'], to: 'awaiting_pickup'},
  tell_in_person: {from: ['awaiting_notification'], to: 'awaiting_pickup'},
  hold: {from: ['awaiting_pickup', 'held'], to: 'held'},
  release: {from: ['held'], to: 'awaiting_pickup'},
  pick_up: {from: ['awaiting_pickup', 'held'], to: 'picked_up'},
  forward: {from: OPEN_INBOUND_STATUSES, to: 'forwarded'},
  discard: {from: ['unmatched', 'awaiting_pickup', 'held'], to: 'discarded'},
  return_to_sender: {from: OPEN_INBOUND_STATUSES, to: 'returned'},
  remove: {from: ['unmatched', 'awaiting_notification', 'draft'], to: 'voided'},
  mark_sent: {from: ['draft'], to: 'sent'},
} as const satisfies Record<string, Transition>;

export type ItemAction = keyof typeof TRANSITIONS;
export const ITEM_ACTIONS = Object.keys(TRANSITIONS) as ItemAction[];

export function isClosedStatus(status: ItemStatus): boolean {
  return CLOSED_STATUSES.some(closedStatus => closedStatus === status);
}

export function isActionAllowed(status: ItemStatus, action: ItemAction): boolean {
  const transition: Transition = TRANSITIONS[action];
  return transition.from.includes(status);
}

export function getTargetStatus(action: ItemAction): ItemStatus {
  return TRANSITIONS[action].to;
}
