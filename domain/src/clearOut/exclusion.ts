import {z} from 'zod';
import type {Item} from '../items/item';
import {isActionAllowed, isClosedStatus} from '../items/status';
import type {Recipient} from '../recipients/recipient';
import {getAwayUntil} from '../recipients/recipientStatus';

export const CLOSING_ACTIONS = ['return_to_sender', 'discard', 'forward'] as const;

export const clearOutStepSchema = z.discriminatedUnion('action', [
  /** `finalDate` is the last day to collect, in the organisation's time zone. */
  z.object({action: z.literal('send_notice'), finalDate: z.iso.date()}),
  /** `includesUnreachable` also closes the items that no final notice can be delivered for. */
  z.object({action: z.enum(CLOSING_ACTIONS), includesUnreachable: z.boolean()}),
]);

export type ClearOutStep = z.infer<typeof clearOutStepSchema>;
export type ClearOutAction = ClearOutStep['action'];
export type ClosingAction = (typeof CLOSING_ACTIONS)[number];
type ClosingStep = Exclude<ClearOutStep, {action: 'send_notice'}>;

/** Why a step leaves an item out, in the order in which the app lists them. */
export const exclusionReasonSchema = z.enum([
  'collected',
  'closed',
  'moved',
  'notice_failed',
  'date_not_reached',
  'not_warned',
  'already_warned',
  'email_pending',
  'away',
  'held',
  'open_request',
  'no_forward_address',
  'no_email',
  'unmatched',
  'not_notified',
  'missing',
  'in_transit',
  'in_review',
]);

export type ExclusionReason = z.infer<typeof exclusionReasonSchema>;

export function getForwardAddress(recipient: Recipient | undefined): string | null {
  return recipient?.archived ? recipient.forwardAddress : null;
}

/** Returns the reason that applies to every step. */
function getCommonReason(item: Item, recipient: Recipient | undefined, now: number): ExclusionReason | null {
  if (item.status === 'picked_up') return 'collected';
  if (isClosedStatus(item.status)) return 'closed';
  if (item.isMissing) return 'missing';
  if (item.transfer) return 'in_transit';
  if (item.inReview) return 'in_review';
  if (recipient && getAwayUntil(recipient, now) !== null) return 'away';
  if (item.status === 'held') return 'held';
  return item.openRequestId ? 'open_request' : null;
}

function getAddressReason(recipient: Recipient | undefined): ExclusionReason | null {
  if (!recipient) return 'unmatched';
  return recipient.email === null ? 'no_email' : null;
}

function getNoticeReason(item: Item, recipient: Recipient | undefined): ExclusionReason | null {
  if (item.finalNotice) return 'already_warned';
  if (item.pendingEmailId) return 'email_pending';
  return getAddressReason(recipient) ?? (item.status === 'awaiting_pickup' ? null : 'not_notified');
}

/** Returns `null` when a delivered notice's date has passed, or when the step waives a notice that cannot be delivered. */
function getWarningReason(
  item: Item,
  recipient: Recipient | undefined,
  {includesUnreachable}: ClosingStep,
  now: number,
): ExclusionReason | null {
  if (item.finalNotice) return item.finalNotice.collectBy < now ? null : 'date_not_reached';
  if (item.pendingEmailId) return 'email_pending';
  const unreachableReason = item.emailFailure?.kind === 'final_notice' ? 'notice_failed' : getAddressReason(recipient);
  if (!unreachableReason) return 'not_warned';
  return includesUnreachable ? null : unreachableReason;
}

function getActionReason(item: Item, recipient: Recipient | undefined, {action}: ClosingStep): ExclusionReason | null {
  if (!isActionAllowed(item.status, action)) return 'not_notified';
  return action === 'forward' && !getForwardAddress(recipient) ? 'no_forward_address' : null;
}

/** Returns why `step` leaves the inbound `item` out, or `null` when it applies. The app previews what the server decides. */
export function getExclusionReason(
  item: Item,
  recipient: Recipient | undefined,
  step: ClearOutStep,
  now: number,
): ExclusionReason | null {
  const commonReason = getCommonReason(item, recipient, now);
  if (commonReason) return commonReason;
  if (step.action === 'send_notice') return getNoticeReason(item, recipient);
  return getWarningReason(item, recipient, step, now) ?? getActionReason(item, recipient, step);
}
