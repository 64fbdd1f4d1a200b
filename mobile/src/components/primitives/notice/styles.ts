import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderRadius: radius.thumbnail,
  },
}));
