import {createStylesHook} from '@app/theme/createStylesHook';
import {CONTROL_HEIGHT, fontFamily, radius, space, typeScale} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors, tones}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
  invalid: {borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}`},
  warning: {backgroundColor: tones.warning.fill},
  icon: {marginLeft: 14, marginRight: -space.xxs},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 14,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: fontFamily.regular,
    fontSize: typeScale.body.fontSize,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: space.sm,
    lineHeight: typeScale.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
