import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, radius} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  button: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.4},
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
