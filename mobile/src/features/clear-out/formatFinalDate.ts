import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

/** Formats a `yyyy-MM-dd` date as "Friday 14 May". */
export function formatFinalDate(finalDate: string): string {
  return format(parseISO(finalDate), 'EEEE d MMMM');
}
