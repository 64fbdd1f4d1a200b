import {draftConfirmationEmail} from '../mail/confirmationTemplate';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatUntil} from '../mail/format';
import {describePackages} from '../pickups/pickupPersonTemplates';
import type {GuestDetails} from './guestWriter';

export async function draftGuestConfirmationEmail(
  context: DraftContext,
  {recipientId, name, guestUntil}: GuestDetails & {recipientId: string},
): Promise<Draft> {
  const recipient = await getRecipient(context, recipientId);
  const until = formatUntil(guestUntil, context.organisation.timeZone);
  return draftConfirmationEmail(context, recipient, {
    target: {page: 'confirm_guest', name, guestUntil},
    subject: 'Confirm your guest',
    change: `let your guest “${name}” collect ${describePackages('your', recipient)}${until}`,
  });
}
