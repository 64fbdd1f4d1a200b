import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  body: {flex: 1},
  content: {flexGrow: 1, gap: space.md, paddingHorizontal: space.page, paddingTop: space.md},
  footer: {
    gap: space.xs,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
