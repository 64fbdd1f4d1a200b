import type {ItemCriteria} from './itemFilter';
import type {ItemStatus} from './status';

/** The arguments of a Firestore `where`, which the client and Admin SDKs share. */
type Condition = [field: string, operator: '==' | 'in' | '>=' | '<', value: unknown];

const OUTBOUND_STATUSES: ItemStatus[] = ['draft', 'sent'];
/** Stands for an empty list of statuses, which Firestore refuses. */
const NO_STATUS = 'none';

/**
 * Every status but `voided` implies a direction, so filtering by status saves each other filter a second index. Only
 * the filter for failed e-mails lists `voided` with other statuses, and only an inbound voided item can have one.
 */
function getStatusConditions({statuses, direction}: ItemCriteria): Condition[] {
  if (!direction) return [['status', 'in', statuses]];
  if (statuses.every(status => status === 'voided'))
    return [
      ['status', 'in', statuses],
      ['direction', '==', direction],
    ];
  const matching = statuses.filter(status => OUTBOUND_STATUSES.includes(status) === (direction === 'outbound'));
  return [['status', 'in', matching.length > 0 ? matching : [NO_STATUS]]];
}

/** Returns the query conditions for `criteria`. The query's order is by `receivedAt`, descending. */
export function getItemConditions(criteria: ItemCriteria): Condition[] {
  const {mailroomId, location, perishable, hasEmailFailure, receivedFrom, receivedBefore} = criteria;
  const conditions = getStatusConditions(criteria);
  if (mailroomId) conditions.push(['mailroomId', '==', mailroomId]);
  if (location !== undefined) conditions.push(['location', '==', location]);
  if (perishable) conditions.push(['perishable', '==', true]);
  if (criteria.isMissing) conditions.push(['isMissing', '==', true]);
  // Unlike `!= null`, this is an equality filter, which leaves `receivedAt` as the only ordered field.
  if (hasEmailFailure) conditions.push(['emailFailure.willRetry', 'in', [true, false]]);
  if (criteria.finalNoticeExpiries) conditions.push(['finalNotice.isExpired', 'in', criteria.finalNoticeExpiries]);
  if (receivedFrom !== undefined) conditions.push(['receivedAt', '>=', receivedFrom]);
  if (receivedBefore !== undefined) conditions.push(['receivedAt', '<', receivedBefore]);
  return conditions;
}
