import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  frame: {
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted,
  },
  message: {borderRadius: radius.thumbnail, overflow: 'hidden'},
  band: {minHeight: 52, paddingHorizontal: space.sm, paddingVertical: space.xs},
  logoFrame: {padding: space.xxs, borderRadius: space.xs, backgroundColor: colors.paper},
  logo: {height: 28, maxWidth: 96},
  body: {padding: space.sm, backgroundColor: colors.card},
  codePanel: {padding: space.xs, borderRadius: radius.thumbnail, backgroundColor: colors.page},
  mainButton: {padding: space.xs, borderRadius: radius.thumbnail},
  button: {flexGrow: 1, paddingVertical: space.xxs, paddingHorizontal: 2, borderRadius: space.xs, borderWidth: 1},
}));
