import {getEndDateRange} from '@postnook/domain/shared/endDate';
import {DatePicker} from '@app/components/primitives/date-picker';
import {useMembership} from '@app/hooks/contexts';
import {useNow} from '@app/hooks/useNow';

/** Picks a `yyyy-MM-dd` date from today to a year ahead. */
export function EndDatePicker({value, onChange}: {value: string | null; onChange: (date: string) => void}) {
  const {min, max} = getEndDateRange(useNow(), useMembership().organisation.timeZone);
  return (
    <DatePicker initialDate={min} minDate={min} maxDate={max} startDate={value ?? undefined} onDatePress={onChange} />
  );
}
