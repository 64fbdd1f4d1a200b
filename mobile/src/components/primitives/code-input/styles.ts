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
  // The library's values for iOS. On Android it sets an opacity of 0, and TalkBack skips such a view.
  hiddenInput: {opacity: 0.02, color: 'transparent'},
  digit: {...typeScale.heading, fontFamily: fontFamily.bold, color: colors.text},
}));
