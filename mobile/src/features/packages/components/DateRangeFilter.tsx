import type {DateRange} from '@postnook/domain/items/itemFilter';
import {addCalendarDays} from '@postnook/domain/shared/time';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Chip} from '@app/components/primitives/chip';
import {Row} from '@app/components/primitives/layout';
import {Sheet} from '@app/components/primitives/sheet';
import {space} from '@app/theme/tokens';
import {useCalendarDates} from '../hooks/useCalendarDates';
import {DatePicker} from '@app/components/primitives/date-picker';

interface DateRangeProps {
  value: DateRange | null;
  onChange: (dateRange: DateRange | null) => void;
}

function useDateRangeOptions() {
  const {t} = useTranslation();
  const {today, formatCalendarDate} = useCalendarDates();
  const getLastDays = (dayCount: number) => ({startDate: addCalendarDays(today, 1 - dayCount), endDate: today});
  const presets = [
    {label: t('packages.dates.any'), range: null},
    {label: t('common.today'), range: getLastDays(1)},
    {label: t('packages.dates.lastDays', {count: 7}), range: getLastDays(7)},
    {label: t('packages.dates.lastDays', {count: 30}), range: getLastDays(30)},
  ];

  function formatRange(dateRange: DateRange | null): string {
    const preset = presets.find(
      ({range}) => range?.startDate === dateRange?.startDate && range?.endDate === dateRange?.endDate,
    );
    const dates = dateRange ? [...new Set([dateRange.startDate, dateRange.endDate])] : [];
    return preset?.label ?? dates.map(formatCalendarDate).join(' – ');
  }
  return {today, presets, formatRange};
}

function DateRangeForm({value, onChange}: DateRangeProps) {
  const {t} = useTranslation();
  const {today, presets, formatRange} = useDateRangeOptions();
  const [draft, setDraft] = useState(value);
  const [firstDate, setFirstDate] = useState<string | null>(null);

  /** The first tap chooses one day, and the second extends it to a range in either direction. */
  function selectDate(date: string): void {
    const otherDate = firstDate ?? date;
    setDraft(date < otherDate ? {startDate: date, endDate: otherDate} : {startDate: otherDate, endDate: date});
    setFirstDate(firstDate ? null : date);
  }

  return (
    <>
      <Row wrap style={{columnGap: space.xs}}>
        {presets.map(({label, range}) => (
          <Chip key={label} label={label} isSelected={label === formatRange(draft)} onPress={() => onChange(range)} />
        ))}
      </Row>
      <DatePicker initialDate={value?.endDate ?? today} maxDate={today} {...draft} onDatePress={selectDate} />
      <AppButton
        label={draft ? t('packages.dates.show', {dates: formatRange(draft)}) : t('packages.dates.choose')}
        disabled={!draft}
        onPress={() => onChange(draft)}
      />
    </>
  );
}

export function DateRangeFilter({value, onChange}: DateRangeProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = useDateRangeOptions().formatRange(value);
  const title = t('packages.dates.title');

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        icon={CalendarIcon}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <DateRangeForm
          value={value}
          onChange={dateRange => {
            setIsOpen(false);
            onChange(dateRange);
          }}
        />
      </Sheet>
    </>
  );
}
