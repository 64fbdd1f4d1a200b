import type {ItemCriteria} from './itemFilter';

/** The arguments of a Firestore `where`, which the client and Admin SDKs share. */
type Condition = [field: string, operator: '==' | 'in' | '>=' | '<', value: unknown];

/** Returns the query conditions for `criteria`. The query's order is by `receivedAt`, descending. */
export function getItemConditions(criteria: ItemCriteria): Condition[] {
  const {statuses, direction, location, perishable, hasEmailFailure, receivedFrom, receivedBefore} = criteria;
  const conditions: Condition[] = [['status', 'in', statuses]];
  if (direction) conditions.push(['direction', '==', direction]);
  if (location !== undefined) conditions.push(['location', '==', location]);
  if (perishable) conditions.push(['perishable', '==', true]);
  // Unlike `!= null`, this is an equality filter, which leaves `receivedAt` as the only ordered field.
  if (hasEmailFailure) conditions.push(['emailFailure.willRetry', 'in', [true, false]]);
  if (receivedFrom !== undefined) conditions.push(['receivedAt', '>=', receivedFrom]);
  if (receivedBefore !== undefined) conditions.push(['receivedAt', '<', receivedBefore]);
  return conditions;
}
