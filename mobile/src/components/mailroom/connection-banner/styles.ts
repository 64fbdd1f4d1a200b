import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.page,
    paddingVertical: space.xxs,
  },
}));
