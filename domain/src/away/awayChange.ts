import type {Item} from '../items/item';
import type {ItemChange} from '../items/itemChange';
import type {Actor} from '../items/itemEvent';
import {getCalendarDate} from '../shared/time';

export interface AwayUpdate {
  /** The last moment of the absence; `null` when there is none. */
  awayUntil: number | null;
  /** The absence that this one replaces. A hold that ends with it follows the new date. */
  previousAwayUntil: number | null;
  timeZone: string;
  actor: Actor;
}

/** Returns the hold or the release that an absence causes for one of its recipient's items, or `null` for neither. */
export function getAwayChange(
  {status, holdUntil, perishable}: Pick<Item, 'status' | 'holdUntil' | 'perishable'>,
  {awayUntil, previousAwayUntil, timeZone, actor}: AwayUpdate,
): ItemChange | null {
  if (perishable || holdUntil === awayUntil) return null;
  const hasEndDate = status === 'held' && holdUntil !== null;
  const followsAbsence = hasEndDate && holdUntil === previousAwayUntil;
  if (awayUntil === null) return followsAbsence ? {kind: 'release', actor} : null;

  const endsTooEarly = hasEndDate && holdUntil < awayUntil;
  if (status !== 'awaiting_pickup' && !followsAbsence && !endsTooEarly) return null;
  const holdDate = getCalendarDate(awayUntil, timeZone);
  return {kind: 'hold', actor, fields: {holdUntil: awayUntil}, parameters: {holdDate}};
}
