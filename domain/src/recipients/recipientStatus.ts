import type {Item} from '../items/item';
import {isClosedStatus} from '../items/status';
import {AUTO_MATCH_THRESHOLD} from '../matching/scoreRecipient';
import {AppError} from '../shared/errors';
import type {Recipient} from './recipient';

/** Returns false for a guest and for a merged or erased record, which no label, list, count or import includes. */
export function isOnRoster({isGuest, mergedIntoId, erasedAt}: Recipient): boolean {
  return !isGuest && mergedIntoId === null && erasedAt === null;
}

export function assertOnRoster(recipient: Recipient): void {
  if (!isOnRoster(recipient))
    throw new AppError('not_found', `Recipient ${recipient.id} is a guest, or was merged or erased`);
}

export function isGuestExpired({guestUntil}: Recipient, now: number): boolean {
  return guestUntil !== null && guestUntil < now;
}

/** Returns the last moment of the recipient's absence, or `null` unless they are away at `now`. */
export function getAwayUntil({awayUntil, archived}: Recipient, now: number): number | null {
  return !archived && awayUntil !== null && awayUntil >= now ? awayUntil : null;
}

/** Returns the archived recipient whom an open inbound item is assigned to, or whom its label most likely names. */
export function findMovedOutAddressee(item: Item, recipientsById: ReadonlyMap<string, Recipient>): Recipient | null {
  if (item.direction === 'outbound' || isClosedStatus(item.status)) return null;
  const [suggestion] = item.suggestions;
  const suggestedId = suggestion && suggestion.score >= AUTO_MATCH_THRESHOLD ? suggestion.recipientId : null;
  const addressee = recipientsById.get(item.recipientId ?? suggestedId ?? '');
  return addressee?.archived && isOnRoster(addressee) ? addressee : null;
}
