import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Touchable} from '@app/components/primitives/touchable';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {useFontScale} from '@app/theme/useFontScale';
import {useStyles} from './styles';

interface SegmentedControlProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const fontScale = Math.min(useFontScale(), MAX_BAR_FONT_SCALE);
  // The segments are equal at the default font scale. Enlarged labels take the width that each needs, and then wrap.
  const minWidth = `${Math.floor(99 / options.length / Math.max(1, fontScale))}%` as const;
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, {minWidth}]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                weight="bold"
                align="center"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
