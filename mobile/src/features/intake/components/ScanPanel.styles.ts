import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  chipBar: {flexGrow: 0, marginHorizontal: -space.page, marginBottom: -space.xxs},
  chipBarContent: {gap: space.xs, paddingHorizontal: space.page},
  chipTarget: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.onDarkFill,
  },
  selectedChip: {backgroundColor: colors.accent},
  disabledChip: {opacity: 0.4},
  sideButtons: {marginLeft: -10},
  doneButton: {minWidth: 88, paddingHorizontal: space.sm},
}));
