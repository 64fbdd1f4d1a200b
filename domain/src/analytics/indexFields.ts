import type {Item} from '../items/item';

/** Returns the number of UTC months from January 1970 to `time`. */
export function getMonthIndex(time: number): number {
  const date = new Date(time);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

/** Returns the stored fields that let the analytics queries use equality filters. */
export function getAnalyticsIndexFields({direction, status, isRepeatArrival, receivedAt}: Item) {
  return {
    isReceived: direction === 'inbound' && status !== 'voided' && !isRepeatArrival,
    receivedMonth: getMonthIndex(receivedAt),
  };
}
