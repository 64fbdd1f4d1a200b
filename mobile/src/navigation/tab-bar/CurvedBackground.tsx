import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '@app/theme/ThemeContext';
import {TAB_BAR_CURVE_HEIGHT, radius} from '@app/theme/tokens';

const CURVE_HALF_WIDTH = 58;
/** Taller than any tab bar, so that the outline's lower edge is never seen. */
const SHAPE_HEIGHT = 200;

/** The bar's background: rounded top corners and a raised curve for the Scan button. */
export function CurvedBackground() {
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const top = TAB_BAR_CURVE_HEIGHT;
  const corner = radius.sheet;
  const centre = width / 2;
  const outline = [
    `M-1 ${SHAPE_HEIGHT} V${top + corner} Q-1 ${top} ${corner} ${top}`,
    `H${centre - CURVE_HALF_WIDTH} C${centre - 30} ${top} ${centre - 34} 1 ${centre} 1`,
    `C${centre + 34} 1 ${centre + 30} ${top} ${centre + CURVE_HALF_WIDTH} ${top}`,
    `H${width - corner} Q${width + 1} ${top} ${width + 1} ${top + corner} V${SHAPE_HEIGHT}`,
  ].join(' ');

  return (
    <View style={[StyleSheet.absoluteFill, {overflow: 'hidden', pointerEvents: 'none'}]}>
      <Svg width={width} height={SHAPE_HEIGHT} style={{position: 'absolute'}}>
        <Path d={outline} fill={colors.card} stroke={colors.border} />
      </Svg>
    </View>
  );
}
