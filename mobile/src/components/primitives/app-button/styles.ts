import {createStylesHook} from '@app/theme/createStylesHook';
import {CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.control,
  },
  regular: {minHeight: CONTROL_HEIGHT, paddingHorizontal: space.md},
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: space.sm},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border},
  accent: {backgroundColor: colors.accent},
  danger: {backgroundColor: colors.dangerFill},
  onDark: {backgroundColor: colors.onDarkFill},
  link: {},
  dangerLink: {},
  muted: {backgroundColor: colors.muted, boxShadow: `inset 0 0 0 1px ${colors.border}`},
  faded: {opacity: 0.4},
  icon: {flexShrink: 0},
}));
