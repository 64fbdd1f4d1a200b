import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  shelfButton: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.onDarkFill,
  },
  libraryButton: {marginLeft: -10},
  counter: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xxs},
  doneButton: {minWidth: 88},
}));
