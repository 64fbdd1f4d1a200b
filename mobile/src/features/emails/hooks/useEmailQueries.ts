import {getDeliveryState} from '@postnook/domain/emails/outboxEmail';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchEmailGroup, watchFailedEmails} from '@app/repositories/emails';

export const MAX_LISTED_EMAIL_COUNT = 50;

export interface EmailGroup {
  groupId: string;
  emailCount: number;
}

/** The e-mails whose failure is shown on no package. */
export function useFailedEmailsQuery() {
  return useLiveQuery(queryKeys.emails.failed, scope => watchFailedEmails(scope, MAX_LISTED_EMAIL_COUNT));
}

/** Counts the e-mails of one Notify all by their state. A cancelled one had nothing left to say, and is in no count. */
export function useDeliveryCounts({groupId, emailCount}: EmailGroup) {
  const {data: emails = []} = useLiveQuery(
    queryKeys.emails.group(groupId),
    scope => watchEmailGroup(scope, groupId, emailCount),
    {meta: {isPersisted: false}},
  );
  const counts = {queued: emailCount - emails.length, delayed: 0, sent: 0, failed: 0, cancelled: 0};
  for (const email of emails) counts[getDeliveryState(email)] += 1;
  const {queued, delayed, sent, failed} = counts;
  return {queued, delayed, sent, failed};
}
