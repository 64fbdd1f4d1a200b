import type {Alert} from '@postnook/domain/alerts/staffAlert';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';

const MAX_SEND_ATTEMPTS = 2;

async function sendWithRetry({pushGateway, logger}: Dependencies, staffId: string, alert: Alert): Promise<void> {
  for (let attempt = 1; attempt <= MAX_SEND_ATTEMPTS; attempt++) {
    try {
      return await pushGateway.send(staffId, alert.code, alert.parameters, alert.itemId);
    } catch (error) {
      logger.error('Push gateway is unreachable', {staffId, attempt, error: String(error)});
    }
  }
}

/** Alerts every active staff member of the organisation. An unreachable gateway does not fail the caller's work. */
export async function alertStaff(dependencies: Dependencies, orgId: string, alert: Alert): Promise<void> {
  const {docs} = await buildQuery(dependencies.database.staffUsers, orgId).where('active', '==', true).get();
  await Promise.all(docs.map(({id}) => sendWithRetry(dependencies, id, alert)));
}
