import type {PushGateway} from '@postnook/domain/alerts/pushGateway';
import {DAY_MS} from '@postnook/domain/shared/time';
import type {Database} from '../shared/database';

const ALERT_RETENTION_MS = 90 * DAY_MS;

/** Delivers an alert as a `staffAlerts` document, which the staff member's app listens for. */
export function createFirestorePushGateway(database: Database, getTime: () => number): Pick<PushGateway, 'send'> {
  return {
    async send(staffId, title, body, itemId) {
      const staffUser = (await database.staffUsers.doc(staffId).get()).data();
      if (!staffUser) throw new Error(`No staff document exists for staffId ${staffId}`);
      const reference = database.staffAlerts.doc();
      const now = getTime();
      await reference.create({
        id: reference.id,
        orgId: staffUser.orgId,
        staffId,
        title,
        body,
        itemId: itemId ?? null,
        createdAt: now,
        deleteAt: new Date(now + ALERT_RETENTION_MS),
      });
    },
  };
}
