import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xxs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -space.xs,
  },
}));
