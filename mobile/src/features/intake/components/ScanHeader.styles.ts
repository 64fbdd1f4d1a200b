import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  header: {flexShrink: 1},
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.onDarkFill,
  },
  shelfButton: {flexShrink: 1},
  switchedOn: {backgroundColor: colors.accent},
}));
