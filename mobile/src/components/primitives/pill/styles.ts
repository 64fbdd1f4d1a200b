import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xxs,
    minHeight: 24,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  icon: {flexShrink: 0},
}));
