import {createStylesHook} from '@app/theme/createStylesHook';
import {TAB_BAR_CURVE_HEIGHT, radius, space} from '@app/theme/tokens';

const SCAN_BUTTON_SIZE = 54;

export const useStyles = createStylesHook(({colors, raisedShadow}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -TAB_BAR_CURVE_HEIGHT,
    paddingHorizontal: space.xxs,
    pointerEvents: 'box-none',
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, marginTop: TAB_BAR_CURVE_HEIGHT, paddingTop: 11},
  scanTab: {flex: 1, alignItems: 'center', gap: 2},
  scanButton: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: raisedShadow,
  },
  badge: {
    position: 'absolute',
    top: -7,
    left: 14,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerFill,
  },
}));
