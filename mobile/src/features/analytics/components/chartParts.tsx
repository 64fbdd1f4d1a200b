import {View, type GestureResponderEvent, type ViewProps} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const LEGEND_MARK_STYLE = {width: 8, height: 8, borderRadius: 2};

export function AxisLabel({text}: {text: string | number}) {
  return (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {text}
    </AppText>
  );
}

/** Shows the value of a chart's selection. */
export function ChartLegend({text}: {text: string}) {
  const {colors} = useTheme();
  return (
    <Row justify="flex-end" gap="xs" aria-hidden>
      <View style={[LEGEND_MARK_STYLE, {backgroundColor: colors.accent}]} />
      <AppText variant="caption" weight="bold">
        {text}
      </AppText>
    </Row>
  );
}

export function clampIndex(index: number, values: unknown[]): number {
  return Math.min(Math.max(index, 0), values.length - 1);
}

/** The props of a plot whose selection follows a touch, or moves by a screen reader's swipe. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onStep: (step: 1 | -1) => void,
  onTouch: (event: GestureResponderEvent) => void,
): ViewProps {
  return {
    accessible: true,
    // On iOS, role="slider" does not set the Adjustable trait that VoiceOver's swipes need.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({nativeEvent}) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    onStartShouldSetResponder: () => true,
    onResponderGrant: onTouch,
    onResponderMove: onTouch,
  };
}
