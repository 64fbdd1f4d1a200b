import {outboxEmailSchema} from '@postnook/domain/emails/outboxEmail';
import {limit, orderBy, where} from 'firebase/firestore';
import {buildQuery, watchDocuments, type Scope} from '@app/firebase/documents';

/** Watches the e-mails whose failure is shown on no item, newest first. */
export function watchFailedEmails(scope: Scope, maxCount: number) {
  const constraints = [where('needsAttention', '==', true), orderBy('createdAt', 'desc'), limit(maxCount)];
  return watchDocuments(buildQuery(scope, 'outbox', ...constraints), outboxEmailSchema);
}

/** Watches the `emailCount` e-mails of one Notify all. */
export function watchEmailGroup(scope: Scope, groupId: string, emailCount: number) {
  const constraints = [where('groupIds', 'array-contains', groupId), limit(emailCount)];
  return watchDocuments(buildQuery(scope, 'outbox', ...constraints), outboxEmailSchema);
}
