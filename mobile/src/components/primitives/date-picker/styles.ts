import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors, tones}) => ({
  weekDay: {flex: 1, paddingBottom: space.xxs},
  day: {flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
  today: {borderRadius: radius.thumbnail, backgroundColor: colors.muted},
  rangeEdge: {borderRadius: radius.thumbnail, backgroundColor: colors.primary},
  inRange: {backgroundColor: tones.accent.fill},
  disabled: {opacity: 0.35},
}));
