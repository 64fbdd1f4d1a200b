import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: {width: 40, backgroundColor: colors.inputBorder},
  content: {paddingHorizontal: space.page},
  close: {marginRight: -10, marginBottom: -space.xxs},
}));
