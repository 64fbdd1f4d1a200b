import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: MIN_TOUCH_SIZE + 2,
    marginHorizontal: -space.xs,
    padding: space.xs,
    borderRadius: radius.thumbnail,
  },
  label: {flex: 1},
  checked: {backgroundColor: colors.muted},
}));
