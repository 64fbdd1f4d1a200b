import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  badge: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.muted,
  },
  shelf: {marginTop: -space.xxs, lineHeight: 18},
}));
