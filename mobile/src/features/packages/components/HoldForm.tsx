import {MAX_HOLD_DAYS} from '@postnook/domain/items/callables';
import {addCalendarDays, getCalendarDate, getDayRange} from '@postnook/domain/shared/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {formatDate} from '@app/utils/format';
import {useCalendarDates} from '../hooks/useCalendarDates';
import {DatePicker} from '@app/components/primitives/date-picker';

interface HoldFormProps {
  currentHoldUntil: number | null;
  isLoading: boolean;
  onSubmit: (holdUntil: number | null) => void;
}

export function HoldForm({currentHoldUntil, isLoading, onSubmit}: HoldFormProps) {
  const {t} = useTranslation();
  const {today, timeZone} = useCalendarDates();
  const currentDate = currentHoldUntil === null ? undefined : getCalendarDate(currentHoldUntil, timeZone);
  const [endDate, setEndDate] = useState(currentDate && currentDate >= today ? currentDate : undefined);
  const holdUntil = endDate ? getDayRange(endDate, timeZone).end - 1 : null;

  return (
    <>
      <AppText color="textSecondary">{t('packages.hold.message')}</AppText>
      <DatePicker
        initialDate={endDate ?? today}
        minDate={today}
        maxDate={addCalendarDays(today, MAX_HOLD_DAYS - 1)}
        startDate={endDate}
        onDatePress={date => setEndDate(date === endDate ? undefined : date)}
      />
      <AppButton
        label={holdUntil ? t('packages.hold.until', {date: formatDate(holdUntil, timeZone)}) : t('packages.hold.noEnd')}
        requiresConnection
        isLoading={isLoading}
        onPress={() => onSubmit(holdUntil)}
      />
    </>
  );
}
