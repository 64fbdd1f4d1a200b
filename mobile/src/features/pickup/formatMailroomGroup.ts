import type {MailroomGroup} from '@postnook/domain/mailrooms/mailroomGroups';
import {i18n} from '@app/i18n';

/** "2 at North Hall" */
export function formatMailroomGroup({mailroom, isInTransit, items}: MailroomGroup): string {
  return i18n.t(isInTransit ? 'pickup.elsewhere.inTransit' : 'pickup.elsewhere.waiting', {
    count: items.length,
    mailroom: mailroom.name,
  });
}
