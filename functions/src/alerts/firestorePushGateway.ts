import type {PushGateway} from '@postnook/domain/alerts/pushGateway';
import {staffAlertSchema} from '@postnook/domain/alerts/staffAlert';
import {DAY_MS} from '@postnook/domain/shared/time';
import type {Database} from '../shared/database';

const ALERT_RETENTION_MS = 90 * DAY_MS;

/** Delivers an alert as a `staffAlerts` document, which the staff member's app listens for. */
export function createFirestorePushGateway(database: Database, getTime: () => number): Pick<PushGateway, 'send'> {
  return {
    async send(staffId, code, parameters, itemId) {
      const staffUser = (await database.staffUsers.doc(staffId).get()).data();
      if (!staffUser) throw new Error(`No staff document exists for staffId ${staffId}`);
      const reference = database.staffAlerts.doc();
      const now = getTime();
      const {orgId} = staffUser;
      const alert = staffAlertSchema.parse({
        id: reference.id,
        orgId,
        staffId,
        code,
        parameters,
        itemId,
        createdAt: now,
      });
      await reference.create({...alert, deleteAt: new Date(now + ALERT_RETENTION_MS)});
    },
  };
}
