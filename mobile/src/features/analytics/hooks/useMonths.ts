import {addCalendarMonths, getCalendarMonth} from '@postnook/domain/analytics/period';
import {useMembership} from '@app/hooks/contexts';
import {useNow} from '@app/hooks/useNow';

const MAX_MONTH_COUNT = 36;

/** The current month, and the months to choose from: newest first, and none from before the organisation. */
export function useMonths() {
  const {timeZone, createdAt} = useMembership().organisation;
  const currentMonth = getCalendarMonth(useNow(), timeZone);
  const firstMonth = getCalendarMonth(createdAt, timeZone);
  const earlierMonths = Array.from({length: MAX_MONTH_COUNT - 1}, (_, index) =>
    addCalendarMonths(currentMonth, -1 - index),
  );
  return {currentMonth, months: [currentMonth, ...earlierMonths.filter(month => month >= firstMonth)]};
}
