import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Switch, View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {TextColumn} from '@app/components/primitives/layout';
import {NameText} from '@app/components/primitives/name-text';
import {Touchable} from '@app/components/primitives/touchable';
import {useTheme} from '@app/theme/ThemeContext';
import type {ColorName} from '@app/theme/themes';
import {useStyles} from './styles';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** A line under the subtitle that stands out. */
  highlight?: string;
  /** An `IconTile`, an `Avatar` or a `Thumbnail`. */
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be tapped; `null` shows nothing. */
  trailing?: ReactNode;
  /** What a screen reader says for `trailing`, after the row's text. */
  trailingLabel?: string;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  highlight,
  leading,
  trailing,
  trailingLabel,
  onPress,
  disabled,
}: ListRowProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const content = (
    <>
      {leading}
      <TextColumn name={title}>
        <NameText color={titleColor}>{title}</NameText>
        {subtitle ? (
          <AppText variant="label" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {highlight ? (
          <AppText variant="label" weight="bold" color="accentText">
            {highlight}
          </AppText>
        ) : null}
      </TextColumn>
      {trailing === undefined && onPress ? <ChevronRight size={18} color={colors.textSecondary} /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, highlight, trailingLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({value, onChange, disabled, ...props}: ToggleRowProps) {
  const {colors} = useTheme();
  const toggle = (
    <Switch
      // Unlike `View`, the native switch ignores `aria-label`.
      accessibilityLabel={props.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{false: colors.inputBorder, true: colors.accent}}
      thumbColor={colors.paper}
      ios_backgroundColor={colors.inputBorder}
    />
  );
  return <ListRow {...props} trailing={toggle} />;
}
