import type {PushGateway} from '@postnook/domain/alerts/pushGateway';
import type {Database} from '../shared/database';

/** Delivers an alert as a `staffAlerts` document, which the staff member's app listens for. */
export function createFirestorePushGateway(database: Database, getTime: () => number): Pick<PushGateway, 'send'> {
  return {
    async send(staffId, title, body, itemId) {
      const staffUser = (await database.staffUsers.doc(staffId).get()).data();
      if (!staffUser) throw new Error(`No staff document exists for staffId ${staffId}`);
      const reference = database.staffAlerts.doc();
      await reference.create({
        id: reference.id,
        orgId: staffUser.orgId,
        staffId,
        title,
        body,
        itemId: itemId ?? null,
        createdAt: getTime(),
      });
    },
  };
}
