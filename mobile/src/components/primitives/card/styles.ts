import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors, cardShadow}) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: cardShadow,
  },
  padded: {padding: space.sm, gap: space.sm},
  list: {paddingHorizontal: space.sm},
  divider: {height: 1, backgroundColor: colors.border},
}));
