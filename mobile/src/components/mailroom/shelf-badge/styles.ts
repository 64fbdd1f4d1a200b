import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  badge: {
    minWidth: 48,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.xxs,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.muted,
  },
  longBadge: {paddingBottom: space.xxs},
  name: {marginTop: -space.xxs},
}));
