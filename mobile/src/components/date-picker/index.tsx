import {Calendar, type CalendarProps, type CalendarTheme} from '@marceloterreiro/flash-calendar';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useId, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {IconButton} from '@app/components/icon-button';
import {useTheme} from '@app/theme/ThemeContext';
import {MIN_TOUCH_SIZE} from '@app/theme/tokens';
import {getCalendarTheme, useStyles} from './styles';

/** Every date is `yyyy-MM-dd`. */
interface DatePickerProps {
  initialDate: string;
  minDate?: string;
  maxDate: string;
  startDate?: string;
  endDate?: string;
  onDatePress: (date: string) => void;
}

const DayButton: CalendarProps['CalendarPressableComponent'] = props => <Pressable role="button" {...props} />;
const formatMonth = (date: Date) => format(date, 'MMMM yyyy');
const formatWeekDay = (date: Date) => format(date, 'EEEEEE');
const formatDayNumber = (date: Date) => format(date, 'd');

export function DatePicker({initialDate, minDate, maxDate, startDate, endDate, onDatePress}: DatePickerProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const theme = useTheme();
  const instanceId = useId();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = format(addMonths(parseISO(initialDate), monthOffset), 'yyyy-MM');
  const calendarTheme: CalendarTheme = useMemo(() => getCalendarTheme(theme), [theme]);
  const activeRanges = useMemo(
    () => (startDate ? [{startId: startDate, endId: endDate ?? startDate}] : []),
    [startDate, endDate],
  );

  return (
    <View>
      <Calendar
        calendarInstanceId={instanceId}
        calendarMonthId={`${month}-01`}
        calendarMinDateId={minDate}
        calendarMaxDateId={maxDate}
        calendarActiveDateRanges={activeRanges}
        calendarFirstDayOfWeek="monday"
        calendarMonthHeaderHeight={MIN_TOUCH_SIZE}
        calendarWeekHeaderHeight={28}
        calendarDayHeight={MIN_TOUCH_SIZE}
        calendarRowHorizontalSpacing={0}
        calendarRowVerticalSpacing={0}
        getCalendarMonthFormat={formatMonth}
        getCalendarWeekDayFormat={formatWeekDay}
        getCalendarDayFormat={formatDayNumber}
        CalendarPressableComponent={DayButton}
        onCalendarDayPress={onDatePress}
        theme={calendarTheme}
      />
      <IconButton
        icon={ChevronLeft}
        label={t('packages.calendar.previousMonth')}
        disabled={minDate?.startsWith(month)}
        onPress={() => setMonthOffset(monthOffset - 1)}
        style={styles.previous}
      />
      <IconButton
        icon={ChevronRight}
        label={t('packages.calendar.nextMonth')}
        disabled={maxDate.startsWith(month)}
        onPress={() => setMonthOffset(monthOffset + 1)}
        style={styles.next}
      />
    </View>
  );
}
