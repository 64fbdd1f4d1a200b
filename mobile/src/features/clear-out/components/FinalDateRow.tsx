import {getEndDateRange} from '@postnook/domain/shared/endDate';
import {addCalendarDays} from '@postnook/domain/shared/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DatePicker} from '@app/components/primitives/date-picker';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Sheet} from '@app/components/primitives/sheet';
import {useMembership} from '@app/hooks/contexts';
import {useNow} from '@app/hooks/useNow';
import {formatFinalDate} from '../formatFinalDate';

/** Picks a `yyyy-MM-dd` date from tomorrow to a year ahead. */
export function FinalDateRow({value, onChange}: {value: string; onChange: (date: string) => void}) {
  const {t} = useTranslation();
  const {min: today, max} = getEndDateRange(useNow(), useMembership().organisation.timeZone);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const closePicker = () => setIsPickerVisible(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={CalendarDays} tone="info" />}
        title={formatFinalDate(value)}
        subtitle={t('clearOut.finalDate')}
        onPress={() => setIsPickerVisible(true)}
      />
      <Sheet isVisible={isPickerVisible} onClose={closePicker} title={t('clearOut.finalDate')}>
        <DatePicker
          initialDate={value}
          minDate={addCalendarDays(today, 1)}
          maxDate={max}
          startDate={value}
          onDatePress={date => {
            closePicker();
            onChange(date);
          }}
        />
      </Sheet>
    </>
  );
}
