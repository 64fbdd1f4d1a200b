import type {EmailFailure} from '../emails/emailFailure';
import {isCollectionEmail} from '../emails/emailKindName';
import type {Item} from './item';

// The changes to an item that are not entries of its history. They also apply to a closed item.

/** Reserves the item for the arrival e-mail `emailId`, so that no other call announces it too. */
export function reserveForEmail(item: Item, emailId: string): Item {
  return {...clearCollectionEmailFailure(item), pendingEmailId: emailId};
}

/** Ends the reservation for `emailId`. Another e-mail's reservation stays. */
export function releaseFromEmail(item: Item, emailId: string): Item {
  return item.pendingEmailId === emailId ? {...item, pendingEmailId: null} : item;
}

/**
 * An item shows one failure. Returns it unchanged when it already shows that of an e-mail which `failure`'s does not
 * replace, such as the answer to a request.
 */
export function showEmailFailure(item: Item, failure: EmailFailure): Item {
  const shown = item.emailFailure;
  const canReplace =
    !shown || shown.emailId === failure.emailId || (isCollectionEmail(shown.kind) && isCollectionEmail(failure.kind));
  return canReplace ? {...item, emailFailure: failure} : item;
}

/** Clears the failure of `emailId`. Another e-mail's failure stays. */
export function clearEmailFailure(item: Item, emailId: string): Item {
  return item.emailFailure?.emailId === emailId ? {...item, emailFailure: null} : item;
}

/** For when the recipient no longer needs the e-mail: they have a newer one, were told in person, or have collected. */
export function clearCollectionEmailFailure(item: Item): Item {
  return item.emailFailure && isCollectionEmail(item.emailFailure.kind) ? {...item, emailFailure: null} : item;
}

/** For a merge of two records of one person. It ends the e-mails to the merged record, and keeps the status. */
export function moveToRecipient(item: Item, recipientId: string): Item {
  return {...clearCollectionEmailFailure(item), recipientId, pendingEmailId: null};
}

export function markNotificationUnconfirmed(item: Item): Item {
  return {...item, isNotificationUnconfirmed: true};
}

export function markReminded(item: Item, now: number): Item {
  return {...item, remindedAt: now};
}

/** Records that staff had the item before them on its shelf. */
export function markSeen(item: Item): Item {
  return {...item, shelfVersion: item.shelfVersion + 1};
}

export function finishReview(item: Item): Item {
  return {...item, inReview: false};
}

export function removePhotos(item: Item): Item {
  return {...item, photoKey: null, damagePhotoKeys: []};
}
