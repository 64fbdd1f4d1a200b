import {createStylesHook} from '@app/theme/createStylesHook';
import {radius} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.muted,
  },
  square: {borderRadius: 0},
}));
