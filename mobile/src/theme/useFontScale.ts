import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from './tokens';

/** The multiplier that the app's text has, for a width or an icon that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
