import {formatMonth} from '@postnook/domain/analytics/period';
import type {LucideIcon} from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@app/components/primitives/chip';
import {Row} from '@app/components/primitives/layout';
import {space} from '@app/theme/tokens';
import {OptionSheet} from '@app/components/primitives/option-sheet';
import {useMailroomOptions} from '../hooks/useMailroomOptions';
import {useMonths} from '../hooks/useMonths';

interface OptionChipProps<Value> {
  title: string;
  icon: LucideIcon;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionChip<Value>({icon, ...props}: OptionChipProps<Value>) {
  const [isVisible, setIsVisible] = useState(false);
  const label = props.options.find(({value}) => value === props.value)?.label ?? props.title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${props.title}, ${label}`}
        icon={icon}
        opensSheet
        onPress={() => setIsVisible(true)}
      />
      <OptionSheet {...props} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}

interface ScopeChipsProps {
  /** `null` while the period is not a month. */
  month: string | null;
  mailroomId: string | null;
  onMonthChange: (month: string) => void;
  onMailroomChange: (mailroomId: string | null) => void;
}

/** Chooses the month and the mailroom. It renders nothing when neither applies. */
export function ScopeChips({month, mailroomId, onMonthChange, onMailroomChange}: ScopeChipsProps) {
  const {t} = useTranslation();
  const {months} = useMonths();
  const mailroomOptions = useMailroomOptions();
  if (month === null && mailroomOptions.length === 0) return null;

  return (
    <Row wrap style={{columnGap: space.xs}}>
      {month !== null && (
        <OptionChip
          title={t('analytics.month')}
          icon={Calendar}
          options={months.map(value => ({value, label: formatMonth(value)}))}
          value={month}
          onChange={onMonthChange}
        />
      )}
      {mailroomOptions.length > 0 && (
        <OptionChip
          title={t('analytics.mailroom')}
          icon={MapPin}
          options={mailroomOptions}
          value={mailroomId}
          onChange={onMailroomChange}
        />
      )}
    </Row>
  );
}
