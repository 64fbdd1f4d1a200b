import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, radius} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  target: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2},
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));
