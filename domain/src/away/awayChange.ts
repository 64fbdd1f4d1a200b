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

type HoldFields = Pick<Item, 'status' | 'holdUntil' | 'perishable'>;

/** Returns whether the item's hold is that of the absence that ends at `awayUntil`. */
export function isHeldForAbsence({status, holdUntil, perishable}: HoldFields, awayUntil: number | null): boolean {
  return !perishable && status === 'held' && holdUntil !== null && holdUntil === awayUntil;
}

/** Returns the hold or the release that an absence causes for one of its recipient's items, or `null` for neither. */
export function getAwayChange(
  item: HoldFields,
  {awayUntil, previousAwayUntil, timeZone, actor}: AwayUpdate,
): ItemChange | null {
  const {status, holdUntil, perishable} = item;
  if (perishable || holdUntil === awayUntil) return null;
  const followsAbsence = isHeldForAbsence(item, previousAwayUntil);
  if (awayUntil === null) return followsAbsence ? {kind: 'release', actor} : null;

  const endsTooEarly = status === 'held' && holdUntil !== null && holdUntil < awayUntil;
  if (status !== 'awaiting_pickup' && !followsAbsence && !endsTooEarly) return null;
  const holdDate = getCalendarDate(awayUntil, timeZone);
  return {kind: 'hold', actor, fields: {holdUntil: awayUntil}, parameters: {holdDate}};
}
