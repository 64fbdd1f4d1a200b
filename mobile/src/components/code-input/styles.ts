import {createStylesHook} from '@app/theme/createStylesHook';
import {fontFamily, radius, space, typeScale} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  row: {gap: space.xs},
  box: {
    flex: 1,
    height: 56,
    borderRadius: radius.thumbnail,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: {borderWidth: 2},
  invalid: {borderColor: colors.error},
  disabled: {backgroundColor: colors.muted},
  digit: {...typeScale.heading, fontFamily: fontFamily.bold, color: colors.text},
}));
