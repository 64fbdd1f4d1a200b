import {getCalendarDate, getDayRange} from '@postnook/domain/shared/time';
import {useMembership} from '@app/hooks/contexts';
import {useNow} from '@app/hooks/useNow';
import {formatDay} from '@app/utils/format';

/** Today's date and a formatter for `yyyy-MM-dd` dates, in the organisation's time zone. */
export function useCalendarDates() {
  const {timeZone} = useMembership().organisation;
  const now = useNow();
  return {
    timeZone,
    today: getCalendarDate(now, timeZone),
    formatCalendarDate: (date: string) => formatDay(getDayRange(date, timeZone).start, timeZone, now),
  };
}
