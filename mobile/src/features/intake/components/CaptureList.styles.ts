import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const THUMBNAIL_SIZE = 68;
const TRAY_HEIGHT = 96;

export const useStyles = createStylesHook(() => ({
  empty: {minHeight: TRAY_HEIGHT, alignContent: 'center'},
  list: {flexGrow: 0, minHeight: TRAY_HEIGHT, marginHorizontal: -space.page},
  listContent: {gap: space.xs, paddingHorizontal: space.page},
  shot: {width: THUMBNAIL_SIZE, alignItems: 'center', gap: space.xxs, paddingTop: 6},
  badge: {
    position: 'absolute',
    top: 0,
    right: -4,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  spinner: {transform: [{scale: 0.7}]},
}));
