import {useCalendar, type CalendarDayMetadata} from '@marceloterreiro/flash-calendar';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {IconButton} from '@app/components/primitives/icon-button';
import {Column, Row} from '@app/components/primitives/layout';
import {Touchable} from '@app/components/primitives/touchable';
import {useStyles} from './styles';

/** Every date is `yyyy-MM-dd`. */
interface DatePickerProps {
  /** Sets the month that shows first. */
  initialDate: string;
  minDate?: string;
  maxDate: string;
  /** The selected day, or the first day of the selected range. */
  startDate?: string;
  endDate?: string;
  onDatePress: (date: string) => void;
}

function Day({day, onPress}: {day: CalendarDayMetadata; onPress: (date: string) => void}) {
  const styles = useStyles();
  if (day.isDifferentMonth) return <View style={styles.day} />;
  const isSelected = day.state === 'active';
  const isRangeEdge = day.isStartOfRange || day.isEndOfRange;
  return (
    <Touchable
      label={format(day.date, 'EEEE d MMMM')}
      aria-selected={isSelected}
      disabled={day.isDisabled}
      onPress={() => onPress(day.id)}
      style={[
        styles.day,
        day.isToday && !isSelected && styles.today,
        isSelected && (isRangeEdge ? styles.rangeEdge : styles.inRange),
        day.isDisabled && styles.disabled,
      ]}
    >
      <AppText weight={isRangeEdge || day.isToday ? 'bold' : 'medium'} color={isRangeEdge ? 'onPrimary' : 'text'}>
        {day.displayLabel}
      </AppText>
    </Touchable>
  );
}

/** One month. It uses the library's hook only, as its `Calendar` has no screen-reader labels or month buttons. */
export function DatePicker({initialDate, minDate, maxDate, startDate, endDate, onDatePress}: DatePickerProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = format(addMonths(parseISO(initialDate), monthOffset), 'yyyy-MM');
  const {calendarRowMonth, weekDaysList, weeksList} = useCalendar({
    calendarMonthId: `${month}-01`,
    calendarMinDateId: minDate,
    calendarMaxDateId: maxDate,
    calendarActiveDateRanges: startDate ? [{startId: startDate, endId: endDate ?? startDate}] : [],
    calendarFirstDayOfWeek: 'monday',
    getCalendarMonthFormat: date => format(date, 'MMMM yyyy'),
    getCalendarWeekDayFormat: date => format(date, 'EEEEEE'),
    getCalendarDayFormat: date => format(date, 'd'),
  });

  return (
    <Column>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('packages.calendar.previousMonth')}
          disabled={minDate?.startsWith(month)}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText weight="bold" role="heading">
          {calendarRowMonth}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('packages.calendar.nextMonth')}
          disabled={maxDate.startsWith(month)}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row aria-hidden>
        {weekDaysList.map(name => (
          <AppText key={name} variant="caption" color="textSecondary" align="center" style={styles.weekDay}>
            {name}
          </AppText>
        ))}
      </Row>
      {weeksList.map((week, index) => (
        <Row key={index}>
          {week.map(day => (
            <Day key={day.id} day={day} onPress={onDatePress} />
          ))}
        </Row>
      ))}
    </Column>
  );
}
