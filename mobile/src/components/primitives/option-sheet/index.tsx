import Check from 'lucide-react-native/icons/check';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Sheet, type SheetProps} from '@app/components/primitives/sheet';
import {Touchable} from '@app/components/primitives/touchable';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'isTall'> {
  options: readonly {value: Value; label: string; detail?: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks one of a few values, and closes. `children` follow the options. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: PropsWithChildren<OptionSheetProps<Value>>) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option, index) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={index}
              role="radio"
              label={option.detail ? `${option.label}, ${option.detail}` : option.label}
              aria-checked={isChecked}
              style={[styles.option, isChecked && styles.checked]}
              onPress={() => {
                sheetProps.onClose();
                onChange(option.value);
              }}
            >
              <AppText weight={isChecked ? 'bold' : 'regular'} style={styles.label}>
                {option.label}
              </AppText>
              {option.detail ? (
                <AppText variant="label" color="textSecondary">
                  {option.detail}
                </AppText>
              ) : null}
              {isChecked && <Check size={20} color={colors.accentText} />}
            </Touchable>
          );
        })}
      </View>
      {children}
    </Sheet>
  );
}
