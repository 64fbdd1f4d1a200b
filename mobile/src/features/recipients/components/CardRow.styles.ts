import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  row: {
    paddingHorizontal: space.sm,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    backgroundColor: colors.card,
  },
  first: {borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card},
}));
