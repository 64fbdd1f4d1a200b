import {LinearGradient} from 'expo-linear-gradient';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '@app/theme/ThemeContext';

/** A parcel in an arch, on a 96-point grid. mobile/assets/logo.svg is the same drawing. */
const LOGO_PATH = 'M25 73V45a23 23 0 0 1 46 0v28zM36 73V51h24v22M44 51v8h8v-8';

export function BrandLogo({size = 84}: {size?: number}) {
  const {colors} = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.navy, colors.headerBottom]}
      style={{width: size, height: size, borderRadius: size * 0.28}}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path d={LOGO_PATH} fill="none" stroke={colors.accent} strokeWidth={3.5} strokeLinejoin="round" />
      </Svg>
    </LinearGradient>
  );
}
