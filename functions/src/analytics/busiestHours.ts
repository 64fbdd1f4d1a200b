import type {Analytics} from '@postnook/domain/analytics/callables';
import {HOURS_PER_DAY, HOURS_PER_WEEK} from '@postnook/domain/analytics/hoursOfWeek';
import {isArrival, type LedgerEntry} from '@postnook/domain/ledger/ledgerEntry';
import {countBy} from 'es-toolkit';
import {createLocalTimeConverter} from './localTime';

export function countByHourOfWeek(entries: LedgerEntry[], timeZone: string): Analytics['hours'] {
  const convertToLocalTime = createLocalTimeConverter(timeZone);

  function getHourOfWeek({at}: LedgerEntry): number {
    const localTime = convertToLocalTime(at);
    const daysSinceMonday = (localTime.getUTCDay() + 6) % 7;
    return daysSinceMonday * HOURS_PER_DAY + localTime.getUTCHours();
  }

  function countEntries(selectedEntries: LedgerEntry[]): number[] {
    const counts = countBy(selectedEntries, getHourOfWeek);
    return Array.from({length: HOURS_PER_WEEK}, (_, hourOfWeek) => counts[hourOfWeek] ?? 0);
  }

  return {
    received: countEntries(entries.filter(isArrival)),
    pickedUp: countEntries(entries.filter(({kind}) => kind === 'pickup')),
  };
}
